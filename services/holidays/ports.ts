export type HolidayServices = object;
