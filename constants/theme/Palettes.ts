import type { Kind } from '@/types/observance.types';

/** One hue in four strengths. `text` reads at 4.5:1 or better on `wash`, a card and the page. */
interface Tint {
  solid: string;
  text: string;
  wash: string;
  outline: string;
}

export type TintName = Kind | 'accent' | 'neutral' | 'warning' | 'success' | 'danger';

const HUES: Record<TintName, [solid: string, lightText: string, darkText: string]> = {
  accent: ['#F94460', '#BE1C39', '#FF8A9C'],
  neutral: ['#8E8E93', '#555B68', '#B9BECA'],
  warning: ['#F59E0B', '#855000', '#FFC45C'],
  success: ['#34C759', '#176B30', '#6FDE8C'],
  danger: ['#EF4444', '#B82218', '#FF8C85'],
  international: ['#2196F3', '#0B5FAE', '#6DB8FF'],
  national: ['#4CAF50', '#216B28', '#7BD280'],
  religious: ['#B35CC9', '#84369B', '#D9A0EA'],
  awareness: ['#FF9800', '#8C4E00', '#FFB74D'],
  fun: ['#F94460', '#BE1C39', '#FF8A9C'],
};

function tintsFor(dark: boolean) {
  const entries = Object.entries(HUES).map(([name, [solid, lightText, darkText]]) => [
    name,
    { solid, text: dark ? darkText : lightText, wash: `${solid}21`, outline: `${solid}45` },
  ]);
  return Object.fromEntries(entries) as Record<TintName, Tint>;
}

const light = {
  dark: false,
  page: '#FAFAFA',
  card: '#FFFFFF',
  inset: '#ECECEC',
  text: '#1A1A1A',
  muted: '#5B6270',
  icon: '#687076',
  outline: '#00000014',
  hairline: '#0000001A',
  inputOutline: '#DADADD',
  link: '#2A62C4',
  fill: '#DC2A48',
  onFill: '#FFFFFF',
  scrim: '#00000080',
  glow: '0 4px 10px #DC2A484D',
  shadow: '0 4px 10px #0000004D',
  hero: ['#F9446029', '#F944600A'] as const,
  tints: tintsFor(false),
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  dark: true,
  page: '#161622',
  card: '#1E1E2D',
  inset: '#252537',
  text: '#FFFFFF',
  muted: '#A6ACB8',
  icon: '#CDCDE0',
  outline: '#FFFFFF1A',
  hairline: '#FFFFFF1A',
  inputOutline: '#34364A',
  link: '#5B9BFF',
  tints: tintsFor(true),
};

export const Palettes = { light, dark };
