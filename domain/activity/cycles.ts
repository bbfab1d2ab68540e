import type { MachineKind } from '../machine';
import type { Session } from '../session/types';

type CycleCounters = Pick<Session, 'strokeCount' | 'strideCount' | 'stepCount'>;

const STEPS_PER_STRIDE = 2;

/** FIT and TCX count cycles: revolutions, strokes or strides. On foot a session counts steps. */
export function getCadencePerCycle(machineKind: MachineKind): number {
  return machineKind === 'bike' || machineKind === 'rower' ? 1 : STEPS_PER_STRIDE;
}

export function getCycleCount({
  strokeCount,
  strideCount,
  stepCount,
}: CycleCounters): number | undefined {
  return (
    strokeCount ??
    strideCount ??
    (stepCount === undefined ? undefined : stepCount / STEPS_PER_STRIDE)
  );
}

/** The inverse of `getCycleCount`. */
export function convertCycleCount(
  cycleCount: number | undefined,
  machineKind: MachineKind,
): CycleCounters {
  if (cycleCount === undefined || machineKind === 'bike') return {};
  if (machineKind === 'rower') return { strokeCount: cycleCount };
  if (machineKind === 'elliptical') return { strideCount: cycleCount };
  return { stepCount: cycleCount * STEPS_PER_STRIDE };
}
