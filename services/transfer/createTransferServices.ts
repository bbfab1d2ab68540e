import { ActivityImporter } from './ActivityImporter';
import { BackupExporter } from './BackupExporter';
import { BackupRestorer } from './BackupRestorer';
import { SessionExporter } from './SessionExporter';
import type { TransferContext } from './TransferContext';

export interface TransferServices {
  sessionExporter: SessionExporter;
  activityImporter: ActivityImporter;
  backupExporter: BackupExporter;
  backupRestorer: BackupRestorer;
}

export function createTransferServices(context: TransferContext): TransferServices {
  return {
    sessionExporter: new SessionExporter(context),
    activityImporter: new ActivityImporter(context),
    backupExporter: new BackupExporter(context),
    backupRestorer: new BackupRestorer(context),
  };
}
