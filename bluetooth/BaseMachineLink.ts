import type { DeviceProtocol } from '../domain/device';
import type {
  CommandResult,
  MachineCapabilities,
  MachineCommand,
  MachineEvent,
  MachineKind,
  MachineReading,
} from '../domain/machine';
import { Emitter, type Unsubscribe } from '../utils/Emitter';
import type { BleConnection } from './BleTransport';
import { HEART_RATE } from './characteristics';
import type { MachineLink } from './MachineLink';
import { subscribeToOptionalCharacteristic } from './optionalCharacteristics';
import { decodeHeartRate } from './sensors/decodeMeasurements';

/** What all protocols share: listeners, link loss, and a heart rate that the machine relays. */
export abstract class BaseMachineLink implements MachineLink {
  abstract readonly protocol: DeviceProtocol;
  protected readonly readings = new Emitter<MachineReading>();
  protected readonly events = new Emitter<MachineEvent>();
  /** Emits when the link is lost or closed, so that a subclass can cancel its timers. */
  protected readonly closings = new Emitter();

  protected constructor(
    protected readonly connection: BleConnection,
    readonly machineKind: MachineKind,
    readonly capabilities: MachineCapabilities,
  ) {
    connection.subscribeToDisconnect(() => {
      this.closings.emit();
      this.events.emit({ type: 'disconnected' });
    });
    subscribeToOptionalCharacteristic(connection, HEART_RATE, (bytes) => {
      const hr = decodeHeartRate(bytes);
      if (hr !== undefined) this.readings.emit({ hr });
    });
  }

  abstract sendCommand(command: MachineCommand): Promise<CommandResult>;

  subscribeToReadings(listener: (reading: MachineReading) => void): Unsubscribe {
    return this.readings.subscribe(listener);
  }

  subscribeToEvents(listener: (event: MachineEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  closeConnection(): Promise<void> {
    this.closings.emit();
    return this.connection.closeConnection();
  }
}
