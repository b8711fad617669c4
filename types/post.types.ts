import type { CivilDate } from './date.types';
import type { Observance } from './observance.types';

export const AUDIENCES = ['business', 'church', 'school', 'creator'] as const;
export type Audience = (typeof AUDIENCES)[number];

export const SOURCE_TYPES = ['observance', 'holiday'] as const;

export interface PostSource {
  sourceType: (typeof SOURCE_TYPES)[number];
  /** An observance's id, or a holiday's `<country code>/<key>`. */
  sourceId: string;
  date: CivilDate;
}

/** What a post is about. A holiday is described as an observance, so one set of rules serves both. */
export interface Subject {
  source: PostSource;
  observance: Observance;
}

export const POST_SIZES = ['square', 'story'] as const;
export type PostSize = (typeof POST_SIZES)[number];

export const TEMPLATE_NAMES = [
  'sash',
  'arch',
  'sunrise',
  'bunting',
  'poster',
  'mosaic',
  'uli',
  'adire',
  'weave',
  'almanac',
  'vigil',
  'photo',
] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];

export const THEME_NAMES = [
  'brand',
  'flag',
  'hibiscus',
  'marigold',
  'clay',
  'forest',
  'holly',
  'lagoon',
  'indigo',
  'royal',
  'rose',
  'slate',
] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export interface PostTheme {
  /** The dark ground, and the ink on paper. */
  deep: string;
  /** A full colour that shows on both `deep` and `paper`. */
  mid: string;
  /** A light colour that reads as text on `deep`. */
  bright: string;
  paper: string;
  /** For ribbons and pennants: a flag's own colours, in order. */
  bands: readonly string[];
}

/** What the user can change in the editor. */
export interface PostDesign {
  title: string;
  body: string;
  template: TemplateName;
  size: PostSize;
  theme: ThemeName;
}

export interface Dimensions {
  width: number;
  height: number;
}

/** A picked picture, known by its file's name, since iOS moves the app's folder on each update. */
export interface KeptPicture extends Dimensions {
  name: string;
}

export type PictureUse = 'logo' | 'photo';

export interface BrandKit extends Record<PictureUse, KeptPicture | null> {
  name: string;
  contact: string;
  /** `#RRGGBB`. */
  mainColour: string | null;
  secondColour: string | null;
  showsMarketDay: boolean;
}
