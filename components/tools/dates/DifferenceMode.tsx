import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { Sections } from '@/components/ui/Screen';
import { difference } from '@/core/calculator/spans';
import { spanInWords, unitsInWords } from '@/core/calculator/words';
import { t } from '@/utils/i18n';

import { Answer, LeapFlags } from './Answer';
import type { ModeProps } from './calculator.types';
import { RangeFields } from './RangeFields';

export function DifferenceMode({ entries: { from, to }, change }: ModeProps) {
  const { days, inWeeks, inMonths } = difference(from, to);
  const otherWays = [inMonths, inWeeks].filter((span) => span.days < days).map(spanInWords);
  return (
    <Sections>
      <Answer text={unitsInWords(days, 'days')}>
        <Column gap="xs">
          {otherWays.map((words) => (
            <AppText key={words} variant="row">
              {words}
            </AppText>
          ))}
          <AppText variant="meta">
            {t(`tools.difference.${to < from ? 'reversed' : 'caption'}`)}
          </AppText>
        </Column>
        <LeapFlags dates={[from, to]} />
      </Answer>
      <Column gap="lg">
        <RangeFields from={from} to={to} onChange={change} />
      </Column>
    </Sections>
  );
}
