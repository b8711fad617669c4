import { toDayNumber } from '@/core/dates/civil';
import type { CivilDate } from '@/types/date.types';
import type { WholeCatalogue } from '@/types/observance.types';
import { lazy } from '@/utils/memoize';

import { EVERYWHERE } from './codes';
import type { CompiledCatalogue } from './compiled.types';
import { openDays } from './days';
import { during, firstFrom } from './occurrences';
import { openPages } from './pages';
import { openSearch } from './search';
import { openIndex } from './searchIndex';
import { stretchOf } from './stretch';

/** Opening costs next to nothing: each part is decoded when it is first wanted. */
export function openCatalogue(compiled: CompiledCatalogue): WholeCatalogue {
  const pages = openPages(compiled);
  const index = lazy(() => openIndex(compiled));
  return {
    ...openDays(pages),
    search: openSearch(pages, index),
    get: (id) => pages.find(id)?.observance ?? null,
    notes(id) {
      const entry = pages.find(id);
      return entry ? pages.notesOf(entry) : { about: null, otherNames: [], sources: [] };
    },
    next(id, from, vantage) {
      const entry = pages.find(id);
      return entry && firstFrom(pages, entry, from, vantage);
    },
    between(id, { from, to }, vantage) {
      const entry = pages.find(id);
      const stretch = stretchOf(toDayNumber(from), toDayNumber(to));
      return entry ? during(pages, entry, stretch, vantage).filter(({ date }) => date >= from) : [];
    },
    all: () =>
      Array.from(
        { length: compiled.schedules.firstLines.at(-1)! },
        (_, line) => pages.entryAt(line).observance
      ),
    announcements: (id) =>
      Object.entries(pages.find(id)?.moves.announced ?? {}).flatMap(([ruleDate, byCountry]) =>
        Object.keys(byCountry)
          .filter((country) => country !== EVERYWHERE)
          .map((country) => ({ country, ruleDate: ruleDate as CivilDate }))
      ),
  };
}
