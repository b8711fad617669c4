interface Identified {
  id: string;
}

/** The list without the items that have these items' ids. */
export function without<Item extends Identified>(
  items: readonly Item[],
  gone: readonly Identified[]
) {
  const ids = new Set(gone.map(({ id }) => id));
  return items.filter(({ id }) => !ids.has(id));
}

/** The list with these items in it, each in place of any that has its id. */
export const withItems = <Item extends Identified>(items: readonly Item[], put: readonly Item[]) =>
  without(items, put).concat(put);
