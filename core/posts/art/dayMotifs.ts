import type { Motif } from '../scene.types';
import { beads, circle, drop, heart, leaf, petals, rect, repeat, sparkle, star } from './paths';

/** For days that call for something closer than their topic's drawing. */
export const DAY_MOTIFS = {
  fir: () => [
    ['mid', rect(44, 82, 12, 14, 2)],
    ['main', 'M50 17L69 42H61L78 63H68L87 85H13L32 63H22L39 42H31Z'],
    ['cut', 'M39 43Q52 52 65 48M32 64Q52 75 73 69', 1.6],
    ['bright', star(50, 13, 13, 5.6, 5) + circle(42, 57, 3.6) + circle(63, 78, 3.6)],
    ['mid', circle(52, 37, 3.6) + circle(59, 60, 3.6) + circle(35, 77, 3.6)],
    ['bright', sparkle(15, 34, 8) + sparkle(86, 42, 6) + sparkle(78, 17, 4)],
  ],
  hanukkiah: () => [
    [
      'main',
      `M50 28V90M34 92H66${repeat(4, (i) => `M${39.5 - i * 10.5} 40a${10.5 * (i + 1)} ${9 * (i + 1)} 0 0 0 ${21 * (i + 1)} 0`)}`,
      3.2,
    ],
    ['mid', repeat(9, (i) => rect(6 + i * 10.5, i === 4 ? 17 : 27, 4, 13, 1))],
    ['bright', repeat(9, (i) => drop(8 + i * 10.5, i === 4 ? 15 : 25, 11))],
  ],
  lantern: () => [
    ['bright', 'M50 2V16M50 74V97M44 82V94M56 82V94', 2.2],
    ['mid', rect(12, 19, 76, 52, 26)],
    ['bright', 'M50 20V70M42 20C26 32 26 58 42 70M58 20C74 32 74 58 58 70', 1.8],
    [
      'main',
      rect(35, 13, 30, 8, 2) + rect(35, 69, 30, 8, 2) + sparkle(11, 12, 7) + sparkle(88, 82, 8),
    ],
  ],
  fireworks: () => [
    ['bright', petals(42, 42, 9, 35, 12, 0.17)],
    ['main', beads(42, 42, 37, 12, 1.9) + circle(42, 42, 3.4)],
    ['mid', petals(79, 79, 4, 20, 9, 0.24)],
    ['main', sparkle(88, 18, 9) + sparkle(17, 88, 8)],
  ],
  ribbon: () => [
    ['mid', 'M61 12C72 26 66 38 58 51L32 95L19 82L50 36Q56 26 56 20Z'],
    ['main', 'M39 12Q50 2 61 12L57 24Q50 19 43 24Z'],
    ['cut', 'M50 36L62 54M42 51L52 68', 3.4],
    ['mid', 'M39 12L44 20Q44 26 50 36L81 82L68 95L42 51C34 38 28 26 39 12Z'],
  ],
  water: () => [
    ['mid', drop(50, 76, 73, 26)],
    ['paper', 'M34 51Q34 64 46 67', 3.4],
    ['main', 'M8 87q7 7 14 0q7 7 14 0q7 7 14 0q7 7 14 0q7 7 14 0q7 7 14 0', 3.4],
    ['bright', sparkle(82, 22, 10) + sparkle(15, 36, 6)],
  ],
  cup: () => [
    ['bright', 'M31 29c-6-7 6-11 0-19M45 27c-6-7 6-13 0-22M59 29c-6-7 6-11 0-19', 3],
    ['mid', 'M74 46C97 42 95 70 69 70', 5],
    ['main', 'M14 38H76V54C76 73 64 84 45 84C26 84 14 73 14 54Z'],
    ['bright', heart(45, 59, 23)],
    ['mid', 'M10 91H80', 5],
  ],
  cake: () => [
    ['mid', 'M20 58H80L71 95H29Z'],
    ['paper', 'M35 67L38 88M50 67V88M65 67L62 88', 2.2],
    [
      'bright',
      'M20 61C8 57 13 42 25 42C22 30 33 25 40 25C44 16 58 16 61 25C70 26 78 32 75 42C87 42 92 57 80 61Z',
    ],
    ['cut', 'M26 42Q46 50 65 43M40 26Q48 33 58 31', 1.8],
    ['main', circle(51, 13, 7) + sparkle(12, 22, 7) + sparkle(89, 25, 5)],
  ],
  bouquet: () => [
    ['main', 'M50 95V40M50 92Q44 70 22 56M50 92Q56 70 78 56', 2.2],
    ['main', leaf(49, 93, 28, -70, 0.3) + leaf(51, 93, 28, 70, 0.3)],
    ['mid', beads(50, 27, 14, 6, 9.5) + circle(50, 27, 12)],
    ['bright', beads(18, 55, 9.5, 5, 7) + beads(82, 55, 9.5, 5, 7) + circle(50, 27, 7)],
    ['mid', circle(18, 55, 4.6) + circle(82, 55, 4.6)],
  ],
  music: () => [
    ['main', 'M37 76V26M81 66V16', 5],
    ['main', 'M34.5 20L83.5 8V26L34.5 38Z'],
    ['mid', circle(25, 77, 14.5)],
    ['bright', circle(69, 67, 14.5) + sparkle(14, 30, 10) + sparkle(90, 89, 7)],
  ],
  // Says nothing about the day, for one that people disagree on or that we know only by name.
  calendar: () => [
    ['main', rect(10, 16, 80, 76, 9)],
    ['cut', rect(15, 36, 70, 51, 5)],
    ['bright', 'M30 9V23M70 9V23', 6],
    ['mid', repeat(12, (i) => circle(27.5 + (i % 4) * 15, 48 + Math.floor(i / 4) * 14, 3.4))],
    ['bright', circle(57.5, 62, 6.5)],
  ],
} satisfies Record<string, Motif>;
