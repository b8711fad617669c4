import type { BaseServices } from './base.types';
import type { BillingServices } from './billing/ports';
import type { FileServices } from './files/ports';
import type { HolidayServices } from './holidays/ports';
import type { NotifierServices } from './notifier/ports';
import type { PostServices } from './posts/ports';
import type { WidgetServices } from './widgets/ports';

/** Everything outside the app's own code. An entry point builds these and hands them to AppRoot. */
export type Services = BaseServices &
  BillingServices &
  FileServices &
  HolidayServices &
  NotifierServices &
  PostServices &
  WidgetServices;
