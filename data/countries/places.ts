import type { Observance, Viewer } from '@/types/observance.types';
import { firstFew, spoken, t } from '@/utils/i18n';

import { countryName } from './names';

/** The names of the countries that keep a day, with the user's own first. */
export function keepersOf({ countries }: Observance, { home, followed }: Viewer): string[] {
  const own = [home ?? '', ...followed].filter((code) => countries.includes(code));
  return [...new Set([...own, ...countries])].map(countryName);
}

/** "Ogun, Nigeria", "Ghana and 3 more"; null for a worldwide day. */
export function placeOf(observance: Observance, viewer: Viewer): string | null {
  return observance.worldwide
    ? null
    : spoken(observance.region, firstFew(keepersOf(observance, viewer), 1));
}

/** A name that can stand alone: another country's "Independence Day" says whose it is. */
export function nameWithPlace(observance: Observance, viewer: Viewer): string {
  const isOwn = !observance.region && observance.countries.includes(viewer.home ?? '');
  const place = isOwn ? null : placeOf(observance, viewer);
  return place ? t('observances.inPlace', { name: observance.name, place }) : observance.name;
}
