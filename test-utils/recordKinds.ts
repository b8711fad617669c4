import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';

/** Found by their files' names, so that a new kind cannot be forgotten. */
export const everyRecordKind = () =>
  readdirSync('services', { recursive: true })
    .filter((path) => path.endsWith('.records.ts'))
    .flatMap((path) => Object.values(jest.requireActual(resolve('services', path))))
    .filter((exported) => exported.decode);
