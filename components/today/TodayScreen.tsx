import { DateHero } from '@/components/day/DateHero';
import { DayObservances } from '@/components/observances/DayObservances';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/useToday';
import { t } from '@/utils/i18n';

export function TodayScreen() {
  const today = useToday();
  return (
    <Screen kind="tab" title={t('common.tabs.today')}>
      <DateHero date={today} />
      <DayObservances date={today} />
    </Screen>
  );
}
