export function countBelow(sorted: readonly number[], limit: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] as number) < limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** From `first` up to, but without, `next`. */
export const sliceByValue = (sorted: readonly number[], first: number, next: number) =>
  sorted.slice(countBelow(sorted, first), countBelow(sorted, next));
