import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '../../api/errors';
import type { BackendClient } from '../../api/httpClient';
import { putVideoProgress } from '../../api/videosApi';
import type { Clock } from '../../utils/clock';
import { Timer } from '../../utils/Timer';
import type { AccountStorage } from '../account/AccountStorage';

const STORAGE_KEY = 'unsentVideoPositions';
const RETRY_DELAY_MS = 60_000;

const videoPositionSchema = z.object({
  videoId: z.string(),
  positionS: z.int(),
  updatedAtMs: z.number(),
});
type VideoPosition = z.infer<typeof videoPositionSchema>;

interface VideoProgressQueueOptions {
  clock: Clock;
  accountStorage: AccountStorage;
  backendClient: BackendClient;
}

/** Keeps the latest playback position of each video on the phone until the server has it. */
export class VideoProgressQueue {
  /** The positions saved on this phone, sent or not, by video id. */
  readonly store = createStore<{ positions: ReadonlyMap<string, VideoPosition> }>(() => ({
    positions: new Map(),
  }));
  private readonly unsentPositions = new Map<string, VideoPosition>();
  private readonly retryTimer: Timer;
  private pendingFlush?: Promise<void>;
  private isDisposed = false;

  constructor(private readonly options: VideoProgressQueueOptions) {
    this.retryTimer = new Timer(options.clock);
  }

  async loadQueue(): Promise<void> {
    const positions = await this.options.accountStorage.readValue(
      STORAGE_KEY,
      z.array(videoPositionSchema),
    );
    for (const position of positions ?? []) this.unsentPositions.set(position.videoId, position);
    this.store.setState({ positions: new Map(this.unsentPositions) });
  }

  /** Never rejects. */
  async savePosition(videoId: string, positionS: number): Promise<void> {
    const { positions } = this.store.getState();
    // The server ignores an older timestamp, so it must rise even if the clock steps backward.
    const previousUpdateMs = positions.get(videoId)?.updatedAtMs ?? 0;
    const updatedAtMs = Math.max(this.options.clock.getTimeMs(), previousUpdateMs + 1);
    const position = { videoId, positionS, updatedAtMs };

    this.unsentPositions.set(videoId, position);
    this.store.setState({ positions: new Map(positions).set(videoId, position) });
    await this.persistQueue();
    await this.flushQueue();
  }

  /** Never rejects: a failure schedules a retry. Concurrent calls share one run. */
  flushQueue(): Promise<void> {
    this.retryTimer.clearTimeout();
    this.pendingFlush ??= this.sendUnsentPositions()
      .catch(() => this.retryTimer.setTimeout(() => void this.flushQueue(), RETRY_DELAY_MS))
      .finally(() => {
        this.pendingFlush = undefined;
      });
    return this.pendingFlush;
  }

  dispose(): void {
    this.isDisposed = true;
    this.retryTimer.dispose();
  }

  private async sendUnsentPositions(): Promise<void> {
    while (!this.isDisposed) {
      const [position] = this.unsentPositions.values();
      if (!position) return;
      await this.sendPosition(position);
      // A save during the request replaced the entry, which the next iteration sends.
      if (this.unsentPositions.get(position.videoId) === position) {
        this.unsentPositions.delete(position.videoId);
        await this.persistQueue();
      }
    }
  }

  private async sendPosition({ videoId, positionS, updatedAtMs }: VideoPosition): Promise<void> {
    const updatedAt = new Date(updatedAtMs).toISOString();
    try {
      await putVideoProgress(this.options.backendClient, videoId, { positionS, updatedAt });
    } catch (error) {
      // A position that the server can never accept is dropped, or it would block the queue.
      if (!hasErrorCode(error, 'notFound') && !hasErrorCode(error, 'invalidRequest')) throw error;
    }
  }

  /** With full storage the queue is still sent from memory. */
  private persistQueue(): Promise<void> {
    return this.options.accountStorage
      .writeValue(STORAGE_KEY, [...this.unsentPositions.values()])
      .catch(() => undefined);
  }
}
