import { FileRejectedError, type FileRejectionReason } from '../../domain/FileRejectedError';

export interface FileFailure {
  /** `storage` is a failed read or write on this phone, and no fault of the file. */
  reason: FileRejectionReason | 'storage';
  value?: string | number;
}

export function convertErrorToFailure(error: unknown): FileFailure {
  return error instanceof FileRejectedError
    ? { reason: error.reason, value: error.value }
    : { reason: 'storage' };
}
