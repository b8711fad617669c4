import type { BaseServices } from '@/services/base.types';
import { deviceSharing } from '@/services/sharing/sharing.device';

import { createImaging } from './imaging.device';
import { devicePictures, discardCachedCopy } from './pictures.device';
import type { PostServices } from './ports';

export const devicePostServices = ({ clock }: BaseServices): PostServices => ({
  imaging: createImaging(discardCachedCopy),
  pictures: devicePictures,
  sharing: deviceSharing(clock),
});
