import { groupBy } from '@/utils/lists';

export type Group<Item> = [Item, ...Item[]];

/** The groups alone, in order of first appearance. */
export const groupsOf = <Item>(items: Iterable<Item>, keyOf: (item: Item) => unknown) =>
  [...groupBy(items, keyOf).values()] as Group<Item>[];
