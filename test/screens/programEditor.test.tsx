import { fireEvent, screen } from '@testing-library/react-native';

import type { ProgramDefinition } from '../../domain/programs/programSchema';
import { buildProgram, buildZwo } from '../support/buildProgram';
import { openPrograms } from '../support/programActions';
import {
  enterText,
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
  runAction,
} from '../support/renderApp';

async function renderBikePrograms(...definitions: ProgramDefinition[]) {
  const app = await renderApp();
  const { programLibrary } = app.accountServices;
  for (const definition of definitions) await programLibrary.saveProgram(definition);
  await openPrograms();
  await pressControl('radio', 'Bike');
  return { ...app, listPrograms: () => programLibrary.listOwnPrograms('bike') };
}

async function renderEditor() {
  const app = await renderBikePrograms(buildProgram());
  await pressButton('Tempo, 10 min');
  await pressButton('Edit');
  return app;
}

describe('Programs', () => {
  test('filters own and built-in programs by machine kind', async () => {
    await renderBikePrograms(buildProgram());
    expect(screen.getAllByLabelText(/^(Tempo|Sweet spot), /)).toHaveLength(3);
    await pressControl('radio', 'Treadmill');
    expect(screen.queryByLabelText(/^(Tempo|Sweet spot), /)).toBeNull();
  });

  test('shows one page of a long list after a change of filter', async () => {
    const rowerProgram = buildProgram({ name: 'Own', machineKinds: ['rower'] });
    await renderBikePrograms(buildProgram(), ...Array<ProgramDefinition>(32).fill(rowerProgram));
    await pressControl('radio', 'Rower');
    expect(screen.getAllByLabelText('Own, 10 min')).toHaveLength(30);
  });

  test('reorders programs with the move buttons', async () => {
    await renderBikePrograms(buildProgram({ name: 'Own B' }), buildProgram({ name: 'Own A' }));
    await pressButton('Reorder Own A');
    await pressButton('Move down');
    expect(screen.getAllByText(/^Own /)[0]).toHaveTextContent('Own B');
  });

  test('deletes a program after a confirmation', async () => {
    const { listPrograms } = await renderBikePrograms(buildProgram());
    await pressButton('Tempo, 10 min');
    await pressButton('Delete program');
    expect(await listPrograms()).toHaveLength(1);
    await pressDialogButton('Delete');
    expect(screen.queryByText('Tempo')).toBeNull();
  });

  test('moves the filter to the machine kind of an imported program', async () => {
    const { phone } = await renderBikePrograms();
    phone.fileExchange.selectedFiles = [
      {
        name: 'Steady row.zwo',
        content: buildZwo('<FreeRide Duration="900"/>', '<sportType>row</sportType>'),
      },
    ];
    await pressButton('Import .zwo');
    expect(screen.getByLabelText('Steady row, 15 min')).toBeOnTheScreen();
  });

  test('names the cause of each rejected file', async () => {
    const { phone } = await renderBikePrograms();
    phone.fileExchange.selectedFiles = [
      { name: 'a.zwo', content: buildZwo('\n<FreeRide Duration="60">') },
      {
        name: 'b.zwo',
        content: buildZwo('<IntervalsT Repeat="101" OnDuration="1" OffDuration="1"/>'),
      },
    ];
    await pressButton('Import .zwo');
    expect(screen.getByText(/^This file is damaged at line 2/)).toBeOnTheScreen();
    expect(screen.getByText('A set can repeat up to 100 times.')).toBeOnTheScreen();
  });
});

