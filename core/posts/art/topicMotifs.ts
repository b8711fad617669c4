import type { Topic } from '@/types/observance.types';

import type { Motif } from '../scene.types';
import {
  beads,
  circle,
  drop,
  heart,
  leaf,
  petals,
  rays,
  rect,
  repeat,
  sparkle,
  star,
} from './paths';

const SPRIG = [
  [22, 90.5, 70],
  [30, 85, 48],
  [36, 77, 28],
  [39.5, 68, 16],
] as const;

/** Pairs of leaves up a stem on one side of the candle. */
const sprig = (side: number) =>
  SPRIG.map(([out, y, lean]) =>
    repeat(2, (i) => leaf(50 + side * out, y, 11, side * (lean + i * 84 - 42), 0.34))
  ).join('') + leaf(50 + side * 41, 62, 12, side * 10, 0.34);

export const TOPIC_MOTIFS: Record<Topic, Motif> = {
  food: () => [
    ['mid', 'M36 25c-5-6 5-9 0-15M50 21c-5-6 5-9 0-15M64 25c-5-6 5-9 0-15', 3],
    ['bright', 'M17 53C19 38 32 33 40 37C46 28 60 29 64 37C74 34 82 43 83 53Z'],
    ['mid', leaf(60, 50, 20, 48) + circle(36, 45, 2.6) + circle(49, 41, 2.6)],
    ['main', 'M8 52H92C92 70 79 82 65 86V93H35V86C21 82 8 70 8 52Z'],
    ['cut', 'M22 62l7 7l7-7l7 7l7-7l7 7l7-7l7 7l7-7', 2.6],
  ],
  health: () => [
    ['mid', heart(50, 53, 86)],
    ['paper', 'M18 51H35L42 35L53 67L60 46L64 51H82', 4],
    ['bright', sparkle(88, 82, 10) + sparkle(12, 78, 6)],
  ],
  education: () => [
    ['bright', circle(50, 38, 15)],
    ['bright', rays(50, 38, 21, 31, 7, 175), 3],
    ['mid', 'M4 48H96V89H58Q50 95 42 89H4Z'],
    ['main', 'M10 41Q34 36 48.6 48V87Q34 78 10 82ZM90 41V82Q66 78 51.4 87V48Q66 36 90 41Z'],
    ['cut', repeat(3, (i) => `M18 ${51 + i * 10}q13-1 23 5M82 ${51 + i * 10}q-13-1-23 5`), 2],
  ],
  // A sheltered light, which belongs to no one faith.
  faith: () => [
    ['bright', rays(50, 48, 33, 44, 9, 220), 2.6],
    ['bright', drop(50, 68, 46)],
    ['cut', drop(50, 63, 19)],
    ['mid', leaf(50, 88, 52, -52, 0.26) + leaf(50, 88, 52, 52, 0.26)],
    ['main', leaf(50, 89, 44, -82, 0.24) + leaf(50, 89, 44, 82, 0.24)],
  ],
  family: () => [
    ['main', `${circle(27, 30, 12)}M6 92V66a21 21 0 0 1 42 0V92Z`],
    ['mid', `${circle(73, 33, 11.5)}M52 92V69a21 21 0 0 1 42 0V92Z`],
    ['cut', `${circle(50, 58, 12)}M32 93V85a18 18 0 0 1 36 0V93Z`],
    ['bright', `${circle(50, 58, 9)}M35 92V85a15 15 0 0 1 30 0V92Z${heart(51, 13, 17)}`],
  ],
  love: () => [
    ['mid', heart(42, 46, 76)],
    ['cut', heart(71, 69, 54)],
    ['bright', heart(71, 69, 45)],
    ['paper', 'M14 35q1-11 11-12', 3],
    ['main', sparkle(89, 17, 9) + sparkle(16, 80, 7)],
  ],
  // A cockade, since a star or a sun in a flag's colours can read as some other state's emblem.
  nation: () => [
    ['main', 'M33 60L49 67L37 97L31 87L19 89ZM67 60L81 89L69 87L63 97L51 67Z'],
    ['cut', circle(50, 39, 37)],
    ['mid', star(50, 39, 37, 32, 24)],
    ['paper', circle(50, 39, 25)],
    ['bright', beads(50, 39, 20, 18, 1.8)],
    ['mid', circle(50, 39, 15)],
    ['paper', petals(50, 39, 1.5, 11, 8, 0.3)],
  ],
  remembrance: () => [
    ['bright', drop(50, 37, 33, 9)],
    ['paper', drop(50, 35, 14, 3.6)],
    ['mid', 'M50 36V44', 1.6],
    ['main', 'M38 42Q50 46 62 42V92H38Z'],
    ['mid', 'M33 92Q14 88 9 62M67 92Q86 88 91 62', 1.2],
    ['mid', sprig(-1) + sprig(1)],
  ],
  rights: () => [
    ['mid', 'M20 29L7 60M20 29L33 60M80 29L67 60M80 29L93 60', 2],
    ['main', 'M50 16V86M18 28Q34 30 50 23Q66 30 82 28', 4.4],
    ['bright', `M3 60H37A17 13 0 0 1 3 60ZM63 60H97A17 13 0 0 1 63 60Z${circle(50, 13, 7)}`],
    ['main', 'M29 93Q31 82 50 82Q69 82 71 93Z'],
  ],
  peace: () => [
    ['bright', 'M47 50C43 32 50 17 62 8C68 22 66 38 60 52Z'],
    [
      'main',
      'M3 70C18 70 28 66 35 59C20 51 13 35 15 16C35 21 52 31 59 46C62 33 77 30 82 41L91 45L82 49C81 70 62 82 38 79L20 91C13 86 6 79 3 70Z',
    ],
    ['cut', circle(74, 42, 1.8)],
    ['cut', 'M25 31Q33 47 48 54M40 38Q44 45 52 50', 1.6],
    ['mid', 'M89 46Q93 58 88 73', 1.6],
    [
      'mid',
      leaf(91, 54, 12, 135) + leaf(90, 62, 12, 225) + leaf(90, 65, 12, 140) + leaf(88, 72, 13, 200),
    ],
  ],
  nature: () => [
    ['bright', circle(24, 22, 13)],
    ['mid', leaf(51, 56, 60, 42) + leaf(49, 70, 46, -58)],
    ['cut', 'M57 49L78 26M42 66L22 53', 1.8],
    ['main', 'M49 86V68Q49 58 56 50', 3.6],
    ['main', 'M18 95Q50 70 82 95Z'],
  ],
  animals: () => [
    [
      'main',
      'M50 47C64 47 66 59 75 67C87 79 77 94 63 90Q50 86 37 90C23 94 13 79 25 67C34 59 36 47 50 47Z',
    ],
    [
      'mid',
      rect(26, 10, 21, 31, 10.5) +
        rect(53, 10, 21, 31, 10.5) +
        rect(4, 34, 19, 27, 9.5) +
        rect(77, 34, 19, 27, 9.5),
    ],
    ['bright', heart(50, 71, 22)],
  ],
  science: () => [
    ['mid', 'M31 62Q41 56 51 62T70 63L81 84Q83 91 75 91H25Q17 91 19 84Z'],
    ['main', 'M37 25H63M41 25V45L19 83Q16 92 26 92H74Q84 92 81 83L59 45V25', 4],
    [
      'bright',
      circle(42, 78, 5) +
        circle(59, 73, 3.4) +
        circle(51, 48, 3.4) +
        circle(47, 14, 4) +
        circle(59, 7, 3),
    ],
    ['bright', sparkle(82, 38, 10) + sparkle(18, 46, 7)],
  ],
  technology: () => [
    ['mid', rect(15, 30, 70, 48, 4)],
    ['main', rect(15, 30, 70, 48, 4), 4],
    ['paper', 'M37 45L28 54L37 63M63 45L72 54L63 63M54 42L46 66', 3.6],
    ['main', 'M3 83H97Q96 92 87 92H13Q4 92 3 83Z'],
    ['bright', 'M34 13Q50 0 66 13M42 21Q50 14 58 21', 3.6],
  ],
  arts: () => [
    [
      'main',
      'M46 12C70 12 84 26 82 42C80 56 60 50 57 62C55 72 66 76 58 85C46 96 4 84 4 51C4 28 22 12 46 12Z',
    ],
    ['bright', circle(23, 43, 7) + circle(62, 31, 7)],
    ['mid', circle(40, 27, 7) + circle(22, 63, 7)],
    ['cut', circle(42, 74, 6)],
    ['mid', 'M71 94L85 62', 5],
    ['bright', 'M81 57C80 47 90 46 95 36C99 48 98 58 91 62Z'],
  ],
  sport: () => [
    ['mid', 'M28 20H11C11 38 19 46 33 48M72 20H89C89 38 81 46 67 48', 4.4],
    ['bright', 'M25 10H75V32C75 50 66 59 55 62V72L63 78H37L45 72V62C34 59 25 50 25 32Z'],
    ['deep', star(50, 34, 13, 5.6, 5)],
    ['main', rect(27, 78, 46, 15, 3)],
    ['cut', 'M41 85.5H59', 2.6],
  ],
  work: () => [
    ['main', 'M36 28V20Q36 14 42 14H58Q64 14 64 20V28', 4.6],
    ['mid', rect(9, 40, 82, 48, 7)],
    ['main', 'M13 27H87Q94 27 94 34V52Q50 70 6 52V34Q6 27 13 27Z'],
    ['cut', 'M6 53Q50 71 94 53', 2.2],
    ['bright', rect(42, 52, 16, 19, 3.5)],
  ],
  business: () => [
    ['main', rect(13, 38, 74, 52) + rect(5, 88, 90, 5, 2.5) + rect(16, 10, 68, 7, 3)],
    ['mid', repeat(3, (i) => `M${15 + i * 28} 19h14L${23 + i * 36} 41a9 9 0 0 1-18 0Z`)],
    ['bright', repeat(2, (i) => `M${29 + i * 28} 19h14L${41 + i * 36} 41a9 9 0 0 1-18 0Z`)],
    ['cut', rect(21, 58, 31, 20, 2)],
    ['bright', rect(60, 58, 19, 30, 2)],
  ],
  travel: () => [
    ['main', 'M40 70L44 84M60 70L56 84', 1.8],
    ['mid', 'M50 4C90 4 94 44 61 71H39C6 44 10 4 50 4Z'],
    ['bright', 'M50 4C73 4 75 44 56 71H44C25 44 27 4 50 4Z'],
    ['main', `M50 4C58 4 59 44 52 71H48C41 44 42 4 50 4Z${rect(41, 82, 18, 14, 3)}`],
    ['bright', 'M5 72H23M11 80H29M76 66H95M72 74H86', 3],
  ],
  culture: () => [
    ['bright', petals(50, 50, 20, 42, 8, 0.4, 22.5)],
    ['mid', petals(50, 50, 12, 49, 8, 0.3)],
    ['main', circle(50, 50, 10) + beads(50, 50, 46, 8, 2.6)],
    ['cut', circle(50, 50, 4) + petals(50, 50, 24, 38, 8, 0.2)],
  ],
  season: () => [
    ['bright', 'M25 62a25 25 0 0 1 50 0Z'],
    ['bright', rays(50, 60, 32, 45, 9, 184), 3.4],
    ['main', 'M5 66H95', 4],
    ['mid', 'M18 76H82M31 86H69', 4],
  ],
  play: () => [
    ['main', 'M28 60Q34 78 50 95M72 62Q66 78 50 95M51 48Q47 74 50 95', 1.6],
    ['mid', 'M26 20C50 20 48 50 29 58L32 63H24L26 58C4 52 2 20 26 20Z'],
    ['main', 'M75 24C98 24 95 54 74 60L76 65H68L71 60C53 52 52 24 75 24Z'],
    ['bright', 'M51 3C77 3 74 38 53 46L55 51H47L49 46C28 38 25 3 51 3Z'],
    ['paper', 'M41 19q1-7 8-8M15 35q0-6 6-8', 2.4],
    ['bright', sparkle(14, 78, 8) + sparkle(86, 82, 6)],
  ],
};
