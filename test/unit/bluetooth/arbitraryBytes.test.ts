import fc from 'fast-check';

import { CYCLING_POWER } from '../../../bluetooth/characteristics';
import { decodeFeatures, decodeRange } from '../../../bluetooth/ftms/capabilities';
import {
  decodeControlResponse,
  decodeMachineStatus,
} from '../../../bluetooth/ftms/controlMessages';
import { MachineDataStream } from '../../../bluetooth/ftms/MachineDataStream';
import { decodeDataFrame } from '../../../bluetooth/mcf/frames';
import {
  decodeCyclingPower,
  decodeCyclingSpeedCadence,
  decodeHeartRate,
  decodeRunningSpeedCadence,
} from '../../../bluetooth/sensors/decodeMeasurements';
import { createRunningReading, CyclingReadings } from '../../../bluetooth/sensors/sensorReadings';
import { MACHINE_KINDS, type MachineReading } from '../../../domain/machine';

const PARAMETERS = { seed: 1826, numRuns: 150 };

const PHYSICAL_LIMITS: Partial<Record<string, [min: number, max: number]>> = {
  speedKmh: [0, 120],
  cadence: [0, 300],
  powerW: [0, 3000],
  inclinePct: [-50, 50],
  resistance: [0, 1000],
  hr: [30, 240],
};

const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(0x00, 0x7f, 0x80, 0xff));
const packetArbitrary = fc
  .array(byteArbitrary, { maxLength: 44, size: 'max' })
  .map((bytes) => Uint8Array.from(bytes));

function isPhysicallyPossible(reading: MachineReading): boolean {
  return Object.entries({ ...reading }).every(([name, value]) => {
    const [min, max] = PHYSICAL_LIMITS[name] ?? [0, Number.MAX_SAFE_INTEGER];
    return value >= min && value <= max;
  });
}

function assertPossibleReadings(
  createDecoder: () => (bytes: Uint8Array, nowMs: number) => MachineReading,
) {
  const property = fc.property(fc.array(packetArbitrary), (packets) => {
    const decodePacket = createDecoder();
    return packets.every((bytes, index) => isPhysicallyPossible(decodePacket(bytes, index * 1000)));
  });
  fc.assert(property, PARAMETERS);
}

describe('arbitrary bytes', () => {
  test.each(MACHINE_KINDS)('yield only possible values as %s data', (machineKind) => {
    assertPossibleReadings(() => {
      const stream = new MachineDataStream(machineKind);
      return (bytes, nowMs) => stream.decodePacket(bytes, nowMs);
    });
  });

  test.each([
    ['Cycling Power', decodeCyclingPower],
    ['Cycling Speed and Cadence', decodeCyclingSpeedCadence],
  ])('yield only possible values as %s measurements', (_name, decodeMeasurement) => {
    assertPossibleReadings(() => {
      const readings = new CyclingReadings();
      return (bytes, nowMs) =>
        readings.createReading(CYCLING_POWER, decodeMeasurement(bytes), nowMs);
    });
  });

  test('yield only possible values as running measurements', () => {
    assertPossibleReadings(() => (bytes) => createRunningReading(decodeRunningSpeedCadence(bytes)));
  });

  test('yield only possible values as heart-rate measurements', () => {
    assertPossibleReadings(() => (bytes) => {
      const hr = decodeHeartRate(bytes);
      return hr === undefined ? {} : { hr };
    });
  });

  test('yield only possible values as the payload of an intact MCF frame', () => {
    assertPossibleReadings(() => (payload) => {
      const frame = [0xf9, 0xe5, 0x10, ...payload.subarray(0, 16)];
      const checksum = frame.reduce((sum, byte) => sum + byte);
      return decodeDataFrame(Uint8Array.of(...frame, checksum)) ?? {};
    });
  });

  test.each([
    ['feature', decodeFeatures],
    ['range', (bytes: Uint8Array) => decodeRange('resistance', bytes)],
    ['status', decodeMachineStatus],
    ['control response', decodeControlResponse],
  ])('neither throw nor yield NaN as a %s', (_name, decodeValue) => {
    const property = fc.property(
      packetArbitrary,
      (bytes) => !Object.values(decodeValue(bytes) ?? {}).includes(Number.NaN),
    );
    fc.assert(property, { ...PARAMETERS, numRuns: 500 });
  });
});
