import type { Uuid } from '../../bluetooth/BleTransport';
import { encodeInteger } from './encodeInteger';
import type { Counters, ModelMetrics } from './MachineModel';
import type { AdvertisementOptions, DeviceContext } from './SimulatedDevice';
import { SimulatedEquipment } from './SimulatedEquipment';

const WHEEL_CIRCUMFERENCE_M = 2.105;

export type SensorType = 'cyclingPower' | 'cyclingSpeedCadence' | 'runningSpeedCadence';

interface SensorProfile {
  name: string;
  serviceUuid: Uuid;
  measurementUuid: Uuid;
}

const SENSOR_PROFILES: Record<SensorType, SensorProfile> = {
  cyclingPower: { name: 'Torqa Power', serviceUuid: '1818', measurementUuid: '2a63' },
  cyclingSpeedCadence: { name: 'Torqa Duo', serviceUuid: '1816', measurementUuid: '2a5b' },
  runningSpeedCadence: { name: 'Lacepod 2', serviceUuid: '1814', measurementUuid: '2a53' },
};

/** Counts whole revolutions and keeps the time at which the last one was completed. */
class RevolutionCounter {
  count = 0;
  eventTimeS = 0;

  updateCount(revolutions: number, revolutionsPerS: number, timeS: number): void {
    const count = Math.floor(revolutions);
    if (count === this.count) return;
    this.count = count;
    this.eventTimeS = revolutionsPerS > 0 ? timeS - (revolutions - count) / revolutionsPerS : timeS;
  }
}

/** A sensor on a machine without Bluetooth. Its speed follows the effort, also when running. */
export class SimulatedSensor extends SimulatedEquipment {
  private readonly wheel = new RevolutionCounter();
  private readonly crank = new RevolutionCounter();

  constructor(
    context: DeviceContext,
    private readonly type: SensorType,
    advertisement: AdvertisementOptions,
  ) {
    const { name, serviceUuid, measurementUuid } = SENSOR_PROFILES[type];
    super(
      context,
      { name, ...advertisement, services: { [serviceUuid]: [measurementUuid] } },
      { kind: type === 'runningSpeedCadence' ? 'treadmill' : 'bike' },
    );
  }

  protected override sendPeriodicPackets(): void {
    const metrics = this.sampleMetrics();
    const { speedKmh, distanceM, cadence, cycleCount, elapsedS } = metrics;
    const wheelRevolutionsPerS = speedKmh / 3.6 / WHEEL_CIRCUMFERENCE_M;
    this.wheel.updateCount(distanceM / WHEEL_CIRCUMFERENCE_M, wheelRevolutionsPerS, elapsedS);
    this.crank.updateCount(cycleCount, cadence / 60, elapsedS);
    const { measurementUuid } = SENSOR_PROFILES[this.type];
    this.sendNotification(measurementUuid, this.encodeMeasurement(metrics));
  }

  /** Each measurement starts with the flags that announce its fields. */
  private encodeMeasurement(metrics: ModelMetrics & Counters): number[] {
    switch (this.type) {
      case 'cyclingPower':
        return [0x20, 0x00, ...encodeInteger(metrics.powerW, 2), ...this.encodeCrankData()];
      case 'cyclingSpeedCadence':
        return [
          0x03,
          ...encodeInteger(this.wheel.count, 4),
          ...encodeInteger(this.wheel.eventTimeS * 1024, 2),
          ...this.encodeCrankData(),
        ];
      case 'runningSpeedCadence':
        return [
          0x02,
          ...encodeInteger((metrics.speedKmh / 3.6) * 256, 2),
          ...encodeInteger(metrics.cadence, 1),
          ...encodeInteger(metrics.distanceM * 10, 4),
        ];
    }
  }

  private encodeCrankData(): number[] {
    const { count, eventTimeS } = this.crank;
    return [...encodeInteger(count, 2), ...encodeInteger(eventTimeS * 1024, 2)];
  }
}
