import { openSync } from 'fontkit';

import { Fonts } from '../TextStyles';

test.each(Object.values(Fonts))('%s spells Igbo, Yoruba and Hausa, and has even digits', (name) => {
  const font = openSync(
    require.resolve(`@expo-google-fonts/montserrat/${name.split('_')[1]}/${name}.ttf`)
  );
  const missing = [...'ọỌụỤịỊṅṄẹṣǹḿɓɗƙ₦'].filter(
    (letter) => !font.hasGlyphForCodePoint(letter.codePointAt(0))
  );
  expect(missing).toEqual([]);
  expect(font.availableFeatures).toContain('tnum');
});
