import { openCatalogue } from '@/core/observances/openCatalogue';

import { citations } from './generated/citations';
import { codes } from './generated/codes';
import { countries } from './generated/countries';
import { ids } from './generated/ids';
import { notes } from './generated/notes';
import { profiles } from './generated/profiles';
import { rows } from './generated/rows';
import { schedules } from './generated/schedules';
import { sources } from './generated/sources';
import { successors } from './generated/successors';
import { words } from './generated/words';

export const catalogue = openCatalogue({
  schedules,
  rows,
  codes,
  notes,
  // Metro loads a module where it is first named, so these stay unloaded until they are wanted.
  ids: () => ids(),
  words: () => words(),
  countries: () => countries(),
  profiles: () => profiles(),
  citations: () => citations(),
  sources: () => sources(),
  successors: () => successors(),
});
