import { openCatalogue } from '@/core/observances/openCatalogue';
import { ruleFor } from '@/data/calendars/rules';

import { searchableCountries } from './countryNames';
import { ids } from './generated/ids';
import { notes } from './generated/notes';
import { pages } from './generated/pages';
import { schedules } from './generated/schedules';
import { sources } from './generated/sources';
import { successors } from './generated/successors';
import { words } from './generated/words';

export const catalogue = openCatalogue(
  { pages, schedules, notes, ids, words, sources, successors },
  ruleFor,
  searchableCountries
);
