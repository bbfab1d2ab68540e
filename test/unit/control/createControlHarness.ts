import path from 'node:path';

import type { DeviceSettings } from '../../../domain/device';
import { MACHINE_KINDS, type MachineKind, type MachineSetting } from '../../../domain/machine';
import type { Program, Segment } from '../../../domain/programs/types';
import { createControlServices } from '../../../services/control/createControlServices';
import type { ControlAlert } from '../../../services/control/types';
import type { MachineOptions } from '../../simulator/ftms/machineConfig';
import type { SimulatedMachine } from '../../simulator/SimulatedMachine';
import { advanceSeconds } from '../../support/advanceSeconds';
import {
  createTrainingHarness,
  type TrainingHarnessOptions,
} from '../../support/createTrainingHarness';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';

interface ControlHarnessOptions extends TrainingHarnessOptions {
  /** The segments of the session's program. */
  segments?: readonly Segment[];
}

export interface WorkoutOptions extends ControlHarnessOptions {
  machine?: MachineOptions;
  device?: Partial<DeviceSettings>;
}

export const UNCALIBRATED = { calibrationState: 'uncalibrated' } as const;

/** Lists the values that `machine` has received for `setting`, as they were written. */
export function listTargets(machine: SimulatedMachine, setting: MachineSetting): number[] {
  return machine.commands.flatMap((command) =>
    command.type === 'setTarget' && command.setting === setting ? command.value : [],
  );
}

export function listCommandTypes(machine: SimulatedMachine): string[] {
  return machine.commands.map(({ type }) => type).filter((type) => type !== 'requestControl');
}

async function createControlHarness({ segments = [], ...options }: ControlHarnessOptions) {
  const harness = await createTrainingHarness(options);
  const program: Program = {
    id: 'program',
    name: 'Intervals',
    machineKinds: MACHINE_KINDS,
    blocks: [{ repeatCount: 1, segments }],
  };
  const services = createControlServices({
    ...harness,
    programLibrary: { getProgram: async (id) => (id === program.id ? program : undefined) },
  });
  const alerts: ControlAlert[] = [];
  services.machineController.alerts.subscribe((alert) => alerts.push(alert));

  return {
    ...harness,
    ...services,
    program,
    alerts,
    getControlState: () => services.machineController.store.getState(),
    getDevice: () => harness.connectionManager.store.getState().machine?.device,
    async dispose(): Promise<void> {
      services.dispose();
      await harness.dispose();
    },
  };
}

/** Returns at the machine's first packet. A treadmill is calibrated and stands still. */
export async function startWorkout(kind: MachineKind, options: WorkoutOptions = {}) {
  const harness = await createControlHarness(options);
  const machine = await harness.connectMachine(kind, options.machine);
  await harness.connectionManager.updateDevice(machine.id, {
    calibrationState: 'calibrated',
    ...options.device,
  });
  harness.recorder.startSession({
    mode: 'dashboard',
    programId: options.segments && harness.program.id,
  });
  await advanceSeconds(1);
  return { ...harness, machine };
}

export type Workout = Awaited<ReturnType<typeof startWorkout>>;

/** Returns 3 s into a session on a belt that runs steadily at `speedKmh`. */
export async function startRun(speedKmh: number, options: WorkoutOptions = {}): Promise<Workout> {
  const workout = await startWorkout('treadmill', options);
  workout.machine.setMetrics({ speedKmh });
  await advanceSeconds(3);
  return workout;
}

export function createDatabasePath(): string {
  return path.join(createTemporaryDirectory(), 'account.db');
}

/** Ends the process of `workout`, and continues its session in a new one with the same `options`. */
export async function continueAfterRelaunch(
  workout: Workout,
  options: WorkoutOptions,
): Promise<Workout> {
  await workout.dispose();
  const harness = await createControlHarness({ ...options, transport: workout.transport });
  await harness.recorder.recoverUnfinishedSession();
  await harness.recorder.continueSession();
  return { ...harness, machine: workout.machine };
}

/** Presses a console key on a machine that sends no status for it. */
export function runWithoutStatus(machine: SimulatedMachine, pressKey: () => void): void {
  const sendNotification = jest.spyOn(machine, 'sendNotification').mockReturnValue();
  pressKey();
  sendNotification.mockRestore();
}
