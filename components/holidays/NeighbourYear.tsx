import { useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useHolidayYears } from '@/hooks/useHolidayYears';
import { t } from '@/utils/i18n';

/** Offers the year before or after, which is never fetched unasked. */
export function NeighbourYear({ country, year }: { country: string; year: number }) {
  const [asked, setAsked] = useState(false);
  const { state, retry } = useHolidayYears([country], asked ? [year] : []);
  const load = {
    label: t('holidays.breaks.load', { year }),
    onPress: asked ? retry : () => setAsked(true),
  };
  if (state === 'loading') return <Notice tint="neutral" text={t('holidays.fetch.loading')} />;
  return (
    <Notice
      tint="neutral"
      text={t(`holidays.breaks.${state === 'missing' ? 'notLoaded' : 'newYear'}`, { year })}
      action={load}
    />
  );
}
