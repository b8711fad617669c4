import { groupBy } from '@/utils/lists';

/** Texts that many items have, each kept once, on a line. `examples` has the first item with each. */
export function sharedBy<Item>(items: readonly Item[], textOf: (item: Item) => string) {
  const groups = groupBy(items, textOf);
  const texts = [...groups.keys()];
  const positions = new Map(texts.map((text, position) => [text, position]));
  return {
    text: texts.join('\n'),
    examples: [...groups.values()].map((group) => group[0]!),
    positionOf: (item: Item) => positions.get(textOf(item))!,
  };
}
