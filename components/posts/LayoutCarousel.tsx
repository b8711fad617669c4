import { memo, useMemo } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { Radius, Space } from '@/constants/theme/Metrics';
import { contentOf } from '@/core/posts/content';
import { themedStyles } from '@/hooks/themedStyles';
import type { Post } from '@/hooks/usePost';
import type { PostDesign } from '@/types/post.types';
import { t } from '@/utils/i18n';

import { FramedPost, PostSlot } from './PostFrames';

const TILE_WIDTH = 68;
const TILES_IN_VIEW = 5;

interface TileProps
  extends
    Pick<Post, 'occasion' | 'author' | 'edit'>,
    Pick<PostDesign, 'template' | 'theme' | 'title'> {
  chosen: boolean;
}

const Tile = memo(function Tile({
  occasion,
  author,
  edit,
  template,
  theme,
  title,
  chosen,
}: TileProps) {
  const styles = useStyles();
  const content = useMemo(
    () => ({
      ...contentOf(occasion, { template, theme, title, body: '', size: 'square' }, author),
      strip: null,
    }),
    [occasion, author, template, theme, title]
  );
  return (
    <Tappable role="radio" aria-checked={chosen} onPress={() => edit({ template })}>
      <View style={[styles.ring, chosen && styles.chosen]}>
        <PostSlot width={TILE_WIDTH}>
          <FramedPost content={content} width={TILE_WIDTH} />
        </PostSlot>
      </View>
      <AppText variant="badge" ink={chosen ? 'accent' : 'muted'} center style={styles.name}>
        {t(`posts.templates.${template}`)}
      </AppText>
    </Tappable>
  );
});

export function LayoutCarousel({ post }: { post: Post }) {
  const styles = useStyles();
  const { templates, design, occasion, author, edit } = post;
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('posts.editor.template')}
      showsHorizontalScrollIndicator={false}
      initialNumToRender={TILES_IN_VIEW}
      style={styles.fullBleed}
      contentContainerStyle={styles.tiles}
      data={templates}
      keyExtractor={(template) => template}
      renderItem={({ item }) => (
        <Tile
          {...{ occasion, author, edit }}
          template={item}
          theme={design.theme}
          title={design.title}
          chosen={item === design.template}
        />
      )}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  fullBleed: { marginHorizontal: -Space.lg },
  tiles: { gap: Space.xxs, paddingHorizontal: Space.md },
  ring: {
    alignSelf: 'center',
    padding: Space.xxs,
    borderRadius: Radius.tile + Space.xs,
    borderWidth: 2,
    borderColor: palette.page,
  },
  name: { paddingHorizontal: Space.xs },
  chosen: { borderColor: palette.fill },
}));
