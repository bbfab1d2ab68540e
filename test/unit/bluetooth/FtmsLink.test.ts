import type { MachineLinkOptions } from '../../../bluetooth/openMachineLink';
import { MACHINE_KINDS } from '../../../domain/machine';
import { parseHex } from '../../support/parseHex';
import { openScriptedDevice, openSimulatedMachine } from './openTestLink';

async function readCapabilities(hexValues: Record<string, string>) {
  const entries = Object.entries(hexValues).map(([uuid, hex]) => [uuid, parseHex(hex)] as const);
  const { link } = await openScriptedDevice({
    services: { '1826': ['2acd', '2ad9', '2acc', '2ad4', '2ad5', '2ad6'] },
    readValues: Object.fromEntries(entries),
  });
  return link.capabilities;
}

describe('capabilities', () => {
  test('makes only the settings with a target bit controllable', async () => {
    const capabilities = await readCapabilities({
      '2acc': '00000000 02000000',
      '2ad4': '3200 d007 0a00',
      '2ad5': 'e2ff 9600 0500',
    });
    expect(capabilities).toEqual({
      supportsControl: true,
      hasBelt: true,
      controllableSettings: ['inclinePct'],
      ranges: {
        speedKmh: { min: 0.5, max: 20, step: 0.1 },
        inclinePct: { min: -3, max: 15, step: 0.5 },
      },
    });
  });

  test.each<[string, Record<string, string>]>([
    ['unreadable', {}],
    ['truncated', { '2ad5': '0000 96' }],
    ['empty', { '2ad5': '0000 0000 0000' }],
  ])('does not control a setting whose range is %s', async (_state, values) => {
    const capabilities = await readCapabilities({ '2acc': '00000000 02000000', ...values });
    expect(capabilities.controllableSettings).toEqual([]);
  });

  test('reads a 3-byte resistance range as whole levels', async () => {
    const { ranges } = await readCapabilities({ '2ad6': '01 20 01' });
    expect(ranges.resistance).toEqual({ min: 1, max: 32, step: 1 });
  });

  test('replaces an increment of 0', async () => {
    const { ranges } = await readCapabilities({ '2ad4': '6400 d007 0000' });
    expect(ranges.speedKmh?.step).toBe(0.1);
  });
});

describe('readings', () => {
  test.each(MACHINE_KINDS)('identifies a %s and reports each packet', async (kind) => {
    const { link, readings } = await openSimulatedMachine(kind);
    await jest.advanceTimersByTimeAsync(3000);
    expect(link.machineKind).toBe(kind);
    expect(readings).toHaveLength(3);
  });

  test('decodes by the characteristic when the user chose another kind', async () => {
    const { readings, sendPackets } = await openScriptedDevice(
      { services: { '1826': ['2ad2'] } },
      { knownKind: 'elliptical' },
    );
    await sendPackets('2ad2', '0400 2003 7800');
    expect(readings).toEqual([{ speedKmh: 8, cadence: 60 }]);
  });

  test('reports only the characteristic of the machine kind when several notify', async () => {
    const { readings, sendPackets } = await openScriptedDevice(
      { services: { '1826': ['2acd', '2ace'] } },
      { knownKind: 'elliptical' },
    );
    await sendPackets('2acd', '0000 e803');
    await sendPackets('2ace', '000000 2003');
    await sendPackets('2acd', '0000 e803', '0000 e803');
    expect(readings).toEqual([{ speedKmh: 8 }]);
  });

  test('falls back to the running sensor when Treadmill Data is silent for 2 s', async () => {
    const { readings, sendPackets } = await openScriptedDevice({
      services: { '1826': ['2acd'], '1814': ['2a53'] },
    });
    await sendPackets('2a53', '00 8002 a0', '00 8002 a0', '00 8002 a0');
    expect(readings).toEqual([{ speedKmh: 9, cadence: 160 }]);
  });

  test('reports a valid heart rate from the Heart Rate service of the machine', async () => {
    const { readings, sendPackets } = await openScriptedDevice({
      services: { '1826': ['2ad1'], '180d': ['2a37'] },
    });
    await sendPackets('2a37', '00 00', '04 8c');
    expect(readings).toEqual([{ hr: 140 }]);
  });

  test('adds no speed to a rower that reports stroke rate and distance', async () => {
    const { readings, sendPackets } = await openScriptedDevice({ services: { '1826': ['2ad1'] } });
    await sendPackets('2ad1', '0400 30 0100 080000');
    expect(readings).toEqual([{ cadence: 24, strokeCount: 1, distanceM: 8 }]);
  });

  test('reports negative power as 0', async () => {
    const { readings, sendPackets } = await openScriptedDevice({ services: { '1826': ['2ad2'] } });
    await sendPackets('2ad2', '4100 f6ff');
    expect(readings).toEqual([{ powerW: 0 }]);
  });

  test('omits a Total Energy that repeats the raw speed', async () => {
    const { readings, sendPackets } = await openScriptedDevice({ services: { '1826': ['2ad2'] } });
    await sendPackets('2ad2', '0001 c409 c409 0054 00');
    expect(readings).toEqual([{ speedKmh: 25 }]);
  });

  test('keeps the 300 kcal of a treadmill at 3 km/h', async () => {
    const { readings, sendPackets } = await openScriptedDevice({ services: { '1826': ['2acd'] } });
    await sendPackets('2acd', '8000 2c01 2c01 ffff ff');
    expect(readings).toEqual([{ speedKmh: 3, kcal: 300 }]);
  });

  test('joins a second part that has no flags', async () => {
    const { readings, sendPackets } = await openScriptedDevice({ services: { '1826': ['2ace'] } });
    await sendPackets('2ace', '042100 2003 d204', '00 9600 5802');
    expect(readings[1]).toEqual({ speedKmh: 8, distanceM: 1234, powerW: 150, elapsedS: 600 });
  });

  test('does not join a valid packet that has the missing length', async () => {
    const { readings, sendPackets } = await openScriptedDevice({ services: { '1826': ['2ad2'] } });
    await sendPackets('2ad2', '4400 b80b', '2100 0500');
    expect(readings).toEqual([{ speedKmh: 30 }, { resistance: 5 }]);
  });

  test.each([
    ['WHIPR 0412', '2ad1', '0000 18 0100', { cadence: 24, strokeCount: 1 }],
    ['ypoo-u3-77', '2ace', '010100 983a', { powerW: 150 }],
  ])('applies the field factors of %s', async (name, uuid, packet, expected) => {
    const { readings, sendPackets } = await openScriptedDevice({
      name,
      services: { '1826': [uuid] },
    });
    await sendPackets(uuid, packet);
    expect(readings).toEqual([expected]);
  });
});

