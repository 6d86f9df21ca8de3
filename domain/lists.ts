/** Returns a copy of `items` with `item` removed if it is present, and appended if it is not. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((candidate) => candidate !== item) : [...items, item]
}
