import type { FileExchange, PickedFile, SharedFile } from '../../services/files';

export class FakeFileExchange implements FileExchange {
  /** What the user picks next. */
  pickedFiles: PickedFile[] = [];
  readonly sharedFiles: SharedFile[] = [];

  async pickFiles() {
    return this.pickedFiles;
  }

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }
}
