import { awaitWithTimeout, type Clock } from '../utils/clock';
import type { BleConnection, CharacteristicId } from './BleTransport';

const READ_TIMEOUT_MS = 5000;

export function hasCharacteristic(connection: BleConnection, id: CharacteristicId): boolean {
  return connection.characteristics.some(
    ({ serviceUuid, characteristicUuid }) =>
      serviceUuid === id.serviceUuid && characteristicUuid === id.characteristicUuid,
  );
}

/** Resolves to an empty value when the characteristic is missing, or its read fails or times out. */
export async function readOptionalCharacteristic(
  connection: BleConnection,
  id: CharacteristicId,
  clock: Clock,
): Promise<Uint8Array> {
  if (!hasCharacteristic(connection, id)) return new Uint8Array();
  try {
    return await awaitWithTimeout(clock, connection.readCharacteristic(id), READ_TIMEOUT_MS);
  } catch {
    return new Uint8Array();
  }
}

/** The subscription ends with the connection. */
export function subscribeToOptionalCharacteristic(
  connection: BleConnection,
  id: CharacteristicId,
  listener: (bytes: Uint8Array) => void,
): void {
  if (hasCharacteristic(connection, id)) connection.subscribeToCharacteristic(id, listener);
}
