import type { StoreApi } from 'zustand/vanilla';

import type { OverspeedCause } from '../../domain/control/overspeed';
import type { SettingValues } from '../../domain/control/settings';
import type { DeviceSettings } from '../../domain/device';
import type { CommandResult, MachineCommand, MachineSetting } from '../../domain/machine';
import type { Emitter } from '../../utils/Emitter';
import type { AccountContext } from '../AccountContext';
import type { SessionRecorder } from '../session/types';
import type { MachineMonitor } from './MachineMonitor';

export interface ControlState {
  /** True from a start until the data shows a standstill, also while the link is down. */
  isBeltMoving: boolean;
  /** The seconds until "Start belt" sends its command. */
  countdownS?: number;
  /** The value that each stepper shows, which includes a command that is queued or in flight. */
  settingValues: SettingValues;
  /** The last target that the machine accepted or reported for each setting. */
  confirmedTargets: SettingValues;
  isProgramSpeedEnabled: boolean;
  /** The speed of the last manual slow-down, which the program does not exceed. */
  programSpeedCapKmh?: number;
  /** The origin of the last requested speed, if the user's speed limit applied to it. */
  speedLimitCause?: 'stepper' | 'program' | 'beltStart';
  /** True from a stop that the machine did not confirm until the belt stands still. */
  isStopUnconfirmed: boolean;
  overspeedCause?: OverspeedCause;
}

/** `speedUnavailable` is a tap on the speed stepper while the belt is not known to run. */
export type ControlAlert = 'commandRejected' | 'stopUnconfirmed' | 'overspeed' | 'speedUnavailable';

/** A change by a stepper or at the console. */
export interface ManualChange {
  setting: MachineSetting;
  value: number;
  isDecrease: boolean;
}

/** What `MachineController` shares with its parts. */
export interface ControlContext extends Pick<AccountContext, 'clock' | 'preferences'> {
  store: StoreApi<ControlState>;
  alerts: Emitter<ControlAlert>;
  monitor: MachineMonitor;
  recorder: Pick<SessionRecorder, 'pauseSession' | 'resumeSession'>;
  sendCommand: (command: MachineCommand) => Promise<CommandResult>;
  /** Changes the settings of the connected machine at once, and stores them in the background. */
  updateDevice: (changes: Partial<DeviceSettings>) => void;
}
