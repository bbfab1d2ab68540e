import type { Advertisement } from '../../../bluetooth/BleTransport';
import { mergeAdvertisement } from '../../../services/devices/discoveredDevices';
import { parseHex } from '../../support/parseHex';
import { createDeviceHarness } from './createDeviceHarness';

function buildAdvertisement(overrides: Partial<Advertisement>): Advertisement {
  return { deviceId: 'device', serviceUuids: [], serviceData: {}, ...overrides };
}

async function createScanHarness() {
  const harness = await createDeviceHarness();
  const getScanState = () => harness.scanner.store.getState();
  async function runScan(durationMs = 0) {
    await harness.scanner.startScan();
    await jest.advanceTimersByTimeAsync(durationMs);
    return getScanState();
  }
  return { ...harness, getScanState, runScan };
}

describe('mergeAdvertisement', () => {
  test.each([
    ['01 0100', 'treadmill'],
    ['01 0200', 'elliptical'],
    ['01 0400', 'stepClimber'],
    ['01 0800', 'stairClimber'],
    ['01 10', 'rower'],
    ['01 0020', 'bike'],
    ['01 2100', undefined],
  ])('reads FTMS service data %s as kind %s', (hex, kind) => {
    const advertisement = buildAdvertisement({ serviceData: { '1826': parseHex(hex) } });
    expect(mergeAdvertisement(undefined, advertisement)).toMatchObject({
      category: 'machine',
      kind,
    });
  });

  test.each([
    [['1826', '180d'], 'machine', undefined],
    [['1818'], 'machine', 'bike'],
    [['1816', '180d'], 'machine', 'bike'],
    [['1814'], 'machine', 'treadmill'],
    [['180d'], 'strap', 'hrStrap'],
    [['180d', '1814', '1816'], 'strap', 'hrStrap'],
    [['fff0'], 'other', undefined],
  ])('classifies services %j as %s of kind %s', (serviceUuids, category, kind) => {
    const device = mergeAdvertisement(undefined, buildAdvertisement({ serviceUuids }));
    expect(device).toMatchObject({ category, kind });
  });

  test('classifies a name that starts with MCF- as a bike', () => {
    const device = mergeAdvertisement(undefined, buildAdvertisement({ name: 'mcf-01' }));
    expect(device).toMatchObject({ category: 'machine', kind: 'bike' });
  });

  test('combines a service and a name from separate packets', () => {
    const device = mergeAdvertisement(undefined, buildAdvertisement({ serviceUuids: ['1818'] }));
    const mergedDevice = mergeAdvertisement(device, buildAdvertisement({ name: 'Pedal' }));
    expect(mergedDevice).toMatchObject({ name: 'Pedal', category: 'machine', kind: 'bike' });
  });
});

describe('BleDeviceScanner', () => {
  test('lists remembered devices first, under their stored name', async () => {
    const { transport, manager, connectMachine, runScan } = await createScanHarness();
    transport.addMachine('rower', { name: 'Rower' });
    const bike = await connectMachine();
    await manager.updateDevice(bike.id, { name: 'Garage bike' });
    await manager.disconnectMachine();
    expect((await runScan()).devices).toMatchObject([
      { name: 'Garage bike', isRemembered: true, rssiDbm: bike.advertisement.rssiDbm },
      { name: 'Rower', isRemembered: false },
    ]);
  });

  test('omits a device with neither a name nor a known service', async () => {
    const { transport, runScan } = await createScanHarness();
    transport.addDevice({ services: {} });
    expect((await runScan()).devices).toEqual([]);
  });

  test('lists at most 50 other devices, and still a machine after them', async () => {
    const { transport, runScan } = await createScanHarness();
    for (let index = 0; index < 60; index += 1) transport.addDevice({ name: 'Lamp', services: {} });
    transport.addMachine('bike');
    const { devices } = await runScan();
    expect(devices.findIndex(({ category }) => category === 'machine')).toBe(50);
  });

  test('updates a signal strength at most every 2 s', async () => {
    const { transport, scanner, runScan } = await createScanHarness();
    transport.addMachine('bike');
    await runScan();
    const onChange = jest.fn();
    scanner.store.subscribe(onChange);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onChange).toHaveBeenCalledTimes(5);
  });

  test('times out after 20 s with only a strap in range', async () => {
    const { transport, runScan } = await createScanHarness();
    transport.addStrap();
    expect((await runScan(20_000)).status).toBe('timedOut');
    expect(transport.countScans()).toBe(0);
  });

  test('does not time out once a machine has advertised', async () => {
    const { transport, runScan } = await createScanHarness();
    transport.addMachine('bike');
    expect((await runScan(30_000)).status).toBe('scanning');
  });

  test('reports a denied permission', async () => {
    const { bluetoothAccess, runScan } = await createScanHarness();
    bluetoothAccess.permissionState = 'denied';
    expect((await runScan()).status).toBe('permissionDenied');
  });

  test.each([
    ['off', 'bluetoothOff'],
    ['unauthorized', 'permissionDenied'],
    ['unsupported', 'unsupported'],
  ] as const)('reports adapter state %s as %s', async (adapterState, expected) => {
    const { transport, runScan } = await createScanHarness();
    transport.setAdapterState(adapterState);
    expect((await runScan(30_000)).status).toBe(expected);
  });

  test.each(['locationOff', 'failed'] as const)('reports scan failure %s', async (failure) => {
    const { transport, runScan } = await createScanHarness();
    transport.scanFailure = failure;
    expect((await runScan(30_000)).status).toBe(failure);
  });

  test('starts scanning when Bluetooth turns on', async () => {
    const { transport, runScan, getScanState } = await createScanHarness();
    transport.addMachine('bike');
    transport.setAdapterState('off');
    await runScan();
    transport.setAdapterState('on');
    await jest.advanceTimersByTimeAsync(0);
    expect(getScanState()).toMatchObject({ status: 'scanning', devices: [{ kind: 'bike' }] });
  });

  test('runs one scan after overlapping starts', async () => {
    const { transport, runScan } = await createScanHarness();
    await Promise.all([runScan(), runScan()]);
    expect(transport.countScans()).toBe(1);
  });

  test('does not scan when it is stopped during the permission prompt', async () => {
    const { transport, scanner, runScan } = await createScanHarness();
    const scanning = runScan();
    scanner.stopScan();
    expect((await scanning).status).toBe('idle');
    expect(transport.countScans()).toBe(0);
  });
});
