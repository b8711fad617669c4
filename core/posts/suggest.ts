import type { Observance } from '@/types/observance.types';
import {
  type Audience,
  type BrandKit,
  type PostDesign,
  TEMPLATE_NAMES,
  type TemplateName,
  type ThemeName,
} from '@/types/post.types';

import { type MotifName, motifOf } from './art/motifs';
import { isSober, type Occasion } from './occasion';
import { wordingFor } from './wording';

const LOOKS: Record<MotifName, [TemplateName, ThemeName]> = {
  food: ['sunrise', 'hibiscus'],
  health: ['poster', 'lagoon'],
  education: ['mosaic', 'indigo'],
  faith: ['arch', 'indigo'],
  family: ['bunting', 'marigold'],
  love: ['poster', 'rose'],
  nation: ['sash', 'indigo'],
  remembrance: ['vigil', 'slate'],
  rights: ['weave', 'royal'],
  peace: ['adire', 'indigo'],
  nature: ['uli', 'forest'],
  animals: ['sunrise', 'clay'],
  science: ['mosaic', 'lagoon'],
  technology: ['poster', 'indigo'],
  arts: ['mosaic', 'marigold'],
  sport: ['poster', 'forest'],
  work: ['weave', 'hibiscus'],
  business: ['almanac', 'indigo'],
  travel: ['sunrise', 'lagoon'],
  culture: ['bunting', 'hibiscus'],
  season: ['almanac', 'marigold'],
  play: ['bunting', 'royal'],
  christian: ['arch', 'royal'],
  islamic: ['arch', 'forest'],
  'african-traditional': ['uli', 'clay'],
  hindu: ['arch', 'marigold'],
  buddhist: ['arch', 'clay'],
  jewish: ['arch', 'indigo'],
  sikh: ['arch', 'indigo'],
  bahai: ['arch', 'lagoon'],
  shinto: ['poster', 'hibiscus'],
  taoist: ['poster', 'clay'],
  fir: ['arch', 'holly'],
  hanukkiah: ['arch', 'indigo'],
  lantern: ['poster', 'hibiscus'],
  fireworks: ['sash', 'royal'],
  ribbon: ['vigil', 'indigo'],
  water: ['adire', 'lagoon'],
  cup: ['uli', 'clay'],
  cake: ['sunrise', 'rose'],
  bouquet: ['adire', 'royal'],
  music: ['weave', 'marigold'],
  calendar: ['almanac', 'indigo'],
};

const JOLLY: readonly TemplateName[] = ['sash', 'sunrise', 'bunting'];

function fittingTemplate(day: Observance): TemplateName {
  if (day.tone === 'solemn') return 'vigil';
  const [usual] = LOOKS[motifOf(day)];
  return usual === 'bunting' && day.tone !== 'festive' ? 'uli' : usual;
}

/** The templates on offer, the most fitting first. One photo cannot suit every day, so it never leads. */
export function templatesFor(day: Observance, hasPhoto: boolean): TemplateName[] {
  const fitting = fittingTemplate(day);
  const first: TemplateName[] = isSober(day) ? [fitting] : [fitting, 'photo'];
  return [...new Set([...first, ...TEMPLATE_NAMES])].filter((name) =>
    name === 'photo' ? hasPhoto : !(isSober(day) && JOLLY.includes(name))
  );
}

/** An illness's day is about the living, so its ribbon has a colour: the cause's own, if well known. */
function soberTheme(day: Observance): ThemeName {
  if (motifOf(day) !== 'ribbon') return 'slate';
  if (day.name.includes('Breast Cancer')) return 'rose';
  return /\b(AIDS|HIV)\b/.test(day.name) ? 'hibiscus' : LOOKS.ribbon[1];
}

function themeFor({ observance, nation }: Occasion, brand: BrandKit): ThemeName {
  if (isSober(observance)) return soberTheme(observance);
  if (brand.mainColour ?? brand.secondColour) return 'brand';
  return nation?.flag ? 'flag' : LOOKS[motifOf(observance)][1];
}

/** The post as it is first offered. */
export const suggestPost = (
  occasion: Occasion,
  audience: Audience | null,
  brand: BrandKit
): PostDesign => ({
  ...wordingFor(occasion, audience),
  template: templatesFor(occasion.observance, brand.photo !== null)[0]!,
  theme: themeFor(occasion, brand),
  size: 'square',
});
