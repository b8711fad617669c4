import type { PostFont } from '@/constants/posts/Picture';
import type { BrandKit, Dimensions, PostDesign, PostTheme } from '@/types/post.types';

export interface Box extends Dimensions {
  x: number;
  y: number;
}

/** An SVG path: stroked if it has a `weight`, and otherwise filled. */
export interface Shape {
  d: string;
  colour: string;
  weight?: number;
  transform?: string;
}

/** One line of text. `x` is the point that it is aligned to, and `y` is its middle. */
export interface Line {
  text: string;
  font: PostFont;
  size: number;
  colour: string;
  align: 'left' | 'center' | 'right';
  x: number;
  y: number;
  /** Extra room after each letter, in ems. */
  tracking?: number;
}

export interface PlacedPicture extends Box {
  name: string;
}

/** Darkens a photo: not at all above `from`, and by `opacity` from `to` downwards. */
export interface Veil {
  colour: string;
  opacity: number;
  from: number;
  to: number;
}

/** A finished post in pixels, from the bottom layer to the top. */
export interface Scene extends Dimensions {
  ground: string;
  photo: (PlacedPicture & { veil: Veil }) | null;
  shapes: Shape[];
  logo: PlacedPicture | null;
  lines: Line[];
}

/** `main` stands out from the ground and `cut` is the ground itself. */
export type MotifColour = 'main' | 'cut' | Exclude<keyof PostTheme, 'bands'>;

/** A drawing in a square of 100. */
export type Motif = () => [colour: MotifColour, d: string, weight?: number][];

export interface PostContent extends Omit<PostDesign, 'theme'> {
  theme: PostTheme;
  motif: Motif;
  dateLine: string;
  /** For the templates that draw a calendar leaf. */
  leaf: { day: string; month: string; monthShort: string };
  /** The anniversary that a national day celebrates. */
  age: number | null;
  brand: Pick<BrandKit, 'name' | 'contact' | 'logo' | 'photo'>;
  /** The words of the branding strip, or null for a supporter. */
  strip: string | null;
}

/** What a template has to work with. */
export interface Stage extends Pick<PostContent, 'theme' | 'motif' | 'leaf' | 'age'> {
  tall: boolean;
  /** Of the picture, less a square's branding strip. */
  height: number;
  /** Text stays between these. */
  top: number;
  bottom: number;
  /** How many pixels the art is asked to give up to long text. */
  give: number;
}

/** Where and how the words are set. */
export interface Column {
  left: number;
  width: number;
  top: number;
  bottom: number;
  /** The colour under the words. */
  surface: string;
  font: PostFont;
  align: 'left' | 'center';
  /** Where short text sits: 0 at the top and 1 at the bottom. It is centred unless told. */
  anchor?: number;
}

export type Template = (stage: Stage) => {
  ground: string;
  /** Put off, since a layout is tried several times and drawn once. */
  draw(): Shape[];
  lines?: Line[];
  column: Column;
};
