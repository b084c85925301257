export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for no values. */
export function computeMean(values: number[]): number {
  return computeSum(values) / Math.max(values.length, 1);
}

/** Returns the value that has half of the total weight on either side, or 0 for no items. */
export function computeWeightedMedian<Item>(
  items: Item[],
  getValue: (item: Item) => number,
  getWeight: (item: Item) => number,
): number {
  const entries = items.map((item) => ({ value: getValue(item), weight: getWeight(item) }));
  entries.sort((left, right) => left.value - right.value);
  let remainingWeight = computeSum(entries.map(({ weight }) => weight)) / 2;
  return entries.find(({ weight }) => (remainingWeight -= weight) <= 0)?.value ?? 0;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}
