import type { Clock } from '../../utils/clock';
import type { BleConnection } from '../BleTransport';
import { BATTERY_LEVEL, HEART_RATE } from '../characteristics';
import {
  readOptionalCharacteristic,
  subscribeToOptionalCharacteristic,
} from '../optionalCharacteristics';
import { decodeBatteryPct, decodeHeartRate } from './decodeMeasurements';

/** One connection to a heart-rate strap. Its subscriptions end with the connection. */
export class StrapLink {
  readonly protocol = 'hrs';

  constructor(
    private readonly connection: BleConnection,
    readonly initialBatteryPct: number | undefined,
  ) {}

  subscribeToHeartRate(listener: (hr: number | undefined) => void): void {
    subscribeToOptionalCharacteristic(this.connection, HEART_RATE, (bytes) => {
      listener(decodeHeartRate(bytes));
    });
  }

  subscribeToBattery(listener: (batteryPct: number) => void): void {
    subscribeToOptionalCharacteristic(this.connection, BATTERY_LEVEL, (bytes) => {
      const batteryPct = decodeBatteryPct(bytes);
      if (batteryPct !== undefined) listener(batteryPct);
    });
  }

  subscribeToDisconnect(listener: () => void): void {
    this.connection.subscribeToDisconnect(listener);
  }

  closeConnection(): Promise<void> {
    return this.connection.closeConnection();
  }
}

export async function openStrapLink(connection: BleConnection, clock: Clock): Promise<StrapLink> {
  const batteryBytes = await readOptionalCharacteristic(connection, BATTERY_LEVEL, clock);
  return new StrapLink(connection, decodeBatteryPct(batteryBytes));
}
