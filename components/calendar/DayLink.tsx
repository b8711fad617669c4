import { router } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PINNED_TEXT_SCALE } from '@/components/ui/largeText';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Links } from '@/constants/Links';
import { formatDate } from '@/core/dates/format';
import { useDayGlance } from '@/hooks/useDayGlance';
import type { CivilDate } from '@/types/date.types';
import { dotted, t } from '@/utils/i18n';

/** The selected date, leading to Day detail. `summary` names what it marks, where no list does. */
export function DayLink({ date, summary }: { date: CivilDate; summary?: boolean }) {
  const { market, headline, count } = useDayGlance({ from: date, to: date })(date);
  const pinned = summary && { maxFontSizeMultiplier: PINNED_TEXT_SCALE };
  return (
    <Tappable
      testID="selected-day"
      accessibilityHint={t('calendar.openDay')}
      onPress={() => router.navigate(Links.day(date))}
    >
      <Row>
        <Column grow gap="xxs">
          <AppText variant={summary ? 'row' : 'button'} {...pinned}>
            {formatDate(date, 'full')}
          </AppText>
          <AppText variant="chip" ink="accent" numberOfLines={2} {...pinned}>
            {dotted(market, summary ? headline : t('observances.count', { count }))}
          </AppText>
        </Column>
        <Icon name="chevron-right" size="lg" />
      </Row>
    </Tappable>
  );
}
