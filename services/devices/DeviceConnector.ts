import type { BleConnection, BleTransport } from '../../bluetooth/BleTransport';
import { type CancelTimer, type Clock, TimeoutError } from '../../utils/clock';
import { TaskQueue } from '../../utils/TaskQueue';

const CONNECT_TIMEOUT_MS = 15_000;
const RECONNECT_INTERVAL_MS = 5000;

export type StopReconnecting = () => void;

interface ClosableLink {
  closeConnection(): Promise<void>;
}

interface LinkRequest<Link extends ClosableLink, Result> {
  deviceId: string;
  openLink: (connection: BleConnection) => Promise<Link>;
  /** Owns the link unless it throws. It is not called for a cancelled attempt or a lost link. */
  attachLink: (link: Link) => Result;
}

/** Runs connection attempts, one at a time per device, because overlapping ones fail on Android. */
export class DeviceConnector {
  private readonly queues = new Map<string, TaskQueue>();
  private readonly deviceIdsByAttempt = new Map<AbortController, string>();
  private isDisposed = false;

  constructor(private readonly options: { clock: Clock; bleTransport: BleTransport }) {}

  /** Makes one attempt, in place of any attempt that is in progress for the device. */
  connectOnce<Link extends ClosableLink, Result>(
    request: LinkRequest<Link, Result>,
  ): Promise<Result> {
    for (const [attempt, deviceId] of this.deviceIdsByAttempt) {
      if (deviceId === request.deviceId) attempt.abort();
    }
    return this.queueAttempt(request, new AbortController(), CONNECT_TIMEOUT_MS);
  }

  /**
   * Starts an attempt every 5 s, cycling through `requests`, until one succeeds. Where the system
   * keeps a connection pending, an attempt waits for its device without a timeout.
   */
  startReconnecting<Link extends ClosableLink>(
    requests: readonly LinkRequest<Link, void>[],
  ): StopReconnecting {
    const { clock, bleTransport } = this.options;
    const timeoutMs = bleTransport.supportsPendingConnection ? undefined : RECONNECT_INTERVAL_MS;
    let isStopped = false;
    let attempt: AbortController | undefined;
    let cancelInterval: CancelTimer | undefined;

    const stopReconnecting = (): void => {
      isStopped = true;
      cancelInterval?.();
      attempt?.abort();
    };
    const startAttempt = (attemptIndex: number): void => {
      const request = requests[attemptIndex % requests.length];
      if (isStopped || !request) return;
      const interval = new Promise<void>((resolve) => {
        cancelInterval = clock.setTimeout(resolve, RECONNECT_INTERVAL_MS);
      });
      attempt = new AbortController();
      this.queueAttempt(request, attempt, timeoutMs).then(stopReconnecting, () => {
        void interval.then(() => startAttempt(attemptIndex + 1));
      });
    };
    startAttempt(0);
    return stopReconnecting;
  }

  dispose(): void {
    this.isDisposed = true;
    for (const attempt of this.deviceIdsByAttempt.keys()) attempt.abort();
  }

  private queueAttempt<Link extends ClosableLink, Result>(
    { deviceId, openLink, attachLink }: LinkRequest<Link, Result>,
    attempt: AbortController,
    radioTimeoutMs: number | undefined,
  ): Promise<Result> {
    const queue = this.queues.get(deviceId) ?? new TaskQueue();
    this.queues.set(deviceId, queue);
    this.deviceIdsByAttempt.set(attempt, deviceId);
    if (this.isDisposed) attempt.abort();

    return queue.runTask(async () => {
      let connection: BleConnection | undefined;
      let link: Link | undefined;
      try {
        assertNotAborted(attempt);
        connection = await this.openConnection(deviceId, attempt, radioTimeoutMs);
        assertNotAborted(attempt);
        const unsubscribe = connection.subscribeToDisconnect(() => attempt.abort());
        link = await openLink(connection).catch((error: unknown) => {
          // After a link loss, the setup's own error names the wrong cause.
          assertNotAborted(attempt);
          throw error;
        });
        unsubscribe();
        assertNotAborted(attempt);
        return attachLink(link);
      } catch (error) {
        await (link ?? connection)?.closeConnection();
        throw error;
      } finally {
        this.deviceIdsByAttempt.delete(attempt);
      }
    });
  }

  private async openConnection(
    deviceId: string,
    attempt: AbortController,
    radioTimeoutMs: number | undefined,
  ): Promise<BleConnection> {
    const { clock, bleTransport } = this.options;
    let timeoutError: TimeoutError | undefined;
    let cancelTimeout: CancelTimer | undefined;
    const restartTimeout = (timeoutMs: number): void => {
      cancelTimeout?.();
      cancelTimeout = clock.setTimeout(() => {
        timeoutError = new TimeoutError(timeoutMs);
        attempt.abort();
      }, timeoutMs);
    };

    if (radioTimeoutMs !== undefined) restartTimeout(radioTimeoutMs);
    try {
      return await bleTransport.connectDevice(deviceId, attempt.signal, () => {
        // Service discovery can take longer than the reconnect interval.
        if (radioTimeoutMs !== CONNECT_TIMEOUT_MS) restartTimeout(CONNECT_TIMEOUT_MS);
      });
    } catch (error) {
      throw timeoutError ?? error;
    } finally {
      cancelTimeout?.();
    }
  }
}

function assertNotAborted(attempt: AbortController): void {
  if (attempt.signal.aborted) throw new Error('connection attempt was aborted');
}
