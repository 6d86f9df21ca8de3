/** Returns a copy of `items` with `item` removed if it is present, and appended if it is not. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((candidate) => candidate !== item) : [...items, item]
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunkCount = Math.ceil(items.length / chunkSize)
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  )
}
