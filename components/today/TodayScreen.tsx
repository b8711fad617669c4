import { router } from 'expo-router';

import { DayAgenda } from '@/components/calendar/DayAgenda';
import { DateHero } from '@/components/day/DateHero';
import { NextDayOff } from '@/components/holidays/NextDayOff';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { useHolidays } from '@/hooks/useHolidays';
import { useToday } from '@/hooks/useToday';
import { t } from '@/utils/i18n';

export function TodayScreen() {
  const today = useToday();
  const { mine } = useHolidays();
  return (
    <Screen kind="tab" title={t('common.tabs.today')}>
      <Column>
        <DateHero date={today} />
        <Tappable
          accessibilityHint={t('holidays.next.open')}
          onPress={() => router.navigate('/holidays')}
        >
          <NextDayOff calendar={mine} today={today} />
        </Tappable>
      </Column>
      <DayAgenda date={today} underHero />
    </Screen>
  );
}
