import { writeBackup } from '../../database/backup/writeBackup';
import { getLocalDate } from '../../utils/dates';
import { assertNoLiveSession, type TransferContext } from './TransferContext';

export class BackupExporter {
  constructor(
    private readonly options: Pick<
      TransferContext,
      'clock' | 'database' | 'fileExchange' | 'getPreferenceOverrides' | 'recorder'
    >,
  ) {}

  /** Resolves when the share sheet closes. */
  async shareBackup(): Promise<void> {
    assertNoLiveSession(this.options);
    const { clock, database, fileExchange, getPreferenceOverrides } = this.options;
    const info = { createdAtMs: clock.getTimeMs(), preferenceOverrides: getPreferenceOverrides() };
    await fileExchange.shareDatabase({
      name: `stillmile-backup-${getLocalDate(info.createdAtMs)}.sqlite`,
      mimeType: 'application/vnd.sqlite3',
      writeDatabase: (filePath) => writeBackup(database, filePath, info),
    });
  }
}
