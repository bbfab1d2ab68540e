import { screen } from '@testing-library/react-native';

import { lockScreen, unlockScreen } from '../support/lockScreen';
import { advanceTime, runAction } from '../support/renderApp';
import { renderRide } from '../support/renderRide';

const RIDE_BEFORE_LINK_LOSS = { durationS: 30, sampleCount: 30, distanceM: 300, avgPowerW: 200 };

async function rideFor30Seconds() {
  const ride = await renderRide();
  await advanceTime(30_000);
  return ride;
}

test('reconnects for 60 s after the machine powers off, then saves the session', async () => {
  const { bike, readSavedRide } = await rideFor30Seconds();
  await runAction(() => bike.powerOff());
  await advanceTime(59_000);
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.getByRole('heading', { name: 'Summary' })).toBeOnTheScreen();
  expect(await readSavedRide()).toMatchObject(RIDE_BEFORE_LINK_LOSS);
});

test('names Bluetooth as the cause while it is off, and records the gap when it is on', async () => {
  const { phone } = await rideFor30Seconds();
  await runAction(() => phone.bleTransport.setAdapterState('off'));
  await advanceTime(20_000);
  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();

  await runAction(() => phone.bleTransport.setAdapterState('on'));
  await advanceTime(10_000);
  expect(screen.getByLabelText('Time: 1:00')).toBeOnTheScreen();
});

describe.each([
  ['running, as on Android', false],
  ['suspended, as on iOS', true],
])('with the screen locked and timers %s', (_timerState, areTimersSuspended) => {
  /** Unlocks 90 s after the link loss. The machine is back after `outageS`. */
  async function loseLinkWhileLocked(outageS: number) {
    const ride = await rideFor30Seconds();
    ride.phone.bleTransport.supportsPendingConnection = areTimersSuspended;
    await lockScreen(ride.phone, { areTimersSuspended });
    await runAction(() => ride.bike.powerOff());
    setTimeout(() => ride.bike.powerOn(), outageS * 1000);
    await advanceTime(90_000);
    await unlockScreen(ride.phone);
    return ride;
  }

  test.each([61, 3600])(
    'saves the session as at the link loss after an outage of %i s',
    async (outageS) => {
      const { readSavedRide } = await loseLinkWhileLocked(outageS);
      expect(screen.getByText('Connection lost')).toBeOnTheScreen();
      expect(await readSavedRide()).toMatchObject(RIDE_BEFORE_LINK_LOSS);
    },
  );

  test('loses no time or distance in an outage of 20 s', async () => {
    await loseLinkWhileLocked(20);
    expect(screen.getByLabelText('Time: 2:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 1.20 km')).toBeOnTheScreen();
  });
});
