import type { Person } from '@/core/calendar-files/import.types';
import type { Grant } from '@/services/notifier/ports';

export interface PickedFile {
  /** In bytes. */
  size: number;
  /** Read as UTF-8. */
  text(): Promise<string>;
  /** Removes the app's own copy. */
  discard(): void;
}

export interface Files {
  /** Opens the system's document picker. Null if the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes whatever pickers, captures and printing left in the app's cache. */
  eraseTemporary(): Promise<void>;
}

export interface Contacts {
  /** It never prompts. `unavailable` where the picker needs no permission. */
  access(): Promise<Grant>;
  /** Opens the system's contact picker, first asking for access where that is needed. */
  pick(): Promise<Person | 'cancelled' | 'denied'>;
}

/** Both take one A4 page of HTML. Closing the system's sheet is not a failure. */
export interface Printer {
  print(html: string): Promise<void>;
  sharePdf(html: string, name: string): Promise<void>;
}

export interface FileServices {
  files: Files;
  contacts: Contacts;
  printer: Printer;
}
