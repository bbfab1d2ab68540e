import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp, runAction } from '../support/renderApp';
import { startWorkout } from '../support/trainingActions';

/** With a maxHr of 200, the machine's 110 bpm is in Z1 and the strap's 165 bpm is in Z4. */
async function startRideWithTwoHeartRates() {
  const { phone } = await renderApp({ profile: { maxHr: 200 } });
  const bike = phone.bleTransport.addMachine('bike', { measuresHeartRate: true });
  const strap = phone.bleTransport.addStrap({ hr: 165 });
  bike.setMetrics({ hr: 110 });
  await startWorkout(bike, { strap });
  await advanceTime(2000);
  return strap;
}

test("the zone band uses the strap's value when the machine also reports one", async () => {
  await startRideWithTwoHeartRates();
  expect(screen.getByLabelText('Heart-rate zone: Z4, Hard, 165 bpm')).toBeOnTheScreen();
});

test("the zone band uses the machine's value while the strap is disconnected", async () => {
  const strap = await startRideWithTwoHeartRates();
  await runAction(() => strap.powerOff());
  await advanceTime(2000);
  expect(screen.getByLabelText('Heart-rate zone: Z1, Very light, 110 bpm')).toBeOnTheScreen();
});
