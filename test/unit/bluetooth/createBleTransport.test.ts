import { expandUuid, FakeBleManager } from '../../../dev/fakes/FakeBleManager';
import { type BleLibrary, createBleTransport } from '../../../platform/createBleTransport';

const DEVICE_ID = 'C4:7F:51:0A:3E:01';
const BIKE_DATA = { serviceUuid: '1826', characteristicUuid: '2ad2' };

function createTransport(platformOs: 'android' | 'ios' = 'android') {
  const manager = new FakeBleManager();
  const library = {
    BleManager: jest.fn(() => manager),
    BleErrorCode: { LocationServicesDisabled: 601 },
    ScanMode: { LowLatency: 2 },
  };
  const transport = createBleTransport(library as unknown as BleLibrary, platformOs);
  const attempt = new AbortController();
  const connectDevice = () => transport.connectDevice(DEVICE_ID, attempt.signal);
  return { manager, library, transport, attempt, connectDevice };
}

describe('adapter state', () => {
  test('creates no manager before the first use', () => {
    expect(createTransport().library.BleManager).not.toHaveBeenCalled();
  });

  test.each([
    ['android', false],
    ['ios', true],
  ] as const)('sets supportsPendingConnection on %s to %s', (platformOs, expected) => {
    expect(createTransport(platformOs).transport.supportsPendingConnection).toBe(expected);
  });

  test.each([
    ['PoweredOn', 'on'],
    ['PoweredOff', 'off'],
    ['Resetting', 'off'],
    ['Unauthorized', 'unauthorized'],
    ['Unsupported', 'unsupported'],
  ])('waits while the state is Unknown, and maps %s to %s', async (nativeState, expected) => {
    const { manager, transport } = createTransport();
    manager.setAdapterState('Unknown');
    const state = transport.getAdapterState();
    await jest.advanceTimersByTimeAsync(100);
    manager.setAdapterState(nativeState);
    expect(await state).toBe(expected);
  });
});

describe('startScan', () => {
  test('scans at low latency without a filter', () => {
    const { manager, transport } = createTransport();
    transport.startScan(jest.fn(), jest.fn());
    expect(manager.scanArguments).toEqual([null, { scanMode: 2, allowDuplicates: true }]);
  });

  test.each([
    [
      {
        localName: 'Bike ',
        name: 'Cached',
        rssi: -60,
        serviceUUIDs: [expandUuid('1826')],
        serviceData: { [expandUuid('1826')]: 'ASAA' },
      },
      {
        name: 'Bike',
        rssiDbm: -60,
        serviceUuids: ['1826'],
        serviceData: { '1826': Uint8Array.of(1, 32, 0) },
      },
    ],
    [
      { localName: null, name: null, rssi: 127, serviceUUIDs: null, serviceData: null },
      { serviceUuids: [], serviceData: {} },
    ],
  ])('converts scan result %#', (scanResult, expected) => {
    const { manager, transport } = createTransport();
    const onAdvertisement = jest.fn();
    transport.startScan(onAdvertisement, jest.fn());
    manager.scanListener?.(null, { id: DEVICE_ID, ...scanResult });
    expect(onAdvertisement).toHaveBeenCalledWith({ deviceId: DEVICE_ID, ...expected });
  });

  test.each([
    [601, 'locationOff'],
    [600, 'failed'],
  ])('maps error %d to %s', (errorCode, expected) => {
    const { manager, transport } = createTransport();
    const onFailure = jest.fn();
    transport.startScan(jest.fn(), onFailure);
    manager.scanListener?.({ errorCode }, null);
    expect(onFailure).toHaveBeenCalledWith(expected);
  });

  test('keeps reporting to a scan after an overlapping one has stopped', () => {
    const { manager, transport } = createTransport();
    const onAdvertisement = jest.fn();
    transport.startScan(onAdvertisement, jest.fn());
    const stopOverlappingScan = transport.startScan(jest.fn(), jest.fn());
    stopOverlappingScan();
    manager.scanListener?.(null, { id: DEVICE_ID });
    expect(onAdvertisement).toHaveBeenCalledTimes(1);
  });

  test('stops the native scan', () => {
    const { manager, transport } = createTransport();
    const stopScan = transport.startScan(jest.fn(), jest.fn());
    stopScan();
    expect(manager.scanListener).toBeUndefined();
  });
});