describe('Program Editor', () => {
  test('creates a program with a power ramp', async () => {
    const { listPrograms } = await renderBikePrograms();
    await pressButton('Create program');
    await enterText('Name', ' Build ');
    await pressButton('Add segment');
    await enterText('Minutes', '7');
    await pressControl('radio', '% threshold');
    await pressControl('switch', 'Ramp');
    await enterText('Power (%)', '80');
    await enterText('Power (%) ends at', '120');
    await pressButton('Done');
    await pressButton('Save');

    expect(screen.getByLabelText('Build, 20 min')).toBeOnTheScreen();
    expect((await listPrograms())[0]?.blocks[2]?.segments).toEqual([
      { role: 'work', durationS: 420, thresholdPowerPct: { from: 80, to: 120 } },
    ]);
  });

  test('updates the preview with the rounds of a set', async () => {
    await renderEditor();
    await pressButton('Add repeats');
    await pressButton('Increase rounds');
    expect(
      screen.getByLabelText('Effort over 20 min: 5 min easy, 10 min moderate, 5 min hard'),
    ).toBeOnTheScreen();
  });

  test('saves the order of the segments inside a set', async () => {
    const { listPrograms } = await renderEditor();
    await pressButton('Add repeats');
    await pressButton('Reorder Recover 1:00');
    await pressButton('Move up');
    await pressButton('Save');
    expect((await listPrograms())[0]?.blocks[1]?.segments).toMatchObject([
      { role: 'recovery' },
      { role: 'work' },
    ]);
  });

  test('keeps the rows beyond the first page after a drag', async () => {
    const durationsS = Array.from({ length: 32 }, (_value, index) => index + 1);
    const segments = durationsS.map((durationS) => ({ role: 'work' as const, durationS }));
    const { listPrograms } = await renderBikePrograms(buildProgram({ segments }));
    await pressButton(/^Tempo,/);
    await pressButton('Edit');
    // Jest has no layout, so the test sends the result of the gesture.
    const grid = screen.root
      .findAll(({ props }) => 'data' in props && 'onDragEnd' in props)
      .at(-1)!;
    const { data } = grid.props as { data: unknown[] };
    await runAction(() => fireEvent(grid, 'dragEnd', { data: data.toReversed() }));
    await pressButton('Save');

    const [program] = await listPrograms();
    expect(program?.blocks.map((block) => block.segments[0]?.durationS)).toEqual([
      ...durationsS.slice(0, 30).reverse(),
      31,
      32,
    ]);
  });

  test('opens the saved version for a second edit', async () => {
    await renderEditor();
    await enterText('Name', 'Renamed');
    await pressButton('Save');
    await pressButton('Renamed, 10 min');
    await pressButton('Edit');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  });

  test('saves a duplicate beside its original', async () => {
    const { listPrograms } = await renderBikePrograms(buildProgram());
    await pressButton('Tempo, 10 min');
    await pressButton('Duplicate');
    await pressButton('Save');
    expect(await listPrograms()).toMatchObject([
      buildProgram({ name: 'Tempo (copy)' }),
      buildProgram(),
    ]);
  });

  test('requires a name', async () => {
    await renderEditor();
    await enterText('Name', ' ');
    await pressButton('Save');
    expect(screen.getByText('Enter a name of up to 80 characters.')).toBeOnTheScreen();
  });

  test('requires a segment', async () => {
    await renderEditor();
    await pressButton('Moderate 10:00, 150 W');
    await pressButton('Delete segment');
    expect(screen.getByText('Add at least one segment.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  test('asks before it discards an edited segment', async () => {
    await renderEditor();
    await pressButton('Moderate 10:00, 150 W');
    await enterText('Power (W)', '175');
    await pressButton('Close');
    await pressDialogButton('Keep editing');
    expect(screen.getByLabelText('Power (W)')).toHaveDisplayValue('175');
  });

  test('keeps and guards the draft after a failed save', async () => {
    const { accountServices } = await renderEditor();
    await enterText('Name', 'Renamed');
    await accountServices.database.runScript('PRAGMA query_only = ON');
    await pressButton('Save');
    expect(screen.getByText(/^That didn't work/)).toBeOnTheScreen();
    await pressButton('Back');
    await pressDialogButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  });
});
