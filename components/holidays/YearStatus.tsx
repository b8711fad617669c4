import { EmptyState } from '@/components/ui/EmptyState';
import { Loader } from '@/components/ui/Loader';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/ServicesContext';
import { countryName } from '@/data/countries/names';
import type { HolidayFetch } from '@/hooks/useHolidayYears';
import { useWatched } from '@/hooks/useStored';
import type { Coverage } from '@/types/holiday.types';
import { t } from '@/utils/i18n';

interface Props extends HolidayFetch {
  country: string;
  year: number;
  coverage: Coverage | undefined;
}

/** Whatever keeps a year's list from being fresh and whole. */
export function YearStatus({ state, retry, country, year, coverage }: Props) {
  const services = useServices();
  const online = useWatched(services.online);
  const tryAgain = { label: t('common.retry'), onPress: retry };

  if (state === 'loading') return <Loader label={t('holidays.fetch.loading')} />;
  if (state === 'missing') {
    const cause = online ? 'missingUnreachable' : 'missingOffline';
    return (
      <EmptyState
        icon="cloud-off"
        title={t('holidays.fetch.missing')}
        body={t(`holidays.fetch.${services.api ? cause : 'noServer'}`)}
        action={tryAgain}
      />
    );
  }
  if (coverage === 'none') {
    return (
      <EmptyState
        icon="history-edu"
        title={t('holidays.coverage.none')}
        body={t('holidays.coverage.noneBody', { country: countryName(country), year })}
      />
    );
  }
  return (
    <>
      {state === 'saved' && (
        <Notice
          testID="offline-banner"
          icon="cloud-off"
          text={t(online ? 'holidays.fetch.unreachable' : 'holidays.fetch.offline')}
          action={online ? tryAgain : undefined}
        />
      )}
      {coverage === 'partial' && <Notice tint="neutral" text={t('holidays.coverage.partial')} />}
    </>
  );
}
