import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import path from 'node:path';

import type { FileExchange, PickedFile, SharedDatabase, SharedFile } from '../../services/files';
import { openSqliteConnection } from './openSqliteConnection';

/** `sizeBytes` replaces the real size, so that a test of a limit needs no large file. */
export type SelectedFile = { name: string; sizeBytes?: number } & (
  { content: string | Uint8Array } | { filePath: string }
);

/** A document picker and a share sheet on real files under `directory`. */
export class FakeFileExchange implements FileExchange {
  /** What the user picks next. An entry of `sharedFiles` or `sharedDatabases` is valid here. */
  selectedFiles: SelectedFile[] = [];
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedDatabases: { name: string; filePath: string }[] = [];
  private readonly copyDirectory: string;

  constructor(private readonly directory: string) {
    this.copyDirectory = fs.mkdtempSync(path.join(directory, 'picked-'));
  }

  /** The copies of picked files that the app has not deleted. */
  listCopies() {
    return fs.readdirSync(this.copyDirectory);
  }

  async pickFiles() {
    return this.selectedFiles.map((file) => this.createCopy(file));
  }

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }

  async shareDatabase({ name, writeDatabase }: SharedDatabase) {
    const filePath = path.join(this.directory, `${randomUUID()}-${name}`);
    await writeDatabase(filePath);
    this.sharedDatabases.push({ name, filePath });
  }

  private createCopy(file: SelectedFile): PickedFile {
    const copyPath = path.join(this.copyDirectory, randomUUID());
    if ('content' in file) fs.writeFileSync(copyPath, file.content);
    else fs.copyFileSync(file.filePath, copyPath);
    return {
      name: file.name,
      sizeBytes: file.sizeBytes ?? fs.statSync(copyPath).size,
      readBytes: async () => new Uint8Array(fs.readFileSync(copyPath)),
      readHeader: async (byteCount) => readFirstBytes(copyPath, byteCount),
      openDatabase: async () => openSqliteConnection(copyPath),
      deleteCopy: async () => fs.rmSync(copyPath, { force: true }),
    };
  }
}

function readFirstBytes(filePath: string, byteCount: number) {
  const bytes = new Uint8Array(byteCount);
  const descriptor = fs.openSync(filePath, 'r');
  const readByteCount = fs.readSync(descriptor, bytes);
  fs.closeSync(descriptor);
  return bytes.slice(0, readByteCount);
}
