import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { clampToCovered, parseCivil } from '@/core/dates/civil';
import type { CivilDate } from '@/types/date.types';

import { useToday } from './useToday';

/** The calendar's selected date. It follows today, past midnight too, until another is picked. */
export function useCalendarDate() {
  const today = useToday();
  const link = useLocalSearchParams<{ date?: string }>().date;
  const navigation = useNavigation<{ setParams(params: { date: undefined }): void }>();
  const [picked, setPicked] = useState<CivilDate | null>(null);
  const [followedLink, setFollowedLink] = useState<string>();

  if (link !== followedLink) {
    setFollowedLink(link);
    if (link) setPicked(parseCivil(link));
  }

  // Once followed, a link is cleared, so that the same one works a second time.
  useEffect(() => {
    if (link) navigation.setParams({ date: undefined });
  }, [link, navigation]);

  const select = useCallback((date: CivilDate) => setPicked(date === today ? null : date), [today]);
  return { today, date: clampToCovered(picked ?? today), select };
}
