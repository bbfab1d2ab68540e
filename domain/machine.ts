export const MACHINE_KINDS = [
  'treadmill',
  'bike',
  'rower',
  'elliptical',
  'stepClimber',
  'stairClimber',
] as const;

export type MachineKind = (typeof MACHINE_KINDS)[number];

/** The fields of one packet. A field that the packet does not report is left out. */
export interface MachineReading {
  speedKmh?: number;
  /** rpm, strokes/min or steps/min, by machine kind. */
  cadence?: number;
  powerW?: number;
  inclinePct?: number;
  resistance?: number;
  hr?: number;
  paceSPer500m?: number;
  elapsedS?: number;
  // The remaining fields are the console's counters, which may start above 0, reset or wrap.
  distanceM?: number;
  kcal?: number;
  strokeCount?: number;
  strideCount?: number;
  stepCount?: number;
  floorCount?: number;
}

export interface ValueRange {
  min: number;
  max: number;
  step: number;
}

export type MachineSetting = 'speedKmh' | 'inclinePct' | 'resistance' | 'powerW';

export interface MachineCapabilities {
  /** True when the machine has a control point, so that it can be started and stopped. */
  supportsControl: boolean;
  /** True when the machine's own services show a belt, whatever kind the user chose. */
  hasBelt: boolean;
  /** The settings that accept a target. Each has an entry in `ranges`. */
  controllableSettings: readonly MachineSetting[];
  /** The ranges as the machine reports them, also for settings that accept no target. */
  ranges: Partial<Record<MachineSetting, ValueRange>>;
}

export const READ_ONLY_CAPABILITIES: MachineCapabilities = {
  supportsControl: false,
  hasBelt: false,
  controllableSettings: [],
  ranges: {},
};

export type MachineCommand =
  | { type: 'start' }
  | { type: 'stop' }
  | { type: 'pause' }
  | { type: 'setTarget'; setting: MachineSetting; value: number };

/** `timeout` is an unknown result: some machines apply a command and never answer it. */
export type CommandResult = 'accepted' | 'rejected' | 'timeout';

export type MachineEvent =
  | { type: 'started' }
  | { type: 'stopped' }
  | { type: 'paused' }
  | { type: 'safetyKeyRemoved' }
  | { type: 'reset' }
  | { type: 'controlLost' }
  | { type: 'targetChanged'; setting: MachineSetting; value: number }
  | { type: 'disconnected' };
