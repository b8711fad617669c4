import { useState } from 'react';

import { RoundButton } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import { useStored } from '@/hooks/useStored';
import { pickBrandPicture, setBrandPicture } from '@/services/posts/brandPictures';
import { brandKitRecord } from '@/services/posts/posts.records';
import type { PictureUse } from '@/types/post.types';
import { t } from '@/utils/i18n';

const ICONS = { logo: 'verified', photo: 'add-photo-alternate' } as const;

/** Adds, changes or removes one of the brand kit's pictures. */
export function PictureRow({ use, onPicked }: { use: PictureUse; onPicked?(): void }) {
  const services = useServices();
  const isSet = useStored(brandKitRecord)[0][use] !== null;
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');

  function follow(work: Promise<unknown>) {
    setState('busy');
    work.then(
      () => setState('idle'),
      () => setState('failed')
    );
  }

  return (
    <ListRow
      icon={ICONS[use]}
      title={t(`posts.brand.${use}.${isSet ? 'change' : 'add'}`)}
      detail={t(state === 'busy' ? 'posts.brand.preparing' : `posts.brand.${use}.detail`)}
      disabled={state === 'busy'}
      onPress={() =>
        follow(pickBrandPicture(services, use).then((picked) => picked && onPicked?.()))
      }
      actions={
        isSet && (
          <RoundButton
            look="plain"
            icon="delete-outline"
            label={t(`posts.brand.${use}.remove`)}
            disabled={state === 'busy'}
            onPress={() => follow(setBrandPicture(services, use, null))}
          />
        )
      }
    >
      {state === 'failed' && <FieldError text={t('posts.brand.pickFailed')} />}
    </ListRow>
  );
}
