import type { DeviceProtocol } from '../domain/device';
import type {
  CommandResult,
  MachineCapabilities,
  MachineCommand,
  MachineEvent,
  MachineKind,
  MachineReading,
} from '../domain/machine';
import type { Unsubscribe } from '../utils/Emitter';

/** One connection to a machine. Each protocol has one implementation. */
export interface MachineLink {
  readonly protocol: DeviceProtocol;
  readonly machineKind: MachineKind;
  readonly capabilities: MachineCapabilities;
  subscribeToReadings(listener: (reading: MachineReading) => void): Unsubscribe;
  subscribeToEvents(listener: (event: MachineEvent) => void): Unsubscribe;
  /** Never rejects. `stop` and `pause` do not wait for a command in flight. */
  sendCommand(command: MachineCommand): Promise<CommandResult>;
  closeConnection(): Promise<void>;
}
