import { decodeBatteryPct, decodeHeartRate } from '../../../bluetooth/sensors/decodeMeasurements';
import { parseHex } from '../../support/parseHex';
import { openScriptedDevice } from './openTestLink';

const SPEED_CADENCE_SENSOR = { services: { '1816': ['2a5b'] } };

describe('decodeHeartRate', () => {
  test.each([
    ['a uint8 value', '00 48', 72],
    ['a uint16 value', '01 b400', 180],
    ['a value with "no contact" flags', '04 5b', 91],
    ['a value before energy and RR intervals', '18 48 1000 2c03', 72],
    ['the lower bound', '00 1e', 30],
    ['the upper bound', '00 f0', 240],
    ['0', '00 00', undefined],
    ['a uint16 value of 328', '01 4801', undefined],
    ['a truncated uint16 value', '01 48', undefined],
  ])('decodes %s (%s) as %s', (_description, packet, expected) => {
    expect(decodeHeartRate(parseHex(packet))).toBe(expected);
  });
});

describe('decodeBatteryPct', () => {
  test.each([
    ['64', 100],
    ['65', undefined],
    ['', undefined],
  ])('decodes "%s" as %s', (packet, expected) => {
    expect(decodeBatteryPct(parseHex(packet))).toBe(expected);
  });
});

describe('SensorLink', () => {
  test.each([
    ['1818', '2a63', 'bike'],
    ['1816', '2a5b', 'bike'],
    ['1814', '2a53', 'treadmill'],
  ])('presents service %s (%s) as a %s without control', async (serviceUuid, uuid, machineKind) => {
    const { link } = await openScriptedDevice({ services: { [serviceUuid]: [uuid] } });
    expect(link).toMatchObject({ machineKind, capabilities: { supportsControl: false } });
  });

  test('derives speed and a distance counter from wheel revolutions', async () => {
    const { readings, sendPackets } = await openScriptedDevice(SPEED_CADENCE_SENSOR);
    await sendPackets('2a5b', '01 64000000 0000', '01 68000000 0004');
    expect(readings).toEqual([
      { distanceM: expect.closeTo(210.5) },
      { distanceM: expect.closeTo(218.92), speedKmh: expect.closeTo(30.312) },
    ]);
  });

  test('reads Cycling Power wheel time in 1/2048 s, after balance and torque', async () => {
    const { readings, sendPackets } = await openScriptedDevice({ services: { '1818': ['2a63'] } });
    await sendPackets(
      '2a63',
      '3500 c800 64 1000 64000000 0000 0a00 0000',
      '3500 d200 64 2000 68000000 0008 0b00 0003',
    );
    expect(readings[1]).toMatchObject({
      powerW: 210,
      speedKmh: expect.closeTo(30.312),
      cadence: 80,
    });
  });

  test('derives cadence across a rollover of the count and the event time', async () => {
    const { readings, sendPackets } = await openScriptedDevice(SPEED_CADENCE_SENSOR);
    await sendPackets('2a5b', '02 ffff 00fe', '02 0000 0002');
    expect(readings[1]).toEqual({ cadence: 60 });
  });

  test('reports a cadence of 0 after more than 3 s without a crank event', async () => {
    const { readings, sendPackets } = await openScriptedDevice(SPEED_CADENCE_SENSOR);
    await sendPackets('2a5b', '02 0100 0004', ...new Array<string>(5).fill('02 0200 0008'));
    expect(readings.map(({ cadence }) => cadence)).toEqual([undefined, 60, 60, 60, 60, 0]);
  });

  test('takes a new baseline after a gap longer than the event time period', async () => {
    const { readings, sendPackets } = await openScriptedDevice(SPEED_CADENCE_SENSOR);
    await sendPackets('2a5b', '02 0100 0004');
    await jest.advanceTimersByTimeAsync(64_000);
    await sendPackets('2a5b', '02 0400 0008');
    expect(readings[1]).toStrictEqual({});
  });

  test('takes crank data from one characteristic when two carry it', async () => {
    const { readings, sendPackets } = await openScriptedDevice({
      services: { '1818': ['2a63'], '1816': ['2a5b'] },
    });
    await sendPackets('2a63', '2000 c800 0a00 0000');
    await sendPackets('2a5b', '02 0b00 0040');
    await sendPackets('2a63', '2000 c800 0c00 0008');
    expect(readings.map(({ cadence }) => cadence)).toEqual([undefined, undefined, 60]);
  });

  test.each([
    ['with a stride length', '03 8002 a0 5e00 39300000'],
    ['without a stride length', '02 8002 a0 39300000'],
  ])('reads the distance of a running measurement %s', async (_description, packet) => {
    const { readings, sendPackets } = await openScriptedDevice({ services: { '1814': ['2a53'] } });
    await sendPackets('2a53', packet);
    expect(readings).toEqual([{ speedKmh: 9, cadence: 160, distanceM: 1234.5 }]);
  });

  test('keeps a walking cadence of 100 steps/min at 4.5 km/h', async () => {
    const { readings, sendPackets } = await openScriptedDevice({ services: { '1814': ['2a53'] } });
    await sendPackets('2a53', '00 4001 64');
    expect(readings).toEqual([{ speedKmh: 4.5, cadence: 100 }]);
  });
});
