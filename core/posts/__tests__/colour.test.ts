import fc from 'fast-check';

import { TEMPLATE_NAMES } from '@/types/post.types';
import { flagColoursOf } from '@/data/countries/colours';
import { COUNTRY_NAMES } from '@/data/countries/names';
import { PostThemes } from '@/constants/posts/Themes';

import { contrast, parseColour } from '../colour';
import { sampleContent } from '../content';
import { TEMPLATES } from '../templates';
import { setColumn } from '../text/column';
import { themesFor } from '../themes';

const brand = {
  name: 'Ada',
  contact: '',
  logo: null,
  photo: null,
  mainColour: null,
  secondColour: null,
};
const sample = sampleContent('2027-10-01', { brand, isSupporter: false, marketDay: null });

function faintestTextIn(theme) {
  const ratios = TEMPLATE_NAMES.flatMap((name) => {
    const { column } = TEMPLATES[name]({
      ...sample,
      theme,
      height: 1080,
      top: 70,
      bottom: 1000,
      give: 0,
    });
    return setColumn({ ...sample, theme }, column).lines.map(({ colour }) =>
      contrast(colour, column.surface)
    );
  });
  return Math.min(...ratios, contrast(theme.deep, theme.paper));
}

test('contrast agrees with the well-known WCAG values', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
  expect(contrast('#0000FF', '#FFFFFF')).toBeCloseTo(8.59);
});

test('colour codes are read as people write them', () => {
  expect([' #0a5 ', '00aa55', '#00AA5', 'green', ''].map(parseColour)).toEqual([
    '#00AA55',
    '#00AA55',
    null,
    null,
    null,
  ]);
});

test('text keeps 4.5:1 in any brand colours', () => {
  const anyColour = fc
    .integer({ min: 0, max: 0xffffff })
    .map((value) => parseColour(value.toString(16).padStart(6, '0')));
  const colour = fc.oneof(anyColour, fc.constantFrom('#FFFFFF', '#000000', '#777777', '#FFFF00'));
  fc.assert(
    fc.property(colour, fc.option(colour), (mainColour, secondColour) => {
      expect(faintestTextIn(themesFor({ mainColour, secondColour }, null).brand)).toBeGreaterThan(
        4.5
      );
    })
  );
});

test('text keeps 4.5:1 in every theme and every flag', () => {
  const flags = Object.keys(COUNTRY_NAMES).map(flagColoursOf).filter(Boolean);
  expect(flags.length).toBeGreaterThan(200);
  expect(flags.flat().filter((colour) => parseColour(colour) !== colour)).toEqual([]);
  const themes = [
    ...Object.values(PostThemes),
    ...flags.map((flag) => themesFor(brand, flag).flag),
  ];
  expect(themes.filter((theme) => faintestTextIn(theme) < 4.5)).toEqual([]);
});
