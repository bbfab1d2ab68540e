import type { Subscribable, Unsubscribe } from '../../utils/Emitter';
import type { AccountContext } from '../AccountContext';
import type { Haptics } from '../feedback';
import type { VoiceCues } from '../voice/VoiceCues';
import { getSegmentTitle, listVisibleTargets, type SettingTarget } from './segmentPresentation';
import type { CurrentSegment, ProgramEvent } from './types';

/** Cues are queued, so full descriptions of shorter segments would fall behind the program. */
const MIN_DESCRIBED_DURATION_S = 10;

type ProgramAnnouncerOptions = Pick<AccountContext, 'translate' | 'getFormatter'> & {
  programRunner: { events: Subscribable<ProgramEvent> };
  voiceCues: Pick<VoiceCues, 'speakCue' | 'describeDuration'>;
  haptics: Haptics;
};

/** Signals each segment and the end of a program. It does not depend on a screen. */
export class ProgramAnnouncer {
  private readonly unsubscribe: Unsubscribe;

  constructor(private readonly options: ProgramAnnouncerOptions) {
    this.unsubscribe = options.programRunner.events.subscribe((event) => this.announceEvent(event));
  }

  dispose(): void {
    this.unsubscribe();
  }

  private announceEvent(event: ProgramEvent): void {
    const { haptics, voiceCues, translate } = this.options;
    if (event.type === 'finished') {
      haptics.playHaptic('success');
      voiceCues.speakCue(translate('programs.live.finished'));
    } else {
      haptics.playHaptic('change');
      voiceCues.speakCue(this.describeSegment(event.current));
    }
  }

  private describeSegment(current: CurrentSegment): string {
    const { voiceCues, translate } = this.options;
    const title = getSegmentTitle(translate, current.segment);
    if (current.remainingS < MIN_DESCRIBED_DURATION_S) return title;

    const introduction = translate('programs.voice.segment', {
      title,
      duration: voiceCues.describeDuration(current.remainingS),
    });
    const sentences = listVisibleTargets(current).map((target) => this.describeTarget(target));
    return [introduction, ...sentences].join(' ');
  }

  private describeTarget({ setting, value }: SettingTarget): string {
    const formatter = this.options.getFormatter();
    return this.options.translate(`programs.voice.${setting}`, {
      value:
        setting === 'speedKmh'
          ? formatter.formatSpeed(value).value
          : formatter.formatNumber(value, 0, setting === 'powerW' ? 0 : 1),
    });
  }
}
