/** A file that the user chose. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** The system's document picker and share sheet. */
export interface FileExchange {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  shareFile(file: SharedFile): Promise<void>;
}
