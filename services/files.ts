import type { SqlConnection } from '../database/Database';

/** The app's temporary copy of a file that the user chose. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Reads the first `byteCount` bytes, or all of a shorter file. */
  readHeader(byteCount: number): Promise<Uint8Array>;
  /** Opens the copy as a SQLite database. A write never reaches the user's file. */
  openDatabase(): Promise<SqlConnection>;
  /** Never rejects. */
  deleteCopy(): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface SharedDatabase extends Omit<SharedFile, 'content'> {
  /** Makes SQLite create the file at `filePath`, so that its content never enters JavaScript. */
  writeDatabase: (filePath: string) => Promise<void>;
}

/** The system's document picker and share sheet. */
export interface FileExchange {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  shareFile(file: SharedFile): Promise<void>;
  shareDatabase(database: SharedDatabase): Promise<void>;
}
