import type { Person } from '@/core/calendar-files/import.types';
import type { Contacts, Files, Printer } from '@/services/files/ports';
import type { Grant } from '@/services/notifier/ports';

import type { Rig } from './rig.types';

const chooseInBrowser = () =>
  new Promise<Blob | undefined>((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

/** The browser's own file chooser. Under Jest, it gives whatever was pushed on to `offered`. */
function browserFiles({ inBrowser }: Rig) {
  const offered: Pick<Blob, 'size' | 'text'>[] = [];
  const files: Files = {
    async pick() {
      const file = inBrowser ? await chooseInBrowser() : offered.shift();
      return file ? { size: file.size, text: () => file.text(), discard() {} } : null;
    },
    eraseTemporary: async () => void offered.splice(0),
  };
  return { ...files, offered };
}

/** As on Android: the first pick asks for access and gets `answer`, then gives `chosen`. */
function oneContact({ remember }: Rig) {
  const grant = remember<Grant>('contacts-access', 'unasked');
  const answer = remember<Grant>('contacts-answer', 'granted');
  const chosen = remember<Person | null>('contact', {
    name: 'Sample Contact',
    birthday: { year: 1990, month: 7, day: 15 },
  });
  const contacts: Contacts = {
    access: async () => grant.get(),
    async pick() {
      if (grant.get() === 'unasked') grant.set(answer.get());
      return grant.get() === 'denied' ? 'denied' : (chosen.get() ?? 'cancelled');
    },
  };
  return { ...contacts, grant, answer, chosen };
}

function printInFrame(html: string) {
  document.getElementById('printed')?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: 'printed', hidden: true, srcdoc: html });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

/** The browser's print dialog, which also saves a PDF. */
function browserPrinter({ inBrowser }: Rig) {
  const pages: string[] = [];
  const print: Printer['print'] = async (html) => {
    pages.push(html);
    if (inBrowser) printInFrame(html);
  };
  return { print, sharePdf: print, pages };
}

export const fileStandIns = (rig: Rig) => ({
  files: browserFiles(rig),
  contacts: oneContact(rig),
  printer: browserPrinter(rig),
});
