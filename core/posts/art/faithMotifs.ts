import type { Religion } from '@/types/observance.types';

import type { Motif } from '../scene.types';
import { beads, circle, drop, leaf, rays, rect, repeat, sparkle, star } from './paths';

/** A faith without a drawing here gets the topic's light, never another's symbol. */
export const FAITH_MOTIFS = {
  christian: () => [
    ['bright', rays(50, 37, 22, 35, 16), 2.2],
    ['cut', rect(41, 4, 18, 80) + rect(20, 28, 60, 18)],
    ['main', rect(44.5, 7, 11, 84, 2) + rect(23, 31.5, 54, 11, 2)],
    [
      'mid',
      leaf(41, 91, 30, -48, 0.3) +
        leaf(59, 91, 30, 48, 0.3) +
        leaf(39, 93, 30, -84, 0.26) +
        leaf(61, 93, 30, 84, 0.26),
    ],
  ],
  islamic: () => [
    ['bright', 'M50 7A44 44 0 1 0 91 68A37 37 0 1 1 50 7Z'],
    ['main', 'M66 2V22', 1.4],
    ['main', 'M66 19L77 32H55ZM55 56H77L71 63H61Z'],
    ['mid', 'M55 33.5H77L80 44L77 54.5H55L52 44Z'],
    ['paper', drop(66, 51, 14)],
    ['main', sparkle(90, 20, 7) + sparkle(92, 46, 4)],
  ],
  'african-traditional': () => [
    [
      'mid',
      'M23 24H77C77 46 67 56 59 61C60 74 66 84 70 94H30C34 84 40 74 41 61C33 56 23 46 23 24Z',
    ],
    [
      'paper',
      'M28 29L39 54L40 30L50 56L60 30L61 54L72 29M37 86l4.3-6l4.3 6l4.4-6l4.4 6l4.3-6l4.3 6',
      1.8,
    ],
    ['bright', 'M22 21a28 9 0 0 1 56 0Z'],
    ['main', rect(19, 20, 62, 8, 4) + rect(37, 58, 26, 7, 3.5)],
    ['bright', 'M12 14Q5 24 11 36M88 14Q95 24 89 36', 3],
  ],
  hindu: () => [
    ['bright', rays(50, 36, 25, 34, 8, 230), 2.4],
    ['bright', drop(50, 56, 44, 13)],
    ['paper', drop(50, 53, 19, 5.5)],
    ['mid', 'M6 56Q50 66 94 56C90 78 72 88 50 88C28 88 10 78 6 56Z'],
    ['main', 'M6 56Q50 66 94 56M36 93H64', 4],
    ['paper', repeat(5, (i) => circle(26 + i * 12, 76 - (i - 2) ** 2, 2.6))],
  ],
  buddhist: () => [
    ['bright', circle(50, 40, 31)],
    ['main', leaf(50, 82, 50, -76, 0.3) + leaf(50, 82, 50, 76, 0.3)],
    ['mid', leaf(50, 82, 55, -40, 0.34) + leaf(50, 82, 55, 40, 0.34)],
    ['cut', leaf(50, 85, 66, 0, 0.46)],
    ['main', leaf(50, 82, 59, 0)],
    ['mid', 'M28 92H72', 3],
  ],
  jewish: () => [
    ['bright', beads(50, 50, 47, 36, 1.5)],
    ['mid', circle(50, 50, 42), 1.4],
    ['main', 'M50 16L79.4 67H20.6ZM50 84L20.6 33H79.4Z', 4.4],
  ],
  sikh: () => [
    ['bright', circle(50, 39, 19), 6],
    ['main', 'M50 4L57 13Q53 38 56 62H44Q47 38 43 13Z'],
    [
      'main',
      'M31 16C4 34 9 66 46 79L48 73C22 62 16 38 31 16ZM69 16C84 38 78 62 52 73L54 79C91 66 96 34 69 16Z',
    ],
    ['main', 'M50 62V90M42 64H58M45 75L64 87M55 75L36 87', 4],
    ['mid', circle(50, 93, 4) + circle(66, 88, 3.6) + circle(34, 88, 3.6)],
  ],
  bahai: () => [
    ['bright', star(50, 51, 47, 30, 9)],
    ['main', star(50, 51, 31, 20, 9), 2.6],
    ['mid', circle(50, 51, 9)],
  ],
  shinto: () => [
    ['bright', circle(50, 66, 15)],
    ['mid', `M25 26H33L31 93H21ZM67 26H75L79 93H69Z${rect(11, 39, 78, 7)}${rect(46, 26, 8, 14)}`],
    ['main', 'M3 12Q50 22 97 12L92 25Q50 31 8 25Z'],
  ],
  taoist: () => [
    ['paper', circle(50, 50, 40)],
    ['deep', `M50 10A40 40 0 0 1 50 90A20 20 0 0 1 50 50A20 20 0 0 0 50 10Z${circle(50, 30, 6)}`],
    ['paper', circle(50, 70, 6)],
    ['bright', circle(50, 50, 42), 4],
  ],
} satisfies Partial<Record<Religion, Motif>>;
