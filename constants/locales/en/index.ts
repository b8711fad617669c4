import { alarms } from './alarms';
import { backup } from './backup';
import { calendar } from './calendar';
import { calendarFiles } from './calendarFiles';
import { common } from './common';
import { dates } from './dates';
import { feedback } from './feedback';
import { guide } from './guide';
import { holidays } from './holidays';
import { observances } from './observances';
import { posts } from './posts';
import { privacy } from './privacy';
import { reminders } from './reminders';
import { settings } from './settings';
import { support } from './support';
import { todos } from './todos';
import { tools } from './tools';
import { widgets } from './widgets';

export const en = {
  alarms,
  backup,
  calendar,
  calendarFiles,
  common,
  dates,
  feedback,
  guide,
  holidays,
  observances,
  posts,
  privacy,
  reminders,
  settings,
  support,
  todos,
  tools,
  widgets,
};
