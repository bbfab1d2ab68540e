import type { MachineSetting } from '../../../domain/machine';
import type { CancelTimer, Clock } from '../../../utils/clock';
import { clampNumber } from '../../../utils/numbers';
import { KM_PER_MILE } from '../../../utils/units';
import type { MachineModel } from '../MachineModel';
import type { SimulatedDevice } from '../SimulatedDevice';
import { type ControlRequest, decodeControlRequest } from './decodeControlRequest';
import { CONTROL_POINT_UUID, MACHINE_STATUS_UUID } from './describeFtmsDevice';
import type { MachineBehavior } from './machineConfig';
import type { MachineConsole, StatusPacket } from './MachineConsole';
import { getUnitFactor } from './settingFormats';

const RESPONSE_OPCODE = 0x80;
const CONTROL_LOST_STATUS = [0xff];
const RESULT_CODES = {
  success: 0x01,
  notSupported: 0x02,
  invalidParameter: 0x03,
  operationFailed: 0x04,
  controlNotPermitted: 0x05,
};
/** Covers the rounding of a speed to 0.01 mph. */
const RANGE_TOLERANCE = 0.02;

type ControlResult = keyof typeof RESULT_CODES;

export type ReceivedCommand = ControlRequest & {
  bytes: number[];
  receivedAtMs: number;
  /** The true speed when the command arrived. */
  speedKmh: number;
  /** The true speed target when the command arrived, which is 0 on a stopped belt. */
  targetSpeedKmh: number;
  /** Absent until `responseDelayMs` has passed. */
  result?: ControlResult;
};

interface Outcome {
  result: ControlResult;
  statuses?: StatusPacket[];
}

interface ControlPointOptions {
  clock: Clock;
  device: SimulatedDevice;
  model: MachineModel;
  machineConsole: MachineConsole;
  behavior: MachineBehavior;
}

/** The machine's side of the Fitness Machine Control Point procedure. */
export class ControlPoint {
  readonly commands: ReceivedCommand[] = [];
  private isControlGranted = false;
  private hasReceivedStart = false;
  private pendingCommand?: ReceivedCommand;
  private cancelResponseTimer?: CancelTimer;

  constructor(private readonly options: ControlPointOptions) {}

  get isAwaitingStart(): boolean {
    return this.options.behavior.isSilentUntilStarted && !this.hasReceivedStart;
  }

  handleWrite(bytes: Uint8Array): void {
    const { clock, device, model, behavior } = this.options;
    if (!device.listSubscribedUuids().includes(CONTROL_POINT_UUID)) {
      throw new Error('ATT error 0xfd: control point indications are not enabled');
    }
    if (this.pendingCommand) throw new Error('ATT error 0xfe: a procedure is already in progress');

    const command: ReceivedCommand = {
      ...decodeControlRequest(bytes, behavior.resistanceFormat),
      bytes: [...bytes],
      receivedAtMs: clock.getTimeMs(),
      speedKmh: model.getMetrics().speedKmh,
      targetSpeedKmh: model.getTarget('speedKmh'),
    };
    this.commands.push(command);
    this.pendingCommand = command;
    const completeCommand = (): void => this.completeCommand(command);
    if (behavior.responseDelayMs === 0) void Promise.resolve().then(completeCommand);
    else this.cancelResponseTimer = clock.setTimeout(completeCommand, behavior.responseDelayMs);
  }

  handleDisconnect(): void {
    this.cancelResponseTimer?.();
    this.pendingCommand = undefined;
    this.isControlGranted = false;
    this.hasReceivedStart = false;
  }

  revokeControl(): void {
    this.isControlGranted = false;
    this.options.device.sendNotification(MACHINE_STATUS_UUID, CONTROL_LOST_STATUS);
  }

  private completeCommand(command: ReceivedCommand): void {
    if (command !== this.pendingCommand) return;
    const { device, behavior } = this.options;
    const { result, statuses = [] } = this.executeRequest(command);
    command.result = result;
    this.pendingCommand = undefined;

    if (behavior.answersCommands) {
      const response = [RESPONSE_OPCODE, command.bytes[0] ?? 0, RESULT_CODES[result]];
      device.sendNotification(CONTROL_POINT_UUID, response);
      for (const status of statuses) device.sendNotification(MACHINE_STATUS_UUID, status);
    }
    if (behavior.revokesControl && this.isControlGranted && command.type !== 'requestControl') {
      this.revokeControl();
    }
  }

  private executeRequest(request: ControlRequest): Outcome {
    const { model, machineConsole, behavior } = this.options;
    if (request.type === 'requestControl') {
      this.isControlGranted = true;
      return { result: 'success' };
    }
    if (!this.isControlGranted) return { result: 'controlNotPermitted' };
    if (behavior.refusesCommands) return { result: 'operationFailed' };

    switch (request.type) {
      case 'unsupported':
        return { result: 'notSupported' };
      case 'malformed':
        return { result: 'invalidParameter' };
      case 'reset':
        this.isControlGranted = false;
        return { result: 'success', statuses: [machineConsole.resetMachine()] };
      case 'start':
        return this.executeStart();
      case 'stop':
      case 'pause':
        if (!model.isRunning) return { result: 'operationFailed' };
        return { result: 'success', statuses: [machineConsole.stopMachine(request.type)] };
      case 'setTarget':
        return this.executeSetTarget(request.setting, request.value);
    }
  }

  private executeStart(): Outcome {
    const { machineConsole } = this.options;
    if (!machineConsole.canStart && !this.isAwaitingStart) return { result: 'operationFailed' };
    this.hasReceivedStart = true;
    return { result: 'success', statuses: [machineConsole.startMachine()] };
  }

  private executeSetTarget(setting: MachineSetting, writtenValue: number): Outcome {
    const { model, machineConsole, behavior } = this.options;
    const bounds = machineConsole.getBounds(setting);
    if (!bounds) return { result: 'notSupported' };

    const value = writtenValue * getUnitFactor(setting, behavior.commandSpeedUnit);
    const target = clampNumber(value, bounds.min, bounds.max);
    if (Math.abs(target - value) > RANGE_TOLERANCE) return { result: 'invalidParameter' };
    if (setting === 'speedKmh' && !model.isRunning) return { result: 'operationFailed' };

    const statuses = [machineConsole.setTarget(setting, target)];
    if (setting === 'inclinePct' && behavior.doesInclineChangeSpeed && model.isRunning) {
      const maxSpeedKmh = machineConsole.getBounds('speedKmh')?.max ?? Infinity;
      const speedKmh = Math.min(model.getTarget('speedKmh') * KM_PER_MILE, maxSpeedKmh);
      statuses.push(machineConsole.setTarget('speedKmh', speedKmh));
    }
    return { result: 'success', statuses };
  }
}
