import type { BaseServices } from '@/services/base.types';

import type { HolidayServices } from './ports';

export const deviceHolidayServices = (_base: BaseServices): HolidayServices => ({});
