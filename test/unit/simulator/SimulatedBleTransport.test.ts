import { systemClock } from '../../../platform/systemClock';
import { SimulatedBleTransport } from '../../simulator/SimulatedBleTransport';
import type { SimulatedDevice } from '../../simulator/SimulatedDevice';
import { UART_NOTIFY_UUID, UART_WRITE_UUID } from '../../simulator/SimulatedMcfBike';

let transport: SimulatedBleTransport;

beforeEach(() => {
  transport = new SimulatedBleTransport(systemClock);
});

/** Connects and records the notifications of every characteristic in hexadecimal. */
async function connectClient(device: SimulatedDevice) {
  const connection = await transport.connectDevice(device.id, new AbortController().signal);
  const packets: Record<string, string[]> = {};
  for (const id of connection.characteristics) {
    connection.subscribeToCharacteristic(id, (bytes) => {
      (packets[id.characteristicUuid] ??= []).push(Buffer.from(bytes).toString('hex'));
    });
  }
  async function writePackets(uuid: string, ...payloads: string[]) {
    const id = connection.characteristics.find((id) => id.characteristicUuid === uuid)!;
    for (const payload of payloads) {
      await connection.writeCharacteristic(id, Buffer.from(payload, 'hex'));
    }
  }
  return { connection, packets, writePackets };
}

describe('connections', () => {
  test('keeps an attempt pending until the device is powered on', async () => {
    const bike = transport.addMachine('bike');
    bike.powerOff();
    const attempt = connectClient(bike);
    expect(transport.countPendingConnections()).toBe(1);

    bike.powerOn();
    await attempt;

    expect(bike.isConnected).toBe(true);
  });

  test('leaves no timer or subscription after closeConnection', async () => {
    const { connection } = await connectClient(transport.addMachine('bike'));

    await connection.closeConnection();

    expect([jest.getTimerCount(), transport.countSubscriptions()]).toEqual([0, 0]);
  });

  test('advances the counters while the link is down', async () => {
    const bike = transport.addMachine('bike');
    bike.setMetrics({ speedKmh: 36 });
    await connectClient(bike);

    bike.dropLink();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(bike.getMetrics().distanceM).toBeCloseTo(100);
  });
});

describe('FTMS machine', () => {
  test('encodes only reportedFields', async () => {
    const bike = transport.addMachine('bike', { reportedFields: ['cadence', 'powerW'] });
    bike.setMetrics({ powerW: 100, cadence: 70 });
    const { packets } = await connectClient(bike);

    await jest.advanceTimersByTimeAsync(1000);

    expect(packets['2ad2']).toEqual(['45008c006400']);
  });

  test('answers "control not permitted" before Request Control', async () => {
    const { packets, writePackets } = await connectClient(transport.addMachine('treadmill'));

    await writePackets('2ad9', '07');

    expect(packets['2ad9']).toEqual(['800705']);
  });

  test('fails a write while a procedure is in progress', async () => {
    const treadmill = transport.addMachine('treadmill', { responseDelayMs: 200 });
    const { writePackets } = await connectClient(treadmill);

    await expect(writePackets('2ad9', '00', '07')).rejects.toThrow('ATT error 0xfe');
  });

  test('accelerates the belt by 1 km/h per second', async () => {
    const treadmill = transport.addMachine('treadmill');
    const { writePackets } = await connectClient(treadmill);

    await writePackets('2ad9', '00', '07', '02f401');
    await jest.advanceTimersByTimeAsync(3000);

    expect(treadmill.getMetrics().speedKmh).toBe(3);
  });

  test('reports 1.61 km/h for a command of 1.00 that it reads as mph', async () => {
    const treadmill = transport.addMachine('treadmill', { commandSpeedUnit: 'mph' });
    const { packets, writePackets } = await connectClient(treadmill);

    await writePackets('2ad9', '00', '07', '026400');

    expect(packets['2ada']).toEqual(['04', '05a100']);
  });
});

describe('MCF bike', () => {
  test('answers the connect request', async () => {
    const { packets, writePackets } = await connectClient(transport.addMcfBike());

    await writePackets(UART_WRITE_UUID, 'f9d000c9');

    expect(packets[UART_NOTIFY_UUID]).toEqual(['f9e000d9']);
  });

  test('disconnects when no request arrives for more than 1 s', async () => {
    const bike = transport.addMcfBike();
    const { writePackets } = await connectClient(bike);

    await writePackets(UART_WRITE_UUID, 'f9d000c9');
    await jest.advanceTimersByTimeAsync(1100);

    expect(bike.isConnected).toBe(false);
  });
});

test('the heart rate covers 63 % of a load step within lagS', async () => {
  Object.assign(transport.user, { restingHr: 60, maxHr: 160, maxPowerW: 200, lagS: 40 });

  transport.user.setLoad(200);
  await jest.advanceTimersByTimeAsync(40_000);

  expect(transport.user.getHeartRate()).toBe(123);
});

describe('packet log', () => {
  const BIKE_LINE = '{"offsetMs":0,"characteristicUuid":"2ad2","payloadHex":"0000e803"}';
  const STRAP_LINE = '{"offsetMs":500,"characteristicUuid":"2A37","payloadHex":"0078"}';

  test('plays 2a37 lines through a separate strap', async () => {
    const player = transport.addPacketLog(`${BIKE_LINE}\r\n${STRAP_LINE}\r\n`);
    const machineClient = await connectClient(player.machine!);
    const strapClient = await connectClient(player.strap!);

    player.startPlayback();
    await jest.advanceTimersByTimeAsync(player.durationMs);

    expect(machineClient.packets).toEqual({ '2ad2': ['0000e803'] });
    expect(strapClient.packets).toEqual({ '2a37': ['0078'] });
  });

  test.each([
    ['{"offsetMs":', 'line 2: invalid JSON'],
    [BIKE_LINE.replace('0000e803', '0e8'), 'line 2: payloadHex'],
    [BIKE_LINE.replace(':0,', ':-1,'), 'line 2: offsetMs'],
  ])('rejects the line %s', (line, expectedMessage) => {
    expect(() => transport.addPacketLog(`${BIKE_LINE}\n${line}`)).toThrow(expectedMessage);
  });
});
