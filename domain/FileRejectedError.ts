export type FileRejectionReason =
  | 'empty'
  | 'notActivity'
  | 'notBackup'
  | 'damaged'
  | 'invalidValue'
  | 'tooLarge'
  | 'tooLong'
  | 'tooManyActivities'
  | 'noActivity'
  | 'invalidDate'
  | 'newerVersion';

/** A fault of a file that the user picked. Each `reason` has a message on screen. */
export class FileRejectedError extends Error {
  constructor(
    readonly reason: FileRejectionReason,
    message: string,
    /** The invalid value or the exceeded limit, for the message on screen. */
    readonly value?: string | number,
  ) {
    super(message);
    this.name = 'FileRejectedError';
  }
}
