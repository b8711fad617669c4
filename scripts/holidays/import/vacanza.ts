import { loadPyodide } from 'pyodide';

import { toDayNumber } from '@/core/dates/civil';
import type { CivilDate } from '@/types/date.types';

import { ALL_YEARS as years } from '../entries';

export interface Listing {
  country: string;
  subdivision?: string;
  category: string;
  /** Whether days that fall on a rest day are moved or made up for. */
  observed: boolean;
}

/** What we ask of the Python package `holidays`. */
export interface Vacanza {
  version: string;
  describe(country: string): { subdivisions: string[]; categories: string[]; lastYear: number };
  list(listing: Listing): { day: number; name: string }[];
  workingDays(country: string): number[];
}

// One call and one string for each list: reading the dates through proxies takes far longer.
const QUERY = `
import json, warnings, holidays

# It warns of the years that its calendar tables lack, which extend.ts fills.
warnings.simplefilter("ignore", UserWarning)

def query(country, options):
    found = holidays.country_holidays(country, language="en_US", **json.loads(options))
    return json.dumps({
        "subdivisions": found.subdivisions,
        "categories": found.supported_categories,
        "lastYear": found.end_year,
        "days": [[date, name] for date in sorted(found) for name in found.get_list(date)],
        "workingDays": sorted(found.weekend_workdays),
    }, default=str)

query`;

interface Answer extends ReturnType<Vacanza['describe']> {
  days: [CivilDate, string][];
  workingDays: CivilDate[];
}

/** `folder` holds the unpacked packages `holidays`, `python-dateutil` and `six`. */
export async function openVacanza(folder: string): Promise<Vacanza> {
  const python = await loadPyodide({ env: { PYTHONDONTWRITEBYTECODE: '1' } });
  python.mountNodeFS('/packages', folder);
  python.pyimport('sys').path.append('/packages');
  const query = python.runPython(QUERY);
  const ask = (country: string, options: object): Answer =>
    JSON.parse(query(country, JSON.stringify({ ...options, expand: false })));

  return {
    version: python.pyimport('holidays').__version__,
    describe: (country) => ask(country, {}),
    list: ({ country, subdivision, category, observed }) =>
      ask(country, { subdiv: subdivision, categories: category, observed, years }).days.map(
        ([date, name]) => ({ day: toDayNumber(date), name })
      ),
    workingDays: (country) => ask(country, { years }).workingDays.map(toDayNumber),
  };
}
