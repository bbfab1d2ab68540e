import { FileRejectedError } from './FileRejectedError';

const BYTES_PER_MB = 1_000_000;

/** Ten hours take about 2 MB as FIT and 25 MB as TCX. Ten years of daily workouts take 1 GB. */
export const FILE_LIMITS = {
  fitSizeMb: 10,
  tcxSizeMb: 60,
  backupSizeMb: 4000,
  activityDurationH: 24,
  activityCount: 500,
};

export function validateFileSize(sizeBytes: number, maxSizeMb: number): void {
  if (sizeBytes === 0) throw new FileRejectedError('empty', 'sizeBytes is 0');
  if (sizeBytes > maxSizeMb * BYTES_PER_MB) {
    throw new FileRejectedError(
      'tooLarge',
      `sizeBytes ${sizeBytes} exceeds ${maxSizeMb} MB`,
      maxSizeMb,
    );
  }
}

export function validateActivityCount(activityCount: number): void {
  if (activityCount === 0) throw new FileRejectedError('noActivity', 'file has no activity');
  if (activityCount > FILE_LIMITS.activityCount) {
    throw new FileRejectedError(
      'tooManyActivities',
      `activityCount ${activityCount} exceeds ${FILE_LIMITS.activityCount}`,
      FILE_LIMITS.activityCount,
    );
  }
}

export function validateActivityDuration(durationS: number): void {
  if (durationS > FILE_LIMITS.activityDurationH * 3600) {
    throw new FileRejectedError(
      'tooLong',
      `durationS ${durationS} exceeds ${FILE_LIMITS.activityDurationH} h`,
      FILE_LIMITS.activityDurationH,
    );
  }
}
