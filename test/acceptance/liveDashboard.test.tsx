import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../support/renderApp';
import { startWorkout } from '../support/trainingActions';

test('the power, cadence and speed cards of a bike update each second', async () => {
  const { phone } = await renderApp();
  const bike = phone.bleTransport.addMachine('bike');
  await startWorkout(bike, { mode: 'dashboard' });

  for (const metrics of [
    { powerW: 120, cadence: 75, speedKmh: 24.5 },
    { powerW: 185, cadence: 88, speedKmh: 29.1 },
    { powerW: 240, cadence: 97, speedKmh: 33.8 },
  ]) {
    bike.setMetrics(metrics);
    await advanceTime(1000);

    expect(screen.getByLabelText(`Power: ${metrics.powerW} W`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Cadence: ${metrics.cadence} rpm`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Speed: ${metrics.speedKmh} km/h`)).toBeOnTheScreen();
  }
});
