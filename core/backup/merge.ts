import { nextOrder } from '@/utils/lists';

export interface Tally {
  added: number;
  present: number;
  noRoom: number;
}

interface Rules<Item> {
  /** Unique among the phone's items and among the backup's. */
  idOf(item: Item): string;
  /** Whether the phone has the same thing under another id. */
  hasTwin?(item: Item): boolean;
  limit?: number;
}

/** Every item of the phone's, untouched, then those of the backup's that are new and fit. */
export function mergeItems<Item>(
  mine: readonly Item[],
  theirs: readonly Item[],
  { idOf, hasTwin, limit = Infinity }: Rules<Item>
): { value: Item[]; tally: Tally } {
  const value = [...mine];
  const ids = new Set(mine.map(idOf));
  const tally = { added: 0, present: 0, noRoom: 0 };
  for (const item of theirs) {
    if (ids.has(idOf(item)) || hasTwin?.(item)) tally.present++;
    else if (value.length >= limit) tally.noRoom++;
    else {
      ids.add(idOf(item));
      value.push(item);
      tally.added++;
    }
  }
  return { value, tally };
}

/** Two items are the same if they share an id, or a `likeness` that is not undefined. */
export function mergeById<Item extends { id: string }>(
  mine: readonly Item[],
  theirs: readonly Item[],
  limit: number,
  likeness: (item: Item) => string | undefined
) {
  // An item that the backup has by id is accounted for, and cannot stand for a second one.
  const theirIds = new Set(theirs.map(({ id }) => id));
  const known = new Set(mine.filter(({ id }) => !theirIds.has(id)).map(likeness));
  known.delete(undefined);
  const hasTwin = (item: Item) => known.has(likeness(item));
  return mergeItems(mine, theirs, { idOf: ({ id }) => id, hasTwin, limit });
}

/** As `mergeById`, for items that the user arranges: the new ones go after the phone's. */
export function mergeInOrder<Item extends { id: string; order: number }>(
  mine: readonly Item[],
  theirs: readonly Item[],
  limit: number,
  likeness: (item: Item) => string
) {
  const next = nextOrder(mine);
  const placed = theirs
    .map((item) => ({ ...item, order: item.order + next }))
    .sort((a, b) => a.order - b.order);
  return mergeById(mine, placed, limit, likeness);
}
