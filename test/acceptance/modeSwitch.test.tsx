import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { endWorkout, recordSeconds, selectMode, startWorkout } from '../support/trainingActions';

async function startRideInDashboard() {
  const { phone, accountServices } = await renderApp();
  const bike = phone.bleTransport.addMachine('bike');
  await startWorkout(bike, { mode: 'dashboard' });
  return { bike, accountServices };
}

describe('a switch from Dashboard to Live Diagram', () => {
  test('shows the last 120 s at once', async () => {
    const { bike } = await startRideInDashboard();
    bike.setMetrics({ powerW: 300 });
    await recordSeconds(10);
    bike.setMetrics({ powerW: 100 });
    await recordSeconds(5);
    bike.setMetrics({ powerW: 200 });
    await recordSeconds(118);

    await selectMode('diagram');
    expect(
      screen.getByLabelText('Power chart over 2:00: between 100 W and 200 W'),
    ).toBeOnTheScreen();
  });

  test('continues the elapsed time', async () => {
    await startRideInDashboard();
    await recordSeconds(10);
    await selectMode('diagram');
    await recordSeconds(5);
    expect(screen.getByLabelText('Time: 0:15')).toBeOnTheScreen();
  });

  test('saves both modes in modesUsed', async () => {
    const { accountServices } = await startRideInDashboard();
    await recordSeconds(60);
    await selectMode('diagram');
    await endWorkout();
    const session = await accountServices.sessionLibrary.getLatestSession();
    expect(session?.modesUsed).toEqual(['dashboard', 'diagram']);
  });
});
