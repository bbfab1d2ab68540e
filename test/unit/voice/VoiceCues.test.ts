import { FakeSpeech } from '../../../dev/fakes/FakeSpeech';
import { createSpeech } from '../../../platform/createSpeech';
import type { RecorderEvent } from '../../../services/session/types';
import { VoiceCues } from '../../../services/voice/VoiceCues';
import { Emitter } from '../../../utils/Emitter';
import { advanceSeconds } from '../../support/advanceSeconds';
import { buildSession } from '../../support/buildSession';
import { createTrainingHarness } from '../../support/createTrainingHarness';

/** `events` replaces the recorder's own events. */
async function createFixture(events?: Emitter<RecorderEvent>) {
  const harness = await createTrainingHarness({ preferences: { areVoiceCuesEnabled: true } });
  const library = new FakeSpeech();
  const voiceCues = new VoiceCues({
    ...harness,
    recorder: { store: harness.recorder.store, events: events ?? harness.recorder.events },
    speech: createSpeech(library),
  });
  const bike = await harness.connectMachine('bike');
  bike.setMetrics({ speedKmh: 36 });
  harness.recorder.startSession({ mode: 'dashboard' });
  const listCues = () => library.utterances.map(({ text }) => text);
  return { ...harness, bike, library, voiceCues, listCues };
}

function buildSampleEvent(durationS: number, distanceM: number): RecorderEvent {
  return { type: 'sampleRecorded', sample: { t: durationS - 1, timestampMs: 0, distanceM } };
}

test.each([
  ['metric', ['1 kilometre', '2 kilometres']],
  ['imperial', ['1 mile']],
] as const)('announces the splits of 2100 m in %s units', async (units, expectedDistances) => {
  const { listCues, updateProfile } = await createFixture();
  await updateProfile({ units });

  await advanceSeconds(211);

  expect(listCues().map((cue) => cue.split(' in ')[0])).toEqual(expectedDistances);
});

test.each([
  [100, '1 kilometre in 1 minute 40 seconds.'],
  [3605, '1 kilometre in 1 hour 5 seconds.'],
])('speaks an elapsed time of %i s in words', async (durationS, expectedCue) => {
  const events = new Emitter<RecorderEvent>();
  const { listCues } = await createFixture(events);

  events.emit(buildSampleEvent(durationS, 1000));

  expect(listCues()).toEqual([expectedCue]);
});

test('does not repeat a split after the total distance decreases', async () => {
  const events = new Emitter<RecorderEvent>();
  const { listCues } = await createFixture(events);

  events.emit(buildSampleEvent(300, 1001));
  events.emit(buildSampleEvent(301, 990));
  events.emit(buildSampleEvent(302, 1000));

  expect(listCues()).toEqual(['1 kilometre in 5 minutes.']);
});

test('does not repeat the splits of a continued session', async () => {
  const events = new Emitter<RecorderEvent>();
  const { listCues } = await createFixture(events);

  events.emit({ type: 'opened', session: buildSession({ distanceM: 2500 }), isContinued: true });
  events.emit(buildSampleEvent(900, 2510));

  expect(listCues()).toEqual([]);
});

test('announces a link loss and the reconnect', async () => {
  const { bike, listCues } = await createFixture();
  await advanceSeconds(5);

  bike.dropLink();
  await advanceSeconds(10);

  expect(listCues()).toEqual(['Connection lost.', 'Connected again.']);
});

test("speaks in the user's language", async () => {
  const { library, updatePreferences, voiceCues } = await createFixture();
  await updatePreferences({ language: 'de' });

  voiceCues.speakCue('Sprint');

  expect(library.utterances).toEqual([{ text: 'Sprint', language: 'de' }]);
});

test('is silent while areVoiceCuesEnabled is false', async () => {
  const { listCues, updatePreferences } = await createFixture();
  await updatePreferences({ areVoiceCuesEnabled: false });

  await advanceSeconds(110);

  expect(listCues()).toEqual([]);
});
