/** Removes `item` when `items` holds it, and appends it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(candidate => candidate !== item)
    : [...items, item];
}

export function replaceItemAt<Item>(
  items: readonly Item[],
  index: number,
  item: Item,
): Item[] {
  return items.map((candidate, candidateIndex) =>
    candidateIndex === index ? item : candidate,
  );
}

export function removeItemAt<Item>(
  items: readonly Item[],
  index: number,
): Item[] {
  return items.filter((_candidate, candidateIndex) => candidateIndex !== index);
}
