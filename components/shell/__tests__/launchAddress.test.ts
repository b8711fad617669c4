import { redirectSystemPath } from '@/app/+native-intent';

test.each(['emume:///', 'emume-dev://', '/'])('a launch at %s starts on Today', (path) => {
  expect(redirectSystemPath({ path, initial: true })).toBe('/today');
});

test.each([
  'emume://day/2027-10-01',
  'emume:///calendar',
  'emume://expo-development-client/?url=x',
])('the link %s is left alone', (path) =>
  expect(redirectSystemPath({ path, initial: true })).toBe(path)
);
