/** Ends a command with one line: the message of `error` and of each of its causes. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A refused connection to a host with several addresses is an AggregateError with no message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}
