import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { PostLimits } from '@/constants/posts/Picture';
import type { PostDesign } from '@/types/post.types';
import { characterCount } from '@/utils/characters';

export const withinLimit = (text: string, limit: number) =>
  text.length <= limit ? text : [...splitGraphemes(text)].slice(0, limit).join('');

/** The field that must be shortened before the post can be shared. */
export const overlongField = (design: PostDesign) =>
  (['title', 'body'] as const).find((field) => characterCount(design[field]) > PostLimits[field]);
