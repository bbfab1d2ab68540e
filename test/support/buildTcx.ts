export const TCX_START_TIME_MS = Date.parse('2027-02-01T17:00:00Z');

function formatTcxTime(offsetS: number): string {
  return new Date(TCX_START_TIME_MS + offsetS * 1000).toISOString();
}

export function buildTrackpoint(offsetS: number, markup = ''): string {
  return `<Trackpoint><Time>${formatTcxTime(offsetS)}</Time>${markup}</Trackpoint>`;
}

export function buildLap({
  offsetS = 0,
  durationS = 60,
  distanceM = 300,
  trackpoints = [] as string[],
} = {}): string {
  return `<Lap StartTime="${formatTcxTime(offsetS)}">
    <TotalTimeSeconds>${durationS}</TotalTimeSeconds><DistanceMeters>${distanceM}</DistanceMeters>
    <Calories>10</Calories><Track>${trackpoints.join('\n')}</Track></Lap>`;
}

/** Each of `activities` is the markup of one activity's laps. */
export function buildTcx(activities = [buildLap()], sport = 'Biking'): string {
  const elements = activities.map((laps) => `<Activity Sport="${sport}">${laps}</Activity>`);
  return `<?xml version="1.0" encoding="UTF-8"?>
    <TrainingCenterDatabase><Activities>${elements.join('')}</Activities></TrainingCenterDatabase>`;
}
