import type { MachineKind, MachineReading } from '../../../domain/machine';
import { applySessionEvent, type SessionEvent } from '../../../domain/session/applySessionEvent';
import { correctSample } from '../../../domain/session/corrections';
import { getCurrentMetrics } from '../../../domain/session/metrics';
import {
  createRecordingState,
  getSession,
  type RecordingState,
} from '../../../domain/session/recordingState';
import type { MetricValues, Sample, Session } from '../../../domain/session/types';
import { buildSession } from '../../support/buildSession';

export const START_TIME_MS = Date.parse('2027-03-10T08:00:00Z');
/** 10 m per second. */
export const MOVING: MachineReading = { speedKmh: 36, cadence: 80 };
export const STANDSTILL: MachineReading = { speedKmh: 0, cadence: 0 };

/** Runs the state machine for a 70 kg user with a maximum heart rate of 190. */
export class SessionDriver {
  clockTimeMs = START_TIME_MS;
  state: RecordingState;
  samples: Sample[] = [];

  constructor(machineKind: MachineKind = 'bike') {
    this.state = createRecordingState(buildSession({ machineKind }), 'kmh', this.clockTimeMs);
  }

  get session(): Session {
    return getSession(this.state);
  }

  get metrics(): MetricValues {
    return getCurrentMetrics(this.state);
  }

  sendEvent(event: SessionEvent): void {
    const { state, samples, corrections } = applySessionEvent(this.state, event, this.clockTimeMs);
    this.state = state;
    this.samples.push(...samples);
    if (corrections.length > 0) {
      this.samples = this.samples.map((sample) => correctSample(sample, corrections));
    }
  }

  sendReading(reading: MachineReading): void {
    this.sendEvent({ type: 'reading', reading });
  }

  /** Sends a reading at the start of each second. */
  sendReadings(
    durationS: number,
    source: MachineReading | ((index: number) => MachineReading),
  ): void {
    for (let index = 0; index < durationS; index += 1) {
      this.sendReading(typeof source === 'function' ? source(index) : source);
      this.advanceClock(1000);
    }
  }

  advanceClock(durationMs: number): void {
    this.clockTimeMs += durationMs;
    this.sendEvent({ type: 'tick' });
  }
}
