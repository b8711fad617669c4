const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const two = (value) => String(value).padStart(2, '0');

const dates = [];
for (let year = 1900; year <= 2100; year++) {
  const leap = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  MONTH_LENGTHS.forEach((length, month) => {
    for (let day = 1; day <= length + (leap && month === 1 ? 1 : 0); day++)
      dates.push(`${year}-${two(month + 1)}-${two(day)}`);
  });
}

const eke = dates.indexOf('2024-04-08') % 4;

/** Every covered day, counted one by one from Monday 1 January 1900 with no date arithmetic. */
export const EVERY_DAY = dates.map((date, i) => ({
  date,
  weekday: (i + 1) % 7,
  market: ['eke', 'orie', 'afo', 'nkwo'][(i + 4 - eke) % 4],
}));
