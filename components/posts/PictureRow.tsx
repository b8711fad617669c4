import { RoundButton } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import { useStored } from '@/hooks/useStored';
import { useTask } from '@/hooks/useTask';
import { useUndoToast } from '@/hooks/useUndoToast';
import { pickBrandPicture, removeBrandPicture } from '@/services/posts/brandPictures';
import { brandKitRecord } from '@/services/posts/posts.records';
import type { PictureUse } from '@/types/post.types';
import { t } from '@/utils/i18n';

const ICONS = { logo: 'verified', photo: 'add-photo-alternate' } as const;

/** Adds, changes or removes one of the brand kit's pictures. */
export function PictureRow({ use, onPicked }: { use: PictureUse; onPicked?(): void }) {
  const services = useServices();
  const isSet = useStored(brandKitRecord)[0][use] !== null;
  const { busy, problem, run } = useTask();
  const offerUndo = useUndoToast();
  const attempt = (work: () => Promise<unknown>) => () => void run('posts.brand.pickFailed', work);

  async function pick() {
    if (await pickBrandPicture(services, use)) onPicked?.();
  }

  async function remove() {
    const bringBack = await removeBrandPicture(services, use);
    offerUndo(t(`posts.brand.${use}.removed`), attempt(bringBack));
  }

  return (
    <ListRow
      icon={ICONS[use]}
      title={t(`posts.brand.${use}.${isSet ? 'change' : 'add'}`)}
      detail={t(busy ? 'posts.brand.preparing' : `posts.brand.${use}.detail`)}
      disabled={busy}
      onPress={attempt(pick)}
      actions={
        isSet && (
          <RoundButton
            look="plain"
            icon="delete-outline"
            label={t(`posts.brand.${use}.remove`)}
            disabled={busy}
            onPress={attempt(remove)}
          />
        )
      }
    >
      {problem && <FieldError text={problem} />}
    </ListRow>
  );
}
