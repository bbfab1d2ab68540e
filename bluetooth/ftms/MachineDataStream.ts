import type { MachineKind, MachineReading } from '../../domain/machine';
import type { FieldFactors } from '../nameRules';
import { decodeMachineData } from './decodeMachineData';
import { countMissingBytes, readPresenceFlags } from './packetLayout';
import { RateEstimator } from './RateEstimator';

/** Decodes the successive packets of one data characteristic, and corrects known deviations. */
export class MachineDataStream {
  private previousRecord?: Uint8Array;
  private readonly rateEstimator?: RateEstimator;

  constructor(
    private readonly machineKind: MachineKind,
    private readonly fieldFactors?: FieldFactors,
  ) {
    if (machineKind !== 'treadmill') this.rateEstimator = new RateEstimator(machineKind);
  }

  decodePacket(bytes: Uint8Array, nowMs: number): MachineReading {
    const record = this.joinContinuation(bytes);
    this.previousRecord = record;
    const reading = decodeMachineData(this.machineKind, record, this.fieldFactors);

    // BH Fitness bikes repeat the raw speed in Total Energy.
    const isKcalRawSpeed = reading.speedKmh && reading.kcal === Math.round(reading.speedKmh * 100);
    if (this.machineKind === 'bike' && isKcalRawSpeed) delete reading.kcal;
    if (reading.powerW !== undefined) reading.powerW = Math.max(0, reading.powerW);
    this.rateEstimator?.applyEstimate(reading, nowMs);
    return reading;
  }

  /**
   * Each part of a split record has its own flags, except on YPOO ellipticals. Their second part is
   * exactly the bytes that the first lacks, and is no valid packet.
   */
  private joinContinuation(bytes: Uint8Array): Uint8Array {
    const { machineKind, previousRecord } = this;
    const isContinuation =
      previousRecord !== undefined &&
      readPresenceFlags(machineKind, bytes) !== readPresenceFlags(machineKind, previousRecord) &&
      countMissingBytes(machineKind, previousRecord) === bytes.length &&
      countMissingBytes(machineKind, bytes) !== 0;
    return isContinuation ? Uint8Array.of(...previousRecord, ...bytes) : bytes;
  }
}
