import type { ResistanceFormat } from '../../domain/device';
import type { CommandResult, MachineCommand, MachineEvent } from '../../domain/machine';
import { type CancelTimer, type Clock, getElapsedMs } from '../../utils/clock';
import { TaskQueue } from '../../utils/TaskQueue';
import type { BleConnection } from '../BleTransport';
import { CONTROL_POINT } from '../characteristics';
import {
  decodeControlResponse,
  encodeCommand,
  REQUEST_CONTROL,
  RESULT_CODES,
} from './controlMessages';

const COMMAND_TIMEOUT_MS = 3000;
/** Short, because some treadmills never answer Request Control and a stop may be waiting. */
const REQUEST_CONTROL_TIMEOUT_MS = 500;
/** A write fails until indications are enabled, and while the machine handles another request. */
const WRITE_RETRY_INTERVAL_MS = 200;
/** Timers stop on a locked iPhone, and a command that waited for one must not move a belt later. */
const MAX_WRITE_DELAY_MS = REQUEST_CONTROL_TIMEOUT_MS + COMMAND_TIMEOUT_MS;

const HALT_EVENT_TYPES: readonly MachineEvent['type'][] = [
  'stopped',
  'paused',
  'safetyKeyRemoved',
  'reset',
];

type RequestResult = CommandResult | 'notPermitted';

interface PendingRequest {
  bytes: Uint8Array;
  /** False after a failed write, when a response can only belong to an earlier request. */
  isWritten: boolean;
  settleRequest: (result: RequestResult) => void;
}

export interface ControlPointOptions {
  clock: Clock;
  getResistanceFormat: () => ResistanceFormat;
}

function convertResultCode(resultCode: number): RequestResult {
  if (resultCode === RESULT_CODES.success) return 'accepted';
  return resultCode === RESULT_CODES.controlNotPermitted ? 'notPermitted' : 'rejected';
}

/** The control procedure: Request Control, then one command at a time, each with its response. */
export class ControlPoint {
  private readonly queue = new TaskQueue();
  private readonly pendingRequests = new Set<PendingRequest>();
  private isControlRequested = false;
  private isClosed = false;
  /** A command is not written after a halt that followed its `sendCommand` call. */
  private haltCount = 0;

  constructor(
    private readonly connection: BleConnection,
    private readonly options: ControlPointOptions,
  ) {
    connection.subscribeToCharacteristic(CONTROL_POINT, (bytes) => this.handleResponse(bytes));
  }

  sendCommand(command: MachineCommand): Promise<CommandResult> {
    const bytes = encodeCommand(command, this.options.getResistanceFormat());
    if (!bytes) return Promise.resolve('rejected');

    if (command.type === 'stop' || command.type === 'pause') {
      this.haltCount += 1;
      // It bypasses the queue, but later commands wait for its response.
      const result = this.runCommand(bytes, () => false);
      void this.queue.runTask(() => result);
      return result;
    }
    const { haltCount } = this;
    const { clock } = this.options;
    const requestedAtMs = clock.getTimeMs();
    const isCancelled = (): boolean =>
      this.haltCount !== haltCount ||
      getElapsedMs(requestedAtMs, clock.getTimeMs()) > MAX_WRITE_DELAY_MS;
    return this.queue.runTask(() => this.runCommand(bytes, isCancelled));
  }

  /** The response is ignored: some machines refuse or never answer it, and still accept commands. */
  async requestControl(): Promise<void> {
    await this.sendRequest(REQUEST_CONTROL, REQUEST_CONTROL_TIMEOUT_MS, () => false);
    this.isControlRequested = true;
  }

  handleMachineEvent({ type }: MachineEvent): void {
    if (type === 'controlLost' || type === 'reset') this.isControlRequested = false;
    if (HALT_EVENT_TYPES.includes(type)) this.haltCount += 1;
  }

  dispose(): void {
    this.isClosed = true;
    for (const request of this.pendingRequests) request.settleRequest('timeout');
  }

  /** A machine can revoke control without a status, so "not permitted" gets a second attempt. */
  private async runCommand(bytes: Uint8Array, isCancelled: () => boolean): Promise<CommandResult> {
    for (let attemptCount = 0; attemptCount < 2 && !isCancelled(); attemptCount += 1) {
      if (!this.isControlRequested) await this.requestControl();
      const result = await this.sendRequest(bytes, COMMAND_TIMEOUT_MS, isCancelled);
      if (result !== 'notPermitted') return result;
      this.isControlRequested = false;
    }
    return 'rejected';
  }

  private sendRequest(
    bytes: Uint8Array,
    timeoutMs: number,
    isCancelled: () => boolean,
  ): Promise<RequestResult> {
    const { clock } = this.options;
    return new Promise((resolve) => {
      let cancelRetry: CancelTimer | undefined;
      const settleRequest = (result: RequestResult): void => {
        this.pendingRequests.delete(request);
        cancelTimeout();
        cancelRetry?.();
        resolve(result);
      };
      const writeRequest = (): void => {
        if (this.isClosed || isCancelled()) {
          settleRequest('rejected');
          return;
        }
        request.isWritten = true;
        this.connection.writeCharacteristic(CONTROL_POINT, bytes).catch(() => {
          request.isWritten = false;
          if (!this.pendingRequests.has(request)) return;
          cancelRetry = clock.setTimeout(writeRequest, WRITE_RETRY_INTERVAL_MS);
        });
      };
      const request = { bytes, isWritten: false, settleRequest };
      const cancelTimeout = clock.setTimeout(() => settleRequest('timeout'), timeoutMs);
      // The response can arrive before the write resolves.
      this.pendingRequests.add(request);
      writeRequest();
    });
  }

  private handleResponse(bytes: Uint8Array): void {
    const response = decodeControlResponse(bytes);
    if (!response) return;
    for (const request of this.pendingRequests) {
      if (request.isWritten && request.bytes[0] === response.requestOpCode) {
        request.settleRequest(convertResultCode(response.resultCode));
      }
    }
  }
}
