import { decodeMachineData } from '../../../bluetooth/ftms/decodeMachineData';
import type { MachineKind, MachineReading } from '../../../domain/machine';
import { parseHex } from '../../support/parseHex';

describe('decodeMachineData', () => {
  test.each<[MachineKind, string, MachineReading]>([
    [
      'treadmill',
      'fe1f e803 8403 d20400 e2ff 0000 0a00 0000 01 01 3200 5802 0a 96 50 5802 0000 6400 fa00',
      {
        speedKmh: 10,
        distanceM: 1234,
        inclinePct: -3,
        kcal: 50,
        hr: 150,
        elapsedS: 600,
        powerW: 250,
      },
    ],
    [
      'elliptical',
      'fe7f00 2003 bc02 d20400 7800 6e00 c509 0100 0000 3200 0000 5000 9600 8c00 3200 5802 0a 96 50 5802 0000',
      {
        speedKmh: 8,
        distanceM: 1234,
        cadence: 120,
        strideCount: 250.1,
        inclinePct: 5,
        resistance: 8,
        powerW: 150,
        kcal: 50,
        hr: 150,
        elapsedS: 600,
      },
    ],
    [
      'stepClimber',
      'fe01 0c00 c800 4600 4100 2400 3200 5802 0a 96 50 5802 0000',
      { floorCount: 12, stepCount: 200, cadence: 70, kcal: 50, hr: 150, elapsedS: 600 },
    ],
    [
      'stairClimber',
      'fe03 0c00 4600 4100 2400 6400 3200 5802 0a 96 50 5802 0000',
      { floorCount: 12, cadence: 70, strideCount: 100, kcal: 50, hr: 150, elapsedS: 600 },
    ],
    [
      'rower',
      'fe1f 31 c800 30 d20400 7800 7d00 c800 be00 0500 3200 5802 0a 96 50 5802 0000',
      {
        cadence: 24.5,
        strokeCount: 200,
        distanceM: 1234,
        paceSPer500m: 120,
        speedKmh: 15,
        powerW: 200,
        resistance: 5,
        kcal: 50,
        hr: 150,
        elapsedS: 600,
      },
    ],
    [
      'bike',
      'fe1f b80b f00a b500 aa00 a08601 0c00 c800 be00 3200 5802 0a 96 50 5802 0000',
      {
        speedKmh: 30,
        cadence: 90.5,
        distanceM: 100_000,
        resistance: 12,
        powerW: 200,
        kcal: 50,
        hr: 150,
        elapsedS: 600,
      },
    ],
  ])('decodes a %s packet with every field', (machineKind, packet, expected) => {
    expect(decodeMachineData(machineKind, parseHex(packet))).toStrictEqual(expected);
  });

  test.each<[string, MachineKind, string, MachineReading]>([
    ['omits speed when More Data is set', 'bike', '4100 c800', { powerW: 200 }],
    ['reads power as signed', 'bike', '4100 f6ff', { powerW: -10 }],
    ['keeps the zeros of a machine at rest', 'bike', '0400 0000 0000', { speedKmh: 0, cadence: 0 }],
    ['returns no field for an empty packet', 'bike', '', {}],
    ['returns no field for truncated flags', 'elliptical', '0000', {}],
    ['omits the fields from a truncated one on', 'bike', '5000 b80b 1027', { speedKmh: 30 }],
    ['ignores trailing bytes', 'bike', '0000 b80b 010203', { speedKmh: 30 }],
    ['ignores the direction flag', 'elliptical', '008000 2003', { speedKmh: 8 }],
    ['omits "not available" values', 'treadmill', '8c01 ffff ffffff ff7f ff7f ffff ffff ff ff', {}],
    ['omits a heart rate of 29', 'bike', '0102 1d', {}],
    ['omits a heart rate of 241', 'bike', '0102 f1', {}],
    ['omits a treadmill speed of 100 km/h', 'treadmill', '0000 1027', {}],
    ['reads a rower pace of 0 as a standstill', 'rower', '0900 0000', { speedKmh: 0 }],
    ['reads a rower pace of 65535 as a standstill', 'rower', '0900 ffff', { speedKmh: 0 }],
    [
      'reads cadence with bit 2 clear when the packet is 2 bytes too long',
      'bike',
      '4900 b400 aa00 c800',
      { cadence: 90, powerW: 200 },
    ],
    [
      'reads no cadence with bit 2 clear at the standard length',
      'bike',
      '4900 aa00 c800',
      { powerW: 200 },
    ],
    [
      'reads a uint8 resistance when only that fits',
      'bike',
      '6100 0c c800',
      { resistance: 12, powerW: 200 },
    ],
    [
      'reads a uint8 resistance before a power of 256 W',
      'bike',
      '6102 0c 0001 96',
      { resistance: 12, powerW: 256, hr: 150 },
    ],
    [
      'keeps the int16 resistance of a short record that lacks its last byte',
      'bike',
      '6102 0c00 0401',
      { resistance: 12, powerW: 260 },
    ],
    [
      'keeps the int16 resistance of a 21-byte record that is truncated to 20',
      'bike',
      '740b b80b b400 d20400 0c00 c800 3200 5802 0a 96 58',
      {
        speedKmh: 30,
        cadence: 90,
        distanceM: 1234,
        resistance: 12,
        powerW: 200,
        kcal: 50,
        hr: 150,
      },
    ],
    [
      'reads the uint8 resistance of a complete 20-byte record with the same flags',
      'bike',
      '740b b80b b400 d20400 0c c800 3200 5802 0a 96 5802',
      {
        speedKmh: 30,
        cadence: 90,
        distanceM: 1234,
        resistance: 12,
        powerW: 200,
        kcal: 50,
        hr: 150,
        elapsedS: 600,
      },
    ],
    ['skips uint8 treadmill paces', 'treadmill', '6101 01 01 96', { hr: 150 }],
    ['skips uint16 treadmill paces', 'treadmill', '6101 b400 b400 96', { hr: 150 }],
  ])('%s', (_title, machineKind, packet, expected) => {
    expect(decodeMachineData(machineKind, parseHex(packet))).toStrictEqual(expected);
  });
});
