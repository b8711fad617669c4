import { router } from 'expo-router';

import { DayAgenda } from '@/components/calendar/DayAgenda';
import { DateHero } from '@/components/day/DateHero';
import { NextDayOff } from '@/components/holidays/NextDayOff';
import { PostIdeasCard } from '@/components/posts/PostIdeasCard';
import { DueTodayLine } from '@/components/reminders/DueToday';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button, RoundButton } from '@/components/ui/Button';
import { hasLargeText } from '@/components/ui/largeText';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { useDayAhead } from '@/hooks/useDayAhead';
import { useHolidays } from '@/hooks/useHolidays';
import { useToday } from '@/hooks/useToday';
import { t } from '@/utils/i18n';

export function TodayScreen() {
  const today = useToday();
  const { mine } = useHolidays();
  useDayAhead(today);
  const ideas = {
    look: 'outline',
    icon: 'campaign',
    label: t('posts.ideas.title'),
    onPress: () => router.navigate('/post-ideas'),
  } as const;
  return (
    <Screen
      kind="tab"
      title={t('common.tabs.today')}
      actions={hasLargeText() ? <RoundButton {...ideas} /> : <Button inline {...ideas} />}
    >
      <Column>
        <DateHero date={today} />
        <Tappable
          accessibilityHint={t('holidays.next.open')}
          onPress={() => router.navigate('/holidays')}
        >
          <NextDayOff calendar={mine} today={today} />
        </Tappable>
        <DueTodayLine />
      </Column>
      <DayAgenda date={today} underHero rowsAbove={1} />
      <BelowFold>
        <PostIdeasCard />
      </BelowFold>
    </Screen>
  );
}
