export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Moves documents in and out of the app, always through a system dialog. */
export interface Documents {
  /** Resolves with `null` if the player cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet on a phone, and downloads in a browser. */
  exportFile(file: TextFile): Promise<void>;
  /** Shares a PDF on a phone, and opens the print dialog in a browser. */
  exportPage(html: string, fileName: string): Promise<void>;
  /** Opens the share sheet on a phone, and copies in a browser. */
  exportText(text: string): Promise<void>;
}
