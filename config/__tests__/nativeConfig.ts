import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { EXPO_OFFLINE } from '@/dev/expoOffline';

const CACHE = '.cache/native-config.json';

export const RELEASE_ENV = {
  ...process.env,
  ...EXPO_OFFLINE,
  APP_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
};

function inputsDigest() {
  const paths = ['config', 'constants', 'core', 'modules']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
    .concat('app.config.ts', 'package.json', 'package-lock.json');
  const stamps = paths.map((path) => `${path} ${statSync(path).mtimeMs}`);
  return createHash('sha256').update(stamps.join()).digest('hex');
}

function introspect() {
  const digest = inputsDigest();
  const cached = existsSync(CACHE) && JSON.parse(readFileSync(CACHE, 'utf8'));
  if (cached.digest === digest) return cached.config;

  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const options = { env: RELEASE_ENV, encoding: 'utf8' };
  const config = JSON.parse(execFileSync(process.execPath, command, options));
  // Test files run side by side, so none may see half a cache.
  mkdirSync('.cache', { recursive: true });
  writeFileSync(`${CACHE}.${process.pid}`, JSON.stringify({ digest, config }));
  renameSync(`${CACHE}.${process.pid}`, CACHE);
  return config;
}

/**
 * What every config plugin together generates for a release. Modules' own manifests are merged
 * only by Gradle, so they are not in it.
 */
export function nativeConfig() {
  const config = introspect();
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, manifest, application: manifest.application[0], ...ios };
}
