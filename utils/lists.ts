export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const toggled = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

/** The list with one item moved. A place outside the list leaves the order as it is. */
export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const result = [...items];
  if (to >= 0 && to < items.length) result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** By code unit: right for ISO dates and folded text, and far quicker on Hermes than a collator. */
export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** The `order` that puts an item after all of these. */
export const nextOrder = (items: readonly { order: number }[]) =>
  Math.max(-1, ...items.map(({ order }) => order)) + 1;

/** As `moved`, for items in order that each store their place. */
export const reordered = <Item extends { order: number }>(
  items: readonly Item[],
  from: number,
  to: number
) => moved(items, from, to).map((item, order) => ({ ...item, order }));
