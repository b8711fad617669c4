import * as v from 'valibot';

import { yearOf } from '@/core/dates/civil';
import { civilDateSchema } from '@/core/dates/schemas';
import type { HolidayYear } from '@/core/days-off/daysOff.types';
import { mergeRegions } from '@/core/days-off/regions';
import { COVERAGES, HOLIDAY_TYPES } from '@/types/holiday.types';

import type { HolidayReply } from './ports';

const MAX_RECORDS = 5000;

/** Throws unless the reply is the list for this country and year. */
export function readReply(country: string, year: number, reply: HolidayReply): HolidayYear {
  const text = v.pipe(v.string(), v.regex(/^[^\t\n]{1,300}$/));
  const region = v.pipe(v.string(), v.startsWith(`${country}-`), v.regex(/^[^\t\n,]{4,40}$/));
  const flag = v.exactOptional(v.boolean());
  const record = v.object({
    countryCode: v.literal(country),
    date: v.pipe(
      civilDateSchema,
      v.check((date) => yearOf(date) === year)
    ),
    name: text,
    type: v.picklist(HOLIDAY_TYPES),
    region: v.nullable(region),
    key: v.exactOptional(text),
    moonDependent: flag,
    estimated: flag,
    substitute: flag,
    workingDay: flag,
    exceptRegions: v.exactOptional(v.array(region)),
  });
  const list = v.pipe(v.array(v.unknown()), v.maxLength(MAX_RECORDS), v.array(record));

  const records = v.parse(list, reply.body, { abortEarly: true });
  // A proxy may strip the header. An empty list is believed only when the server says why.
  const coverage = v.parse(v.picklist(COVERAGES), reply.coverage ?? 'complete');
  if ((records.length === 0) !== (coverage === 'none')) {
    throw new Error('The list does not match its coverage');
  }
  const keyed = records.map((holiday) => ({ key: `${country} ${holiday.name}`, ...holiday }));
  return { coverage, holidays: mergeRegions(keyed) };
}
