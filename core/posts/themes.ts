import { BLACK, PostThemes, WHITE } from '@/constants/posts/Themes';
import type { BrandKit, PostTheme, ThemeName } from '@/types/post.types';

import { blend, luminance, standingOut } from './colour';

const isLight = (colour: string) => luminance(colour) > 0.42;

/** The first dark colour gives the ground, since a light one turns muddy when it is darkened. */
function themeFrom(colours: readonly string[]): PostTheme {
  const [base = PostThemes.slate.deep, other] = colours.filter((colour) => !isLight(colour));
  const light = colours.find((colour) => isLight(colour) && colour !== WHITE);
  const paper = blend(light ?? base, WHITE, light ? 0.92 : 0.96);
  const deep = standingOut(blend(base, BLACK, 0.35), paper, 12.5);
  const mid = standingOut(other ?? base, deep, 2.1);
  const bright = standingOut(standingOut(light ?? blend(base, WHITE, 0.62), paper, 1.3), deep, 7.5);
  return { deep, mid, bright, paper, bands: [mid, paper, bright] };
}

function flagTheme(flag: readonly string[]): PostTheme {
  const hues = [...new Set(flag)].filter((colour) => colour !== BLACK);
  return { ...themeFrom(hues.sort((a, b) => luminance(a) - luminance(b))), bands: flag };
}

export type Themes = typeof PostThemes & Partial<Record<ThemeName, PostTheme>>;

/** On a national day the brand's theme keeps the flag's ribbon. */
export function themesFor(
  { mainColour, secondColour }: Pick<BrandKit, 'mainColour' | 'secondColour'>,
  flag: readonly string[] | null
): Themes {
  const own = [mainColour, secondColour].filter((colour) => colour !== null);
  return {
    ...(own.length > 0 && { brand: { ...themeFrom(own), ...(flag && { bands: flag }) } }),
    ...(flag && { flag: flagTheme(flag) }),
    ...PostThemes,
  };
}
