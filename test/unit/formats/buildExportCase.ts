import type { MachineKind } from '../../../domain/machine';
import { calculateSessionTotals } from '../../../domain/session/totals';
import type { Sample, Session } from '../../../domain/session/types';
import { buildSamples, buildSession } from '../../support/buildSession';

export interface ExportCase {
  session: Session;
  samples: Sample[];
}

export const ignoreProgress = async () => undefined;

/** 40 active seconds, with a 90 s pause after the first 20 and only a speed in seconds 5 to 9. */
export function buildExportCase(machineKind: MachineKind, overrides: Partial<Session> = {}) {
  const baseSession = buildSession({ machineKind, durationS: 40, kcal: 8, ...overrides });
  const samples = buildSamples(baseSession, (t) =>
    t >= 5 && t < 10
      ? { speedKmh: 9 }
      : {
          speedKmh: 9 + (t % 4) * 0.9,
          powerW: 100 + t,
          cadence: 60 + 2 * (t % 5),
          hr: 120 + t,
          inclinePct: -1.5,
          resistance: 7,
        },
  ).map((sample) => ({
    ...sample,
    timestampMs: sample.timestampMs + (sample.t < 20 ? 0 : 90_000),
  }));
  return { session: { ...baseSession, ...calculateSessionTotals(samples, baseSession) }, samples };
}
