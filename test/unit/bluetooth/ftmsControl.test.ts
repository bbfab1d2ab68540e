import { formatHex } from '../../../bluetooth/bytes';
import { decodeMachineStatus, encodeCommand } from '../../../bluetooth/ftms/controlMessages';
import type { ResistanceFormat } from '../../../domain/device';
import type { MachineCommand, MachineEvent, MachineSetting } from '../../../domain/machine';
import { parseHex } from '../../support/parseHex';
import { openScriptedDevice, openSimulatedMachine } from './openTestLink';

function buildTarget(setting: MachineSetting, value: number): MachineCommand {
  return { type: 'setTarget', setting, value };
}

const SET_INCLINE_2 = buildTarget('inclinePct', 2);
const SET_INCLINE_3 = buildTarget('inclinePct', 3);

describe('encodeCommand', () => {
  test.each<[MachineCommand, string]>([
    [{ type: 'start' }, '07'],
    [{ type: 'stop' }, '0801'],
    [{ type: 'pause' }, '0802'],
    [buildTarget('speedKmh', 8.2), '023403'],
    [buildTarget('inclinePct', -3), '03e2ff'],
    [buildTarget('powerW', 300), '052c01'],
  ])('encodes %j as %s', (command, expected) => {
    expect(formatHex(encodeCommand(command, 'int16Tenths')!)).toBe(expected);
  });

  test.each<[MachineSetting, number, ResistanceFormat]>([
    ['speedKmh', -1, 'int16Tenths'],
    ['speedKmh', Number.NaN, 'int16Tenths'],
    ['powerW', 40_000, 'int16Tenths'],
    ['resistance', 26, 'uint8Tenths'],
  ])('refuses %s %d, which its parameter cannot hold', (setting, value, format) => {
    expect(encodeCommand(buildTarget(setting, value), format)).toBeUndefined();
  });
});

describe('decodeMachineStatus', () => {
  test.each<[string, MachineEvent | undefined]>([
    ['01', { type: 'reset' }],
    ['02', { type: 'stopped' }],
    ['02 01', { type: 'stopped' }],
    ['02 02', { type: 'paused' }],
    ['03', { type: 'safetyKeyRemoved' }],
    ['04 0000', { type: 'started' }],
    ['05 f401', { type: 'targetChanged', setting: 'speedKmh', value: 5 }],
    ['06 e2ff', { type: 'targetChanged', setting: 'inclinePct', value: -3 }],
    ['07 50', { type: 'targetChanged', setting: 'resistance', value: 8 }],
    ['07 4001', { type: 'targetChanged', setting: 'resistance', value: 32 }],
    ['08 9600', { type: 'targetChanged', setting: 'powerW', value: 150 }],
    ['12 0000 fa00 2833', { type: 'targetChanged', setting: 'inclinePct', value: 2.5 }],
    ['ff', { type: 'controlLost' }],
    ['05 f4', undefined],
    ['0d 102700', undefined],
  ])('decodes %s as %j', (packet, expected) => {
    expect(decodeMachineStatus(parseHex(packet))).toEqual(expected);
  });
});

