import type * as ExpoDocumentPicker from 'expo-document-picker';
import type * as ExpoFileSystem from 'expo-file-system';
import type * as ExpoSharing from 'expo-sharing';
import type * as ExpoSQLite from 'expo-sqlite';

import type { FileExchange, PickedFile } from '../services/files';

export interface FileLibraries {
  DocumentPicker: Pick<typeof ExpoDocumentPicker, 'getDocumentAsync'>;
  FileSystem: Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'Paths'>;
  Sharing: Pick<typeof ExpoSharing, 'shareAsync'>;
  SQLite: Pick<typeof ExpoSQLite, 'openDatabaseAsync'>;
}

/** Also deletes the temporary files that the previous process left. */
export function createFileExchange(libraries: FileLibraries): FileExchange {
  const { DocumentPicker, Sharing, SQLite } = libraries;
  const { Directory, File, Paths } = libraries.FileSystem;
  const pickedDirectory = new Directory(Paths.cache, 'picked');
  const sharedDirectory = new Directory(Paths.cache, 'shared');
  deleteFromCache(pickedDirectory);
  deleteFromCache(sharedDirectory);

  // On Android `shareAsync` can resolve before the receiving app has read the file. So a shared
  // file is deleted at the next share or launch.
  function prepareSharedFile(name: string): ExpoFileSystem.File {
    deleteFromCache(sharedDirectory);
    sharedDirectory.create({ idempotent: true });
    return new File(sharedDirectory, name);
  }

  async function createPickedFile(
    asset: ExpoDocumentPicker.DocumentPickerAsset,
  ): Promise<PickedFile> {
    const file = new File(asset.uri);
    pickedDirectory.create({ idempotent: true });
    await file.move(pickedDirectory);
    return {
      name: asset.name,
      // `asset.size` is absent when an Android document provider does not report it.
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
      readHeader: (byteCount) => Promise.resolve().then(() => readFirstBytes(file, byteCount)),
      // expo-sqlite parses the joined path as a URI. The copy keeps an extension like "sqlite (1)".
      openDatabase: () =>
        SQLite.openDatabaseAsync(encodeURIComponent(file.name), {}, pickedDirectory.uri),
      deleteCopy: () => Promise.resolve().then(() => deleteFromCache(file)),
    };
  }

  return {
    async pickFiles({ allowsMultiple }) {
      // FIT, TCX and ZWO have no MIME type that the pickers know, so a filter would hide them.
      const { assets } = await DocumentPicker.getDocumentAsync({
        multiple: allowsMultiple,
        copyToCacheDirectory: true,
      });
      return Promise.all((assets ?? []).map(createPickedFile));
    },

    async shareFile({ name, mimeType, content }) {
      const file = prepareSharedFile(name);
      file.create();
      file.write(content);
      await Sharing.shareAsync(file.uri, { mimeType });
    },

    async shareDatabase({ name, mimeType, writeDatabase }) {
      const file = prepareSharedFile(name);
      try {
        // expo-sqlite opens its connections without URI support, so SQL takes a plain path.
        await writeDatabase(decodeURIComponent(new URL(file.uri).pathname));
        await Sharing.shareAsync(file.uri, { mimeType });
      } catch (error) {
        deleteFromCache(sharedDirectory);
        throw error;
      }
    },
  };
}

function readFirstBytes(file: ExpoFileSystem.File, byteCount: number): Uint8Array {
  const handle = file.open();
  try {
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

function deleteFromCache(entry: ExpoFileSystem.File | ExpoFileSystem.Directory): void {
  try {
    entry.delete();
  } catch {
    // `delete` throws when the entry does not exist. The system evicts whatever else remains.
  }
}
