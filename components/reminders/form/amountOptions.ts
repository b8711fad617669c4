import { t, type TextKey } from '@/utils/i18n';

/** The usual amounts, with any other that an imported reminder brought. */
export const amountOptions = (usual: readonly number[], own: readonly number[], label: TextKey) =>
  [...new Set([...usual, ...own])]
    .sort((a, b) => a - b)
    .map((count) => ({ value: count, label: t(label, { count }) }));
