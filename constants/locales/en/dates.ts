export const dates = {
  // date-fns patterns.
  patterns: {
    full: 'EEEE d MMMM yyyy',
    long: 'd MMMM yyyy',
    medium: 'EEE d MMM yyyy',
    short: 'EEE d MMM',
    weekdayDayMonth: 'EEEE d MMMM',
    dayMonth: 'd MMMM',
    dayMonthShort: 'd MMM',
    monthYear: 'MMMM yyyy',
    month: 'MMMM',
    monthShort: 'MMM',
    weekday: 'EEEE',
    weekdayShort: 'EEE',
    weekdayInitial: 'EEEEE',
  },
  twelveHourPattern: 'h:mm aaa',
  ahead: { zero: 'Today', one: 'Tomorrow', other: 'In %{count} days' },
  ago: { one: 'Yesterday', other: '%{count} days ago' },
  days: { one: '1 day', other: '%{count} days' },
  range: '%{from} – %{to}',
  market: { eke: 'Eke', orie: 'Orie', afo: 'Afọ', nkwo: 'Nkwọ' },
  marketSpellings: {
    eke: 'Eke',
    orie: 'Orie Oye Olie',
    afo: 'Afọ Afor Aho Avo',
    nkwo: 'Nkwọ Nkwor',
  },
  marketDay: '%{name} market day',
  second: {
    hijri: '%{day} %{month} %{year} AH',
    hebrew: '%{day} %{month} %{year}',
    chinese: 'Day %{day} of the %{month} lunar month',
    chineseLeap: 'Day %{day} of the leap %{month} lunar month',
    hijriMonths:
      'Muharram,Safar,Rabi al-Awwal,Rabi al-Thani,Jumada al-Ula,Jumada al-Akhirah,Rajab,Sha’ban,Ramadan,Shawwal,Dhu al-Qa’dah,Dhu al-Hijjah',
    hebrewMonths:
      'Tishrei,Cheshvan,Kislev,Tevet,Shevat,Adar,Nisan,Iyar,Sivan,Tammuz,Av,Elul,Adar I,Adar II',
  },
};
