import type { Language } from '../../domain/preferences';
import type { Sample } from '../../domain/session/types';
import { splitDuration } from '../../utils/durations';
import type { Unsubscribe } from '../../utils/Emitter';
import { M_PER_MILE } from '../../utils/units';
import type { AccountContext } from '../AccountContext';
import type { ConnectionManager } from '../devices/types';
import type { SessionRecorder } from '../session/types';

const SPLITS = {
  metric: { lengthM: 1000, translationKey: 'voice.kilometers' },
  imperial: { lengthM: M_PER_MILE, translationKey: 'voice.miles' },
} as const;

export interface Speech {
  /** Queues `text` behind any utterance in progress. */
  speakText(text: string, language: Language): void;
}

type VoiceCuesOptions = Pick<AccountContext, 'preferences' | 'translate' | 'getProfile'> & {
  recorder: Pick<SessionRecorder, 'store' | 'events'>;
  connectionManager: Pick<ConnectionManager, 'machineEvents'>;
  speech: Speech;
};

/** Announces distance and link changes. Other features pass their own text to `speakCue`. */
export class VoiceCues {
  private readonly subscriptions: Unsubscribe[];
  /** A total can decrease when a counter replaces an estimate, which must not repeat a cue. */
  private maxDistanceM = 0;

  constructor(private readonly options: VoiceCuesOptions) {
    const { recorder, connectionManager, translate } = options;
    this.subscriptions = [
      recorder.events.subscribe((event) => {
        if (event.type === 'opened') this.maxDistanceM = event.session.distanceM;
        if (event.type === 'sampleRecorded') this.announceCompletedSplit(event.sample);
      }),
      connectionManager.machineEvents.subscribe(({ type }) => {
        const isLinkEvent = type === 'disconnected' || type === 'reconnected';
        if (isLinkEvent && recorder.store.getState().live)
          this.speakCue(translate(`voice.${type}`));
      }),
    ];
  }

  /** Speaks the translated `text` if the user has turned voice cues on. */
  speakCue(text: string): void {
    const { areVoiceCuesEnabled, language } = this.options.preferences.getState();
    if (areVoiceCuesEnabled) this.options.speech.speakText(text, language);
  }

  dispose(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private announceCompletedSplit({ t, distanceM = 0 }: Sample): void {
    const { getProfile, translate } = this.options;
    const { lengthM, translationKey } = SPLITS[getProfile().units];
    const splitCount = Math.floor(distanceM / lengthM);
    const announcedSplitCount = Math.floor(this.maxDistanceM / lengthM);
    this.maxDistanceM = Math.max(this.maxDistanceM, distanceM);
    if (splitCount <= announcedSplitCount) return;

    const distance = translate(translationKey, { count: splitCount });
    this.speakCue(translate('voice.split', { distance, duration: this.describeDuration(t + 1) }));
  }

  /** Uses words, because speech engines read "10:05" as a time of day. */
  describeDuration(durationS: number): string {
    const { hours, minutes, seconds } = splitDuration(durationS);
    const parts = [
      { translationKey: 'voice.hours', count: hours },
      { translationKey: 'voice.minutes', count: minutes },
      { translationKey: 'voice.seconds', count: seconds },
    ] as const;
    return parts
      .filter(({ count }) => count > 0)
      .map(({ translationKey, count }) => this.options.translate(translationKey, { count }))
      .join(' ');
  }
}
