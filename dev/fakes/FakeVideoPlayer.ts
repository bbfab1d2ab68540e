import type { VideoPlayerEvents, VideoPlayerStatus } from 'expo-video';

import type { Player } from '../../services/videos/PlaybackController';
import { Emitter } from '../../utils/Emitter';

type EventName = keyof VideoPlayerEvents;

/** Behaves like expo-video's native player, which throws when it is used after its release. */
export class FakeVideoPlayer implements Player {
  status: VideoPlayerStatus = 'loading';
  playing = false;
  timeUpdateEventInterval = 0;
  private timeS = 0;
  private isReleased = false;
  private readonly events = new Emitter<{ name: EventName; payload: unknown }>();

  constructor(readonly source: string) {}

  get currentTime(): number {
    this.assertNotReleased();
    return this.timeS;
  }

  set currentTime(timeS: number) {
    this.assertNotReleased();
    this.timeS = timeS;
  }

  addListener<Name extends EventName>(
    eventName: Name,
    listener: VideoPlayerEvents[Name],
  ): { remove(): void } {
    const remove = this.events.subscribe(({ name, payload }) => {
      if (name === eventName) (listener as (payload: unknown) => void)(payload);
    });
    return { remove };
  }

  play(): void {
    this.setPlaying(true);
  }

  pause(): void {
    this.setPlaying(false);
  }

  release(): void {
    this.isReleased = true;
  }

  setStatus(status: VideoPlayerStatus): void {
    this.status = status;
    this.events.emit({ name: 'statusChange', payload: { status } });
  }

  reportTime(currentTime: number): void {
    this.currentTime = currentTime;
    if (this.timeUpdateEventInterval > 0)
      this.events.emit({ name: 'timeUpdate', payload: { currentTime } });
  }

  reportEnd(endTimeS: number): void {
    this.currentTime = endTimeS;
    this.events.emit({ name: 'playToEnd', payload: undefined });
    this.setPlaying(false);
  }

  private setPlaying(isPlaying: boolean): void {
    this.assertNotReleased();
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.events.emit({ name: 'playingChange', payload: { isPlaying } });
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error('cannot use a shared object that was already released');
  }
}
