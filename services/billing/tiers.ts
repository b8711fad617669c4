/** The products to create in each store (docs/support.md). Any of them gives the perk. */
export const TIERS = [
  { id: 'emume.support.kola', name: 'kola', recurring: false },
  { id: 'emume.support.meal', name: 'meal', recurring: false },
  { id: 'emume.support.feast', name: 'feast', recurring: false },
  { id: 'emume.support.monthly', name: 'friend', recurring: true },
  { id: 'emume.support.yearly', name: 'patron', recurring: true },
] as const;

export type Tier = (typeof TIERS)[number];

/** In the order of `TIERS`, so those paid for once, which never lapse, come first. */
export const tiersAmong = (ids: readonly string[]): Tier[] =>
  TIERS.filter(({ id }) => ids.includes(id));
