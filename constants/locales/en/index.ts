import { calendar } from './calendar';
import { common } from './common';
import { dates } from './dates';
import { observances } from './observances';
import { settings } from './settings';

export const en = { calendar, common, dates, observances, settings };
