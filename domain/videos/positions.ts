/** A video counts as watched this close to its end. */
const END_MARGIN_S = 5;

export interface SavedPosition {
  positionS: number;
  updatedAtMs: number;
}

/** Returns the later of the server's position and the one saved on this phone. */
export function selectLatestPositionS(
  video: { positionS: number; positionUpdatedAt?: string },
  localPosition: SavedPosition | undefined,
): number {
  if (!localPosition) return video.positionS;
  const isServerNewer =
    video.positionUpdatedAt !== undefined &&
    Date.parse(video.positionUpdatedAt) > localPosition.updatedAtMs;
  return isServerNewer ? video.positionS : localPosition.positionS;
}

export function isWatched(positionS: number, durationS: number): boolean {
  return positionS > 0 && positionS >= durationS - END_MARGIN_S;
}

export function getResumePositionS(positionS: number, durationS: number): number {
  return isWatched(positionS, durationS) ? 0 : positionS;
}
