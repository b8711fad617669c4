import { printAsync, printToFileAsync } from 'expo-print';
import * as v from 'valibot';

import type { Sharing } from '@/services/sharing/ports';

import type { Printer } from './ports';

const A4_POINTS = { width: 595, height: 842 };

/** iOS rejects when its print sheet is closed. */
const wasClosed = (error: unknown) =>
  v.is(v.object({ code: v.literal('ERR_PRINT_INCOMPLETE') }), error);

// A PDF is scaled to whatever paper the printer has, where HTML could run on to a second sheet.
const pdfOf = async (html: string) => (await printToFileAsync({ html, ...A4_POINTS })).uri;

export const devicePrinter = (sharing: Sharing): Printer => ({
  async print(html) {
    try {
      await printAsync({ uri: await pdfOf(html) });
    } catch (error) {
      if (!wasClosed(error)) throw error;
    }
  },

  sharePdf: async (html, name) =>
    sharing.shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', uri: await pdfOf(html) }),
});
