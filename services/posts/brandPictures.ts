import { pictureNames } from '@/core/backup/brandKit';
import type { BaseServices } from '@/services/base.types';
import { newId } from '@/services/storage/ids';
import type { KeptPicture, PictureUse } from '@/types/post.types';

import type { PostServices } from './ports';
import { brandKitRecord } from './posts.records';

type Needs = BaseServices & PostServices;

/** The old file goes only once the stored kit no longer names it. */
export async function setBrandPicture(
  { vault, pictures }: Needs,
  use: PictureUse,
  picture: KeptPicture | null
) {
  const store = vault.open(brandKitRecord);
  if (!(await store.update((kit) => ({ ...kit, [use]: picture })))) return;
  await pictures.eraseAll(pictureNames(store.get()));
}

/** False if the user cancelled. It rejects if the picture cannot be read or kept. */
export async function pickBrandPicture(services: Needs, use: PictureUse): Promise<boolean> {
  const picked = await services.imaging.pick(use);
  if (!picked) return false;
  const { uri, format, width, height } = picked;
  const name = `${use}-${newId()}.${format}`;
  await services.pictures.keep(name, uri);
  await setBrandPicture(services, use, { name, width, height });
  return true;
}

/** Returns the function that brings it back: after a restore, the phone may have no other copy. */
export async function removeBrandPicture(services: Needs, use: PictureUse) {
  const picture = services.vault.open(brandKitRecord).get()[use];
  const base64 = picture && (await services.pictures.readBase64(picture.name));
  await setBrandPicture(services, use, null);
  return async () => {
    if (!picture || !base64) return;
    await services.pictures.writeBase64(picture.name, base64);
    await setBrandPicture(services, use, picture);
  };
}
