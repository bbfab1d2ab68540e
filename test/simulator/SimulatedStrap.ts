import { type AdvertisementOptions, type DeviceContext, SimulatedDevice } from './SimulatedDevice';

const MEASUREMENT_UUID = '2a37';
const BATTERY_LEVEL_UUID = '2a19';
/** An 8-bit value, with skin contact supported and detected. */
const MEASUREMENT_FLAGS = 0b110;

export interface StrapOptions extends AdvertisementOptions {
  hr?: number;
  batteryPct?: number;
}

export class SimulatedStrap extends SimulatedDevice {
  /** An exact heart rate. When undefined, the strap measures the simulated user. */
  hr?: number;

  constructor(context: DeviceContext, { hr, batteryPct = 82, ...advertisement }: StrapOptions) {
    super(context, {
      name: 'Pulsewell H2',
      serviceUuids: ['180d'],
      ...advertisement,
      services: { '180d': [MEASUREMENT_UUID], '180f': [BATTERY_LEVEL_UUID] },
      readValues: { [BATTERY_LEVEL_UUID]: [batteryPct] },
    });
    this.hr = hr;
  }

  protected override sendPeriodicPackets(): void {
    const hr = this.hr ?? this.context.user.getHeartRate();
    this.sendNotification(MEASUREMENT_UUID, [MEASUREMENT_FLAGS, hr]);
  }
}
