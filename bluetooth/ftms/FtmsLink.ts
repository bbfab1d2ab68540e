import type {
  CommandResult,
  MachineCapabilities,
  MachineCommand,
  MachineKind,
} from '../../domain/machine';
import { type CancelTimer, getElapsedMs } from '../../utils/clock';
import { BaseMachineLink } from '../BaseMachineLink';
import type { BleConnection } from '../BleTransport';
import { MACHINE_STATUS, RUNNING_SPEED_CADENCE } from '../characteristics';
import { hasCharacteristic, subscribeToOptionalCharacteristic } from '../optionalCharacteristics';
import { decodeMachineStatus } from './controlMessages';
import { ControlPoint, type ControlPointOptions } from './ControlPoint';
import {
  listFtmsSources,
  type MachineDataOptions,
  subscribeToMachineData,
} from './subscribeToMachineData';

const WAKE_DELAY_MS = 2000;
/** The status that a wake command causes can follow the command's response. */
const WAKE_STATUS_TIMEOUT_MS = 1000;
const DEFAULT_WAKE_COMMANDS: readonly MachineCommand[] = [{ type: 'start' }];
const UNMOTORISED_KINDS: readonly MachineKind[] = ['bike', 'rower', 'elliptical'];

interface FtmsLinkOptions extends MachineDataOptions, ControlPointOptions {
  capabilities: MachineCapabilities;
  advertisedKind?: MachineKind;
  shouldRequestControl?: boolean;
}

/** Start moves a belt or a staircase, so any sign of one counts, whatever kind the user chose. */
function mayHaveMotor(connection: BleConnection, options: FtmsLinkOptions): boolean {
  const { machineKind, advertisedKind = machineKind, capabilities } = options;
  const listedKinds = listFtmsSources(connection).map((source) => source.machineKind);
  return (
    [machineKind, advertisedKind, ...listedKinds].some(
      (kind) => !UNMOTORISED_KINDS.includes(kind),
    ) ||
    capabilities.controllableSettings.includes('speedKmh') ||
    hasCharacteristic(connection, RUNNING_SPEED_CADENCE)
  );
}

export class FtmsLink extends BaseMachineLink {
  readonly protocol = 'ftms';
  private readonly controlPoint?: ControlPoint;
  private cancelWakeTimer?: CancelTimer;
  private isWaking = false;
  private wakeEndedAtMs = -Infinity;

  constructor(
    connection: BleConnection,
    private readonly options: FtmsLinkOptions,
  ) {
    super(connection, options.machineKind, options.capabilities);
    subscribeToMachineData(connection, options, (reading) => {
      this.cancelWakeTimer?.();
      this.cancelWakeTimer = undefined;
      this.readings.emit(reading);
    });
    subscribeToOptionalCharacteristic(connection, MACHINE_STATUS, (bytes) =>
      this.handleStatus(bytes),
    );
    if (!options.capabilities.supportsControl) return;

    this.controlPoint = new ControlPoint(connection, options);
    if (options.shouldRequestControl) void this.controlPoint.requestControl();
    if (!mayHaveMotor(connection, options)) {
      this.cancelWakeTimer = options.clock.setTimeout(() => void this.wakeMachine(), WAKE_DELAY_MS);
    }
    this.closings.subscribe(() => {
      this.cancelWakeTimer?.();
      this.controlPoint?.dispose();
    });
  }

  sendCommand(command: MachineCommand): Promise<CommandResult> {
    return this.controlPoint?.sendCommand(command) ?? Promise.resolve('rejected');
  }

  /** Some machines send no data until they receive Request Control and Start. */
  private async wakeMachine(): Promise<void> {
    this.isWaking = true;
    for (const command of this.options.nameRule?.wakeCommands ?? DEFAULT_WAKE_COMMANDS) {
      await this.sendCommand(command);
    }
    this.isWaking = false;
    this.wakeEndedAtMs = this.options.clock.getTimeMs();
  }

  private handleStatus(bytes: Uint8Array): void {
    const event = decodeMachineStatus(bytes);
    if (!event) return;
    // The app's own wake commands must not pause or resume a session as the console's keys do.
    const sinceWakeMs = getElapsedMs(this.wakeEndedAtMs, this.options.clock.getTimeMs());
    const isCausedByWake = this.isWaking || sinceWakeMs < WAKE_STATUS_TIMEOUT_MS;
    if (isCausedByWake && (event.type === 'started' || event.type === 'stopped')) return;

    this.controlPoint?.handleMachineEvent(event);
    this.events.emit(event);
  }
}
