const LEADING_ROW_COUNT = 40;
const SPREAD_ROW_COUNT = 60;

/** Returns the first rows from `startIndex`, in sequence, and then rows spread evenly over the rest. */
export function sampleRows(
  rows: readonly string[][],
  startIndex: number,
  endIndex = rows.length,
): string[][] {
  const spreadStartIndex = Math.min(startIndex + LEADING_ROW_COUNT, endIndex);
  const sample = rows.slice(startIndex, spreadStartIndex);
  const step = Math.max(1, (endIndex - spreadStartIndex) / SPREAD_ROW_COUNT);
  for (let index = spreadStartIndex; index < endIndex; index += step) sample.push(rows[Math.floor(index)]!);
  return sample;
}
