import type { PostTheme, ThemeName } from '@/types/post.types';

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

const theme = (deep: string, mid: string, bright: string, paper: string): PostTheme => ({
  deep,
  mid,
  bright,
  paper,
  bands: [mid, paper, bright],
});

export const PostThemes = {
  hibiscus: theme('#4A0D22', '#DC2A48', '#FFC24B', '#FFF5EA'),
  marigold: theme('#3B1442', '#E8590C', '#FFC933', '#FFF7E3'),
  clay: theme('#33190F', '#B9502A', '#EDB458', '#F9EEDC'),
  forest: theme('#07352A', '#1F8F62', '#EEC45C', '#F8F5E6'),
  holly: theme('#0B3A26', '#CE2233', '#F2C14E', '#FFF8EC'),
  lagoon: theme('#06323F', '#0E93A0', '#FFB48A', '#F1FAF8'),
  indigo: theme('#131F4D', '#3F6AD8', '#F7C65B', '#F5F4EE'),
  royal: theme('#2A1152', '#8A4BD6', '#F5C451', '#FAF5FF'),
  rose: theme('#53123A', '#E62E6F', '#FFBFB5', '#FFF3F1'),
  slate: theme('#15181E', '#6B7482', '#D9BF8C', '#F1EFEA'),
} satisfies Partial<Record<ThemeName, PostTheme>>;

export const StripColours = { ground: '#161622', text: WHITE, mark: '#F94460' };

/** Offered in the brand kit, beside a field for any other colour. */
export const BrandSwatches = {
  red: '#C8102E',
  orange: '#E8590C',
  gold: '#F5B82E',
  green: '#1B7F4B',
  teal: '#0E8A96',
  sky: '#8FD0F5',
  blue: '#1F56C4',
  purple: '#6B2FB3',
  pink: '#DD4B80',
  brown: '#6F4126',
  cream: '#F6E3BF',
  black: '#17171A',
};
