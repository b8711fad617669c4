import { PostLimits } from '@/constants/posts/Picture';
import { dayOf } from '@/core/dates/civil';
import { formatDate } from '@/core/dates/format';
import type { CivilDate } from '@/types/date.types';
import type { BrandKit, PostDesign } from '@/types/post.types';
import { dotted, t } from '@/utils/i18n';

import { motifOf, MOTIFS } from './art/motifs';
import { withinLimit } from './limits';
import { ageOf, type Occasion } from './occasion';
import type { PostContent } from './scene.types';
import { themesFor } from './themes';

/** Who is posting. */
export interface Author {
  brand: BrandKit;
  isSupporter: boolean;
  /** The date's market day, or null while the app hides market days. */
  marketDay: string | null;
}

/** The parts that every post of an author's has on a date. */
function letterhead(date: CivilDate, { brand, isSupporter, marketDay }: Author, place?: string) {
  return {
    dateLine: dotted(place, formatDate(date, 'long'), brand.showsMarketDay && marketDay),
    leaf: {
      day: String(dayOf(date)),
      month: formatDate(date, 'month'),
      monthShort: formatDate(date, 'monthShort'),
    },
    brand: {
      ...brand,
      name: withinLimit(brand.name, PostLimits.name),
      contact: withinLimit(brand.contact, PostLimits.contact),
    },
    strip: isSupporter ? null : t('posts.strip'),
  };
}

/** Everything that goes into the picture. */
export function contentOf(occasion: Occasion, design: PostDesign, author: Author): PostContent {
  const { observance, nation, source } = occasion;
  const themes = themesFor(author.brand, nation?.flag ?? null);
  return {
    ...design,
    ...letterhead(source.date, author, nation?.isHome ? undefined : nation?.name),
    title: withinLimit(design.title, PostLimits.title),
    body: withinLimit(design.body, PostLimits.body),
    theme: themes[design.theme] ?? themes.slate,
    motif: MOTIFS[motifOf(observance)],
    age: ageOf(occasion),
  };
}

/** A post about no day in particular, which shows a brand kit at work. */
export function sampleContent(date: CivilDate, author: Author): PostContent {
  const themes = themesFor(author.brand, null);
  return {
    ...letterhead(date, author),
    title: t('posts.brand.sampleTitle'),
    body: t('posts.brand.sampleBody'),
    template: author.brand.photo ? 'photo' : 'uli',
    size: 'square',
    theme: themes.brand ?? themes.clay,
    motif: MOTIFS.business,
    age: null,
  };
}
