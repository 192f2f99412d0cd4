/** The `items` whose id is not in `knownItems`, which holds the newer copy of each. */
export function excludeKnownIds<Item extends { id: string }>(
  items: Item[],
  knownItems: readonly { id: string }[],
): Item[] {
  const knownIds = new Set(knownItems.map(({ id }) => id));
  return items.filter(({ id }) => !knownIds.has(id));
}
