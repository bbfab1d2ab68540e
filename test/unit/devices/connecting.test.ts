import { createDeviceHarness } from './createDeviceHarness';

const AMBIGUOUS_MACHINE = { name: 'Console', services: { '1826': ['2acd', '2ace', '2ad2'] } };

describe('connectDevice', () => {
  test('publishes the connected machine', async () => {
    const { transport, connectDevice, getState } = await createDeviceHarness();
    expect(await connectDevice(transport.addMachine('rower'))).toEqual({
      type: 'machineConnected',
    });
    expect(getState().machine).toMatchObject({ machineKind: 'rower', status: 'connected' });
  });

  test('remembers the device', async () => {
    const { manager, connectMachine } = await createDeviceHarness();
    const { id } = await connectMachine('bike', { name: 'Bike' });
    expect(await manager.listDevices()).toMatchObject([
      {
        id,
        name: 'Bike',
        kind: 'bike',
        protocol: 'ftms',
        supportsControl: true,
        lastConnectedAtMs: Date.now(),
      },
    ]);
  });

  test('connects although the device cannot be stored', async () => {
    const { transport, database, connectDevice } = await createDeviceHarness();
    await database.runScript('PRAGMA query_only = ON');
    expect(await connectDevice(transport.addMachine('bike'))).toEqual({ type: 'machineConnected' });
  });

  test('identifies a strap that advertises no service, and keeps the machine', async () => {
    const { transport, connectDevice, connectMachine } = await createDeviceHarness();
    const bike = await connectMachine();
    const strap = transport.addStrap({ serviceUuids: [] });
    expect(await connectDevice(strap)).toEqual({ type: 'strapConnected' });
    expect(bike.isConnected).toBe(true);
  });

  test('cancels the attempt after 15 s', async () => {
    const { transport, connectDevice } = await createDeviceHarness();
    const bike = transport.addMachine('bike');
    bike.powerOff();
    const result = connectDevice(bike);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await result).toEqual({ type: 'failed', reason: 'timeout' });
    expect(transport.countPendingConnections()).toBe(0);
  });

  test('disconnects an unsupported device', async () => {
    const { transport, connectDevice } = await createDeviceHarness();
    const lamp = transport.addDevice({ name: 'Lamp', services: { fff0: ['fff1'] } });
    expect(await connectDevice(lamp)).toEqual({ type: 'failed', reason: 'unsupportedDevice' });
    expect(lamp.isConnected).toBe(false);
  });

  test('fails when the link is lost during the setup', async () => {
    const { transport, connectDevice } = await createDeviceHarness();
    const machine = transport.addDevice(AMBIGUOUS_MACHINE);
    const result = connectDevice(machine);
    await jest.advanceTimersByTimeAsync(1000);
    machine.dropLink();
    await jest.advanceTimersByTimeAsync(1500);
    expect(await result).toEqual({ type: 'failed', reason: 'error' });
  });

  test('makes one attempt for repeated calls', async () => {
    const { transport, connectDevice } = await createDeviceHarness();
    const bike = transport.addMachine('bike');
    await Promise.all([connectDevice(bike), connectDevice(bike)]);
    await connectDevice(bike);
    expect(transport.connectionAttemptCount).toBe(1);
  });

  test('replaces the previous machine', async () => {
    const { connectMachine } = await createDeviceHarness();
    const machines = [await connectMachine('bike'), await connectMachine('rower')];
    expect(machines.map(({ isConnected }) => isConnected)).toEqual([false, true]);
  });

  test('does not replace the machine of an open session', async () => {
    const { manager, connectMachine } = await createDeviceHarness();
    const bike = await connectMachine('bike');
    manager.keepMachineConnected(bike.id);
    const rower = await connectMachine('rower');
    expect([bike.isConnected, rower.isConnected]).toEqual([true, false]);
  });

  test('does not replace a machine whose session opens during the setup', async () => {
    const { transport, manager, connectDevice, connectMachine } = await createDeviceHarness();
    const bike = await connectMachine('bike');
    const rower = transport.addMachine('rower', { extraDataKinds: ['bike'] });
    void connectDevice(rower);
    await jest.advanceTimersByTimeAsync(1000);
    manager.keepMachineConnected(bike.id);
    await jest.advanceTimersByTimeAsync(2000);
    expect([bike.isConnected, rower.isConnected]).toEqual([true, false]);
  });
});

