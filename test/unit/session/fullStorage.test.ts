import { advanceSeconds } from '../../support/advanceSeconds';
import { countRows, setStorageFull, startRide } from './startRide';

/** Records 10 s normally and `durationS` with full storage. */
async function rideWithFullStorage(durationS: number) {
  const ride = await startRide();
  await advanceSeconds(10);
  setStorageFull(ride, true);
  await advanceSeconds(durationS);
  return ride;
}

test('records in memory and reports the failure', async () => {
  const ride = await rideWithFullStorage(20);
  expect(ride.getLiveSession()).toMatchObject({
    isStorageFailing: true,
    session: { durationS: 30 },
  });
  expect(await countRows(ride, 'sample')).toBe(10);
});

test('commits every sample after SQLITE_FULL once there is space', async () => {
  const ride = await startRide();
  await ride.database.runScript('PRAGMA max_page_count = 1');
  await advanceSeconds(200);
  expect(ride.getLiveSession().isStorageFailing).toBe(true);

  await ride.database.runScript('PRAGMA max_page_count = 100000');
  await advanceSeconds(1);
  expect(ride.getLiveSession().isStorageFailing).toBe(false);
  expect(await countRows(ride, 'sample')).toBe(201);
});

test('retries during a pause, when no new sample causes a write', async () => {
  const ride = await rideWithFullStorage(5);
  ride.recorder.pauseSession('user');
  await advanceSeconds(1);
  setStorageFull(ride, false);
  await advanceSeconds(5);
  expect(await countRows(ride, 'sample')).toBe(15);
});

test('rejects endSession and keeps the session in the snapshot', async () => {
  const ride = await rideWithFullStorage(5);
  await expect(ride.recorder.endSession()).rejects.toThrow('disk is full');
  expect(ride.getLiveSession()).toMatchObject({
    isStorageFailing: true,
    session: { state: 'ended' },
  });
  expect(ride.changes).toEqual([]);
});

test('saves on a second endSession call', async () => {
  const ride = await rideWithFullStorage(5);
  await expect(ride.recorder.endSession()).rejects.toThrow();
  setStorageFull(ride, false);
  expect(await ride.recorder.endSession()).toMatchObject({ durationS: 15, distanceM: 150 });
});

test('saves a session that ended by link loss without a call', async () => {
  const ride = await rideWithFullStorage(5);
  ride.bike.powerOff();
  await advanceSeconds(120);
  setStorageFull(ride, false);
  await advanceSeconds(5);
  expect(ride.changes).toMatchObject([{ type: 'saved', session: { durationS: 15 } }]);
});

test('applies a speed unit correction only to the samples before it', async () => {
  const ride = await startRide({ machine: { dataSpeedUnit: 'mph' } });
  setStorageFull(ride, true);
  await advanceSeconds(2);
  await ride.connectionManager.updateDevice(ride.bike.id, { dataSpeedUnit: 'mph' });
  await advanceSeconds(2);
  setStorageFull(ride, false);
  await ride.recorder.endSession();
  const samples = await ride.sessionLibrary.listSamples(ride.sessionId);
  expect(samples.map(({ speedKmh }) => Math.round(speedKmh!))).toEqual([36, 36, 36, 36]);
});
