import path from 'node:path';

import { calculateTarget } from '../../../domain/quest/targets';
import type { TrackingMode } from '../../../domain/session/types';
import { QuestRunner } from '../../../services/quest/QuestRunner';
import { advanceSeconds } from '../../support/advanceSeconds';
import { buildSessionWithSamples, storeSession } from '../../support/buildSession';
import {
  createTrainingHarness,
  type TrainingHarnessOptions,
} from '../../support/createTrainingHarness';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

async function createHarness(options?: TrainingHarnessOptions) {
  const harness = await createTrainingHarness(options);
  const feedback = { haptics: { playHaptic: jest.fn() }, voiceCues: { speakCue: jest.fn() } };
  const runner = new QuestRunner({ ...harness, ...feedback });
  return { ...harness, ...feedback, getQuest: () => runner.store.getState().quest };
}

/** Ends at the first packet of a bike that is on target for power and cadence. */
async function startRide({
  mode = 'quest',
  ...options
}: TrainingHarnessOptions & { mode?: TrackingMode } = {}) {
  const harness = await createHarness(options);
  const bike = await harness.connectMachine('bike');
  bike.setMetrics({ powerW: 102, cadence: 70 });
  harness.recorder.startSession({ mode });
  await advanceSeconds(1);
  return { ...harness, bike };
}

test('saves xp and rivalsBeaten with the session', async () => {
  const { recorder, sessionLibrary } = await startRide();
  await advanceSeconds(110);
  await recorder.endSession();
  expect(await sessionLibrary.getLatestSession()).toMatchObject({ xp: 220, rivalsBeaten: 1 });
});

test('does not advance in another mode', async () => {
  const { getQuest } = await startRide({ mode: 'dashboard' });
  await advanceSeconds(10);
  expect(getQuest()?.progress).toEqual({ xp: 0 });
});

test('keeps XP and the countdown across a mode switch', async () => {
  const { recorder, getQuest } = await startRide();
  await advanceSeconds(10);
  recorder.setMode('diagram');
  await advanceSeconds(20);
  recorder.setMode('quest');
  await advanceSeconds(5);
  expect(getQuest()?.progress).toEqual({ xp: 30, turn: { metric: 'powerW', remainingS: 45 } });
});

test('does not advance while paused', async () => {
  const { recorder, getLiveSession } = await startRide();
  await advanceSeconds(10);
  recorder.pauseSession('user');
  await advanceSeconds(20);
  expect(getLiveSession().session.xp).toBe(20);
});

test('plays one haptic at a rotation and one at a victory', async () => {
  const { haptics } = await startRide();
  await advanceSeconds(110);
  expect(haptics.playHaptic.mock.calls).toEqual([['change'], ['success']]);
});

test('speaks a victory once', async () => {
  const { voiceCues } = await startRide();
  await advanceSeconds(110);
  expect(voiceCues.speakCue.mock.calls).toEqual([['You beat Moss. Level 2: Lido.']]);
});

test('sends no command to the machine', async () => {
  const { bike } = await startRide();
  const commandCount = bike.commands.length;
  await advanceSeconds(130);
  expect(bike.commands).toHaveLength(commandCount);
});

test('scores the seconds that are recorded while the baselines load', async () => {
  const { connectMachine, database, recorder, getLiveSession } = await createHarness();
  (await connectMachine('bike')).setMetrics({ powerW: 100 });
  void database.runExclusive(() => new Promise((resolve) => setTimeout(resolve, 8500)));
  recorder.startSession({ mode: 'quest' });
  await advanceSeconds(11);
  expect(getLiveSession().session).toMatchObject({ durationS: 10, xp: 20 });
});

test('keeps the baselines from the session start when the history changes', async () => {
  const { database, sessionChanges, getQuest } = await startRide();
  const { session, samples } = buildSessionWithSamples({ durationS: 60 }, { powerW: 250 });
  await storeSession(database, session, samples);
  sessionChanges.emit({ type: 'reloaded' });
  await advanceSeconds(2);
  expect(getQuest()?.settings.baselines.powerW).toBe(100);
});

test('starts the next session at 0 XP with the new baselines', async () => {
  const { recorder, bike, connectDevice, getQuest } = await startRide();
  await advanceSeconds(60);
  await recorder.endSession();
  await connectDevice(bike);
  recorder.startSession({ mode: 'quest' });
  await advanceSeconds(0);
  expect(getQuest()).toMatchObject({
    progress: { xp: 0 },
    settings: { baselines: { powerW: 102 } },
  });
});

test('applies a speed limit that changes during a treadmill session', async () => {
  const { connectMachine, recorder, updatePreferences, getQuest } = await createHarness();
  (await connectMachine('treadmill')).setMetrics({ speedKmh: 8 });
  recorder.startSession({ mode: 'quest' });
  await advanceSeconds(2);
  await updatePreferences({ speedLimitKmh: 9.25 });
  await advanceSeconds(1);
  expect(calculateTarget('speedKmh', 20, getQuest()!.settings)).toBe(9.2);
});

test('continues after a process death with the same XP and baselines', async () => {
  const databasePath = path.join(createTemporaryDirectory(), 'account.db');
  const firstLaunch = await startRide({ databasePath });
  await advanceSeconds(130);
  await firstLaunch.dispose();

  const { recorder, getQuest } = await createHarness({
    databasePath,
    transport: firstLaunch.transport,
  });
  await recorder.recoverUnfinishedSession();
  await advanceSeconds(5);
  await recorder.continueSession();
  await advanceSeconds(0);
  expect(getQuest()).toMatchObject({
    progress: { xp: 260 },
    settings: { baselines: { powerW: 100 } },
  });
});
