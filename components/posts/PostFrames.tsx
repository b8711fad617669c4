import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PostPixels } from '@/constants/posts/Picture';
import { Radius, Size, Space } from '@/constants/theme/Metrics';
import { altTextOf } from '@/core/posts/caption';
import { composePost } from '@/core/posts/compose';
import type { Occasion } from '@/core/posts/occasion';
import type { PostContent } from '@/core/posts/scene.types';
import { themedStyles } from '@/hooks/themedStyles';
import { useIsPastFirstDraw } from '@/hooks/useIsPastFirstDraw';
import { useOccasion, usePost } from '@/hooks/usePost';
import type { PostSource } from '@/types/post.types';

import { PostPicture } from './PostPicture';

const THUMBNAIL_WIDTH = 72;
/** Leaves the first controls in view beneath the preview. */
const PREVIEW_SHARE = { square: 0.43, story: 0.5 };

export function FramedPost({ content, width }: { content: PostContent; width: number }) {
  const scene = useMemo(() => composePost(content), [content]);
  return (
    <View style={useStyles().frame}>
      <PostPicture scene={scene} width={width} />
    </View>
  );
}

export function PostPreview({ content }: { content: PostContent }) {
  const screen = useWindowDimensions();
  const pixels = PostPixels[content.size];
  const width = Math.min(
    Math.min(screen.width, Size.contentWidth) - 2 * (Space.lg + 1),
    (screen.height * PREVIEW_SHARE[content.size] * pixels.width) / pixels.height
  );
  return (
    <View
      accessible
      role="img"
      aria-label={altTextOf(content)}
      testID="post-preview"
      style={useStyles().preview}
    >
      <FramedPost content={content} width={Math.floor(width)} />
    </View>
  );
}

function OccasionThumbnail({ occasion }: { occasion: Occasion }) {
  const { content } = usePost(occasion);
  const small = useMemo(
    (): PostContent => ({ ...content, body: '', size: 'square', strip: null }),
    [content]
  );
  return <FramedPost content={small} width={THUMBNAIL_WIDTH} />;
}

function SourceThumbnail({ source }: { source: PostSource }) {
  const occasion = useOccasion(source);
  return occasion && <OccasionThumbnail occasion={occasion} />;
}

/** Holds the place of a small square post. Its screen appears first, and the picture follows. */
export function PostSlot({ width, children }: { width: number; children: ReactNode }) {
  const style = [useStyles().slot, { width: width + 2, height: width + 2 }];
  return <View style={style}>{useIsPastFirstDraw() && children}</View>;
}

export const PostThumbnail = ({ source }: { source: PostSource }) => (
  <PostSlot width={THUMBNAIL_WIDTH}>
    <SourceThumbnail source={source} />
  </PostSlot>
);

const useStyles = themedStyles((palette) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: Radius.tile,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  slot: { borderRadius: Radius.tile, backgroundColor: palette.inset },
  preview: { alignSelf: 'center' },
}));
