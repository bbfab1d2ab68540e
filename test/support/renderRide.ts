import { renderApp } from './renderApp';
import { startWorkout } from './trainingActions';

/** Renders Live Session at 0:00, on a bike at 10 m/s and 200 W. */
export async function renderRide() {
  const app = await renderApp();
  const bike = app.phone.bleTransport.addMachine('bike');
  bike.setMetrics({ speedKmh: 36, cadence: 80, powerW: 200 });
  await startWorkout(bike);

  async function readSavedRide() {
    const { sessionLibrary } = app.accountServices;
    const session = await sessionLibrary.getLatestSession();
    if (session === undefined) throw new Error('no session was saved');
    return { ...session, sampleCount: (await sessionLibrary.listSamples(session.id)).length };
  }
  return { ...app, bike, readSavedRide };
}
