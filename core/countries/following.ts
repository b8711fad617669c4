export const MAX_FOLLOWED = 10;

/** In a list of these, the first is home and the rest are in the user's order. */
export interface FollowedCountry {
  code: string;
  /** ISO 3166-2. */
  region: string | null;
}

/** Whether a country can join only by taking another's place. */
export const isFullFor = (countries: readonly FollowedCountry[], code: string) =>
  countries.length >= MAX_FOLLOWED && !countries.some((country) => country.code === code);

/** The old home stays followed, unless the list is full: then the new home replaces it. */
export function withHome(countries: readonly FollowedCountry[], code: string): FollowedCountry[] {
  const home = countries.find((country) => country.code === code) ?? { code, region: null };
  const others = countries.filter((country) => country !== home);
  return [home, ...others.slice(isFullFor(countries, code) ? 1 : 0)];
}

/** A full list, or one that has the country already, is left as it is. */
export const withCountry = (
  countries: FollowedCountry[],
  added: FollowedCountry,
  place = Infinity
) =>
  countries.length >= MAX_FOLLOWED || countries.some(({ code }) => code === added.code)
    ? countries
    : [...countries.slice(0, place), added, ...countries.slice(place)];

/** Home cannot be unfollowed. */
export const withoutCountry = (countries: readonly FollowedCountry[], code: string) =>
  countries.filter((country, place) => place === 0 || country.code !== code);

export const withRegion = (countries: readonly FollowedCountry[], changed: FollowedCountry) =>
  countries.map((country) => (country.code === changed.code ? changed : country));
