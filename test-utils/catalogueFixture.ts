import { openCatalogue } from '@/core/observances/openCatalogue';
import { compile } from '@/scripts/catalogue/compile';
import { readContents } from '@/scripts/catalogue/contents';
import { COLUMNS } from '@/scripts/catalogue/tables';
import { INTERESTS } from '@/types/observance.types';
import { formatTsv } from '@/utils/tsv';

const USUAL = {
  rule: '06-15',
  kind: 'awareness',
  countries: '*',
  priority: 2,
  tone: 'neutral',
  topics: 'culture',
  sources: 'gazette',
};
const SAINT = { kind: 'religious', religion: 'christian', priority: 1 };

/** A row needs only an id. `announced` and `retired` are lines with spaces between the cells. */
export function fixtureFiles(rows, { announced = [], retired = [] } = {}) {
  const full = rows.map((row) => ({ ...USUAL, ...(row.saint && SAINT), name: row.id, ...row }));
  const days = (saint) =>
    formatTsv(
      COLUMNS.days,
      full.filter((row) => Boolean(row.saint) === saint)
    );
  const table = (name, lines) =>
    [COLUMNS[name].join(' '), ...lines].join('\n').replaceAll(' ', '\t');
  return {
    'data/catalogue/world/days.tsv': days(false),
    'data/catalogue/saints/days.tsv': days(true),
    'data/sources/all.tsv': table('sources', ['gazette Gazette https://gazette.example CC0']),
    'data/announced.tsv': table(
      'announced',
      announced.map((line) => `${line} gazette`)
    ),
    'data/retired-ids.tsv': table('retired', retired),
  };
}

/** A small catalogue, through the real compiler. */
export function fixtureCatalogue(rows, others) {
  const contents = readContents(fixtureFiles(rows, others));
  if (contents.faults.length > 0) throw new Error(contents.faults.join('\n'));
  return openCatalogue(compile(contents));
}

export const viewerIn = (home, { followed = [], interests = INTERESTS, sightings = {} } = {}) => ({
  home,
  followed,
  interests: new Set(interests),
  sightings,
});

export const idsOf = (occurrences) => occurrences.map(({ observance }) => observance.id);
