import { ChoiceChips, type Option } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import { weekdayName } from '@/core/dates/format';
import { useSetting, useWeekStart } from '@/hooks/useSetting';
import { THEMES } from '@/services/settings/settings.records';
import type { Weekday } from '@/types/date.types';
import { SECOND_CALENDARS, type SecondCalendar } from '@/types/observance.types';
import { t } from '@/utils/i18n';

const USUAL_WEEK_STARTS: Weekday[] = [6, 0, 1];

export function DisplaySettings() {
  const [theme, setTheme] = useSetting('theme');
  const [second, setSecond] = useSetting('secondCalendar');
  const [, setWeekStart] = useSetting('weekStart');
  const weekStarts = [...new Set([...USUAL_WEEK_STARTS, useServices().device.firstWeekday])];
  const calendars: Option<SecondCalendar | null>[] = [
    { value: null, label: t('common.none') },
    ...SECOND_CALENDARS.map((value) => ({ value, label: t(`settings.secondCalendar.${value}`) })),
  ];
  return (
    <>
      <Section title={t('settings.theme.title')}>
        <ChoiceChips
          label={t('settings.theme.title')}
          options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={theme}
          onChange={setTheme}
        />
      </Section>
      <Section title={t('settings.weekStart')}>
        <ChoiceChips
          label={t('settings.weekStart')}
          options={weekStarts.map((value) => ({ value, label: weekdayName(value) }))}
          value={useWeekStart()}
          onChange={setWeekStart}
        />
      </Section>
      <Section title={t('settings.secondCalendar.title')}>
        <ChoiceChips
          label={t('settings.secondCalendar.title')}
          options={calendars}
          value={second}
          onChange={setSecond}
        />
      </Section>
    </>
  );
}
