import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

import type { CharacteristicId } from '../../bluetooth/BleTransport';
import { CYCLING_POWER, CYCLING_SPEED_CADENCE } from '../../bluetooth/characteristics';
import { decodeFeatures, decodeRange } from '../../bluetooth/ftms/capabilities';
import { decodeControlResponse, decodeMachineStatus } from '../../bluetooth/ftms/controlMessages';
import { MachineDataStream } from '../../bluetooth/ftms/MachineDataStream';
import { decodeDataFrame } from '../../bluetooth/mcf/frames';
import {
  type CyclingMeasurement,
  decodeCyclingPower,
  decodeCyclingSpeedCadence,
  decodeHeartRate,
  decodeRunningSpeedCadence,
} from '../../bluetooth/sensors/decodeMeasurements';
import { createRunningReading, CyclingReadings } from '../../bluetooth/sensors/sensorReadings';
import { convertReadingToKmh } from '../../domain/device';
import type { MachineKind } from '../../domain/machine';
import type { ConformanceCase } from './ConformanceCase';

const captureSchema = z.object({
  id: z.string(),
  characteristic: z.string(),
  packets: z.array(z.string().transform((hex) => Uint8Array.from(Buffer.from(hex, 'hex')))),
  expected: z.record(z.string(), z.number()),
});

type Capture = z.infer<typeof captureSchema>;
type DecodePacket = (bytes: Uint8Array, nowMs: number) => object | undefined;

const MACHINE_STATUS_UUID = '2ada';
/** The captures have no timestamps. */
const PACKET_INTERVAL_MS = 1000;
/** The captures round these derived values. */
const TOLERANCES: Partial<Record<string, number>> = { speedKmh: 0.005, cadence: 0.05 };
const KEYS_ABSENT_AT_ZERO = ['hr', 'paceSPer500m'];

const STATUS_EVENT_TYPES: Partial<Record<number, string>> = {
  0x01: 'reset',
  0x03: 'safetyKeyRemoved',
  0x04: 'started',
  0xff: 'controlLost',
};

function createMachineDecoder(machineKind: MachineKind): DecodePacket {
  const stream = new MachineDataStream(machineKind);
  return (bytes, nowMs) => stream.decodePacket(bytes, nowMs);
}

function createCyclingDecoder(
  id: CharacteristicId,
  decodeMeasurement: (bytes: Uint8Array) => CyclingMeasurement,
): DecodePacket {
  const readings = new CyclingReadings();
  return (bytes, nowMs) => {
    const measurement = decodeMeasurement(bytes);
    return {
      ...readings.createReading(id, measurement, nowMs),
      wheelRevolutions: measurement.wheel?.revolutionCount,
      wheelEventTime: measurement.wheel?.eventTimeTicks,
      crankRevolutions: measurement.crank?.revolutionCount,
      crankEventTime: measurement.crank?.eventTimeTicks,
    };
  };
}

/** The expected values are those of a bike that reports mph. */
function decodeMcfPacket(bytes: Uint8Array): object | undefined {
  const reading = decodeDataFrame(bytes);
  return reading && convertReadingToKmh(reading, 'mph');
}

const DECODER_FACTORIES: Partial<Record<string, () => DecodePacket>> = {
  '2acd': () => createMachineDecoder('treadmill'),
  '2ace': () => createMachineDecoder('elliptical'),
  '2acf': () => createMachineDecoder('stepClimber'),
  '2ad0': () => createMachineDecoder('stairClimber'),
  '2ad1': () => createMachineDecoder('rower'),
  '2ad2': () => createMachineDecoder('bike'),
  '2acc': () => decodeFeatures,
  '2ad4': () => (bytes) => decodeRange('speedKmh', bytes),
  '2ad5': () => (bytes) => decodeRange('inclinePct', bytes),
  '2ad6': () => (bytes) => decodeRange('resistance', bytes),
  '2ad8': () => (bytes) => decodeRange('powerW', bytes),
  '2ad9': () => decodeControlResponse,
  '2a37': () => (bytes) => ({ hr: decodeHeartRate(bytes) }),
  '2a53': () => (bytes) => createRunningReading(decodeRunningSpeedCadence(bytes)),
  '2a5b': () => createCyclingDecoder(CYCLING_SPEED_CADENCE, decodeCyclingSpeedCadence),
  '2a63': () => createCyclingDecoder(CYCLING_POWER, decodeCyclingPower),
  mcf: () => decodeMcfPacket,
};

function checkMergedValues({ characteristic, packets, expected }: Capture): void {
  const decodePacket = DECODER_FACTORIES[characteristic]?.();
  assert.ok(decodePacket, `no decoder for characteristic ${characteristic}`);
  const values: Partial<Record<string, number>> = {};
  packets.forEach((bytes, index) => {
    Object.assign(values, decodePacket(bytes, index * PACKET_INTERVAL_MS));
  });

  if (Object.keys(expected).length === 0) assert.equal(Object.keys(values).length, 0);
  for (const [key, expectedValue] of Object.entries(expected)) {
    const value = values[key];
    const isMatch =
      expectedValue === 0 && KEYS_ABSENT_AT_ZERO.includes(key)
        ? value === undefined
        : value !== undefined && Math.abs(value - expectedValue) <= (TOLERANCES[key] ?? 0);
    assert.ok(isMatch, `${key}: expected ${expectedValue}, received ${String(value)}`);
  }
}

function createExpectedEvent({ opCode = 0, parameter, ...targets }: Capture['expected']) {
  const [target] = Object.entries(targets);
  if (target) return { type: 'targetChanged', setting: target[0], value: target[1] };
  if (opCode === 0x02) return { type: parameter === 2 ? 'paused' : 'stopped' };
  const type = STATUS_EVENT_TYPES[opCode];
  return type === undefined ? undefined : { type };
}

function checkLastStatus({ packets, expected }: Capture): void {
  assert.deepEqual(packets.map(decodeMachineStatus).at(-1), createExpectedEvent(expected));
}

export function listCaptureCases(dataDirectory: string): ConformanceCase[] {
  const json = readFileSync(path.join(dataDirectory, 'captures.json'), 'utf8');
  const captures = z.array(captureSchema).parse(JSON.parse(json));
  return captures.map((capture) => ({
    name: capture.id,
    runCheck: () =>
      capture.characteristic === MACHINE_STATUS_UUID
        ? checkLastStatus(capture)
        : checkMergedValues(capture),
  }));
}
