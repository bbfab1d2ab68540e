import moment from 'moment';

import { listSamples } from '../../database/sampleRepository';
import type { Session } from '../../domain/session/types';
import { writeCsv } from '../../formats/csv/writeCsv';
import { writeFit } from '../../formats/fit/writeFit';
import { writeTcx } from '../../formats/tcx/writeTcx';
import { createProgressReporter } from './createProgressReporter';
import { assertNoLiveSession, type TransferContext } from './TransferContext';

export const EXPORT_FORMATS = ['fit', 'tcx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const WRITERS = {
  fit: { writeContent: writeFit, mimeType: 'application/vnd.ant.fit' },
  tcx: { writeContent: writeTcx, mimeType: 'application/vnd.garmin.tcx+xml' },
  csv: { writeContent: writeCsv, mimeType: 'text/csv' },
};

export class SessionExporter {
  constructor(
    private readonly options: Pick<
      TransferContext,
      'clock' | 'database' | 'fileExchange' | 'recorder'
    >,
  ) {}

  /** Resolves when the share sheet closes. */
  async shareSession(
    session: Session,
    format: ExportFormat,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    assertNoLiveSession(this.options);
    const { clock, database, fileExchange } = this.options;
    const { writeContent, mimeType } = WRITERS[format];
    const samples = await listSamples(database, session.id);
    const content = await writeContent(session, samples, createProgressReporter(clock, onProgress));
    onProgress(1);
    const localStart = moment.utc(session.startedAtMs).add(session.utcOffsetMin, 'minutes');
    const name = `stillmile-${localStart.format('YYYY-MM-DD-HHmm')}.${format}`;
    await fileExchange.shareFile({ name, mimeType, content });
  }
}
