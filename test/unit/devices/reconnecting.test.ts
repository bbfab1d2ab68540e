import type { BleTransport } from '../../../bluetooth/BleTransport';
import type { MachineKind } from '../../../domain/machine';
import { systemClock } from '../../../platform/systemClock';
import { createDeviceHarness } from './createDeviceHarness';

async function keepMachineConnected(kind: MachineKind = 'bike') {
  const harness = await createDeviceHarness();
  const machine = await harness.connectMachine(kind);
  harness.manager.keepMachineConnected(machine.id);
  harness.transport.connectionAttemptCount = 0;
  return { ...harness, machine };
}

async function rememberStraps(strapCount: number) {
  const harness = await createDeviceHarness();
  const straps = [];
  while (straps.length < strapCount) straps.push(await harness.connectStrap());
  await harness.manager.disconnectStrap();
  return { ...harness, straps, strap: straps[0]! };
}

describe('machine', () => {
  test('is removed at link loss unless it is kept', async () => {
    const { connectMachine, getState } = await createDeviceHarness();
    (await connectMachine()).dropLink();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getState().machine).toBeUndefined();
  });

  test('reconnects without a timer, and delivers readings again', async () => {
    const { clock, machine, events, readings } = await keepMachineConnected();
    clock.suspendTimers();
    machine.dropLink();
    await jest.advanceTimersByTimeAsync(2000);
    expect(events).toEqual([{ type: 'disconnected' }, { type: 'reconnected' }]);
    expect(readings).toHaveLength(2);
  });

  test('gets one attempt at a time, every 5 s, while it is out of range', async () => {
    const { transport, machine } = await keepMachineConnected();
    machine.powerOff();
    await jest.advanceTimersByTimeAsync(59_000);
    expect(transport.connectionAttemptCount).toBe(12);
    expect(transport.countPendingConnections()).toBe(1);
  });

  test('gets an attempt every 5 s while attempts fail at once', async () => {
    const { transport, machine } = await keepMachineConnected();
    machine.refusesConnections = true;
    machine.dropLink();
    await jest.advanceTimersByTimeAsync(59_000);
    expect(transport.connectionAttemptCount).toBe(12);
  });

  test('gets one pending attempt where the system supports it', async () => {
    const { transport, machine, getState } = await keepMachineConnected();
    transport.supportsPendingConnection = true;
    machine.powerOff();
    await jest.advanceTimersByTimeAsync(50_000);
    machine.powerOn();
    await jest.advanceTimersByTimeAsync(0);
    expect(transport.connectionAttemptCount).toBe(1);
    expect(getState().machine?.status).toBe('connected');
  });

  test('reconnects although its service discovery takes 8 s', async () => {
    const { transport, machine, getState } = await keepMachineConnected();
    const connectDevice = transport.connectDevice.bind(transport);
    const connectSlowly: BleTransport['connectDevice'] = async (id, signal, onRadioConnected) => {
      onRadioConnected?.();
      await new Promise<void>((resolve) => systemClock.setTimeout(resolve, 8000));
      return connectDevice(id, signal);
    };
    transport.connectDevice = connectSlowly;
    machine.dropLink();
    await jest.advanceTimersByTimeAsync(8000);
    expect(getState().machine?.status).toBe('connected');
  });

  test('gets a new control request, and no start, after a reconnect', async () => {
    const { manager, machine } = await keepMachineConnected('treadmill');
    await manager.sendCommand({ type: 'setTarget', setting: 'inclinePct', value: 2 });
    machine.dropLink();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(machine.commands.map(({ type }) => type)).toEqual([
      'requestControl',
      'setTarget',
      'requestControl',
    ]);
  });

  test('rejects a command while it is reconnecting', async () => {
    const { manager, machine } = await keepMachineConnected('treadmill');
    machine.powerOff();
    expect(await manager.sendCommand({ type: 'start' })).toBe('rejected');
  });

  test('gets no attempt while Bluetooth is off', async () => {
    const { transport, getState } = await keepMachineConnected();
    transport.setAdapterState('off');
    await jest.advanceTimersByTimeAsync(20_000);
    expect(getState()).toMatchObject({ isBluetoothOff: true, machine: { status: 'reconnecting' } });
    expect(transport.connectionAttemptCount).toBe(0);
  });

  test('reconnects as soon as Bluetooth is on again', async () => {
    const { transport, getState } = await keepMachineConnected();
    transport.setAdapterState('off');
    transport.setAdapterState('on');
    await jest.advanceTimersByTimeAsync(0);
    expect(getState()).toMatchObject({ isBluetoothOff: false, machine: { status: 'connected' } });
  });

  test('reports one reconnect when the user connects it between attempts', async () => {
    const { machine, connectDevice, events } = await keepMachineConnected();
    machine.refusesConnections = true;
    machine.dropLink();
    await jest.advanceTimersByTimeAsync(1000);
    machine.refusesConnections = false;
    await connectDevice(machine);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(events).toEqual([{ type: 'disconnected' }, { type: 'reconnected' }]);
  });

  test('is connected from its stored record by keepMachineConnected', async () => {
    const { manager, machine, events } = await keepMachineConnected();
    await manager.disconnectMachine();
    manager.keepMachineConnected(machine.id);
    await jest.advanceTimersByTimeAsync(0);
    expect(events).toEqual([{ type: 'reconnected' }]);
  });

  test.each(['disconnectMachine', 'dispose'] as const)(
    'has no attempt or timer after %s',
    async (method) => {
      const { transport, manager, machine } = await keepMachineConnected();
      machine.powerOff();
      await jest.advanceTimersByTimeAsync(7000);
      await manager[method]();
      await jest.advanceTimersByTimeAsync(0);
      expect([transport.countPendingConnections(), jest.getTimerCount()]).toEqual([0, 0]);
    },
  );
});

