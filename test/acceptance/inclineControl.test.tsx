import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { startWorkout } from '../support/trainingActions';

test('sends Set Target Inclination on a tap and shows the new value on the card', async () => {
  const { phone } = await renderApp();
  const treadmill = phone.bleTransport.addMachine('treadmill');
  await startWorkout(treadmill);

  await pressButton('Increase Incline');
  await advanceTime(1000);

  // Request Control, then op code 0x03 with 5 tenths of a percent.
  expect(treadmill.commands.map(({ bytes }) => bytes)).toEqual([[0x00], [0x03, 0x05, 0x00]]);
  expect(screen.getByLabelText('Incline: 0.5 %')).toBeOnTheScreen();
});
