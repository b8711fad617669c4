import { generateKeyPairSync } from 'node:crypto';

import { playKeyOf } from '../billing';

const key = generateKeyPairSync('rsa', { modulusLength: 2048 })
  .publicKey.export({ format: 'der', type: 'spki' })
  .toString('base64');
const read = (text) => playKeyOf({ EXPO_PUBLIC_PLAY_KEY: text });

test('a key pasted with line breaks reads as the clean one', () => {
  expect(read(` ${key.replace(/.{64}/g, '$&\r\n')} `)).toBe(key);
});

test('an absent or blank key is none', () => {
  expect([read(undefined), read(' ')]).toEqual([undefined, undefined]);
});

test('a key that was cut short stops the build', () => {
  expect(() => read(key.slice(0, -20))).toThrow('EXPO_PUBLIC_PLAY_KEY is not a public key');
});