describe('machine kind', () => {
  test('is required when nothing identifies it', async () => {
    const { transport, connectDevice } = await createDeviceHarness();
    const result = connectDevice(transport.addDevice(AMBIGUOUS_MACHINE));
    await jest.advanceTimersByTimeAsync(2500);
    expect(await result).toEqual({ type: 'kindRequired' });
  });

  test('is the stored choice of the user on later connections', async () => {
    const { transport, manager, connectDevice, getState } = await createDeviceHarness();
    const machine = transport.addDevice(AMBIGUOUS_MACHINE);
    await connectDevice(machine, 'elliptical');
    await manager.disconnectMachine();
    await connectDevice(machine);
    expect(getState().machine?.machineKind).toBe('elliptical');
  });

  test.each([
    { isSilent: false, expected: 'rower' },
    { isSilent: true, expected: 'bike' },
  ])(
    'is $expected for a rower that advertises as a bike, with isSilent $isSilent',
    async ({ isSilent, expected }) => {
      const { transport, connectDevice, getState } = await createDeviceHarness();
      const serviceData = { '1826': Uint8Array.of(0x01, 0x20, 0x00) };
      const rower = transport.addMachine('rower', { extraDataKinds: ['bike'], serviceData });
      rower.isSilent = isSilent;
      void connectDevice(rower);
      await jest.advanceTimersByTimeAsync(2500);
      expect(getState().machine?.machineKind).toBe(expected);
    },
  );

  test('still reports the belt of a treadmill that is labelled as another kind', async () => {
    const { manager, connectMachine, getState } = await createDeviceHarness();
    const { id } = await connectMachine('treadmill');
    await manager.updateDevice(id, { kind: 'bike', isKindConfirmed: true });
    expect(getState().machine?.capabilities.hasBelt).toBe(true);
  });

  test('does not change during a session', async () => {
    const { manager, connectMachine, getState } = await createDeviceHarness();
    const { id } = await connectMachine('treadmill');
    manager.keepMachineConnected(id);
    await manager.updateDevice(id, { kind: 'bike', isKindConfirmed: true });
    expect(getState().machine?.machineKind).toBe('treadmill');
  });
});

describe('device settings', () => {
  test('are kept across connections', async () => {
    const { manager, connectDevice, connectMachine, getState } = await createDeviceHarness();
    const treadmill = await connectMachine('treadmill');
    const settings = {
      name: 'Cellar',
      resistanceFormat: 'uint8Levels',
      commandSpeedUnit: 'mph',
      dataSpeedUnit: 'mph',
      isDataSpeedUnitConfirmed: true,
      calibrationState: 'calibrated',
      doesInclineChangeSpeed: true,
    } as const;
    await manager.updateDevice(treadmill.id, settings);
    await manager.disconnectMachine();
    await connectDevice(treadmill);
    expect(getState().machine?.device).toMatchObject(settings);
  });

  test('default to those of the name rule', async () => {
    const { connectMachine, getState } = await createDeviceHarness();
    await connectMachine('treadmill', { name: 'JFTM T202' });
    expect(getState().machine?.device.commandSpeedUnit).toBe('mph');
  });

  test('do not affect the protocol of a renamed MCF bike', async () => {
    const { transport, manager, connectDevice } = await createDeviceHarness();
    const bike = transport.addMcfBike();
    await connectDevice(bike);
    await manager.updateDevice(bike.id, { name: 'Desk bike' });
    await manager.disconnectMachine();
    const result = await manager.connectDevice({
      id: bike.id,
      name: 'Desk bike',
      category: 'machine',
      isRemembered: true,
    });
    expect(result).toEqual({ type: 'machineConnected' });
  });

  test('apply a new resistance format to the next command', async () => {
    const { manager, connectMachine } = await createDeviceHarness();
    const bike = await connectMachine('bike', { resistanceFormat: 'uint8Levels' });
    void manager.updateDevice(bike.id, { resistanceFormat: 'uint8Levels' });
    await manager.sendCommand({ type: 'setTarget', setting: 'resistance', value: 17 });
    expect(bike.getTarget('resistance')).toBe(17);
  });

  // qdomyos-zwift #4210, Bowflex T9
  test('convert a speed reported in mph, and omit the distance counter', async () => {
    const { manager, connectMachine, readings } = await createDeviceHarness();
    const treadmill = await connectMachine('treadmill');
    await manager.updateDevice(treadmill.id, { dataSpeedUnit: 'mph' });
    treadmill.sendNotification('2acd', [0x04, 0x00, 0xf4, 0x01, 0x64, 0x00, 0x00]);
    expect(readings).toStrictEqual([{ speedKmh: expect.closeTo(8.047) }]);
  });

  test('convert a speed target reported in mph', async () => {
    const { manager, connectMachine, events } = await createDeviceHarness();
    const treadmill = await connectMachine('treadmill');
    await manager.updateDevice(treadmill.id, { dataSpeedUnit: 'mph' });
    treadmill.sendNotification('2ada', [0x05, 0xf4, 0x01]);
    expect(events).toMatchObject([{ setting: 'speedKmh', value: expect.closeTo(8.047) }]);
  });
});

describe('forgetDevice', () => {
  test('deletes and disconnects a machine', async () => {
    const { manager, connectMachine } = await createDeviceHarness();
    const bike = await connectMachine();
    await manager.forgetDevice(bike.id);
    expect(await manager.listDevices()).toEqual([]);
    expect(bike.isConnected).toBe(false);
  });

  test('keeps the machine of an open session connected', async () => {
    const { manager, connectMachine } = await createDeviceHarness();
    const bike = await connectMachine();
    manager.keepMachineConnected(bike.id);
    await manager.forgetDevice(bike.id);
    expect(bike.isConnected).toBe(true);
  });
});
