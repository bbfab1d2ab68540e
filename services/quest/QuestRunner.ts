import { createStore } from 'zustand/vanilla';

import { getSettingRanges, hasBelt } from '../../domain/control/availability';
import type { Baselines } from '../../domain/quest/baselines';
import { advanceQuest, type QuestProgress } from '../../domain/quest/progress';
import { countRivalsBeaten, getRivalId } from '../../domain/quest/rivals';
import type { TargetSettings } from '../../domain/quest/targets';
import type { Sample, Session } from '../../domain/session/types';
import type { Unsubscribe } from '../../utils/Emitter';
import type { AccountContext } from '../AccountContext';
import type { ConnectionManager } from '../devices/types';
import type { Haptics } from '../feedback';
import type { RecorderEvent, SessionRecorder } from '../session/types';
import type { VoiceCues } from '../voice/VoiceCues';
import { BaselineCache, type BaselineCacheOptions } from './BaselineCache';

type QuestRunnerOptions = BaselineCacheOptions &
  Pick<AccountContext, 'preferences' | 'translate'> & {
    recorder: Pick<SessionRecorder, 'store' | 'events' | 'setQuestResult'>;
    connectionManager: Pick<ConnectionManager, 'store'>;
    haptics: Haptics;
    voiceCues: Pick<VoiceCues, 'speakCue'>;
  };

export interface Quest {
  progress: QuestProgress;
  settings: TargetSettings;
  /** The session's `durationS` when the previous rival was beaten. */
  lastVictoryAtS?: number;
}

/** Scores each second that is recorded in Momentum Quest mode, whether or not a screen shows it. */
export class QuestRunner {
  /** `quest` is absent without an open session, and until its baselines have loaded. */
  readonly store = createStore<{ quest?: Quest }>(() => ({}));
  private readonly baselineCache: BaselineCache;
  private readonly unsubscribe: Unsubscribe;
  /** Holds the samples that are recorded while the baselines load. */
  private pendingSamples: Sample[] = [];

  constructor(private readonly options: QuestRunnerOptions) {
    this.baselineCache = new BaselineCache(options);
    this.unsubscribe = options.recorder.events.subscribe((event) => this.handleEvent(event));
  }

  dispose(): void {
    this.unsubscribe();
    this.baselineCache.dispose();
    this.clearQuest();
  }

  private handleEvent(event: RecorderEvent): void {
    if (event.type === 'opened') void this.startQuest(event.session, event.isContinued);
    if (event.type === 'sampleRecorded') this.handleSample(event.sample);
    if (event.type === 'closed') this.clearQuest();
  }

  private async startQuest(session: Session, isContinued: boolean): Promise<void> {
    const baselines = await this.baselineCache.loadBaselines(session, isContinued);
    if (this.options.recorder.store.getState().live?.session.id !== session.id) return;

    let quest: Quest = {
      progress: { xp: session.xp },
      settings: this.getTargetSettings(session, baselines),
    };
    for (const sample of this.pendingSamples) quest = this.scoreSample(quest, sample);
    this.pendingSamples = [];
    this.publishQuest(quest);
  }

  private handleSample(sample: Sample): void {
    const { live } = this.options.recorder.store.getState();
    if (live?.mode !== 'quest') return;
    const { quest } = this.store.getState();
    if (quest === undefined) {
      this.pendingSamples.push(sample);
      return;
    }
    // The speed limit and the unit of the machine's range can change during a session.
    const settings = this.getTargetSettings(live.session, quest.settings.baselines);
    this.publishQuest(this.scoreSample({ ...quest, settings }, sample));
  }

  /** Returns the quest after `sample`, and signals a beaten rival or a new target metric. */
  private scoreSample(quest: Quest, sample: Sample): Quest {
    const progress = advanceQuest(quest.progress, sample, quest.settings);
    const rivalsBeaten = countRivalsBeaten(progress.xp);
    if (rivalsBeaten > countRivalsBeaten(quest.progress.xp)) {
      this.announceVictory(rivalsBeaten);
      return { ...quest, progress, lastVictoryAtS: sample.t + 1 };
    }
    const previousTurn = quest.progress.turn;
    if (previousTurn && previousTurn.metric !== progress.turn?.metric) {
      this.options.haptics.playHaptic('change');
    }
    return { ...quest, progress };
  }

  private publishQuest(quest: Quest): void {
    const { xp } = quest.progress;
    const { recorder } = this.options;
    this.store.setState({ quest });
    if (xp !== recorder.store.getState().live?.session.xp) {
      recorder.setQuestResult({ xp, rivalsBeaten: countRivalsBeaten(xp) });
    }
  }

  private clearQuest(): void {
    this.pendingSamples = [];
    this.store.setState({ quest: undefined });
  }

  private announceVictory(level: number): void {
    const { haptics, translate, voiceCues } = this.options;
    haptics.playHaptic('success');
    voiceCues.speakCue(
      translate('quest.victory.cue', {
        name: translate(`quest.rivals.${getRivalId(level)}.name`),
        nextName: translate(`quest.rivals.${getRivalId(level + 1)}.name`),
        nextLevel: level + 1,
      }),
    );
  }

  private getTargetSettings(session: Session, baselines: Baselines): TargetSettings {
    const { machine } = this.options.connectionManager.store.getState();
    const { speedLimitKmh } = this.options.preferences.getState();
    const isTreadmill =
      session.machineKind === 'treadmill' || (machine !== undefined && hasBelt(machine));
    const speedRangeKmh = machine && getSettingRanges(machine).speedKmh;
    return {
      baselines,
      maxHr: session.profileMaxHr,
      beltLimits: isTreadmill ? { speedLimitKmh, speedRangeKmh } : undefined,
    };
  }
}
