import { useDeferredValue, useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Author } from '@/core/posts/content';
import { brandKitRecord } from '@/services/posts/posts.records';
import type { CivilDate } from '@/types/date.types';
import type { KeptPicture } from '@/types/post.types';

import { useMarketLabel } from './useMarketLabel';
import { useStored } from './useStored';
import { useSupporter } from './useSupporter';

/** A picture whose file has gone counts as none, so it cannot hold up a post. */
export function usePostAuthor(date: CivilDate): Author {
  const { pictures } = useServices();
  // Every post on the screens behind redraws as the kit is typed in, which must not hold up typing.
  const kit = useDeferredValue(useStored(brandKitRecord)[0]);
  const isSupporter = useSupporter();
  const marketDay = useMarketLabel()(date);
  return useMemo(() => {
    const ifKept = (picture: KeptPicture | null) =>
      picture && pictures.uriOf(picture.name) ? picture : null;
    return {
      brand: { ...kit, logo: ifKept(kit.logo), photo: ifKept(kit.photo) },
      isSupporter,
      marketDay,
    };
  }, [pictures, kit, isSupporter, marketDay]);
}
