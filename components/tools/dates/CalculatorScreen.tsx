import { useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { monthOf, yearOf } from '@/core/dates/civil';
import { yearRange } from '@/core/dates/ranges';
import { useSetting } from '@/hooks/useSetting';
import { useToday } from '@/hooks/useToday';
import { t } from '@/utils/i18n';

import type { Entries } from './calculator.types';
import { DifferenceMode } from './DifferenceMode';
import { NthMode } from './NthMode';
import { OffsetMode } from './OffsetMode';
import { WorkingMode } from './WorkingMode';

const MODES = {
  offset: OffsetMode,
  difference: DifferenceMode,
  working: WorkingMode,
  nth: NthMode,
};
type ModeName = keyof typeof MODES;

export function CalculatorScreen() {
  const today = useToday();
  const [[home]] = useSetting('countries');
  const [name, setName] = useState<ModeName>('offset');
  const [entries, setEntries] = useState<Entries>({
    from: today,
    to: yearRange(yearOf(today)).to,
    amount: '30',
    unit: 'days',
    direction: 'add',
    place: home!,
    countFirst: true,
    nth: 1,
    marketDay: 'eke',
    year: yearOf(today),
    month: monthOf(today),
  });
  const Mode = MODES[name];
  return (
    <Screen
      ownScrolling
      title={t('tools.calculator.title')}
      subtitle={t(`tools.calculator.modes.${name}`)}
      toolbar={
        <Segments
          label={t('tools.calculator.title')}
          options={(Object.keys(MODES) as ModeName[]).map((value) => ({
            value,
            label: t(`tools.calculator.tabs.${value}`),
          }))}
          value={name}
          onChange={(next) => setName(next)}
        />
      }
    >
      <Mode entries={entries} change={(part) => setEntries((old) => ({ ...old, ...part }))} />
    </Screen>
  );
}
