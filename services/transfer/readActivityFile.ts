import type { Activity } from '../../domain/activity/types';
import { FILE_LIMITS, validateFileSize } from '../../domain/fileLimits';
import { FIT_SIGNATURE_END, hasFitSignature, readFit } from '../../formats/fit/readFit';
import { readTcx } from '../../formats/tcx/readTcx';
import type { ReportProgress } from '../../utils/progress';
import type { PickedFile } from '../files';

/** The content decides the format, because a cloud drive can drop or change the extension. */
export async function readActivityFile(
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<Activity[]> {
  const isFit = hasFitSignature(await file.readHeader(FIT_SIGNATURE_END));
  validateFileSize(file.sizeBytes, isFit ? FILE_LIMITS.fitSizeMb : FILE_LIMITS.tcxSizeMb);
  const bytes = await file.readBytes();
  return isFit ? readFit(bytes) : readTcx(bytes, reportProgress);
}
