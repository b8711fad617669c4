/** The years that the calendar, its tables and the holiday API cover. */
export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2100;
