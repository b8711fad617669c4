export const calendarFiles = {};
