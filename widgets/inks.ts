import { Palettes, type Palette } from '@/constants/theme/Palettes';
import type { WidgetFeed } from '@/services/widgets/ports';
import { KINDS, type Kind } from '@/types/observance.types';

type Role = 'card' | 'washFrom' | 'washTo' | 'text' | 'muted' | 'accent' | 'petal' | 'unlitPetal';

/** The part of a palette that a widget uses. */
export type Inks = Record<Role | Kind, `#${string}`>;

const inksOf = ({ card, hero, text, muted, tints }: Palette) =>
  ({
    ...(Object.fromEntries(KINDS.map((kind) => [kind, tints[kind].solid])) as Record<Kind, string>),
    card,
    text,
    muted,
    washFrom: hero[0],
    washTo: hero[1],
    accent: tints.accent.text,
    petal: tints.accent.solid,
    unlitPetal: tints.accent.outline,
  }) as Inks;

/** What to draw with while the phone is light, and while it is dark. */
export const inksFor = (theme: WidgetFeed['theme']) => ({
  light: inksOf(Palettes[theme === 'system' ? 'light' : theme]),
  dark: inksOf(Palettes[theme === 'system' ? 'dark' : theme]),
});
