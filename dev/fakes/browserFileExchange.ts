import { getDocumentAsync } from 'expo-document-picker';
import * as SQLite from 'expo-sqlite';

import type { FileExchange, PickedFile, SharedFile } from '../../services/files';

// In a browser SQLite has a private file system, which bytes enter and leave only through memory.
const SHARED_DATABASE_NAME = 'shared.db';
const PICKED_DATABASE_NAME = 'picked.db';

/** A file input and a download in place of the document picker and the share sheet. */
export const browserFileExchange: FileExchange = {
  async pickFiles({ allowsMultiple }) {
    const { output } = await getDocumentAsync({ multiple: allowsMultiple, base64: false });
    return Array.from(output ?? [], createPickedFile);
  },

  shareFile: async (file) => downloadFile(file),

  async shareDatabase({ name, mimeType, writeDatabase }) {
    await SQLite.deleteDatabaseAsync(SHARED_DATABASE_NAME);
    await writeDatabase(SHARED_DATABASE_NAME);
    const database = await SQLite.openDatabaseAsync(SHARED_DATABASE_NAME);
    const content = await database.serializeAsync().finally(() => database.closeAsync());
    await SQLite.deleteDatabaseAsync(SHARED_DATABASE_NAME);
    downloadFile({ name, mimeType, content });
  },
};

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: () => readBlob(file),
    readHeader: (byteCount) => readBlob(file.slice(0, byteCount)),
    async openDatabase() {
      const sourceDatabase = await SQLite.deserializeDatabaseAsync(await readBlob(file));
      const destDatabase = await SQLite.openDatabaseAsync(PICKED_DATABASE_NAME);
      try {
        await SQLite.backupDatabaseAsync({ sourceDatabase, destDatabase });
        return destDatabase;
      } catch (error) {
        await destDatabase.closeAsync();
        throw error;
      } finally {
        await sourceDatabase.closeAsync();
      }
    },
    deleteCopy: () => SQLite.deleteDatabaseAsync(PICKED_DATABASE_NAME),
  };
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

function downloadFile({ name, mimeType, content }: SharedFile): void {
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
