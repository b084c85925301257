const RETRY_DELAY_MS = 3000;

export interface WriteQueue<Value> {
  /** Schedules a write of `value`. It replaces a value that is still waiting. */
  enqueue(value: Value): void;
  /** Writes the waiting value now. Resolves to true when the newest value is stored. */
  flush(): Promise<boolean>;
}

/** Runs one write at a time and retries a failed write until it, or a newer one, succeeds. */
export function createWriteQueue<Value extends object>(
  write: (value: Value) => Promise<void>,
  onSettled: (isWritten: boolean) => void,
): WriteQueue<Value> {
  let waitingValue: Value | undefined;
  let lastAttempt = Promise.resolve(true);
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  async function writeWaitingValue(): Promise<boolean> {
    const value = waitingValue;
    if (!value) return true;
    waitingValue = undefined;
    clearTimeout(retryTimeout);
    const isWritten = await write(value).then(
      () => true,
      () => false,
    );
    if (!isWritten) {
      waitingValue ??= value;
      retryTimeout = setTimeout(flush, RETRY_DELAY_MS);
    }
    onSettled(isWritten);
    return isWritten;
  }

  function flush(): Promise<boolean> {
    lastAttempt = lastAttempt.then(writeWaitingValue);
    return lastAttempt;
  }

  return {
    enqueue(value) {
      waitingValue = value;
      void flush();
    },
    flush,
  };
}
