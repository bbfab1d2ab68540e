import { MAX_PACKET_COUNT } from '../../../bluetooth/PacketLog';
import { parsePacketLog } from '../../simulator/parsePacketLog';
import { createDeviceHarness } from './createDeviceHarness';

function listNotifications(log: string) {
  return parsePacketLog(log).filter(({ operation }) => operation === 'notification');
}

describe('packet log', () => {
  test('replays to the same readings through the real link', async () => {
    const original = await createDeviceHarness();
    await original.connectMachine('rower', { name: 'WHIPR 0A3E01' });
    await jest.advanceTimersByTimeAsync(10_000);
    await original.manager.disconnectMachine();

    const replay = await createDeviceHarness();
    const player = replay.transport.addPacketLog(original.manager.exportPacketLog());
    await replay.connectDevice(player.machine!);
    player.startPlayback();
    await jest.advanceTimersByTimeAsync(player.durationMs);
    expect(replay.readings).toHaveLength(10);
    expect(replay.readings).toEqual(original.readings);
  });

  test('holds neither the address nor a name that contains it', async () => {
    const { manager, connectMachine } = await createDeviceHarness();
    await connectMachine('bike', { name: 'FS-0A3E01' });
    expect(manager.exportPacketLog()).not.toMatch(/0A:?3E:?01/i);
  });

  test('keeps the reads and the latest packets, in order, when it is full', async () => {
    const { manager, connectMachine } = await createDeviceHarness();
    const bike = await connectMachine();
    for (let index = 0; index < MAX_PACKET_COUNT + 5; index += 1) {
      bike.sendNotification('2ad2', [0x01, 0x08, index % 256, index >> 8]);
    }
    const log = manager.exportPacketLog();
    const notifications = listNotifications(log);
    expect(notifications).toHaveLength(MAX_PACKET_COUNT);
    expect(notifications[0]?.bytes).toEqual(Uint8Array.of(0x01, 0x08, 5, 0));
    expect(log).toMatch(/"2acc".*"read"/);
  });

  test('holds each packet once after kind detection', async () => {
    const { manager, connectMachine } = await createDeviceHarness();
    void connectMachine('rower', { extraDataKinds: ['bike'] });
    await jest.advanceTimersByTimeAsync(5000);
    expect(listNotifications(manager.exportPacketLog())).toHaveLength(5);
  });

  test('holds the packets of a strap only while the machine is connected', async () => {
    const { manager, connectMachine, connectStrap } = await createDeviceHarness();
    await connectStrap();
    await connectMachine();
    await jest.advanceTimersByTimeAsync(1000);
    await manager.disconnectMachine();
    await jest.advanceTimersByTimeAsync(5000);
    const notifications = listNotifications(manager.exportPacketLog());
    expect(notifications.map((packet) => packet.characteristicUuid)).toEqual(['2a37', '2ad2']);
  });

  test('lists the characteristics of an unsupported device', async () => {
    const { transport, manager, connectDevice } = await createDeviceHarness();
    await connectDevice(transport.addDevice({ name: 'FS-1', services: { fff0: ['fff1'] } }));
    expect(JSON.parse(manager.exportPacketLog())).toEqual({
      offsetMs: 0,
      serviceUuid: 'fff0',
      characteristicUuid: 'fff1',
      payloadHex: '',
      operation: 'discover',
    });
  });
});
