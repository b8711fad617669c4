import { regionsOf } from '@/data/countries/regions';
import { HOLIDAY_TYPES } from '@/types/holiday.types';

import type { HolidayDay, Traits } from '../entries';
import { groupsOf } from '../groups';
import { readName } from './names';
import type { Listing, Vacanza } from './vacanza';

type TypeMap = Readonly<Record<string, Traits['type'] | null>>;

/** Our type for each of the package's categories; null leaves it out. Others are observances. */
const TYPES: TypeMap = { public: 'public', bank: 'bank', de_facto: 'bank', school: null };
const TYPES_BY_COUNTRY: Readonly<Record<string, TypeMap>> = {
  // The federal list serves as the nationwide one instead.
  CA: { government: null },
  // Legal holidays all the same; only pay for them is optional.
  CR: { optional: 'public' },
  // The gazetted general holidays. The package's `public` is the shorter statutory list.
  HK: { optional: 'public', public: null },
  // Collective leave closes banks and offices, but comes out of a worker's own leave.
  ID: { government: 'bank' },
  // As in Hong Kong.
  MO: { optional: 'public' },
};

/** Lists that serve as the nation's where the package gives only what all regions share. */
const NATIONWIDE: Readonly<Record<string, Partial<Listing>>> = {
  CA: { category: 'government' },
  GB: { subdivision: 'ENG' },
};

/** The package's names for regions, where they are not ISO's. */
const SUBDIVISIONS: Readonly<Record<string, string>> = {
  'BQ-BO': 'BON',
  'BQ-SA': 'SAB',
  'BQ-SE': 'STA',
  'IT-23': 'AO',
};

const WORKING_DAY: Traits = {
  name: 'Working Day',
  type: 'observance',
  regions: [],
  except: [],
  flags: ['workingDay'],
};

const identity = ({ day, traits }: HolidayDay) => `${day} ${traits.type} ${traits.name}`;

function readListing(source: Vacanza, listing: Omit<Listing, 'observed'>, type: Traits['type']) {
  const unmoved = new Set(
    source.list({ ...listing, observed: false }).map(({ day, name }) => day + name)
  );
  return source.list({ ...listing, observed: true }).map(({ day, name }): HolidayDay => ({
    day,
    traits: {
      ...readName(listing.country, name, !unmoved.has(day + name)),
      type,
      regions: [],
      except: [],
    },
  }));
}

/** Categories repeat one another, so a date belongs to the weightiest that has it. */
function readPlace(source: Vacanza, country: string, subdivision?: string): HolidayDay[] {
  const types = { ...TYPES, ...TYPES_BY_COUNTRY[country] };
  const { categories } = source.describe(country);
  let days: HolidayDay[] = [];
  for (const type of HOLIDAY_TYPES) {
    for (const category of categories) {
      if ((category in types ? types[category] : 'observance') !== type) continue;
      const standIn = type === 'public' && !subdivision ? NATIONWIDE[country] : {};
      const taken = new Set(days.map(({ day }) => day));
      const listed = readListing(source, { country, subdivision, category, ...standIn }, type);
      days = days.concat(listed.filter(({ day }) => !taken.has(day)));
    }
  }
  return days;
}

/** Every year of a country. Regions appear only where they add to the nation's days or drop one. */
export function collectCountry(source: Vacanza, country: string): HolidayDay[] {
  const nationwide = readPlace(source, country);
  const shared = new Set(nationwide.map(identity));
  const places = regionsOf(country)
    .map(({ code }) => code)
    .sort()
    .map((code) => {
      const region = code.slice(3);
      const days = readPlace(source, country, SUBDIVISIONS[code] ?? region);
      return { region, days, kept: new Set(days.map(identity)) };
    });

  const withExceptions = nationwide.map((holiday) => {
    if (holiday.traits.type !== 'public') return holiday;
    const dropping = places.filter(({ kept }) => !kept.has(identity(holiday)));
    const except = dropping.map(({ region }) => region);
    return { ...holiday, traits: { ...holiday.traits, except } };
  });
  const local = places.flatMap(({ region, days }) =>
    days.filter((holiday) => !shared.has(identity(holiday))).map((day) => ({ ...day, region }))
  );
  const regional = groupsOf(local, identity).map((same) => ({
    day: same[0].day,
    traits: { ...same[0].traits, regions: [...new Set(same.map(({ region }) => region))] },
  }));
  const worked = source.workingDays(country).map((day) => ({ day, traits: WORKING_DAY }));
  return [...withExceptions, ...regional, ...worked];
}
