import { useState } from 'react';

import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import { useServices } from '@/context/ServicesContext';
import { isCovered, parseCivil } from '@/core/dates/civil';
import { formatDate, formatTime } from '@/core/dates/format';
import { parseWallTime } from '@/core/dates/zones';
import { useMarketLabel } from '@/hooks/useMarketLabel';
import type { CivilDate, WallTime } from '@/types/date.types';
import { dotted, t } from '@/utils/i18n';

import { Field, type FieldProps } from './Field';
import { MomentInput } from './MomentInput';

interface Props<Value> extends FieldProps {
  value: Value;
  onChange(value: Value): void;
}

/** Gives only covered dates. Unless it has a hint, the weekday and market day stand beneath. */
export function DateField({ label, value, onChange, error, hint }: Props<CivilDate>) {
  const marketLabel = useMarketLabel();
  const [refused, setRefused] = useState(false);
  const problem = refused ? t('common.dateLimits', { first: FIRST_YEAR, last: LAST_YEAR }) : error;

  function take(text: string) {
    const date = parseCivil(text);
    const usable = date !== null && isCovered(date);
    setRefused(!usable);
    if (usable) onChange(date);
  }

  return (
    <Field
      label={label}
      error={problem}
      hint={hint ?? dotted(formatDate(value, 'weekday'), marketLabel(value))}
    >
      <MomentInput
        mode="date"
        label={label}
        value={value}
        shown={formatDate(value, 'long')}
        wrong={!!problem}
        onChange={take}
        onSettle={() => setRefused(false)}
      />
    </Field>
  );
}

export function TimeField({ value, onChange, ...field }: Props<WallTime>) {
  const shown = formatTime(value, useServices().device.uses24Hours);
  return (
    <Field {...field}>
      <MomentInput
        mode="time"
        label={field.label}
        value={value}
        shown={shown}
        wrong={!!field.error}
        onChange={(text) => onChange(parseWallTime(text) ?? value)}
      />
    </Field>
  );
}
