import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../support/renderApp';
import { endWorkout, startWorkout } from '../support/trainingActions';

test('ending a 20-minute session writes an exercise record and shows Synced', async () => {
  const { phone } = await renderApp();
  const { healthConnect } = phone.libraries;
  healthConnect.grantPermissions();

  await startWorkout(phone.bleTransport.addMachine('bike'));
  await advanceTime(20 * 60_000);
  await endWorkout();

  expect(healthConnect.listRecords('ExerciseSession')).toMatchObject([
    { exerciseType: 9, startTime: '2027-03-10T08:00:01.000Z', endTime: '2027-03-10T08:20:01.000Z' },
  ]);
  expect(screen.getByText('Synced')).toBeOnTheScreen();
});
