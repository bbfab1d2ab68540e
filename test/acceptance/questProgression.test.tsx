import { screen } from '@testing-library/react-native';

import type { MachineOptions } from '../simulator/ftms/machineConfig';
import { advanceTime, renderApp } from '../support/renderApp';
import { startWorkout } from '../support/trainingActions';

test.each<[string, MachineOptions]>([
  ['a machine that reports only power', { reportedFields: ['powerW'] }],
  ['a bike ridden at 70 rpm', {}],
])(
  '100 s at 100 W on %s beat level 1, earn 200 XP and set a target of 105 W',
  async (_, options) => {
    const { phone } = await renderApp();
    const bike = phone.bleTransport.addMachine('bike', options);
    bike.setMetrics({ powerW: 100, cadence: 70 });
    await startWorkout(bike, { mode: 'quest' });
    expect(screen.getByText('Target 100 W')).toBeOnTheScreen();

    await advanceTime(99_000);
    expect(screen.getByText('Level 1')).toBeOnTheScreen();

    await advanceTime(1000);
    expect(screen.getByText('You beat Moss!')).toBeOnTheScreen();
    expect(screen.getByText('Level 2')).toBeOnTheScreen();
    expect(screen.getByText('Target 105 W')).toBeOnTheScreen();
    expect(screen.getByLabelText('XP: 200')).toBeOnTheScreen();
  },
);
