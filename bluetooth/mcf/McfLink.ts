import { type CommandResult, type MachineKind, READ_ONLY_CAPABILITIES } from '../../domain/machine';
import type { CancelTimer, Clock } from '../../utils/clock';
import { BaseMachineLink } from '../BaseMachineLink';
import type { BleConnection } from '../BleTransport';
import { MCF_REQUEST, MCF_RESPONSE } from '../characteristics';
import { decodeDataFrame, HANDSHAKE_REQUESTS, POLL_REQUEST } from './frames';

/** The bike is silent until it is polled, and disconnects when requests are over 1 s apart. */
const REQUEST_INTERVAL_MS = 300;

/** An MCF bike. No command that changes a setting is known, so the link only reads. */
export class McfLink extends BaseMachineLink {
  readonly protocol = 'mcf';
  private requestCount = 0;
  private nextRequestAtMs = 0;
  private isWritePending = false;
  private hasReportedPower = false;
  private hasReportedResistance = false;
  private cancelRequestTimer?: CancelTimer;

  constructor(
    connection: BleConnection,
    machineKind: MachineKind,
    private readonly clock: Clock,
  ) {
    super(connection, machineKind, READ_ONLY_CAPABILITIES);
    this.closings.subscribe(() => this.cancelRequestTimer?.());
    connection.subscribeToCharacteristic(MCF_RESPONSE, (bytes) => {
      // In the background, iOS can deliver a notification while the timer is overdue.
      if (clock.getTimeMs() >= this.nextRequestAtMs) this.sendNextRequest();
      this.emitReading(bytes);
    });
    this.sendNextRequest();
  }

  sendCommand(): Promise<CommandResult> {
    return Promise.resolve('rejected');
  }

  private sendNextRequest(): void {
    this.cancelRequestTimer?.();
    this.cancelRequestTimer = this.clock.setTimeout(
      () => this.sendNextRequest(),
      REQUEST_INTERVAL_MS,
    );
    this.nextRequestAtMs = this.clock.getTimeMs() + REQUEST_INTERVAL_MS;
    if (!this.isWritePending) void this.writeRequest();
  }

  private async writeRequest(): Promise<void> {
    this.isWritePending = true;
    try {
      const request = HANDSHAKE_REQUESTS[this.requestCount] ?? POLL_REQUEST;
      await this.connection.writeCharacteristic(MCF_REQUEST, request);
      this.requestCount += 1;
    } catch {
      // The same request is written again after REQUEST_INTERVAL_MS.
    } finally {
      this.isWritePending = false;
    }
  }

  private emitReading(bytes: Uint8Array): void {
    const reading = decodeDataFrame(bytes);
    if (!reading) return;
    // A model that does not measure power or resistance sends a constant 0.
    this.hasReportedPower ||= (reading.powerW ?? 0) > 0;
    this.hasReportedResistance ||= (reading.resistance ?? 0) > 0;
    if (!this.hasReportedPower) delete reading.powerW;
    if (!this.hasReportedResistance) delete reading.resistance;
    this.readings.emit(reading);
  }
}
