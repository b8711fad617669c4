import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { nextFires } from '@/core/reminders/fires';
import { almanac, momentOf } from '@/test-utils/agenda';

import { readCalendarFile } from '../importPlan';

export const here = { now: momentOf('2027-01-07 08:00'), zone: 'Africa/Lagos', almanac };

export const sample = (name) => readFileSync(join(__dirname, 'samples', name), 'utf8');

export const read = (text, zone = here.zone) => readCalendarFile(text, { ...here, zone });

export const firesOf = (reminder, count) =>
  nextFires(reminder, here.now, almanac, count).map(({ at }) => `${at.date} ${at.time}`);
