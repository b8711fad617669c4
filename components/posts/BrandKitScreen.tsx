import { RowGroup } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { Column } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { PostLimits } from '@/constants/posts/Picture';
import { sampleContent } from '@/core/posts/content';
import { usePostAuthor } from '@/hooks/usePostAuthor';
import { useStored } from '@/hooks/useStored';
import { useToday } from '@/hooks/useToday';
import { brandKitRecord } from '@/services/posts/posts.records';
import type { BrandKit } from '@/types/post.types';
import { t } from '@/utils/i18n';

import { ColourField } from './ColourField';
import { CountedField } from './CountedField';
import { PictureRow } from './PictureRow';
import { PostPreview } from './PostFrames';

export function BrandKitScreen() {
  const [kit, update] = useStored(brandKitRecord);
  const today = useToday();
  const author = usePostAuthor(today);
  const set = (change: Partial<BrandKit>) => void update((old) => ({ ...old, ...change }));
  return (
    <FormScreen title={t('posts.brand.title')} subtitle={t('posts.brand.saves')}>
      <PostPreview content={sampleContent(today, author)} />
      <Column>
        <CountedField
          label={t('posts.brand.name')}
          placeholder={t('posts.brand.namePlaceholder')}
          autoCapitalize="words"
          limit={PostLimits.name}
          value={kit.name}
          onChange={(name) => set({ name })}
        />
        <CountedField
          label={t('posts.brand.contact')}
          placeholder={t('posts.brand.contactPlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
          limit={PostLimits.contact}
          value={kit.contact}
          onChange={(contact) => set({ contact })}
        />
      </Column>
      <RowGroup>
        <PictureRow use="logo" />
        <PictureRow use="photo" />
        <SwitchRow
          icon="event"
          title={t('posts.brand.marketDay')}
          detail={author.marketDay ? null : t('posts.brand.marketDaysOff')}
          value={kit.showsMarketDay}
          onChange={(showsMarketDay) => set({ showsMarketDay })}
        />
      </RowGroup>
      <ColourField
        label={t('posts.brand.mainColour')}
        value={kit.mainColour}
        onChange={(mainColour) => set({ mainColour })}
      />
      <ColourField
        label={t('posts.brand.secondColour')}
        value={kit.secondColour}
        onChange={(secondColour) => set({ secondColour })}
      />
    </FormScreen>
  );
}
