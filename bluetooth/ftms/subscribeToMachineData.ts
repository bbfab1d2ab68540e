import { MACHINE_KINDS, type MachineKind, type MachineReading } from '../../domain/machine';
import type { Clock } from '../../utils/clock';
import type { BleConnection, CharacteristicId } from '../BleTransport';
import { MACHINE_DATA, RUNNING_SPEED_CADENCE } from '../characteristics';
import type { DataSource } from '../detectMachineKind';
import type { NameRule } from '../nameRules';
import { hasCharacteristic, subscribeToOptionalCharacteristic } from '../optionalCharacteristics';
import { decodeRunningSpeedCadence } from '../sensors/decodeMeasurements';
import { createRunningReading } from '../sensors/sensorReadings';
import { MachineDataStream } from './MachineDataStream';

/** How long the machine kind's own characteristic may be silent while another one notifies. */
const FALLBACK_DELAY_MS = 2000;

export interface MachineDataOptions {
  machineKind: MachineKind;
  clock: Clock;
  nameRule?: NameRule;
}

export function listFtmsSources(connection: BleConnection): DataSource[] {
  const sources = MACHINE_KINDS.map((machineKind) => ({
    id: MACHINE_DATA[machineKind],
    machineKind,
  }));
  return sources.filter(({ id }) => hasCharacteristic(connection, id));
}

/**
 * Reports the readings of one characteristic, because the counters of two would not agree. That is
 * the one of `machineKind`, or, while it is missing or silent, another one that notifies.
 */
export function subscribeToMachineData(
  connection: BleConnection,
  { machineKind, clock, nameRule }: MachineDataOptions,
  listener: (reading: MachineReading) => void,
): void {
  const preferredId = MACHINE_DATA[machineKind];
  const fallbackDelayMs = hasCharacteristic(connection, preferredId) ? FALLBACK_DELAY_MS : 0;
  let firstPacketAtMs: number | undefined;
  let selectedId: CharacteristicId | undefined;

  function subscribeToSource(
    id: CharacteristicId,
    decodePacket: (bytes: Uint8Array, nowMs: number) => MachineReading,
  ): void {
    subscribeToOptionalCharacteristic(connection, id, (bytes) => {
      const nowMs = clock.getTimeMs();
      firstPacketAtMs ??= nowMs;
      if (id === preferredId) selectedId = id;
      else if (nowMs - firstPacketAtMs >= fallbackDelayMs) selectedId ??= id;
      if (id === selectedId) listener(decodePacket(bytes, nowMs));
    });
  }

  for (const source of listFtmsSources(connection)) {
    const stream = new MachineDataStream(source.machineKind, nameRule?.fieldFactors);
    subscribeToSource(source.id, (bytes, nowMs) => stream.decodePacket(bytes, nowMs));
  }
  // The Technogym Run lists Treadmill Data, but notifies only as a running sensor.
  subscribeToSource(RUNNING_SPEED_CADENCE, (bytes) =>
    createRunningReading(decodeRunningSpeedCadence(bytes)),
  );
}