describe('control procedure', () => {
  test('requests control once, before the first command', async () => {
    const { link, listWrites } = await openSimulatedMachine('treadmill');
    await link.sendCommand(SET_INCLINE_2);
    await link.sendCommand(SET_INCLINE_3);
    expect(listWrites()).toEqual(['00', '031400', '031e00']);
  });

  test.each<[ResistanceFormat, string]>([
    ['int16Tenths', '045000'],
    ['uint8Tenths', '0450'],
    ['uint8Levels', '0408'],
  ])('writes resistance level 8 in the %s format', async (resistanceFormat, expected) => {
    const { link, listWrites } = await openSimulatedMachine(
      'bike',
      { resistanceFormat },
      { getResistanceFormat: () => resistanceFormat },
    );
    expect(await link.sendCommand(buildTarget('resistance', 8))).toBe('accepted');
    expect(listWrites().at(-1)).toBe(expected);
  });

  test('resolves to rejected for a refused command', async () => {
    const { link } = await openSimulatedMachine('treadmill', { refusesCommands: true });
    expect(await link.sendCommand(SET_INCLINE_2)).toBe('rejected');
  });

  test('resolves to rejected without a control point', async () => {
    const { link } = await openSimulatedMachine('treadmill', { hasControlPoint: false });
    expect(await link.sendCommand(SET_INCLINE_2)).toBe('rejected');
  });

  test('writes the command 500 ms after an unanswered Request Control', async () => {
    const { link, listWrites } = await openSimulatedMachine('treadmill', {
      answersCommands: false,
    });
    void link.sendCommand(SET_INCLINE_2);
    await jest.advanceTimersByTimeAsync(500);
    expect(listWrites()).toEqual(['00', '031400']);
  });

  test('resolves to timeout 3 s after an unanswered write', async () => {
    const { link, device } = await openSimulatedMachine('treadmill');
    await link.sendCommand(SET_INCLINE_2);
    device.behavior.answersCommands = false;
    const onResult = jest.fn();
    void link.sendCommand(SET_INCLINE_3).then(onResult);
    await jest.advanceTimersByTimeAsync(2999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith('timeout');
  });

  test('keeps one command in flight', async () => {
    const { link, listWrites } = await openSimulatedMachine('treadmill', { responseDelayMs: 400 });
    void link.sendCommand(SET_INCLINE_2);
    void link.sendCommand(SET_INCLINE_3);
    await jest.advanceTimersByTimeAsync(799);
    expect(listWrites()).toEqual(['00', '031400']);
  });

  test('repeats a write that a busy machine fails', async () => {
    const { link } = await openSimulatedMachine('treadmill', { responseDelayMs: 1000 });
    const result = link.sendCommand(SET_INCLINE_2);
    await jest.advanceTimersByTimeAsync(3000);
    expect(await result).toBe('accepted');
  });

  test('does not take a late response for that of a command whose write failed', async () => {
    const { link, device } = await openSimulatedMachine('treadmill');
    await link.sendCommand({ type: 'start' });
    device.behavior.responseDelayMs = 3100;
    void link.sendCommand(SET_INCLINE_2);
    void link.sendCommand(SET_INCLINE_3);
    await jest.advanceTimersByTimeAsync(7000);
    expect(device.getTarget('inclinePct')).toBe(3);
  });

  test('requests control again after the control-lost status', async () => {
    const { link, listWrites } = await openSimulatedMachine('treadmill', { revokesControl: true });
    await link.sendCommand(SET_INCLINE_2);
    await link.sendCommand(SET_INCLINE_3);
    expect(listWrites()).toEqual(['00', '031400', '00', '031e00']);
  });

  test.each([
    ['800301', 'accepted'],
    ['800305', 'rejected'],
  ])('repeats a command once after result 05, and maps %s to %s', async (response, expected) => {
    const { link, device, listWrites } = await openScriptedDevice({
      services: { '1826': ['2acd', '2ad9'] },
    });
    const result = link.sendCommand(SET_INCLINE_2);
    for (const indication of ['800001', '800305', '800001', response]) {
      await jest.advanceTimersByTimeAsync(50);
      device.sendNotification('2ad9', parseHex(indication));
    }
    expect(await result).toBe(expected);
    expect(listWrites()).toEqual(['00', '031400', '00', '031400']);
  });

  test('writes a stop without waiting for the command in flight', async () => {
    const { link, device, listWrites } = await openSimulatedMachine('treadmill');
    await link.sendCommand({ type: 'start' });
    device.behavior.answersCommands = false;
    void link.sendCommand(SET_INCLINE_2);
    await jest.advanceTimersByTimeAsync(100);
    void link.sendCommand({ type: 'stop' });
    expect(listWrites()).toEqual(['00', '07', '031400', '0801']);
  });

  test('never writes a start that was waiting for control when a stop was sent', async () => {
    const { link, listWrites } = await openSimulatedMachine('treadmill', {
      answersCommands: false,
    });
    void link.sendCommand({ type: 'start' });
    await jest.advanceTimersByTimeAsync(100);
    void link.sendCommand({ type: 'stop' });
    await jest.advanceTimersByTimeAsync(10_000);
    expect(listWrites()).toEqual(['00', '00', '0801']);
  });

  test('drops a waiting command when the safety key is removed', async () => {
    const { link, device, listWrites } = await openSimulatedMachine('treadmill', {
      responseDelayMs: 400,
    });
    void link.sendCommand(buildTarget('speedKmh', 8));
    await jest.advanceTimersByTimeAsync(100);
    device.removeSafetyKey();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(listWrites()).toEqual(['00']);
  });

  test('settles every command and leaves no timer at link loss', async () => {
    const { link, device } = await openSimulatedMachine('treadmill', { answersCommands: false });
    const results = [link.sendCommand(SET_INCLINE_2), link.sendCommand(SET_INCLINE_3)];
    await jest.advanceTimersByTimeAsync(1000);
    device.dropLink();
    expect(await Promise.all(results)).toEqual(['timeout', 'rejected']);
    expect(jest.getTimerCount()).toBe(0);
  });
});
