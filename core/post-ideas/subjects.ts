import type { Holiday } from '@/types/holiday.types';
import type { Catalogue, Observance, Occurrence } from '@/types/observance.types';
import type { Subject } from '@/types/post.types';

const PUBLIC_HOLIDAY_PRIORITY = 5;
const SOLEMN_NAME = /mourning|funeral|memorial|remembrance|martyr|victims|genocide|death/i;

type NamedHoliday = Pick<Holiday, 'countryCode' | 'key' | 'name' | 'date'>;

/** Nothing says how a holiday outside the catalogue is kept, so it is never taken as festive. */
function uncatalogued({ countryCode, key, name }: NamedHoliday): Observance {
  const solemn = SOLEMN_NAME.test(name);
  return {
    id: key,
    name,
    kind: 'national',
    rule: '',
    worldwide: false,
    countries: [countryCode],
    region: null,
    religion: null,
    saint: false,
    moonDependent: false,
    priority: PUBLIC_HOLIDAY_PRIORITY,
    tone: solemn ? 'solemn' : 'neutral',
    topics: solemn ? ['remembrance'] : [],
    firstYear: null,
    lastYear: null,
    originYear: null,
  };
}

export function holidaySubject(holiday: NamedHoliday, catalogue: Catalogue): Subject {
  const { countryCode, key, date } = holiday;
  const known = catalogue.get(key);
  return {
    source: { sourceType: 'holiday', sourceId: `${countryCode}/${key}`, date },
    observance: known
      ? { ...known, countries: [countryCode], priority: PUBLIC_HOLIDAY_PRIORITY }
      : uncatalogued(holiday),
  };
}

export const observanceSubject = ({
  observance,
  date,
}: Pick<Occurrence, 'observance' | 'date'>): Subject => ({
  source: { sourceType: 'observance', sourceId: observance.id, date },
  observance,
});
