import type { MachineKind, MachineReading } from '../../domain/machine';
import type { FieldFactors } from '../nameRules';
import { PLAUSIBLE_BOUNDS } from '../plausibleValues';
import { decodeMachineData } from './decodeMachineData';
import { countMissingBytes, readPresenceFlags } from './packetLayout';
import { SpeedEstimator } from './SpeedEstimator';

/** Decodes the successive packets of one data characteristic, and corrects known deviations. */
export class MachineDataStream {
  private previousRecord?: Uint8Array;
  /** Present until the machine reports a speed above 0. */
  private speedEstimator?: SpeedEstimator;

  constructor(
    private readonly machineKind: MachineKind,
    private readonly fieldFactors?: FieldFactors,
  ) {
    // The belt safety rules must see only the speed that the treadmill reports.
    if (machineKind !== 'treadmill') {
      this.speedEstimator = new SpeedEstimator(PLAUSIBLE_BOUNDS[machineKind].speedKmh.max);
    }
  }

  decodePacket(bytes: Uint8Array, nowMs: number): MachineReading {
    const record = this.joinContinuation(bytes);
    this.previousRecord = record;
    const reading = decodeMachineData(this.machineKind, record, this.fieldFactors);

    // BH Fitness bikes repeat the raw speed in Total Energy.
    if (reading.speedKmh && reading.kcal === Math.round(reading.speedKmh * 100)) {
      delete reading.kcal;
    }
    if (reading.powerW !== undefined) reading.powerW = Math.max(0, reading.powerW);
    this.estimateMissingSpeed(reading, nowMs);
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

  /** Some Life Fitness ellipticals report a constant speed of 0 while their distance increases. */
  private estimateMissingSpeed(reading: MachineReading, nowMs: number): void {
    if (reading.speedKmh) this.speedEstimator = undefined;
    if (!this.speedEstimator) return;
    if (reading.distanceM !== undefined) this.speedEstimator.addDistance(reading.distanceM, nowMs);
    if (reading.speedKmh === 0) reading.speedKmh = this.speedEstimator.getSpeedKmh(nowMs);
  }
}
