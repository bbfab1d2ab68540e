import type { VideoPlayer } from 'expo-video';

const TIME_UPDATE_INTERVAL_S = 1;
const SAVE_INTERVAL_S = 10;

export type Player = Pick<
  VideoPlayer,
  'status' | 'currentTime' | 'timeUpdateEventInterval' | 'play' | 'pause' | 'addListener'
>;

interface PlaybackControllerOptions {
  player: Player;
  startPositionS: number;
  durationS: number;
  savePosition: (positionS: number) => void;
}

/** Starts one player at the saved position, and saves its position from then on. */
export class PlaybackController {
  private readonly subscriptions: { remove(): void }[];
  private hasStarted = false;
  private shouldAutoplay = true;
  private lastPlayerTimeS = 0;
  private positionS: number;
  private savedPositionS: number;

  constructor(private readonly options: PlaybackControllerOptions) {
    const { player, startPositionS } = options;
    this.positionS = startPositionS;
    this.savedPositionS = startPositionS;
    this.subscriptions = [
      player.addListener('statusChange', ({ status }) => {
        if (status === 'readyToPlay') this.startPlayback();
      }),
      player.addListener('timeUpdate', ({ currentTime }) => {
        this.updatePosition(currentTime);
        if (Math.abs(this.positionS - this.savedPositionS) >= SAVE_INTERVAL_S) this.savePosition();
      }),
      player.addListener('playingChange', ({ isPlaying }) => {
        if (!isPlaying) this.savePlayerTime();
      }),
      player.addListener('playToEnd', () => this.saveEndPosition()),
    ];
    if (player.status === 'readyToPlay') this.startPlayback();
  }

  /** A video that is still loading then stays paused when it becomes ready. */
  pausePlayback(): void {
    this.shouldAutoplay = false;
    this.options.player.pause();
    this.savePlayerTime();
  }

  /** Uses the last reported position, because a released native player throws on any access. */
  dispose(): void {
    for (const subscription of this.subscriptions) subscription.remove();
    this.savePosition();
  }

  /** The status also returns to `readyToPlay` after each seek and each buffering pause. */
  private startPlayback(): void {
    if (this.hasStarted) return;
    this.hasStarted = true;
    const { player, startPositionS } = this.options;
    player.currentTime = startPositionS;
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
    if (this.shouldAutoplay) player.play();
  }

  private updatePosition(currentTimeS: number): void {
    const playerTimeS = Math.floor(currentTimeS);
    // A player reports 0 until its first seek completes, which must not erase the saved position.
    if (playerTimeS > 0 && playerTimeS !== this.lastPlayerTimeS) {
      this.lastPlayerTimeS = playerTimeS;
      this.positionS = Math.min(playerTimeS, this.options.durationS);
    }
  }

  private savePlayerTime(): void {
    this.updatePosition(this.options.player.currentTime);
    this.savePosition();
  }

  /** The file may be shorter than the catalog's `durationS`. */
  private saveEndPosition(): void {
    this.lastPlayerTimeS = Math.floor(this.options.player.currentTime);
    this.positionS = this.options.durationS;
    this.savePosition();
  }

  private savePosition(): void {
    if (this.positionS === this.savedPositionS) return;
    this.savedPositionS = this.positionS;
    this.options.savePosition(this.positionS);
  }
}
