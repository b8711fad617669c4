import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readdirSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { RELEASE_ENV } from './nativeConfig';

/** A stand-in for the project's folder, since prebuild writes into the one that it is given. */
export function linkedProject() {
  const root = mkdtempSync(join(tmpdir(), 'emume-'));
  for (const entry of readdirSync('.', { withFileTypes: true })) {
    if (/^(\.|ios$|android$)/.test(entry.name)) continue;
    (entry.isFile() ? copyFileSync : symlinkSync)(resolve(entry.name), join(root, entry.name));
  }
  return root;
}

/** Generates a release's Xcode project, over the last one if there is one. */
export function prebuildIos(root) {
  const command = ['prebuild', '-p', 'ios', '--no-install', '--no-clean'];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...command], {
    cwd: root,
    env: RELEASE_ENV,
    stdio: 'pipe',
  });
}
