import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { HOUR_MS } from '@/constants/Durations';
import type { Clock } from '@/services/clock/ports';

import type { Sharing } from './ports';

// The receiving app may read a file well after the sheet has closed.
const KEPT_MS = HOUR_MS;

const outbox = () => new Directory(Paths.cache, 'outbox');

/** Each shared file has a folder to itself, named after the moment when it was shared. */
function newFolder(now: number) {
  const folder = new Directory(outbox(), String(now));
  folder.create({ intermediates: true, idempotent: true });
  for (const entry of outbox().list()) {
    if (Math.abs(now - Number(entry.name)) > KEPT_MS) entry.delete();
  }
  return folder;
}

export const deviceSharing = (clock: Clock): Sharing => ({
  async shareFile(outgoing) {
    const file = new File(newFolder(clock.now()), outgoing.name.replace(/[/\\:%#?]/g, '-'));
    if ('text' in outgoing) {
      file.create({ overwrite: true });
      file.write(outgoing.text);
    } else {
      await new File(outgoing.uri).move(file, { overwrite: true });
    }
    await shareAsync(file.uri, { mimeType: outgoing.mimeType });
  },

  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
  },

  async eraseAll() {
    if (outbox().exists) outbox().delete();
  },
});
