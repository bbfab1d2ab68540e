import type { MachineReading } from '../../domain/machine';
import type { CharacteristicId } from '../BleTransport';
import { PLAUSIBLE_BOUNDS, selectPlausibleFields } from '../plausibleValues';
import type { CyclingMeasurement, RunningMeasurement } from './decodeMeasurements';
import { RevolutionRate } from './RevolutionRate';

/** A 700 × 25C tyre. */
const WHEEL_CIRCUMFERENCE_M = 2.105;
const KMH_PER_WHEEL_RPM = (WHEEL_CIRCUMFERENCE_M * 60) / 1000;

const MAX_STRIDES_PER_MIN = 120;
const MAX_WALKING_STEP_LENGTH_M = 1;

/**
 * Some foot pods count strides, which are two steps each. Under 120 steps/min a person walks, with
 * steps shorter than 1 m, so a longer distance per count at that cadence identifies strides.
 */
export function createRunningReading(measurement: RunningMeasurement): MachineReading {
  const reading = selectPlausibleFields('treadmill', measurement);
  const { speedKmh, cadence } = reading;
  if (speedKmh === undefined || cadence === undefined) return reading;

  const distancePerCountM = (speedKmh * 1000) / 60 / cadence;
  const isStrideRate =
    cadence < MAX_STRIDES_PER_MIN && distancePerCountM > MAX_WALKING_STEP_LENGTH_M;
  return isStrideRate ? { ...reading, cadence: cadence * 2 } : reading;
}

/** Converts the Cycling Power and Cycling Speed and Cadence measurements of one device. */
export class CyclingReadings {
  private readonly wheelRate = new RevolutionRate({
    countModulus: 2 ** 32,
    maxRpm: PLAUSIBLE_BOUNDS.bike.speedKmh.max / KMH_PER_WHEEL_RPM,
  });
  private readonly crankRate = new RevolutionRate({
    countModulus: 2 ** 16,
    maxRpm: PLAUSIBLE_BOUNDS.bike.cadence.max,
  });
  // Both characteristics can carry a count, with unrelated event times. The first one is used.
  private wheelSource?: CharacteristicId;
  private crankSource?: CharacteristicId;

  createReading(
    source: CharacteristicId,
    { powerW, wheel, crank }: CyclingMeasurement,
    nowMs: number,
  ): MachineReading {
    if (wheel) this.wheelSource ??= source;
    if (crank) this.crankSource ??= source;

    const reading: MachineReading = {};
    if (powerW !== undefined) reading.powerW = Math.max(0, powerW);
    if (wheel && source === this.wheelSource) {
      const wheelRpm = this.wheelRate.calculateRpm(wheel, nowMs);
      if (wheelRpm !== undefined) reading.speedKmh = wheelRpm * KMH_PER_WHEEL_RPM;
      reading.distanceM = wheel.revolutionCount * WHEEL_CIRCUMFERENCE_M;
    }
    if (crank && source === this.crankSource) {
      reading.cadence = this.crankRate.calculateRpm(crank, nowMs);
    }
    return selectPlausibleFields('bike', reading);
  }
}