describe('connectDevice', () => {
  test('lists the discovered characteristics with short UUIDs', async () => {
    const connection = await createTransport().connectDevice();
    expect(connection.characteristics).toEqual([BIKE_DATA]);
  });

  test('requests an MTU of 247', async () => {
    const { manager, connectDevice } = createTransport();
    await connectDevice();
    expect(manager.requestedMtu).toBe(247);
  });

  test('connects although the MTU request fails', async () => {
    const { manager, connectDevice } = createTransport();
    manager.failingOperation = 'requestMtu';
    await connectDevice();
    expect(manager.isConnected).toBe(true);
  });

  test('disconnects when the discovery fails', async () => {
    const { manager, connectDevice } = createTransport();
    manager.failingOperation = 'discover';
    await expect(connectDevice()).rejects.toThrow('discovery failed');
    expect(manager.isConnected).toBe(false);
  });

  test('cancels a pending attempt on abort', async () => {
    const { manager, attempt, connectDevice } = createTransport();
    manager.isDeviceInRange = false;
    const connecting = connectDevice();
    await jest.advanceTimersByTimeAsync(5000);
    attempt.abort();
    await expect(connecting).rejects.toThrow('aborted');
    expect(manager.rejectPendingConnection).toBeUndefined();
  });

  test('disconnects a device that connects after the abort', async () => {
    const { manager, attempt, connectDevice } = createTransport();
    jest.spyOn(manager, 'cancelDeviceConnection').mockRejectedValueOnce(new Error('not connected'));
    const connecting = connectDevice();
    attempt.abort();
    await expect(connecting).rejects.toThrow('aborted');
    await jest.advanceTimersByTimeAsync(0);
    expect(manager.isConnected).toBe(false);
  });
});

describe('connection', () => {
  async function openConnection() {
    const { manager, connectDevice } = createTransport();
    const connection = await connectDevice();
    const onValue = jest.fn();
    const onDisconnect = jest.fn();
    connection.subscribeToCharacteristic(BIKE_DATA, onValue);
    connection.subscribeToDisconnect(onDisconnect);
    return { manager, connection, onValue, onDisconnect };
  }

  test('decodes a read value from Base64', async () => {
    const { manager, connection } = await openConnection();
    manager.readValue = 'Af8=';
    expect(await connection.readCharacteristic(BIKE_DATA)).toEqual(Uint8Array.of(1, 255));
  });

  test('encodes a written value as Base64', async () => {
    const { manager, connection } = await openConnection();
    await connection.writeCharacteristic(BIKE_DATA, Uint8Array.of(1, 255));
    expect(manager.writtenValues).toEqual(['Af8=']);
  });

  test('delivers notifications until it is closed', async () => {
    const { manager, connection, onValue } = await openConnection();
    manager.sendNotification('AQ==');
    void connection.closeConnection();
    manager.sendNotification('Ag==');
    expect(onValue.mock.calls).toEqual([[Uint8Array.of(1)]]);
  });

  test('reports link loss once', async () => {
    const { manager, onDisconnect } = await openConnection();
    manager.dropLink();
    manager.dropLink();
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('removes its monitors at link loss', async () => {
    const { manager } = await openConnection();
    manager.dropLink();
    await jest.advanceTimersByTimeAsync(0);
    expect(manager.monitors.size).toBe(0);
  });

  test('reports a switched-off adapter as link loss', async () => {
    const { manager, onDisconnect } = await openConnection();
    manager.setAdapterState('PoweredOff');
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('does not report its own close as link loss', async () => {
    const { connection, onDisconnect } = await openConnection();
    await connection.closeConnection();
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test('rejects a write after link loss', async () => {
    const { manager, connection } = await openConnection();
    manager.dropLink();
    await expect(connection.writeCharacteristic(BIKE_DATA, Uint8Array.of(7))).rejects.toThrow(
      'closed',
    );
  });
});
