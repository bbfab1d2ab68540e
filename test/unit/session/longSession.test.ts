import { advanceSeconds } from '../../support/advanceSeconds';
import { countRows, startRide } from './startRide';

const CYCLE_COUNT = 200;
const CYCLE_DURATION_S = 180;

test('records 10 hours with 200 link drops and counter resets, and releases everything', async () => {
  const ride = await startRide();
  const { bike, transport } = ride;
  for (let cycleIndex = 0; cycleIndex < CYCLE_COUNT; cycleIndex += 1) {
    const outageS = (cycleIndex * 7) % 50;
    bike.powerOff();
    await advanceSeconds(outageS);
    bike.powerOn();
    await advanceSeconds(CYCLE_DURATION_S / 2 - outageS);
    bike.resetCounters();
    await advanceSeconds(CYCLE_DURATION_S / 2);
  }
  const session = await ride.recorder.endSession();

  // At 10 m/s, the packet after each reset shows 10 m. It is a decrease, so it adds nothing.
  expect(session).toMatchObject({ durationS: 36_000, distanceM: 360_000 - CYCLE_COUNT * 10 });
  expect(await countRows(ride, 'sample')).toBe(36_000);
  expect({
    subscriptionCount: transport.countSubscriptions(),
    connectionCount: transport.countConnections() + transport.countPendingConnections(),
    timerCount: jest.getTimerCount(),
  }).toEqual({ subscriptionCount: 0, connectionCount: 0, timerCount: 0 });
});
