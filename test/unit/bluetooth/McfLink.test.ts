import { decodeDataFrame } from '../../../bluetooth/mcf/frames';
import {
  UART_NOTIFY_UUID,
  UART_SERVICE_UUID,
  UART_WRITE_UUID,
} from '../../simulator/SimulatedMcfBike';
import { parseHex } from '../../support/parseHex';
import { SuspendableClock } from '../../support/SuspendableClock';
import { openScriptedDevice, openTestLink } from './openTestLink';

const SCRIPTED_BIKE = {
  name: 'mcf-0001',
  services: { [UART_SERVICE_UUID]: [UART_WRITE_UUID, UART_NOTIFY_UUID] },
};
const PEDALLING_FRAME = 'f9e510 0009 0003 0007 0104 012c 05 0050 000001 89';
const RESTING_FRAME = 'f9e510 0000 0000 0000 0000 0000 00 0000 000001 ef';

describe('decodeDataFrame', () => {
  test('reads big-endian fields', () => {
    const expected = { powerW: 260, speedKmh: 30, resistance: 5, cadence: 80 };
    expect(decodeDataFrame(parseHex(PEDALLING_FRAME))).toEqual(expected);
  });

  test.each([
    ['a wrong checksum', PEDALLING_FRAME.replace(/89$/, '88')],
    ['a truncated frame', 'f9e510 0009'],
    ['another frame type', `f9e710 ${'00'.repeat(16)} f0`],
    ['the text AT:999999', '41543a393939393939'],
  ])('ignores %s', (_description, frame) => {
    expect(decodeDataFrame(parseHex(frame))).toBeUndefined();
  });
});

describe('McfLink', () => {
  test('writes the handshake and then polls, each request padded to 20 bytes', async () => {
    const connectRequest = 'f9d000c9';
    const startRequest = `f9d50d01${'00'.repeat(12)}dc`;
    const continueRequest = `f9d50d${'00'.repeat(13)}db`;
    const expectedRequests = [
      connectRequest,
      'f9d1050100000000d0',
      'f9d30d0100003401006300b70000000029',
      connectRequest,
      connectRequest,
      `f9d40f${'00'.repeat(13)}1f0f0a`,
      continueRequest,
      startRequest,
      continueRequest,
      startRequest,
      startRequest,
    ];
    const { listWrites } = await openScriptedDevice(SCRIPTED_BIKE);
    await jest.advanceTimersByTimeAsync(3000);
    expect(listWrites()).toEqual(expectedRequests.map((request) => request.padEnd(40, '0')));
  });

  test('keeps a bike connected that disconnects 1 s after the last request', async () => {
    const { device, readings } = await openTestLink((transport) => transport.addMcfBike());
    device.setMetrics({ speedKmh: 24, cadence: 80 });
    await jest.advanceTimersByTimeAsync(30_000);
    expect(device.isConnected).toBe(true);
    expect(readings.at(-1)).toMatchObject({ speedKmh: 24, cadence: 80 });
  });

  test('writes an overdue request on a notification while timers are suspended', async () => {
    const clock = new SuspendableClock();
    const { sendPackets, listWrites } = await openScriptedDevice(SCRIPTED_BIKE, { clock });
    clock.suspendTimers();
    await jest.advanceTimersByTimeAsync(400);
    await sendPackets(UART_NOTIFY_UUID, 'f9e000d9');
    expect(listWrites()).toHaveLength(2);
  });

  test('omits power and resistance until they have been above 0', async () => {
    const { readings, sendPackets } = await openScriptedDevice(SCRIPTED_BIKE);
    await sendPackets(UART_NOTIFY_UUID, RESTING_FRAME, PEDALLING_FRAME, RESTING_FRAME);
    expect(readings[0]).toStrictEqual({ speedKmh: 0, cadence: 0 });
    expect(readings[2]).toStrictEqual({ speedKmh: 0, cadence: 0, powerW: 0, resistance: 0 });
  });

  test('stops polling at link loss', async () => {
    const { device } = await openScriptedDevice(SCRIPTED_BIKE);
    device.dropLink();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('does not treat a UART device with another name as MCF', async () => {
    const opening = openScriptedDevice({ ...SCRIPTED_BIKE, name: 'Thermometer' });
    await expect(opening).rejects.toThrow('no supported data characteristic');
  });
});
