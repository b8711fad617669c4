export const widgets = {
  picker: {
    TodayWidget: { title: 'Today', description: 'The date, its market day and what the day marks' },
    HolidayWidget: {
      title: 'Next holiday',
      description: 'A countdown to your next public holiday',
    },
  },
  moonTag: '±1 day',
  moonNote: 'May differ by a day',
  estimated: 'Estimated date',
  quietDay: 'Nothing today matches your interests',
  noCountry: 'Open Emume to choose your country',
  notLoaded: 'Open Emume online to load %{year}',
  noHoliday: 'No public holiday is on record ahead',
  neverOpened: 'Open Emume to get started',
  stale: 'Open Emume to refresh',
};
