import { screen } from '@testing-library/react-native';

import type { MachineKind } from '../../domain/machine';
import type { Segment } from '../../domain/programs/types';
import type { MachineOptions } from '../simulator/ftms/machineConfig';
import { buildProgram } from '../support/buildProgram';
import { openPrograms, selectProgram } from '../support/programActions';
import { advanceTime, pressButton, pressControl, renderApp, runAction } from '../support/renderApp';
import { connectMachine, leaveLiveSession, pressDevice } from '../support/trainingActions';

const RIDE: Segment[] = [
  { role: 'warmUp', durationS: 20, resistancePct: 0 },
  { role: 'work', durationS: 40, powerW: 200 },
];
const RUN: Segment[] = [
  { role: 'warmUp', durationS: 20, speedKmh: 5, inclinePct: 1 },
  { role: 'work', durationS: 40, speedKmh: 8, inclinePct: 4 },
];

async function startProgram(kind: MachineKind, segments: Segment[], options?: MachineOptions) {
  const app = await renderApp();
  await app.accountServices.programLibrary.saveProgram(
    buildProgram({ machineKinds: [kind], segments }),
  );
  const machine = app.phone.bleTransport.addMachine(kind, options);
  await connectMachine(machine);
  await selectProgram('Tempo, 1 min');
  await pressButton('Start');
  if (kind === 'treadmill') machine.setMetrics({ speedKmh: 3 });
  await advanceTime(1000);
  return { ...app, machine };
}

async function connectWithProgram(filterLabel: string, programLabel: string, kind: MachineKind) {
  const app = await renderApp();
  const machine = app.phone.bleTransport.addMachine(kind);
  await openPrograms();
  await pressControl('radio', filterLabel);
  await pressButton(programLabel);
  await pressButton('Use this program');
  await pressDevice(machine);
  return () => app.accountServices.recorder.store.getState().live?.session.programId;
}

describe('a program chosen on Programs', () => {
  test.each(['bike', 'treadmill'] as const)(
    'starts in its version for the connected %s',
    async (kind) => {
      const getProgramId = await connectWithProgram('Bike', 'Sprints, 40 min', kind);
      expect(screen.getByLabelText('Program: Sprints, 40 min')).toBeOnTheScreen();
      await pressButton('Start');
      expect(getProgramId()).toBe(`sprints-40-${kind}`);
    },
  );

  test('is dropped with a note on a machine that it does not suit', async () => {
    const getProgramId = await connectWithProgram('Bike', 'Sweet spot, 30 min', 'treadmill');
    expect(screen.getByText('The program you chose is for another machine.')).toBeOnTheScreen();
    await pressButton('Start');
    expect(getProgramId()).toBeUndefined();
  });

  test('asks for a missing threshold power', async () => {
    await connectWithProgram('Bike', 'Sweet spot, 30 min', 'bike');
    expect(screen.getByText('Add your threshold power')).toBeOnTheScreen();
  });

  test('can be removed in Mode Picker', async () => {
    const getProgramId = await connectWithProgram('Bike', 'Sprints, 40 min', 'bike');
    await pressButton('Program: Sprints, 40 min');
    await pressButton('No program');
    await pressButton('Start');
    expect(getProgramId()).toBeUndefined();
  });

  test('cannot start during a workout', async () => {
    await startProgram('bike', RIDE);
    await leaveLiveSession();
    await openPrograms();
    await pressButton('Sprints, 20 min');
    expect(screen.getByText('End your current workout to start a program.')).toBeOnTheScreen();
  });
});

describe('a program on a bike', () => {
  test('shows the segment, its time left and the next one', async () => {
    await startProgram('bike', RIDE);
    await advanceTime(5000);
    expect(screen.getByText('Warm-up')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time left in segment: 0:15')).toBeOnTheScreen();
    expect(screen.getByText('Next: Hard 0:40 · 200 W')).toBeOnTheScreen();
  });

  test('holds a manual change until the next segment sets its power', async () => {
    const { machine } = await startProgram('bike', RIDE);
    await pressButton('Increase Resistance');
    await advanceTime(15_000);
    expect(machine.getTarget('resistance')).toBe(2);
    expect(screen.getByLabelText('Resistance · manual: 2')).toBeOnTheScreen();
    await advanceTime(6000);
    expect(machine.getTarget('powerW')).toBe(200);
    expect(screen.getByLabelText('Power · auto: 200 W')).toBeOnTheScreen();
  });

  test('shows the target to follow without a control point', async () => {
    await startProgram('bike', RIDE, { hasControlPoint: false });
    await advanceTime(21_000);
    expect(screen.getByLabelText('Aim for: 200 W')).toBeOnTheScreen();
  });

  test('leaves the workout running at its end', async () => {
    await startProgram('bike', RIDE);
    await advanceTime(65_000);
    expect(screen.getByText('Program complete')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time: 1:05')).toBeOnTheScreen();
  });
});

describe('a program on a treadmill', () => {
  async function startCalibratedRun() {
    const { accountServices, machine } = await startProgram('treadmill', RUN);
    await runAction(() =>
      accountServices.connectionManager.updateDevice(machine.id, {
        calibrationState: 'calibrated',
      }),
    );
    return machine;
  }

  test('sets the incline and only suggests the speed', async () => {
    const treadmill = await startCalibratedRun();
    await advanceTime(35_000);
    expect(treadmill.getMetrics()).toMatchObject({ inclinePct: 4, speedKmh: 3 });
    expect(screen.getByLabelText('Suggested speed: 8.0 km/h')).toBeOnTheScreen();
  });

  test('sets the speed after the user allows it', async () => {
    const treadmill = await startCalibratedRun();
    await pressControl('switch', 'Let the program set speed');
    await advanceTime(35_000);
    expect(treadmill.getMetrics().speedKmh).toBe(8);
  });

  test('opens the calibration from the speed switch when it is required', async () => {
    await startProgram('treadmill', RUN);
    await pressControl('switch', 'Let the program set speed');
    expect(screen.getByRole('heading', { name: 'Speed check' })).toBeOnTheScreen();
  });
});
