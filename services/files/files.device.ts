import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import type { BaseServices } from '@/services/base.types';
import { discardCachedCopy } from '@/services/posts/pictures.device';
import { deviceSharing } from '@/services/sharing/sharing.device';

import { deviceContacts } from './contacts.device';
import type { Files, FileServices } from './ports';
import { devicePrinter } from './printer.device';

const files: Files = {
  async pick() {
    // Any type: chat apps and drives often relabel a file, which a filter would then grey out.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return { size: copy.size, text: () => copy.text(), discard: () => discardCachedCopy(copy.uri) };
  },

  async eraseTemporary() {
    // expo-asset's copies are the fonts and sounds in use, which it would not unpack again.
    const entries = Paths.cache.list().filter(({ name }) => !name.startsWith('ExponentAsset'));
    // The system keeps folders of its own here, and may refuse to give them up.
    await Promise.allSettled(entries.map(async (entry) => entry.delete()));
  },
};

export const deviceFileServices = ({ clock }: BaseServices): FileServices => ({
  files,
  contacts: deviceContacts,
  printer: devicePrinter(deviceSharing(clock)),
});
