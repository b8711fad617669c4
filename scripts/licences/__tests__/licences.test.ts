import { readFileSync } from 'node:fs';

import { DATA_NOTICE, FONTS, LIBRARIES, TERMS } from '@/data/licences/generated/works';

import { collectLicences, OUTPUT } from '../collect';
import { shippedPackages } from '../shipped';

test('the list is current: if not, run `npm run licences`', () => {
  expect(readFileSync(OUTPUT, 'utf8').replaceAll('\r\n', '\n')).toBe(collectLicences());
});

test('dependencies are followed to their nearest copy, and not into the server or tools', () => {
  const needs = (...names) => ({ dependencies: Object.fromEntries(names.map((n) => [n, '*'])) });
  const packages = {
    '': needs('@scope/a', 'fastify'),
    'node_modules/@scope/a': needs('b', '@expo/cli'),
    'node_modules/@scope/a/node_modules/b': needs('c'),
    'node_modules/b': needs(),
    'node_modules/c': needs('@scope/a'),
    'node_modules/fastify': needs('b'),
  };
  expect(shippedPackages({ packages })).toEqual([
    'node_modules/@scope/a',
    'node_modules/@scope/a/node_modules/b',
    'node_modules/c',
  ]);
});

test('every word of a licence file is kept', () => {
  const words = (text) => text.match(/\w+/g);
  const cases = [
    ['react', 'react/LICENSE'],
    ['hoist-non-react-statics', 'hoist-non-react-statics/LICENSE.md'],
    ['ical.js', 'ical.js/LICENSE'],
    ['Young Serif', '@expo-google-fonts/young-serif/LICENSE_FONT'],
  ];
  for (const [name, file] of cases) {
    const { copyright, terms } = [...FONTS, ...LIBRARIES].find((work) => work.name === name);
    expect(words(`${copyright} ${TERMS[terms]}`)).toEqual(
      words(readFileSync(`node_modules/${file}`, 'utf8'))
    );
  }
  expect(DATA_NOTICE).toMatch(/^Creative Commons.*\nOrthocal: Copyright \(c\) 2022 Brian Glass\n/s);
});
