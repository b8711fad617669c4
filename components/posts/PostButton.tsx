import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Links } from '@/constants/Links';
import type { ListedHoliday } from '@/core/days-off/daysOff.types';
import { holidaySubject, observanceSubject } from '@/core/post-ideas/subjects';
import { countryName } from '@/data/countries/names';
import { catalogue } from '@/data/observances/catalogue';
import type { Occurrence } from '@/types/observance.types';
import { spoken, t } from '@/utils/i18n';

/** Opens the post editor on a day. `slim` is for the end of a row. */
export function PostButton({ day, slim }: { day: Occurrence | ListedHoliday; slim?: boolean }) {
  if ('workingDay' in day && day.workingDay) return null;
  const { name } = 'observance' in day ? day.observance : day;
  // Several countries can each have an Independence Day on one date.
  const keepers = 'observance' in day ? day.observance.countries : [];
  const place = keepers.length === 1 && countryName(keepers[0]!);
  const subject = () =>
    'observance' in day ? observanceSubject(day) : holidaySubject(day, catalogue);
  return (
    <Button
      inline
      look={slim ? 'plain' : 'filled'}
      icon={slim ? undefined : 'campaign'}
      label={t('posts.post')}
      aria-label={spoken(t('posts.postAbout', { name }), place)}
      onPress={() => router.navigate(Links.post(subject().source))}
    />
  );
}
