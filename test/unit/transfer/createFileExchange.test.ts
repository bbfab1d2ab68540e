import * as fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { createFileExchange, type FileLibraries } from '../../../platform/createFileExchange';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

/** Like expo-file-system, it has a percent-encoded `uri`, and `delete` throws for an absent entry. */
class FakeEntry {
  filePath: string;

  constructor(parent: string | FakeEntry, name = '') {
    this.filePath = path.join(
      typeof parent === 'string' ? fileURLToPath(parent) : parent.filePath,
      name,
    );
  }

  get uri() {
    return pathToFileURL(this.filePath).href;
  }

  delete() {
    fs.rmSync(this.filePath, { recursive: true });
  }
}

class FakeDirectory extends FakeEntry {
  create({ idempotent = false }) {
    fs.mkdirSync(this.filePath, { recursive: idempotent });
  }
}

class FakeFile extends FakeEntry {
  get name() {
    return path.basename(this.filePath);
  }

  get size() {
    return fs.statSync(this.filePath).size;
  }

  create() {
    fs.writeFileSync(this.filePath, '', { flag: 'wx' });
  }

  write(content: string) {
    fs.writeFileSync(this.filePath, content);
  }

  open() {
    return {
      readBytes: (length: number) => fs.readFileSync(this.filePath).subarray(0, length),
      close: jest.fn(),
    };
  }

  async move(directory: FakeDirectory) {
    const destinationPath = path.join(directory.filePath, this.name);
    fs.renameSync(this.filePath, destinationPath);
    this.filePath = destinationPath;
  }
}

const CSV_FILE = { name: 'ride.csv', mimeType: 'text/csv', content: 'time' };

function createLibraries() {
  const cachePath = fs.mkdtempSync(path.join(createTemporaryDirectory(), 'app cache'));
  const getDocumentAsync = jest.fn(async (): Promise<{ assets: object[] | null }> => {
    const filePath = path.join(cachePath, 'random-id.fit #2');
    fs.writeFileSync(filePath, new Uint8Array([1, 2, 3]));
    return { assets: [{ name: 'Ride.fit', uri: pathToFileURL(filePath).href }] };
  });
  const shareAsync = jest.fn<Promise<void>, [string, object]>();
  const openDatabaseAsync = jest.fn(async (name: string, _: object, directoryUri: string) =>
    fs.existsSync(fileURLToPath(`${directoryUri}/${name}`)),
  );
  const libraries = {
    DocumentPicker: { getDocumentAsync },
    FileSystem: {
      Directory: FakeDirectory,
      File: FakeFile,
      Paths: { cache: pathToFileURL(cachePath).href },
    },
    Sharing: { shareAsync },
    SQLite: { openDatabaseAsync },
  } as unknown as FileLibraries;
  const listCachedFiles = () =>
    fs
      .readdirSync(cachePath, { recursive: true, withFileTypes: true })
      .flatMap((entry) => (entry.isFile() ? entry.name : []));
  return {
    libraries,
    fileExchange: createFileExchange(libraries),
    getDocumentAsync,
    shareAsync,
    listCachedFiles,
  };
}

test('reads the name, size and header of a picked file', async () => {
  const [file] = await createLibraries().fileExchange.pickFiles({ allowsMultiple: true });
  expect([file!.name, file!.sizeBytes, [...(await file!.readHeader(2))]]).toEqual([
    'Ride.fit',
    3,
    [1, 2],
  ]);
});

test('opens the moved copy as a database', async () => {
  const [file] = await createLibraries().fileExchange.pickFiles({ allowsMultiple: false });
  await expect(file!.openDatabase()).resolves.toBeTruthy();
});

test('deletes the copy of a picked file', async () => {
  const { fileExchange, listCachedFiles } = createLibraries();
  const [file] = await fileExchange.pickFiles({ allowsMultiple: false });
  await file!.deleteCopy();
  expect(listCachedFiles()).toEqual([]);
});

test('returns no file when the picker is cancelled', async () => {
  const { fileExchange, getDocumentAsync } = createLibraries();
  getDocumentAsync.mockResolvedValue({ assets: null });
  expect(await fileExchange.pickFiles({ allowsMultiple: true })).toEqual([]);
});

test('shares a file URI that stays readable after the share sheet closes', async () => {
  const { fileExchange, shareAsync } = createLibraries();
  await fileExchange.shareFile(CSV_FILE);
  const [uri, options] = shareAsync.mock.calls[0]!;
  expect([fs.readFileSync(fileURLToPath(uri), 'utf8'), options]).toEqual([
    'time',
    { mimeType: 'text/csv' },
  ]);
});

test('replaces the previous shared file with a database written to a plain path', async () => {
  const { fileExchange, listCachedFiles } = createLibraries();
  await fileExchange.shareFile(CSV_FILE);
  await fileExchange.shareDatabase({
    name: 'backup.sqlite',
    mimeType: '',
    writeDatabase: async (filePath) => fs.writeFileSync(filePath, ''),
  });
  expect(listCachedFiles()).toEqual(['backup.sqlite']);
});

test('deletes a partly written database', async () => {
  const { fileExchange, listCachedFiles } = createLibraries();
  const writeDatabase = async (filePath: string) => {
    fs.writeFileSync(filePath, '');
    throw new Error('disk is full');
  };
  await expect(
    fileExchange.shareDatabase({ name: 'backup.sqlite', mimeType: '', writeDatabase }),
  ).rejects.toThrow('disk is full');
  expect(listCachedFiles()).toEqual([]);
});

test('deletes the files of the previous process at launch', async () => {
  const { libraries, fileExchange, listCachedFiles } = createLibraries();
  await fileExchange.shareFile(CSV_FILE);
  await fileExchange.pickFiles({ allowsMultiple: false });
  createFileExchange(libraries);
  expect(listCachedFiles()).toEqual([]);
});
