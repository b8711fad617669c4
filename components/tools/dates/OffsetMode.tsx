import { ChoiceChips } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { DateField } from '@/components/ui/MomentFields';
import { Sections } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { readOffset } from '@/core/calculator/offset';
import { SPAN_UNITS } from '@/core/calculator/spans';
import { t } from '@/utils/i18n';

import { DateAnswer, NoAnswer } from './Answer';
import type { ModeProps } from './calculator.types';

const DIRECTIONS = ['add', 'subtract'] as const;

export function OffsetMode({ entries, change }: ModeProps) {
  const answer = readOffset(entries);
  return (
    <Sections>
      {answer.date ? (
        <DateAnswer date={answer.date} caption={answer.text} />
      ) : (
        <NoAnswer text={t('tools.offset.waiting')} />
      )}
      <Column gap="sm">
        <TextField
          label={t('tools.offset.amount')}
          value={entries.amount}
          onChange={(amount) => change({ amount })}
          error={!answer.date && entries.amount ? answer.text : null}
          inputMode="numeric"
          selectTextOnFocus
        />
        <ChoiceChips
          label={t('tools.offset.unit')}
          options={SPAN_UNITS.map((value) => ({ value, label: t(`tools.offset.units.${value}`) }))}
          value={entries.unit}
          onChange={(unit) => change({ unit })}
        />
        <ChoiceChips
          label={t('tools.offset.direction')}
          options={DIRECTIONS.map((value) => ({ value, label: t(`tools.offset.${value}`) }))}
          value={entries.direction}
          onChange={(direction) => change({ direction })}
        />
      </Column>
      <DateField
        label={t('tools.offset.start')}
        value={entries.from}
        onChange={(from) => change({ from })}
      />
    </Sections>
  );
}
