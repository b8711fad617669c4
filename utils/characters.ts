import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Length as a person counts it: a flag, a family emoji or "ọ̀" is one. */
export const characterCount = (text: string): number => countGraphemes(text);
