import { FakeBluetoothAccess } from '../../../dev/fakes/FakeBluetoothAccess';
import type { MachineKind, MachineReading } from '../../../domain/machine';
import { systemClock } from '../../../platform/systemClock';
import { BleConnectionManager } from '../../../services/devices/BleConnectionManager';
import { BleDeviceScanner } from '../../../services/devices/BleDeviceScanner';
import { mergeAdvertisement } from '../../../services/devices/discoveredDevices';
import type { ConnectionEvent } from '../../../services/devices/types';
import type { MachineOptions } from '../../simulator/ftms/machineConfig';
import { SimulatedBleTransport } from '../../simulator/SimulatedBleTransport';
import type { SimulatedDevice } from '../../simulator/SimulatedDevice';
import { createTestContext } from '../../support/createTestContext';
import { SuspendableClock } from '../../support/SuspendableClock';

/** The scanner and the connection manager on real SQLite and a simulated radio. */
export async function createDeviceHarness() {
  const clock = new SuspendableClock();
  const context = await createTestContext({ clock });
  const transport = new SimulatedBleTransport(systemClock);
  const bluetoothAccess = new FakeBluetoothAccess(transport);
  const options = { ...context, bleTransport: transport, bluetoothAccess };
  const scanner = new BleDeviceScanner(options);
  const manager = new BleConnectionManager(options);

  const readings: MachineReading[] = [];
  const events: ConnectionEvent[] = [];
  const heartRates: (number | undefined)[] = [];
  manager.machineReadings.subscribe((reading) => readings.push(reading));
  manager.machineEvents.subscribe((event) => events.push(event));
  manager.strapHeartRates.subscribe((hr) => heartRates.push(hr));

  const getState = () => manager.store.getState();
  const connectDevice = (device: SimulatedDevice, machineKind?: MachineKind) =>
    manager.connectDevice(mergeAdvertisement(undefined, device.advertisement), machineKind);

  async function connectMachine(kind: MachineKind = 'bike', machineOptions?: MachineOptions) {
    const machine = transport.addMachine(kind, machineOptions);
    await connectDevice(machine);
    return machine;
  }

  async function connectStrap() {
    const strap = transport.addStrap({ hr: 140, batteryPct: 55 });
    await connectDevice(strap);
    return strap;
  }

  return {
    clock,
    database: context.database,
    transport,
    bluetoothAccess,
    scanner,
    manager,
    readings,
    events,
    heartRates,
    getState,
    connectDevice,
    connectMachine,
    connectStrap,
  };
}
