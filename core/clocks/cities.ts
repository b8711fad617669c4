import { plainWords, searchKey } from '@/utils/searchText';

export interface City {
  name: string;
  country: string;
  zone: string;
  /** "West Africa Time". */
  zoneName: string;
}

/** Lines of cells parted by `|`. An area is `country|zone|zone name`. Cities run largest first. */
interface CityTable {
  /** A string each, so that only the few with an accent take two bytes a letter. */
  areas: readonly string[];
  cities: string;
  /** In order, the names left out of `cities`: one accent would make Hermes double its size. */
  spellings: string;
}

const plainKey = (name: string) => ` ${name.toLowerCase()}`;

/** Folding accents is slow on a phone, so a name that needs it is listed by its key. */
export function cityLines(cities: readonly { name: string; area: number }[]) {
  const needsKey = (name: string) => searchKey(name) !== plainKey(name);
  const lines = cities.map(({ name, area }) =>
    needsKey(name) ? `|${area}|${searchKey(name)}` : `${name}|${area}`
  );
  const spellings = cities.map(({ name }) => name).filter(needsKey);
  return { cities: lines.join('\n'), spellings: spellings.join('\n') };
}

/**
 * Finds cities by the starts of words in their name, country or zone. First come those named in
 * full, then those of a country named in full, then other matches of the name, then the rest.
 */
export function citySearch(
  table: CityTable,
  namesOf: (country: string) => { name: string; others: string }
) {
  const areas = table.areas.map((line) => {
    const [country = '', zone = '', zoneName = ''] = line.split('|');
    const { name, others } = namesOf(country);
    return {
      place: { country, zone, zoneName },
      key: searchKey(`${name} ${others} ${zoneName}`),
      // The first of a country's other names is its short one, such as UK.
      fullNames: [name, ...(others ? others.split(' ', 1) : [])].map(searchKey),
    };
  });
  const spellings = table.spellings.split('\n').reverse();
  const rows = table.cities.split('\n').map((line) => {
    const cells = line.split('|');
    const name = cells[0] || spellings.pop()!;
    return { name, area: areas[Number(cells[1])]!, key: cells[2] ?? plainKey(name) };
  });

  return (query: string, limit: number): City[] => {
    const phrase = searchKey(query);
    const ranks: (typeof rows)[] = [[], [], [], []];
    let found = rows;
    for (const start of plainWords(query).map(plainKey))
      found = found.filter((row) => row.key.includes(start) || row.area.key.includes(start));
    found.forEach((row) => {
      if (row.key === phrase) ranks[0]!.push(row);
      else if (row.area.fullNames.includes(phrase)) ranks[1]!.push(row);
      else ranks[row.key.includes(phrase) ? 2 : 3]!.push(row);
    });
    return ranks
      .flatMap((rank) => rank.slice(0, limit))
      .slice(0, limit)
      .map(({ name, area }) => ({ name, ...area.place }));
  };
}
