import type { ComponentProps } from 'react';

import { TextField } from '@/components/ui/TextField';
import { characterCount } from '@/utils/characters';
import { t } from '@/utils/i18n';

// Stops a pasted book, yet has room for the longest emoji in every place.
const UNITS_PER_CHARACTER = 16;

/** Text past the limit is kept and flagged, so nothing that was typed or pasted vanishes. */
export function CountedField({
  limit,
  ...field
}: ComponentProps<typeof TextField> & { limit: number }) {
  const used = characterCount(field.value);
  return (
    <TextField
      maxLength={limit * UNITS_PER_CHARACTER}
      hint={t('posts.count', { used, limit })}
      error={used > limit ? t('posts.tooLong', { count: used - limit }) : null}
      {...field}
    />
  );
}