describe('a reported speed that is always 0', () => {
  async function listSpeeds(uuid: string, flags: string, distancesM: number[]) {
    const { readings, sendPackets } = await openScriptedDevice({ services: { '1826': [uuid] } });
    await sendPackets(uuid, ...distancesM.map((distanceM) => `${flags} 0000 0${distanceM}0000`));
    return readings.map(({ speedKmh }) => speedKmh);
  }

  test('is derived from the distance over at least 2.5 s', async () => {
    expect(await listSpeeds('2ace', '040000', [0, 2, 4, 6])).toEqual([0, 0, 0, 7.2]);
  });

  test('returns to 0 when the distance is unchanged for over 5 s', async () => {
    const speeds = await listSpeeds('2ace', '040000', [0, 2, 4, 6, 6, 6, 6, 6, 6, 6]);
    expect(speeds.slice(-2)).toEqual([7.2, 0]);
  });

  test('stays 0 on a treadmill', async () => {
    expect(await listSpeeds('2acd', '0400', [0, 2, 4, 6])).toEqual([0, 0, 0, 0]);
  });
});

describe('a machine that reports only counters', () => {
  test.each([
    ['cadence of a step climber', '2acf', '0000 0000 0N00', { cadence: 120 }],
    ['cadence of a stair climber', '2ad0', '1000 0000 0N00', { cadence: 120 }],
    ['speed of a bike', '2ad2', '1100 0N0000', { speedKmh: 7.2 }],
  ])('derives the %s from 2 counts per second', async (_description, uuid, template, expected) => {
    const { readings, sendPackets } = await openScriptedDevice({ services: { '1826': [uuid] } });
    await sendPackets(uuid, ...['0', '2', '4', '6'].map((count) => template.replace('N', count)));
    expect(readings.at(-1)).toMatchObject(expected);
  });
});

describe('waking a silent machine', () => {
  test.each(['bike', 'rower', 'elliptical'] as const)('starts a silent %s', async (kind) => {
    const { readings, listWrites } = await openSimulatedMachine(kind, {
      isSilentUntilStarted: true,
    });
    await jest.advanceTimersByTimeAsync(3000);
    expect(listWrites()).toEqual(['00', '07']);
    expect(readings).not.toEqual([]);
  });

  test('writes nothing to a bike that sends data', async () => {
    const { listWrites } = await openSimulatedMachine('bike');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(listWrites()).toEqual([]);
  });

  test('does not report its own start as a console event', async () => {
    const { events } = await openSimulatedMachine('bike', { isSilentUntilStarted: true });
    await jest.advanceTimersByTimeAsync(5000);
    expect(events).toEqual([]);
  });

  test('reports a console stop after the wake sequence', async () => {
    const { device, events } = await openSimulatedMachine('bike', { isSilentUntilStarted: true });
    await jest.advanceTimersByTimeAsync(5000);
    device.pressStop();
    expect(events).toEqual([{ type: 'stopped' }]);
  });

  test.each([
    ['WLT-BK-12', ['00', '0801', '07']],
    ['USDC-D700-3', ['00', '0801']],
  ])('uses the sequence of %s', async (name, expected) => {
    const { listWrites } = await openScriptedDevice({
      name,
      services: { '1826': ['2ad2', '2ad9'] },
    });
    await jest.advanceTimersByTimeAsync(10_000);
    expect(listWrites()).toEqual(expected);
  });

  test.each<[string, string[], Partial<MachineLinkOptions>]>([
    ['a treadmill', ['2acd'], {}],
    ['a stair climber', ['2ad0'], {}],
    ['a treadmill that the user called a bike', ['2acd'], { knownKind: 'bike' }],
    ['a bike that also lists Treadmill Data', ['2acd', '2ad2'], { knownKind: 'bike' }],
    ['a bike that advertises as a treadmill', ['2ad2'], { advertisedKind: 'treadmill' }],
    ['a bike that accepts a speed target', ['2ad2', '2acc', '2ad4'], {}],
  ])('writes nothing to %s', async (_description, uuids, options) => {
    const { listWrites } = await openScriptedDevice(
      {
        services: { '1826': [...uuids, '2ad9'] },
        readValues: { '2acc': parseHex('00000000 01000000'), '2ad4': parseHex('6400 d007 0a00') },
      },
      options,
    );
    await jest.advanceTimersByTimeAsync(60_000);
    expect(listWrites()).toEqual([]);
  });
});
