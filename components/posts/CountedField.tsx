import type { ComponentProps } from 'react';

import { TextField } from '@/components/ui/TextField';
import { characterCount, MAX_UNITS_A_CHARACTER } from '@/utils/characters';
import { t } from '@/utils/i18n';

/** Text past the limit is kept and flagged, so nothing that was typed or pasted vanishes. */
export function CountedField({
  limit,
  ...field
}: ComponentProps<typeof TextField> & { limit: number }) {
  const used = characterCount(field.value);
  return (
    <TextField
      // Stops a pasted book, yet has room for the longest emoji in every place.
      maxLength={limit * MAX_UNITS_A_CHARACTER}
      hint={t('posts.count', { used, limit })}
      error={used > limit ? t('posts.tooLong', { count: used - limit }) : null}
      {...field}
    />
  );
}
