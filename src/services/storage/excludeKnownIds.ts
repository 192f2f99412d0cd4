/** An item that is already in memory is at least as new as its stored row, which is dropped. */
export function excludeKnownIds<Item extends { id: string }>(
  storedItems: Item[],
  knownItems: readonly { id: string }[],
): Item[] {
  const knownIds = new Set(knownItems.map(({ id }) => id));
  return storedItems.filter(({ id }) => !knownIds.has(id));
}
