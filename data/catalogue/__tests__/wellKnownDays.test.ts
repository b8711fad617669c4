import { catalogue } from '@/data/observances/catalogue';
import { viewerIn } from '@/test-utils/catalogueFixture';

// Model-labelled, from each day's publicly stated rule. The columns are a country that keeps the
// day (`*` for the world), its dates in 2027 and 2028, and its name.
const DAYS = `
  US 01-18 01-17 Martin Luther King Jr. Day
  MY 01-22 02-09 Thaipusam
  IN 01-26 01-26 Republic Day
  *  02-04 02-04 World Cancer Day
  *  02-06 01-26 Chinese New Year
  *  02-08 01-28 Ramadan
  *  02-09 02-08 Safer Internet Day
  GB 02-09 02-29 Shrove Tuesday (Mardi Gras)
  *  02-14 02-14 Valentine's Day
  *  02-28 02-29 Rare Disease Day
  GH 03-06 03-06 Independence Day
  NG 03-07 03-26 Mothering Sunday
  *  03-08 03-08 International Women's Day
  NG 03-09 02-26 Eid al-Fitr
  *  03-11 03-09 World Kidney Day
  *  03-19 03-17 World Sleep Day
  AE 03-21 03-21 Mother's Day
  IR 03-21 03-20 Nowruz
  IN 03-23 03-11 Holi
  NG 03-26 04-14 Good Friday
  *  03-28 04-16 Easter Sunday
  US 04-21 04-26 Administrative Professionals' Day
  *  04-22 04-11 Passover
  *  04-25 04-25 World Malaria Day
  ZA 04-27 04-27 Freedom Day
  GR 05-02 04-16 Orthodox Easter
  DE 05-06 05-25 Father's Day
  *  05-06 05-04 World Password Day
  US 05-09 05-14 Mother's Day
  *  05-12 05-12 International Nurses Day
  NG 05-16 05-05 Eid al-Adha
  IN 05-20 05-08 Vesak
  NG 05-27 05-27 Children's Day
  FR 05-30 05-28 Mother's Day
  US 06-04 06-02 National Doughnut Day
  NG 06-12 06-12 Democracy Day
  *  06-14 06-12 Men's Health Week
  NG 06-20 06-18 Father's Day
  *  07-17 07-17 World Emoji Day
  *  08-06 08-04 International Beer Day
  NG 08-14 08-03 Mawlid
  GB 08-30 08-28 Summer Bank Holiday
  AU 09-05 09-03 Father's Day
  *  09-13 09-12 Programmers' Day
  NG 10-01 10-01 Independence Day
  *  10-04 10-02 Customer Service Week
  *  10-11 09-30 Yom Kippur
  CA 10-11 10-09 Thanksgiving Day
  SG 10-28 10-17 Deepavali (Diwali)
  IN 10-29 10-17 Diwali
  *  11-14 11-02 Guru Nanak Jayanti
  US 11-25 11-23 Thanksgiving Day
  *  11-26 11-24 Black Friday
  *  11-29 11-27 Cyber Monday
  AE 12-02 12-02 National Day
  GH 12-03 12-01 Farmers' Day
  KE 12-12 12-12 Jamhuri Day
  *  12-25 12-13 Hanukkah`;

const rows = [...DAYS.matchAll(/(\S+) +(\S+) (\S+) (.+)/g)].map(
  ([, country, first, second, name]) => ({
    country,
    name,
    dates: [`2027-${first}`, `2028-${second}`],
  })
);

test.each(rows)('$name in $country', ({ country, name, dates }) => {
  const home = country === '*' ? null : country;
  for (const date of dates) {
    const found = catalogue
      .on(date, viewerIn(home))
      .map(({ observance }) => observance)
      .filter((day) => day.name === name && (home ? day.countries.includes(home) : day.worldwide));
    expect(found).toHaveLength(1);
  }
});
