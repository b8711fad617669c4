import type { BaseServices } from './base.types';

/** Everything outside the app's own code. An entry point builds these and hands them to AppRoot. */
export type Services = BaseServices;
