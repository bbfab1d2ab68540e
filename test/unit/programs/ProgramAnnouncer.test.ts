import type { Segment } from '../../../domain/programs/types';
import { ProgramAnnouncer } from '../../../services/programs/ProgramAnnouncer';
import { VoiceCues } from '../../../services/voice/VoiceCues';
import { advanceSeconds } from '../../support/advanceSeconds';
import { startWorkout } from '../control/createControlHarness';

const SEGMENTS: Segment[] = [
  { role: 'warmUp', durationS: 5 },
  { role: 'work', durationS: 65, powerW: 250 },
  { role: 'rest', durationS: 10, resistancePct: 0 },
];

/** Returns the signals from the second segment on. */
async function recordSignals(segments = SEGMENTS) {
  const workout = await startWorkout('bike', {
    segments,
    preferences: { areVoiceCuesEnabled: true },
  });
  const cues: string[] = [];
  const hapticTypes: string[] = [];
  const voiceCues = new VoiceCues({ ...workout, speech: { speakText: (text) => cues.push(text) } });
  const announcer = new ProgramAnnouncer({
    ...workout,
    voiceCues,
    haptics: { playHaptic: (type) => hapticTypes.push(type) },
  });
  await advanceSeconds(90);
  announcer.dispose();
  await workout.dispose();
  return { cues, hapticTypes };
}

test('speaks each segment and the end once', async () => {
  expect((await recordSignals()).cues).toEqual([
    'Hard, 1 minute 5 seconds. 250 watts.',
    'Rest, 10 seconds.',
    'Program complete',
  ]);
});

test('speaks only the title of a segment under 10 s', async () => {
  const { cues } = await recordSignals([
    { role: 'warmUp', durationS: 5 },
    { role: 'work', durationS: 9, powerW: 250 },
  ]);
  expect(cues[0]).toBe('Hard');
});

test('plays a haptic at each segment and at the end', async () => {
  expect((await recordSignals()).hapticTypes).toEqual(['change', 'change', 'success']);
});
