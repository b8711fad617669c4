import { router } from 'expo-router';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Links } from '@/constants/Links';
import type { CivilDate } from '@/types/date.types';

/** A row of results that opens its date in the calendar. */
export function DateRow({ date, ...row }: ListRowProps & { date: CivilDate }) {
  return (
    <ListRow testID="date-row" onPress={() => router.navigate(Links.calendar(date))} {...row} />
  );
}
