import type { HolidayBook } from '@/core/days-off/book';
import { yearOf } from '@/core/dates/civil';
import { holidaySubject, observanceSubject } from '@/core/post-ideas/subjects';
import { countryOf, isFlagDay, type Occasion } from '@/core/posts/occasion';
import { flagColoursOf } from '@/data/countries/colours';
import { countryName, isCountry } from '@/data/countries/names';
import { catalogue } from '@/data/observances/catalogue';
import type { Viewer } from '@/types/observance.types';
import type { PostSource, Subject } from '@/types/post.types';

export function occasionOf({ source, observance }: Subject, viewer: Viewer): Occasion {
  const code = countryOf(observance, viewer);
  return {
    source,
    observance,
    about: catalogue.notes(observance.id).about,
    isKeptAtHome: observance.countries.includes(viewer.home ?? ''),
    nation: code
      ? {
          name: countryName(code),
          isHome: code === viewer.home,
          flag: isFlagDay(observance) ? flagColoursOf(code) : null,
        }
      : null,
  };
}

/** What a link or draft points to. A draft's `sourceName` serves once its holiday has left the cache. */
export function subjectAt(
  source: PostSource & { sourceName?: string },
  book: HolidayBook
): Subject | null {
  const { sourceType, sourceId, date } = source;
  if (sourceType === 'observance') {
    const observance = catalogue.get(sourceId);
    return observance && observanceSubject({ observance, date });
  }
  const [countryCode = '', key = ''] = sourceId.split('/');
  if (!isCountry(countryCode)) return null;
  const listed = book
    .listed(countryCode, yearOf(date))
    .find((day) => day.key === key && day.date === date);
  const name = listed?.name ?? source.sourceName ?? catalogue.get(key)?.name;
  return name ? holidaySubject({ countryCode, key, name, date }, catalogue) : null;
}
