interface FileLabel {
  /** What the receiver sees, with its extension. */
  name: string;
  mimeType: string;
}

/** Either text to write as UTF-8, or a temporary file, which sharing takes over. */
export type OutgoingFile = FileLabel & ({ text: string } | { uri: string });

export interface Sharing {
  /** Opens the system's share sheet. Closing it without sharing is not a failure. */
  shareFile(file: OutgoingFile): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Removes the copies that sharing left behind. */
  eraseAll(): Promise<void>;
}
