import { t } from '@/utils/i18n';
import { plainWords } from '@/utils/searchText';

import type { Occasion } from './occasion';
import type { PostContent } from './scene.types';

type Words = Pick<PostContent, 'title' | 'body' | 'dateLine' | 'brand'>;

const LONGEST_TAG = 45;

/** Social apps end a tag at the first space or punctuation mark. */
function hashtagOf(name: string): string {
  const tag = name
    .replace(/\(.*\)|['‘’ʻ]/g, '')
    .split(/[^A-Za-z\d\u00C0-\u1FFF\u3040-\uD7FF]+/)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join('');
  return tag && tag.length <= LONGEST_TAG ? `#${tag}` : '';
}

const present = (...parts: string[]) => parts.map((part) => part.trim()).filter(Boolean);

/** The picture in words, for those who cannot see it. */
export function altTextOf({ dateLine, title, body, brand }: Words): string {
  const sentences = present(dateLine, title, body, brand.name).map((part) =>
    /[.!?]$/.test(part) ? part : `${part}.`
  );
  return t('posts.altText', { words: sentences.join(' ').replace(/\s+/g, ' ') });
}

export function captionOf({ observance, nation }: Occasion, words: Words): string {
  const { title, body, brand, dateLine } = words;
  const tags = [observance.name, nation?.name ?? '', brand.name].map(hashtagOf);
  return present(
    title,
    body,
    present(brand.name, brand.contact).join('\n'),
    present(...new Set(tags)).join(' '),
    // The caption already has the body and the name.
    t('posts.imageNote', {
      alt: altTextOf({ dateLine, title, body: '', brand: { ...brand, name: '' } }),
    })
  ).join('\n\n');
}

export function fileNameOf({ observance, source }: Occasion): string {
  const words = plainWords(observance.name).filter((word) => /^\w+$/.test(word));
  return `${[...words.slice(0, 8), source.date].join('-')}.png`;
}
