import type { OutgoingFile, Sharing } from '@/services/sharing/ports';

import type { Rig } from './rig.types';

function download(file: OutgoingFile) {
  const link = document.createElement('a');
  link.download = file.name;
  link.href =
    'uri' in file ? file.uri : URL.createObjectURL(new Blob([file.text], { type: file.mimeType }));
  link.click();
}

/** In place of the share sheet, the browser downloads the file. */
export function downloadingSharing({ remember, inBrowser }: Rig) {
  const failing = remember('sharing-fails', false);
  const shared: OutgoingFile[] = [];
  const copied: string[] = [];
  const sharing: Sharing = {
    async shareFile(file) {
      if (failing.get()) throw new Error('The share sheet did not open');
      shared.push(file);
      if (inBrowser) download(file);
    },
    async copyText(text) {
      if (failing.get()) throw new Error('The clipboard refused the text');
      if (inBrowser) await navigator.clipboard.writeText(text);
      copied.push(text);
    },
    eraseAll: async () => void shared.splice(0),
  };
  return { ...sharing, failing, shared, copied };
}
