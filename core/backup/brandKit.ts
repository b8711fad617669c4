import type { BrandKit, KeptPicture } from '@/types/post.types';

import { mergeItems } from './merge';

export const pictureNames = ({ logo, photo }: BrandKit): string[] =>
  [logo, photo].flatMap((picture) => picture?.name ?? []);

const filledFields = (kit: BrandKit) => Object.entries(kit).filter(([, value]) => value);

/** Fills what is blank on the phone. A picture whose file the backup lacks stays blank. */
export function mergeBrandKit(mine: BrandKit, theirs: BrandKit, files: Record<string, string>) {
  const held = (picture: KeptPicture | null) => (picture && files[picture.name] ? picture : null);
  const offered = filledFields({ ...theirs, logo: held(theirs.logo), photo: held(theirs.photo) });
  const { value, tally } = mergeItems(filledFields(mine), offered, { idOf: ([field]) => field });
  return { value: { ...mine, ...Object.fromEntries(value) }, tally };
}
