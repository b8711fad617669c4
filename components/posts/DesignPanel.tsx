import { ChoiceChips } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import type { Post } from '@/hooks/usePost';
import { POST_SIZES, THEME_NAMES } from '@/types/post.types';
import { t } from '@/utils/i18n';

import { Swatches } from './Swatches';
import { LayoutCarousel } from './LayoutCarousel';

export function DesignPanel({ post }: { post: Post }) {
  const { design, themes, edit } = post;
  const swatches = THEME_NAMES.flatMap((value) => {
    const theme = themes[value];
    if (!theme) return [];
    const colours = value === 'flag' ? theme.bands : [theme.deep, theme.mid, theme.bright];
    return { value, colours, label: t(`posts.themes.${value}`) };
  });
  return (
    <Column gap="sm">
      <LayoutCarousel post={post} />
      <ChoiceChips
        label={t('posts.editor.size')}
        options={POST_SIZES.map((value) => ({ value, label: t(`posts.editor.sizes.${value}`) }))}
        value={design.size}
        onChange={(size) => edit({ size })}
      />
      <Swatches
        label={t('posts.editor.theme')}
        options={swatches}
        value={design.theme}
        onChange={(theme) => edit({ theme })}
      />
    </Column>
  );
}
