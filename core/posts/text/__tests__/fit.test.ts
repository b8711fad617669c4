import fc from 'fast-check';
import { openSync } from 'fontkit';

import { fitText } from '../fit';
import { fontThatSpells } from '../measure';

const FILES = {
  heavy: 'montserrat/800ExtraBold/Montserrat_800ExtraBold',
  strong: 'montserrat/700Bold/Montserrat_700Bold',
  plain: 'montserrat/400Regular/Montserrat_400Regular',
  serif: 'young-serif/400Regular/YoungSerif_400Regular',
};
const BODY = { font: 'plain', size: 34, leading: 1.4 };
const ROOM = { width: 800, height: 300 };

test.each(Object.entries(FILES))(
  '%s lines fit their room when fontkit shapes them',
  (font, file) => {
    const real = openSync(require.resolve(`@expo-google-fonts/${file}.ttf`));
    const unit = fc.constantFrom(...'AVWMTfijlmnrtuwy019ọṅ.,’!   \n');
    const room = fc.record({
      width: fc.integer({ min: 400, max: 920 }),
      height: fc.integer({ min: 100, max: 600 }),
    });
    fc.assert(
      fc.property(
        fc.string({ unit, maxLength: 280, size: 'max' }),
        room,
        (text, { width, height }) => {
          const fitted = fitText(text, { font, size: 120, leading: 1.2 }, { width, height });
          expect(fitted.lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
          expect(fitted.lines.length * fitted.leading * fitted.size).toBeLessThanOrEqual(height);
          for (const line of fitted.lines) {
            expect(
              (real.layout(line).advanceWidth * fitted.size) / real.unitsPerEm
            ).toBeLessThanOrEqual(width);
          }
        }
      ),
      { numRuns: 60 }
    );
  }
);

test('short text keeps its full size and the user’s line breaks', () => {
  expect(fitText(' Open today\r\n\n\n\n9 to 5 ', BODY, ROOM)).toMatchObject({
    size: 34,
    lines: ['Open today', '', '9 to 5'],
  });
});

test('line breaks that would make the text tiny become spaces', () => {
  expect(fitText('a\n'.repeat(12), BODY, ROOM)).toMatchObject({
    size: 34,
    lines: ['a a a a a a a a a a a a'],
  });
});

test('a long word breaks between whole characters', () => {
  const { lines } = fitText('👩🏾‍🍳'.repeat(60), BODY, ROOM);
  expect(lines.length).toBeGreaterThan(1);
  expect(lines.map((line) => line.replaceAll('👩🏾‍🍳', '')).join('')).toBe('');
});

test('no word is left alone on the last line', () => {
  expect(fitText('word '.repeat(10), BODY, ROOM).lines).toEqual(
    Array(2).fill('word word word word word')
  );
});

test('a title that the serif cannot spell is set in the sans', () => {
  expect(['Nkwọ ṅ 🎉', '₦500', 'ɗan'].map((text) => fontThatSpells(text, 'serif'))).toEqual([
    'serif',
    'heavy',
    'heavy',
  ]);
});
