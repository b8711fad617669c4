import { Notice } from '@/components/ui/Notice';
import type { HolidayFetch } from '@/hooks/useHolidayYears';
import { t } from '@/utils/i18n';

/** For screens that work without holidays, so that their absence is not read as "none". */
export function MissingHolidays({ state, retry }: HolidayFetch) {
  if (state !== 'missing') return null;
  return (
    <Notice
      tint="neutral"
      icon="cloud-off"
      text={t('holidays.fetch.incomplete')}
      action={{ label: t('holidays.fetch.reload'), onPress: retry }}
    />
  );
}
