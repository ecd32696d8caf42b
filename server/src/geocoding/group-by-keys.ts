/** Lists each item under every one of its keys, in the order of `items`. */
export function groupByKeys<Item>(
  items: Iterable<Item>,
  getKeys: (item: Item) => string[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key);
      if (!group) {
        groups.set(key, [item]);
      } else if (group.at(-1) !== item) {
        group.push(item);
      }
    }
  }
  return groups;
}
