import { router } from 'expo-router';
import { useCallback } from 'react';

import { Links } from '@/constants/Links';
import type { CivilDate } from '@/types/date.types';

import { useWhileInFront } from './useWhileInFront';

/** Outlasts a screen's closing animation, and spares the dates that the user only passes. */
const LINGER_MS = 400;

/** Has a date's Day detail drawn ahead, for a screen whose rows lead there. */
export function useDayAhead(date: CivilDate) {
  useWhileInFront(
    useCallback(() => {
      const timer = setTimeout(() => router.prefetch(Links.day(date)), LINGER_MS);
      return () => clearTimeout(timer);
    }, [date])
  );
}
