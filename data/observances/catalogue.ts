import { openCatalogue } from '@/core/observances/openCatalogue';
import { ruleFor } from '@/data/calendars/rules';

import { searchableCountries } from './countryNames';
import { citations } from './generated/citations';
import { ids } from './generated/ids';
import { notes } from './generated/notes';
import { pages } from './generated/pages';
import { profiles } from './generated/profiles';
import { schedules } from './generated/schedules';
import { sources } from './generated/sources';
import { successors } from './generated/successors';
import { words } from './generated/words';

export const catalogue = openCatalogue(
  { pages, schedules, notes, ids, words, profiles, citations, sources, successors },
  ruleFor,
  searchableCountries
);
