import type { Observance, Topic } from '@/types/observance.types';
import type { PostTheme } from '@/types/post.types';

import { contrast } from '../colour';
import type { Motif, Shape } from '../scene.types';
import { DAY_MOTIFS } from './dayMotifs';
import { FAITH_MOTIFS } from './faithMotifs';
import { path } from './paths';
import { TOPIC_MOTIFS } from './topicMotifs';

export const MOTIFS = { ...TOPIC_MOTIFS, ...FAITH_MOTIFS, ...DAY_MOTIFS };
export type MotifName = keyof typeof MOTIFS;

const isDrawn = (name: string): name is MotifName => name in MOTIFS;

const BY_NAME: [topics: Topic[], name: RegExp, motif: MotifName][] = [
  [['culture'], /Chinese New Year|Lunar New Year|Lantern|Mid-Autumn|Tết/, 'lantern'],
  [['season'], /^New Year/, 'fireworks'],
  [['food'], /\b(Coffee|Tea|Espresso|Cappuccino|Cocoa)\b/, 'cup'],
  [['food'], /cake|\b(Bak|Dessert|Muffin|Pastry|Cookie|Brownie|Doughnut|Chocolate)/i, 'cake'],
  [['nature'], /\b(Water|Oceans?|Rivers?|Seas?|Wetlands)\b/, 'water'],
  [['rights', 'family'], /\b(Women|Mother|Girl)/, 'bouquet'],
  [['rights'], /\b(Youth|Child|Refugee|Migrants|Persons)/, 'family'],
  [['arts'], /\b(Music|Jazz|Song|Piano|Guitar|Opera|Choral|Dance)\b/, 'music'],
];

const DRUMMING_COUNTRIES = 'NG GH BJ TG CI SN GM GN GW ML BF SL LR CM'.split(' ');

export function motifOf(day: Observance): MotifName {
  const { name, religion, tone, countries, worldwide } = day;
  const [topic] = day.topics;
  if (tone === 'contested' || !topic) return 'calendar';
  if (religion === 'christian' && tone === 'festive' && name.includes('Christmas')) return 'fir';
  if (religion === 'jewish' && name.includes('Hanukkah')) return 'hanukkiah';
  if (religion) return isDrawn(religion) ? religion : 'faith';
  if (tone === 'solemn') return topic === 'health' ? 'ribbon' : 'remembrance';

  const named = BY_NAME.find(([topics, pattern]) => topics.includes(topic) && pattern.test(name));
  if (named) return named[2];
  const drums = !worldwide && countries.every((code) => DRUMMING_COUNTRIES.includes(code));
  return topic === 'culture' && drums ? 'african-traditional' : topic;
}

/** The motif, `size` wide and centred on (x, y), in colours that show on the ground. */
export function drawMotif(
  { motif, theme }: { motif: Motif; theme: PostTheme },
  ground: string,
  x: number,
  y: number,
  size: number
): Shape[] {
  const main = contrast(theme.paper, ground) > 2 ? theme.paper : theme.deep;
  const colours = { ...theme, main, cut: ground };
  const transform = path`translate(${x - size / 2} ${y - size / 2}) scale(${size / 100})`;
  return motif().map(([colour, d, weight]) => ({ d, weight, transform, colour: colours[colour] }));
}
