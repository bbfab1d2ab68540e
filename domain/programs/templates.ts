import { MACHINE_KINDS, type MachineKind } from '../machine';
import type { ProgramBlock, Segment } from './types';

export type TemplateId =
  'hills' | 'sprints' | 'climbs' | 'intervals' | 'endurance' | 'sweetSpot' | 'overUnders';

interface Template {
  id: TemplateId;
  machineKinds: readonly MachineKind[];
  /** The blocks of each length. A segment holds the targets of every machine kind. */
  lengths: readonly (readonly ProgramBlock[])[];
}

const POWER_MACHINE_KINDS: readonly MachineKind[] = ['bike', 'rower'];

// No speed exceeds the default speed limit, and a steep incline comes at a walking speed.
export const WARM_UP: Segment = {
  role: 'warmUp',
  durationS: 300,
  speedKmh: { from: 3.5, to: 5.5 },
  inclinePct: 0,
  resistancePct: { from: 10, to: 25 },
};
export const COOL_DOWN: Segment = {
  role: 'coolDown',
  durationS: 180,
  speedKmh: { from: 5, to: 3 },
  inclinePct: 0,
  resistancePct: { from: 20, to: 5 },
};
const POWER_WARM_UP: Segment = {
  role: 'warmUp',
  durationS: 360,
  thresholdPowerPct: { from: 40, to: 65 },
};
const POWER_COOL_DOWN: Segment = {
  role: 'coolDown',
  durationS: 240,
  thresholdPowerPct: { from: 55, to: 35 },
};

export function createWork(
  durationS: number,
  targets: Omit<Segment, 'role' | 'durationS'>,
): Segment {
  return { role: 'work', durationS, ...targets };
}

export function createRecovery(durationS: number): Segment {
  return { role: 'recovery', durationS, speedKmh: 5, inclinePct: 1, resistancePct: 20 };
}

function createPowerRecovery(durationS: number): Segment {
  return { role: 'recovery', durationS, thresholdPowerPct: 50 };
}

const HILL = [
  createWork(90, { speedKmh: 5.5, inclinePct: 3, resistancePct: 35 }),
  createWork(90, { speedKmh: 5.5, inclinePct: 6, resistancePct: 50 }),
  createWork(90, { speedKmh: 5.5, inclinePct: 4, resistancePct: 40 }),
  createRecovery(90),
];
const SPRINT = [
  createWork(30, { speedKmh: 12, inclinePct: 1, resistancePct: 60 }),
  createRecovery(90),
];
const CLIMB = [
  createWork(150, { speedKmh: 5.2, inclinePct: 4, resistancePct: 40 }),
  createWork(150, { speedKmh: 5, inclinePct: 6, resistancePct: 50 }),
  createWork(150, { speedKmh: 4.8, inclinePct: 8, resistancePct: 60 }),
  createWork(120, { speedKmh: 4.6, inclinePct: 10, resistancePct: 70 }),
  createRecovery(150),
];
const INTERVAL = [
  createWork(120, { speedKmh: 10, inclinePct: 2, resistancePct: 60 }),
  createRecovery(120),
];
const ENDURANCE_WAVE = [
  createWork(420, { thresholdPowerPct: 65 }),
  createWork(180, { thresholdPowerPct: 75 }),
];
const SWEET_SPOT = [createWork(480, { thresholdPowerPct: 90 }), createPowerRecovery(120)];
const UNDER = createWork(120, { thresholdPowerPct: 90 });
const OVER = createWork(60, { thresholdPowerPct: 108 });
const OVER_UNDER = [UNDER, OVER, UNDER, OVER, createPowerRecovery(240)];

/** Precedes and follows the main block of a 40-minute program. */
const STEADY = createWork(240, { speedKmh: 5.5, inclinePct: 2, resistancePct: 30 });

export function createBlock(repeatCount: number, segments: readonly Segment[]): ProgramBlock {
  return { repeatCount, segments };
}

/** Lasts 20 and 40 minutes if `repeatCount` runs of `segments` take 12. */
function createTemplate(
  id: TemplateId,
  repeatCount: number,
  segments: readonly Segment[],
): Template {
  const warmUp = createBlock(1, [WARM_UP]);
  const steady = createBlock(1, [STEADY]);
  const coolDown = createBlock(1, [COOL_DOWN]);
  const lengths = [
    [warmUp, createBlock(repeatCount, segments), coolDown],
    [warmUp, steady, createBlock(2 * repeatCount, segments), steady, coolDown],
  ];
  return { id, machineKinds: MACHINE_KINDS, lengths };
}

function createPowerTemplate(
  id: TemplateId,
  repeatCounts: readonly number[],
  segments: readonly Segment[],
): Template {
  const lengths = repeatCounts.map((repeatCount) => [
    createBlock(1, [POWER_WARM_UP]),
    createBlock(repeatCount, segments),
    createBlock(1, [POWER_COOL_DOWN]),
  ]);
  return { id, machineKinds: POWER_MACHINE_KINDS, lengths };
}

export const TEMPLATES: readonly Template[] = [
  createTemplate('hills', 2, HILL),
  createTemplate('sprints', 6, SPRINT),
  createTemplate('climbs', 1, CLIMB),
  createTemplate('intervals', 3, INTERVAL),
  createPowerTemplate('endurance', [2, 5], ENDURANCE_WAVE),
  createPowerTemplate('sweetSpot', [2, 4], SWEET_SPOT),
  createPowerTemplate('overUnders', [2, 4], OVER_UNDER),
];
