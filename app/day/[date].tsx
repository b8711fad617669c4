import { useIsFocused, useLocalSearchParams } from 'expo-router';

import { DayDetail } from '@/components/day/DayDetail';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { FIRST_YEAR, LAST_YEAR } from '@/constants/Years';
import { isCovered, parseCivil } from '@/core/dates/civil';
import { useWhenIdle } from '@/hooks/useWhenIdle';
import { t } from '@/utils/i18n';

export default function DayRoute() {
  const params = useLocalSearchParams<{ date: string; focus?: string }>();
  const date = parseCivil(params.date);
  // When it is only prefetched, it is drawn in slices.
  const [isOpen, isIdle] = [useIsFocused(), useWhenIdle(true)];
  if (!isOpen && !isIdle) return null;
  if (date && isCovered(date)) return <DayDetail date={date} focus={params.focus} />;

  const fault = date ? 'uncovered' : 'badDate';
  return (
    <DeadEnd
      title={t(`observances.detail.${fault}.title`)}
      body={t(`observances.detail.${fault}.body`, { first: FIRST_YEAR, last: LAST_YEAR })}
    />
  );
}
