import type { Row } from './rows';

const FOLDER = 'data/catalogue/';

/** How the paths of the files that may hold a row begin. The first is its usual place. */
function placesFor({ saint, religion, worldwide, countries }: Row): string[] {
  if (saint) return ['saints/'];
  if (religion) return [`traditions/${religion}`];
  if (worldwide) return ['world/'];
  const ownFiles = countries.map((country) => `countries/${country}`);
  return countries.length === 1 ? ownFiles : ['world/', ...ownFiles];
}

/** Rows that an editor would look for elsewhere, and so might add a second time. */
export const filingFaults = (rows: readonly Row[]): string[] =>
  rows.flatMap((row) => {
    const places = placesFor(row);
    const filed = places.some((place) => row.where.startsWith(FOLDER + place));
    return filed ? [] : `${row.where}: "${row.id}" belongs in ${FOLDER}${places[0]}`;
  });
