export function countMatches<Item>(items: readonly Item[], isMatch: (item: Item) => unknown): number {
  return items.filter(isMatch).length;
}

/** Returns the item with the highest score, the first of equals. */
export function findBest<Item>(items: readonly Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

export function findMostCommon<Item>(items: readonly Item[]): Item | undefined {
  const countByItem = new Map<Item, number>();
  for (const item of items) countByItem.set(item, (countByItem.get(item) ?? 0) + 1);
  return findBest([...countByItem], ([, count]) => count)?.[0];
}
