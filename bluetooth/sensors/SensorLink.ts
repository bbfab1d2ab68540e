import { type CommandResult, type MachineKind, READ_ONLY_CAPABILITIES } from '../../domain/machine';
import type { Clock } from '../../utils/clock';
import { BaseMachineLink } from '../BaseMachineLink';
import type { BleConnection } from '../BleTransport';
import { CYCLING_POWER, CYCLING_SPEED_CADENCE, RUNNING_SPEED_CADENCE } from '../characteristics';
import type { DataSource } from '../detectMachineKind';
import { hasCharacteristic, subscribeToOptionalCharacteristic } from '../optionalCharacteristics';
import {
  decodeCyclingPower,
  decodeCyclingSpeedCadence,
  decodeRunningSpeedCadence,
} from './decodeMeasurements';
import { createRunningReading, CyclingReadings } from './sensorReadings';

const SENSOR_SOURCES: readonly DataSource[] = [
  { id: CYCLING_POWER, machineKind: 'bike' },
  { id: CYCLING_SPEED_CADENCE, machineKind: 'bike' },
  { id: RUNNING_SPEED_CADENCE, machineKind: 'treadmill' },
];

const CYCLING_DECODERS = [
  { id: CYCLING_POWER, decodeMeasurement: decodeCyclingPower },
  { id: CYCLING_SPEED_CADENCE, decodeMeasurement: decodeCyclingSpeedCadence },
];

export function listSensorSources(connection: BleConnection): DataSource[] {
  return SENSOR_SOURCES.filter(({ id }) => hasCharacteristic(connection, id));
}

/** A cycling or running sensor, presented as a machine without control. */
export class SensorLink extends BaseMachineLink {
  readonly protocol = 'sensor';

  constructor(connection: BleConnection, machineKind: MachineKind, clock: Clock) {
    super(connection, machineKind, READ_ONLY_CAPABILITIES);
    const cyclingReadings = new CyclingReadings();
    for (const { id, decodeMeasurement } of CYCLING_DECODERS) {
      subscribeToOptionalCharacteristic(connection, id, (bytes) => {
        const measurement = decodeMeasurement(bytes);
        this.readings.emit(cyclingReadings.createReading(id, measurement, clock.getTimeMs()));
      });
    }
    subscribeToOptionalCharacteristic(connection, RUNNING_SPEED_CADENCE, (bytes) => {
      this.readings.emit(createRunningReading(decodeRunningSpeedCadence(bytes)));
    });
  }

  sendCommand(): Promise<CommandResult> {
    return Promise.resolve('rejected');
  }
}
