import type { MachineKind } from '../machine';
import type { Sample } from '../session/types';
import type { BestEffort } from './categories';

export type EffortSample = Pick<Sample, 'timestampMs' | 'distanceM' | 'speedKmh' | 'powerW'>;

/** A `former` record beat every earlier session, and a later session has beaten it. */
export type RecordStatus = 'current' | 'former';

export interface RankedEffort extends BestEffort {
  recordStatus?: RecordStatus;
  /** The best value of the earlier sessions on the same kind of machine. */
  previousBestValue?: number;
}

export interface PersonalRecord extends BestEffort {
  machineKind: MachineKind;
  sessionId: string;
  localDate: string;
}
