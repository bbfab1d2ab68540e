// Faults that users reported in other apps, reproduced from bytes to the saved session.
import type { MachineReading } from '../../../domain/machine';
import {
  DATA_CHARACTERISTIC_UUIDS,
  encodeMachineData,
} from '../../simulator/ftms/encodeMachineData';
import { advanceSeconds } from '../../support/advanceSeconds';
import { createTrainingHarness } from '../../support/createTrainingHarness';
import { startRide } from './startRide';

/** Starts a session on a machine that has no service data, feature list or control point. */
async function startScriptedSession(kind: 'rower' | 'bike') {
  const harness = await createTrainingHarness();
  const machine = harness.transport.addDevice({
    services: { '1826': [DATA_CHARACTERISTIC_UUIDS[kind]] },
  });
  await harness.connectDevice(machine);
  harness.recorder.startSession({ mode: 'dashboard' });

  async function sendPackets(count: number, getReading: (index: number) => MachineReading) {
    for (let index = 0; index < count; index += 1) {
      const reading = getReading(index);
      const fields = Object.keys(reading) as (keyof MachineReading)[];
      machine.sendNotification(
        DATA_CHARACTERISTIC_UUIDS[kind],
        encodeMachineData(kind, fields, reading as Required<MachineReading>),
      );
      await advanceSeconds(1);
    }
  }
  return { ...harness, sendPackets };
}

// https://github.com/cagnulein/qdomyos-zwift/issues/4986
test('prefers the distance counter of a rower to a pace that contradicts it', async () => {
  const { sendPackets, getLiveSession, recorder } = await startScriptedSession('rower');
  await sendPackets(61, (index) => ({
    distanceM: Math.floor((index * 200) / 60),
    paceSPer500m: 300,
  }));
  expect(getLiveSession().session.distanceM).toBe(200);
  expect(await recorder.endSession()).toMatchObject({
    distanceM: 200,
    avgSpeedKmh: expect.closeTo(12, 0),
  });
});

// https://github.com/cagnulein/qdomyos-zwift/issues/4131
test.each([
  ['repeats its last power', { powerW: 150 }, 0],
  ['sends no more power', {}, undefined],
])(
  'drops the power after pedalling stops on a bike that %s',
  async (_description, reading, powerW) => {
    const { sendPackets, getLiveSession } = await startScriptedSession('bike');
    await sendPackets(30, () => ({ cadence: 80, powerW: 150 }));
    await sendPackets(6, () => ({ cadence: 0, ...reading }));
    expect(getLiveSession().metrics).toEqual({ cadence: 0, powerW });
  },
);

// https://github.com/TrackMyIndoorWorkout/TrackMyIndoorWorkout/issues/367
test('integrates no distance across a pause', async () => {
  const ride = await startRide({ machine: { reportedFields: ['speedKmh'] } });
  await advanceSeconds(10);
  ride.recorder.pauseSession('user');
  await advanceSeconds(60);
  ride.recorder.resumeSession();
  await advanceSeconds(1);
  expect(ride.getLiveSession().session.distanceM).toBe(110);
});

// https://github.com/TrackMyIndoorWorkout/TrackMyIndoorWorkout/issues/373
test('subtracts the same initial distance before, during and after a pause', async () => {
  const { sendPackets, getLiveSession, recorder } = await startScriptedSession('rower');
  await sendPackets(81, (index) => ({ distanceM: 80 + index * 4, paceSPer500m: 125 }));
  const distancesM = [getLiveSession().session.distanceM];
  recorder.pauseSession('user');
  await sendPackets(3, () => ({ distanceM: 400 }));
  distancesM.push(getLiveSession().session.distanceM);
  recorder.resumeSession();
  await sendPackets(3, () => ({ distanceM: 400 }));
  distancesM.push(getLiveSession().session.distanceM);
  expect(distancesM).toEqual([320, 320, 320]);
});

// https://github.com/TrackMyIndoorWorkout/TrackMyIndoorWorkout/issues/513
test("keeps a rower's energy total when a strap without energy is connected", async () => {
  const { sendPackets, connectDevice, transport, recorder } = await startScriptedSession('rower');
  await connectDevice(transport.addStrap({ hr: 130 }));
  await sendPackets(21, (index) => ({ paceSPer500m: 125, kcal: Math.floor(index / 4) }));
  expect(await recorder.endSession()).toMatchObject({ machineKind: 'rower', kcal: 5, avgHr: 130 });
});

// https://github.com/svenmeier/coxswain/issues/144
test('records from the first totals of a console that was not reset', async () => {
  const { sendPackets, recorder } = await startScriptedSession('rower');
  await sendPackets(21, (index) => ({
    cadence: 30,
    strokeCount: 412 + Math.floor(index / 2),
    distanceM: 3500 + index * 4,
    kcal: 220 + Math.floor(index / 5),
  }));
  expect(await recorder.endSession()).toMatchObject({ strokeCount: 10, distanceM: 80, kcal: 4 });
});