describe('strap', () => {
  test('reports its heart rate, and undefined at link loss', async () => {
    const { connectStrap, heartRates } = await createDeviceHarness();
    const strap = await connectStrap();
    await jest.advanceTimersByTimeAsync(2000);
    strap.powerOff();
    expect(heartRates).toEqual([140, 140, undefined]);
  });

  test('publishes the battery level that it reads and is notified of', async () => {
    const { connectStrap, getState } = await createDeviceHarness();
    const strap = await connectStrap();
    expect(getState().strap?.batteryPct).toBe(55);
    strap.sendNotification('2a19', [54]);
    expect(getState().strap?.batteryPct).toBe(54);
  });

  test('connects although the battery read fails', async () => {
    const { transport, connectDevice } = await createDeviceHarness();
    const strap = transport.addStrap();
    strap.readValues.delete('2a19');
    expect(await connectDevice(strap)).toEqual({ type: 'strapConnected' });
  });

  test('reconnects while a machine is connected', async () => {
    const { connectStrap, getState } = await keepMachineConnected();
    const strap = await connectStrap();
    strap.powerOff();
    await jest.advanceTimersByTimeAsync(90_000);
    expect(getState().strap?.status).toBe('reconnecting');
    strap.powerOn();
    await jest.advanceTimersByTimeAsync(0);
    expect(getState().strap?.status).toBe('connected');
  });

  test('is removed at link loss when no machine is connected', async () => {
    const { connectStrap, getState } = await createDeviceHarness();
    (await connectStrap()).dropLink();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getState().strap).toBeUndefined();
  });
});

describe('remembered strap', () => {
  test('connects when a machine connects', async () => {
    const { strap, connectMachine } = await rememberStraps(1);
    await connectMachine();
    await jest.advanceTimersByTimeAsync(0);
    expect(strap.isConnected).toBe(true);
  });

  test.each([false, true])(
    'is found beside an absent one, with pending connections %s',
    async (isSupported) => {
      const { transport, strap, straps, connectMachine } = await rememberStraps(2);
      transport.supportsPendingConnection = isSupported;
      strap.powerOff();
      await connectMachine();
      await jest.advanceTimersByTimeAsync(5000);
      expect(straps.map(({ isConnected }) => isConnected)).toEqual([false, true]);
      expect(transport.countPendingConnections()).toBe(0);
    },
  );

  test('gets no attempt after the machine disconnects', async () => {
    const { transport, manager, strap, connectMachine } = await rememberStraps(1);
    strap.powerOff();
    await connectMachine();
    await jest.advanceTimersByTimeAsync(1000);
    await manager.disconnectMachine();
    await jest.advanceTimersByTimeAsync(0);
    expect([transport.countPendingConnections(), jest.getTimerCount()]).toEqual([0, 0]);
  });

  test('gets no attempt while the machine is reconnecting', async () => {
    const { transport, manager, strap, connectMachine } = await rememberStraps(1);
    strap.powerOff();
    const bike = await connectMachine();
    manager.keepMachineConnected(bike.id);
    bike.powerOff();
    await jest.advanceTimersByTimeAsync(7000);
    expect(transport.countPendingConnections()).toBe(1);
  });

  test('gets no attempt after it is forgotten', async () => {
    const { manager, strap, connectMachine } = await rememberStraps(1);
    strap.powerOff();
    await connectMachine();
    await manager.forgetDevice(strap.id);
    strap.powerOn();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(strap.isConnected).toBe(false);
  });
});

describe('scan during a reconnect', () => {
  async function restartBluetooth() {
    const harness = await keepMachineConnected();
    harness.transport.setAdapterState('off');
    harness.transport.setAdapterState('on');
    return harness;
  }

  test.each([
    [19_999, 1],
    [20_000, 0],
  ])('%i ms after Bluetooth is on again, the scan count is %i', async (delayMs, expectedCount) => {
    const { transport } = await restartBluetooth();
    await jest.advanceTimersByTimeAsync(delayMs);
    expect(transport.countScans()).toBe(expectedCount);
  });

  test('stops with disconnectMachine', async () => {
    const { manager, transport } = await restartBluetooth();
    await manager.disconnectMachine();
    expect(transport.countScans()).toBe(0);
  });

  test('starts for a machine that is connected from its stored record', async () => {
    const { manager, machine, transport } = await keepMachineConnected();
    await manager.disconnectMachine();
    manager.keepMachineConnected(machine.id);
    await jest.advanceTimersByTimeAsync(0);
    expect(transport.countScans()).toBe(1);
  });

  test('does not start for a link loss while Bluetooth stays on', async () => {
    const { machine, transport } = await keepMachineConnected();
    machine.powerOff();
    await jest.advanceTimersByTimeAsync(0);
    expect(transport.countScans()).toBe(0);
  });
});
