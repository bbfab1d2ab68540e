import type { Uuid } from '../../bluetooth/BleTransport';
import type { SpeedUnit } from '../../domain/device';
import type { CancelTimer } from '../../utils/clock';
import { KM_PER_MILE, M_PER_MILE } from '../../utils/units';
import { encodeInteger } from './encodeInteger';
import type { AdvertisementOptions, DeviceContext } from './SimulatedDevice';
import { SimulatedEquipment } from './SimulatedEquipment';

export const UART_SERVICE_UUID = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
export const UART_WRITE_UUID = '6e400002-b5a3-f393-e0a9-e50e24dcca9e';
export const UART_NOTIFY_UUID = '6e400003-b5a3-f393-e0a9-e50e24dcca9e';

const FRAME_START = 0xf9;
const HEADER_LENGTH = 3;
const MAX_REQUEST_INTERVAL_MS = 1000;

export interface McfBikeOptions extends AdvertisementOptions {
  dataSpeedUnit?: SpeedUnit;
}

/** It is silent until polled, and disconnects when valid requests are more than 1 s apart. */
export class SimulatedMcfBike extends SimulatedEquipment {
  /** The number of valid requests received. */
  requestCount = 0;
  private readonly dataSpeedUnit: SpeedUnit;
  private hasReceivedConnect = false;
  private cancelWatchdog?: CancelTimer;

  constructor(context: DeviceContext, { dataSpeedUnit = 'kmh', ...advertisement }: McfBikeOptions) {
    const services = { [UART_SERVICE_UUID]: [UART_WRITE_UUID, UART_NOTIFY_UUID] };
    super(
      context,
      { name: 'MCF-0000482117', ...advertisement, services },
      { kind: 'bike', resistanceRange: { min: 1, max: 14, step: 1 } },
    );
    this.dataSpeedUnit = dataSpeedUnit;
  }

  protected override handleDisconnect(): void {
    this.cancelWatchdog?.();
    this.hasReceivedConnect = false;
  }

  protected override handleWrite(characteristicUuid: Uuid, bytes: Uint8Array): void {
    const requestType = decodeRequestType([...bytes]);
    if (characteristicUuid !== UART_WRITE_UUID || requestType === undefined) return;
    this.requestCount++;
    this.restartWatchdog();
    const responses = this.createResponses(requestType);
    if (this.isSilent) return;
    void Promise.resolve().then(() => {
      for (const response of responses) this.sendNotification(UART_NOTIFY_UUID, response);
    });
  }

  private restartWatchdog(): void {
    this.cancelWatchdog?.();
    const timeoutMs = MAX_REQUEST_INTERVAL_MS + 1;
    this.cancelWatchdog = this.context.clock.setTimeout(() => this.dropLink(), timeoutMs);
  }

  private createResponses(requestType: number): number[][] {
    if (requestType === 0xd0) this.hasReceivedConnect = true;
    if (!this.hasReceivedConnect) return [];
    switch (requestType) {
      case 0xd0:
        return [encodeZeroFrame(0xe0, 0)];
      case 0xd1:
        return [encodeZeroFrame(0xe1, 16), encodeZeroFrame(0xe2, 1)];
      case 0xd3:
        return [encodeZeroFrame(0xe3, 1), encodeZeroFrame(0xe3, 12)];
      case 0xd4:
        return [encodeZeroFrame(0xe4, 2)];
      case 0xd5:
        return [this.encodeDataFrame(), encodeZeroFrame(0xe6, 16), encodeZeroFrame(0xe7, 16)];
      default:
        return [];
    }
  }

  private encodeDataFrame(): number[] {
    const { elapsedS, distanceM, powerW, speedKmh, resistance, cadence } = this.sampleMetrics();
    const speed = this.dataSpeedUnit === 'mph' ? speedKmh / KM_PER_MILE : speedKmh;
    return encodeFrame(0xe5, [
      Math.floor(elapsedS / 60) % 100,
      Math.floor(elapsedS % 60),
      ...encodeBigEndian((distanceM / M_PER_MILE) * 100),
      ...encodeBigEndian(elapsedS),
      ...encodeBigEndian(powerW),
      ...encodeBigEndian(speed * 10),
      resistance,
      ...encodeBigEndian(cadence),
      // The meaning of the last three bytes is unknown.
      ...[0x00, 0x00, 0x01],
    ]);
  }
}

/** Returns undefined for a frame with a wrong start byte or checksum. Padding is ignored. */
function decodeRequestType(bytes: readonly number[]): number | undefined {
  const [startByte, requestType, payloadLength = 0] = bytes;
  const checksumIndex = HEADER_LENGTH + payloadLength;
  const isChecksumValid = bytes[checksumIndex] === calculateChecksum(bytes.slice(0, checksumIndex));
  return startByte === FRAME_START && isChecksumValid ? requestType : undefined;
}

function encodeFrame(frameType: number, payload: readonly number[]): number[] {
  const bytes = [FRAME_START, frameType, payload.length, ...payload];
  return [...bytes, calculateChecksum(bytes)];
}

function encodeZeroFrame(frameType: number, payloadLength: number): number[] {
  return encodeFrame(frameType, new Array<number>(payloadLength).fill(0));
}

function encodeBigEndian(value: number): number[] {
  return encodeInteger(value, 2).reverse();
}

function calculateChecksum(bytes: readonly number[]): number {
  return bytes.reduce((sum, byte) => sum + byte, 0) % 256;
}
