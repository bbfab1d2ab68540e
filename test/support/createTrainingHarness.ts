import { FakeBluetoothAccess } from '../../dev/fakes/FakeBluetoothAccess';
import type { MachineKind } from '../../domain/machine';
import { BleConnectionManager } from '../../services/devices/BleConnectionManager';
import { MachineSessionRecorder } from '../../services/session/MachineSessionRecorder';
import { SessionLibrary } from '../../services/session/SessionLibrary';
import type { LiveSession } from '../../services/session/types';
import type { Clock } from '../../utils/clock';
import type { MachineOptions } from '../simulator/ftms/machineConfig';
import { SimulatedBleTransport } from '../simulator/SimulatedBleTransport';
import type { SimulatedDevice } from '../simulator/SimulatedDevice';
import { createTestContext, type TestContextOptions } from './createTestContext';

export interface TrainingHarnessOptions extends TestContextOptions {
  /** The clock of the devices, which go on while the app's timers stop. Defaults to `clock`. */
  deviceClock?: Clock;
  /** The devices of an earlier harness, to launch the app again beside the same machine. */
  transport?: SimulatedBleTransport;
}

/** Builds the real connection manager, recorder and database over the simulator, without React. */
export async function createTrainingHarness(options: TrainingHarnessOptions = {}) {
  const context = await createTestContext(options);
  const transport =
    options.transport ?? new SimulatedBleTransport(options.deviceClock ?? context.clock);
  const connectionManager = new BleConnectionManager({
    ...context,
    bleTransport: transport,
    bluetoothAccess: new FakeBluetoothAccess(transport),
  });
  const recorder = new MachineSessionRecorder({ ...context, connectionManager });

  async function connectDevice<Device extends SimulatedDevice>(
    device: Device,
    machineKind?: MachineKind,
  ) {
    const { name, serviceUuids } = device.advertisement;
    const category = serviceUuids.includes('180d') ? 'strap' : 'machine';
    const result = await connectionManager.connectDevice(
      { id: device.id, name, category, isRemembered: false },
      machineKind,
    );
    if (result.type !== `${category}Connected`) {
      throw new Error(`connectDevice returned ${JSON.stringify(result)}`);
    }
    return device;
  }

  return {
    ...context,
    transport,
    connectionManager,
    recorder,
    sessionLibrary: new SessionLibrary(context),
    connectDevice,
    /** Its first packet arrives 1 s later, so the first sample takes 2 s. */
    connectMachine: (kind: MachineKind, machineOptions?: MachineOptions) =>
      connectDevice(transport.addMachine(kind, machineOptions)),
    getLiveSession(): LiveSession {
      const { live } = recorder.store.getState();
      if (live === undefined) throw new Error('recorder has no live session');
      return live;
    },
    async dispose(): Promise<void> {
      await recorder.dispose();
      await connectionManager.dispose();
      await context.database.closeConnection();
    },
  };
}

export type TrainingHarness = Awaited<ReturnType<typeof createTrainingHarness>>;
