import type { TrackingMode } from '../../domain/session/types';
import { advanceTime, pressButton, pressControl, runAction } from './renderApp';

interface NamedDevice {
  advertisement: { name?: string };
}

const MODE_NAMES: Record<TrackingMode, string> = {
  dashboard: 'Dashboard',
  diagram: 'Live Diagram',
  quest: 'Momentum Quest',
};

/** Starts on any tab. */
export async function openConnectMachine(): Promise<void> {
  await pressControl('tab', 'Train');
  await pressButton('Connect machine');
}

/** Starts on any tab. */
export async function openHistory(): Promise<void> {
  await pressControl('tab', 'Train');
  await pressButton('History');
}

/** Presses the row of `device` on Connect Machine or in the strap sheet. */
export function pressDevice({ advertisement: { name = '' } }: NamedDevice): Promise<void> {
  return pressButton(new RegExp(`^${name.replace(/\W/g, '\\$&')},`));
}

/** Starts on any tab and ends on Mode Picker. */
export async function connectMachine(machine: NamedDevice, strap?: NamedDevice): Promise<void> {
  await openConnectMachine();
  if (strap) await pressDevice(strap);
  await pressDevice(machine);
}

/** Works on Mode Picker and on Live Session. */
export function selectMode(mode: TrackingMode): Promise<void> {
  return pressControl('radio', MODE_NAMES[mode]);
}

/** Starts on any tab and ends on Live Session, at the machine's first packet: the timer is 0:00. */
export async function startWorkout(
  machine: NamedDevice,
  { mode = 'dashboard', strap }: { mode?: TrackingMode; strap?: NamedDevice } = {},
): Promise<void> {
  await connectMachine(machine, strap);
  await selectMode(mode);
  await pressButton('Start');
  await advanceTime(1000);
}

/** Faster than `advanceTime`: it renders once, at the end, and no promise settles before that. */
export function recordSeconds(durationS: number): Promise<void> {
  return runAction(() => jest.advanceTimersByTime(durationS * 1000));
}

/** Ends a workout of at least 60 s on Live Session, which opens Session Summary. */
export function endWorkout(): Promise<void> {
  return pressButton('End');
}

/** Returns from Live Session to the tabs. The workout goes on. */
export function leaveLiveSession(): Promise<void> {
  return pressButton('Minimise workout');
}
