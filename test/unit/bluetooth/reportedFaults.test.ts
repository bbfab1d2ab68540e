// Faults that users of other apps reported. The packets are constructed, not captured.
import { systemClock } from '../../../platform/systemClock';
import { parseHex } from '../../support/parseHex';
import { openScriptedDevice, openTestLink } from './openTestLink';

async function decodePackets(serviceUuid: string, uuid: string, ...packets: string[]) {
  const { readings, sendPackets } = await openScriptedDevice({
    services: { [serviceUuid]: [uuid] },
  });
  await sendPackets(uuid, ...packets);
  return readings;
}

describe('FTMS machines', () => {
  // TrackMyIndoorWorkout #320, Technogym Skillrow
  test('decodes both parts of a split record with a reserved flag and trailing bytes', async () => {
    const packets = ['2500 f40100 b400', '0021 38 2800 0c00 ffff ff aabbccdd'];
    expect(await decodePackets('1826', '2ad1', ...packets)).toEqual([
      { distanceM: 500, powerW: 180 },
      { cadence: 28, strokeCount: 40, kcal: 12 },
    ]);
  });

  // TrackMyIndoorWorkout #584, Spirit XBR55; hassio-ftms #36, Wi-linktech treadmill
  test.each([
    ['Feature', '2acc', [0x86, 0x52]],
    ['Training Status', '2ad3', [0x00]],
  ])('reads data although the %s value is short', async (_name, uuid, value) => {
    const { readings, sendPackets } = await openScriptedDevice({
      services: { '1826': ['2ad2', uuid] },
      readValues: { [uuid]: value },
    });
    await sendPackets('2ad2', '0000 d007');
    expect(readings).toEqual([{ speedKmh: 20 }]);
  });

  // TrackMyIndoorWorkout #513, YOSUDA rower
  test('identifies a machine that advertises no service data by its characteristic', async () => {
    const { link } = await openScriptedDevice({ services: { '1826': ['2ad1'] } });
    expect(link.machineKind).toBe('rower');
  });

  // flutter_ftms #26
  test('identifies a machine with four data characteristics by the one that notifies', async () => {
    const opening = openTestLink((transport) => {
      const device = transport.addDevice({
        services: { '1826': ['2acd', '2ace', '2ad1', '2ad2'] },
      });
      systemClock.setTimeout(() => device.sendNotification('2ad1', parseHex('0000 30 0100')), 1000);
      return device;
    });
    await jest.advanceTimersByTimeAsync(2500);
    expect((await opening).link.machineKind).toBe('rower');
  });

  // python-pyftms #71, BH and Domyos cross trainers
  test('reads three flag bytes in Cross Trainer Data', async () => {
    expect(await decodePackets('1826', '2ace', '042000 8a02 2c0100 7800')).toEqual([
      { speedKmh: 6.5, distanceM: 300, elapsedS: 120 },
    ]);
  });

  // hassio-ftms #3, Urevo Spacewalk 3S
  test('accepts the step count that treadmill flag bit 13 announces', async () => {
    expect(await decodePackets('1826', '2acd', '0424 2c01 320000 3c00 5a0000')).toEqual([
      { speedKmh: 3, distanceM: 50, elapsedS: 60, stepCount: 90 },
    ]);
  });

  // flutter_ftms #24
  test('skips all five energy bytes before heart rate and elapsed time', async () => {
    expect(await decodePackets('1826', '2acd', '8005 2003 1400 c800 03 78 b400')).toEqual([
      { speedKmh: 8, kcal: 20, hr: 120, elapsedS: 180 },
    ]);
  });
});

describe('sensors', () => {
  // qdomyos-zwift #3224, Tacx Neo 2T
  test('keeps power and wheel speed while the crank counter is stalled', async () => {
    const wheelEvents = [
      '10000000 0000',
      '13000000 0008',
      '16000000 0010',
      '19000000 0018',
      '1c000000 0020',
    ];
    const packets = wheelEvents.map((wheelEvent) => `3000 9600 ${wheelEvent} 0500 0010`);
    const readings = await decodePackets('1818', '2a63', ...packets);
    expect(readings.at(-1)).toMatchObject({
      powerW: 150,
      speedKmh: expect.closeTo(22.734),
      cadence: 0,
    });
  });

  // qdomyos-zwift #1099, Zwift RunPod
  test('converts the 82 strides/min of a runner at 10.8 km/h to steps', async () => {
    const [reading] = await decodePackets('1814', '2a53', '00 0003 52');
    expect(reading?.cadence).toBe(164);
  });

  // TrackMyIndoorWorkout #363, Stages SIC2
  test('rejects a jump of the crank counter and continues from the new count', async () => {
    const packets = ['02 0000 0000', '02 d007 0004', '02 d107 0008'];
    expect(await decodePackets('1816', '2a5b', ...packets)).toStrictEqual([
      {},
      {},
      { cadence: 60 },
    ]);
  });

  // OpenTracks #833, Garmin Speed Sensor 2
  test('reports a wheel counter reset as a decrease, not as a rollover', async () => {
    const readings = await decodePackets('1816', '2a5b', '01 30750000 0004', '01 00000000 0008');
    expect(readings).toStrictEqual([{ distanceM: 63_150 }, { distanceM: 0 }]);
  });

  // OpenTracks #1790, Coospo BK467
  test('keeps a cadence of 30 rpm while a crank event repeats', async () => {
    const packets = ['02 0100 0008', '02 0200 0010', '02 0200 0010', '02 0300 0018'];
    const readings = await decodePackets('1816', '2a5b', ...packets);
    expect(readings.slice(1)).toEqual([{ cadence: 30 }, { cadence: 30 }, { cadence: 30 }]);
  });
});
