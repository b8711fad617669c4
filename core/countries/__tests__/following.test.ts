import { withHome } from '../following';

const list = (codes) => codes.split(' ').map((code) => ({ code, region: null }));

test('a new home keeps the old one followed', () => {
  expect(withHome(list('NG GH'), 'GB')).toEqual(list('GB NG GH'));
});

test('a followed country becomes home with its region', () => {
  const scotland = { code: 'GB', region: 'GB-SCT' };
  expect(withHome([...list('NG'), scotland], 'GB')).toEqual([scotland, ...list('NG')]);
});

test('with ten followed, a new home replaces the old', () => {
  const ten = list('NG GH KE ZA GB US IN AE CA DE');
  expect(withHome(ten, 'FR')).toEqual(list('FR GH KE ZA GB US IN AE CA DE'));
  expect(withHome(ten, 'DE')).toEqual(list('DE NG GH KE ZA GB US IN AE CA'));
});
