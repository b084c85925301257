const MONTH_PART_PREFIX = 'ledger/';

/** The persisted slices by name. */
export type StoredState = Record<string, unknown>;
/** The units of storage by name: one for each slice except the ledger, which has one for each month. */
export type StateParts = Record<string, unknown>;

export function splitIntoParts({ ledger, ...otherSlices }: StoredState): StateParts {
  const monthEntries = Object.entries(ledger ?? {}).map(([month, rows]) => [MONTH_PART_PREFIX + month, rows]);
  return { ...otherSlices, ...Object.fromEntries(monthEntries) };
}

export function joinParts(parts: StateParts): StoredState {
  const ledger: Record<string, unknown> = {};
  const state: StoredState = { ledger };
  for (const [name, value] of Object.entries(parts)) {
    if (name.startsWith(MONTH_PART_PREFIX)) ledger[name.slice(MONTH_PART_PREFIX.length)] = value;
    else state[name] = value;
  }
  return state;
}
