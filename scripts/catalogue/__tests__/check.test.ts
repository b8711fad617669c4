import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { fixtureFiles } from '@/test-utils/catalogueFixture';

import { compile } from '../compile';
import { readContents } from '../contents';
import { outputFaults, writeOutput } from '../output';

const DAYS = 'data/catalogue/world/days.tsv';
const contentsOf = (rows, others) => readContents(fixtureFiles(rows, others));
const only = (fault) => [expect.stringContaining(fault)];

describe('a row', () => {
  it.each([
    [{ id: 'Bad_Id' }, 'bad id'],
    [{ name: '' }, 'no name'],
    [{ rule: 'martian:1-1' }, 'Bad date rule'],
    [{ rule: '02-30' }, 'Bad date rule'],
    [{ rule: 'dates:2010-01-01' }, 'has no date from 2020'],
    [{ countries: 'UK' }, 'unknown country "UK"'],
    [{ countries: 'NG *' }, 'unknown country "*"'],
    [{ countries: 'NG NG' }, 'named twice'],
    [{ countries: '' }, 'no country'],
    [{ countries: 'NG GH', region: 'Enugu' }, 'a region needs one country'],
    [{ kind: 'civic' }, 'unknown kind'],
    [{ kind: 'religious', religion: 'jedi' }, 'unknown religion'],
    [{ kind: 'religious' }, 'needs a religion'],
    [{ religion: 'hindu' }, 'only a religious day'],
    [{ tone: 'merry' }, 'unknown tone'],
    [{ topics: 'food drink' }, 'unknown topic "drink"'],
    [{ topics: '' }, 'no topic'],
    [{ years: '1960' }, 'bad years'],
    [{ years: '2018-1971' }, 'bad years'],
    [{ origin: 'long ago' }, 'bad origin'],
    [{ priority: 6 }, 'bad priority'],
    [{ kind: 'fun', priority: 4 }, 'stops at 3'],
    [{ saint: true, priority: 2 }, 'has priority 1'],
    [{ saint: true, kind: 'fun', religion: '' }, 'is religious'],
    [{ sources: '' }, 'no source'],
    [{ sources: 'gazette hearsay' }, 'unknown source "hearsay"'],
    [{ about: 'One\ttoo many' }, 'more than 15 cells'],
    [{ name: 'F\ufffdte' }, 'not saved as UTF-8'],
    [{ id: 'sound', name: 'Another' }, 'duplicate id'],
    [{ name: 'SOUND', countries: 'NG' }, 'duplicate day'],
  ])('with %j is left out: %s', (cells, fault) => {
    const { faults, rows } = contentsOf([{ id: 'sound' }, { id: 'faulty', ...cells }]);
    expect(faults).toEqual(only(fault));
    expect(faults[0]).toMatch(cells.saint ? 'saints/days.tsv:2: ' : `${DAYS}:3: `);
    expect(rows.map(({ name }) => name)).toEqual(['sound']);
  });

  it.each([
    [{ countries: 'NG GH' }, { countries: 'GH KE' }, 1],
    [{ countries: 'NG' }, { countries: 'NG', region: 'Imo' }, 1],
    [{ countries: 'NG' }, { countries: 'GH' }, 0],
    [{ countries: 'NG', region: 'Abia' }, { countries: 'NG', region: 'Imo' }, 0],
    [{ years: '1960-1970' }, { years: '1990-' }, 0],
    [{ rule: '05-27' }, { rule: '06-01' }, 0],
  ])('%j and its namesake %j make %i duplicates', (one, other, count) => {
    const rows = [
      { id: 'one', name: 'Children’s Day', ...one },
      { id: 'other', name: 'Childrens day', ...other },
    ];
    expect(contentsOf(rows).faults).toHaveLength(count);
  });
});

describe('a file', () => {
  const files = fixtureFiles([{ id: 'day' }]);
  const edited = (path, edit) => readContents({ ...files, [path]: edit(files[path]) });

  it('reads the same as a spreadsheet saves it', () => {
    const saved = (text) => `\ufeff${text.replaceAll('\n', '\t\r\n')}\t\t\r\n`;
    expect(edited(DAYS, saved)).toEqual(readContents(files));
  });

  it('needs its header', () => {
    expect(edited(DAYS, (text) => text.replace('rule', 'date')).faults).toEqual(
      only('the header must be')
    );
  });

  it.each([
    ['gazette\tAgain\t\tCC0', 'duplicate source'],
    ['paper\tPaper', 'needs a key, a title and a licence'],
    ['paper\tPaper\tjavascript:void(0)\tCC0', 'bad url'],
  ])('of sources refuses %j', (line, fault) => {
    expect(edited('data/sources/all.tsv', (text) => `${text}\n${line}`).faults).toEqual(
      only(fault)
    );
  });

  it.each([
    [{ announced: ['other NG 2027-06-16'] }, 'matches nothing'],
    [{ announced: ['day NG 2027-07-21'] }, 'matches nothing'],
    [{ announced: ['day NG 1999-06-16'] }, 'matches nothing'],
    [{ announced: ['day XX 2027-06-16'] }, 'unknown country'],
    [{ announced: ['day NG 2027-06-31'] }, 'bad date'],
    [{ announced: ['day NG 2027-07-20', 'day NG 2027-06-17'] }, 'announced twice'],
    [{ retired: ['day'] }, 'still in use'],
    [{ retired: ['old day', 'old'] }, 'retired twice'],
    [{ retired: ['old missing'] }, 'unknown successor'],
    [{ retired: ['old old'] }, 'unknown successor'],
  ])('with %j is faulty: %s', (others, fault) => {
    expect(contentsOf([{ id: 'day' }], others).faults).toEqual(only(fault));
  });
});

describe('the compiled form', () => {
  const name = 'Ọjị день `${day}` \\n "one"';
  const rows = [{ id: 'kept', name, about: name }, { id: 'dropped' }];
  let root;
  beforeEach(() => {
    root = mkdtempSync(join(tmpdir(), 'catalogue-'));
    writeOutput(root, contentsOf(rows));
  });
  afterEach(() => rmSync(root, { recursive: true }));

  it('is the same whatever the order of rows', () => {
    expect(outputFaults(root, contentsOf(rows.toReversed()))).toEqual([]);
  });

  it('loads unchanged, with its long text in ASCII', () => {
    const load = (name) =>
      jest.requireActual(join(root, `data/observances/generated/${name}.ts`))[name];
    const opened = (part) =>
      JSON.stringify(part, (_, value) => (typeof value === 'function' ? value() : value));
    for (const [name, part] of Object.entries(compile(contentsOf(rows)))) {
      expect(opened(load(name))).toEqual(opened(part));
      expect(opened(part)).toMatch(/^[ -~]+$/);
    }
  });

  it('is out of date after an edit', () => {
    const contents = contentsOf([rows[0], { id: 'dropped', about: 'New words.' }]);
    expect(outputFaults(root, contents)).toEqual(only('notes0.ts: out of date'));
  });

  it('misses a vanished id, rebuilt or not, until it is retired', () => {
    const without = contentsOf([rows[0]]);
    expect(outputFaults(root, without)[0]).toContain('"dropped" vanished');
    writeOutput(root, without);
    expect(outputFaults(root, without)).toEqual(only('"dropped" vanished'));

    const retired = contentsOf([rows[0]], { retired: ['dropped kept'] });
    writeOutput(root, retired);
    expect(outputFaults(root, retired)).toEqual([]);
  });
});
