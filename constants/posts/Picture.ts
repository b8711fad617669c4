import { Fonts } from '@/constants/theme/TextStyles';
import type { Dimensions, PostSize } from '@/types/post.types';

export const POST_WIDTH = 1080;

export const PostPixels: Record<PostSize, Dimensions> = {
  square: { width: POST_WIDTH, height: 1080 },
  story: { width: POST_WIDTH, height: 1920 },
};

/** How much of a story the social apps cover with their own controls. */
export const StoryBars = { top: 250, bottom: 340 };

export const PostFonts = {
  heavy: Fonts.extrabold,
  strong: Fonts.bold,
  plain: Fonts.regular,
  serif: 'YoungSerif_400Regular',
} as const;

export type PostFont = keyof typeof PostFonts;

/** In characters as a person counts them. */
export const PostLimits = { title: 100, body: 280, name: 50, contact: 70 };
