import { createSimulatedDevices } from '../../../dev/createSimulatedDevices';
import { SimulatedMachine } from '../../simulator/SimulatedMachine';
import { createTrainingHarness } from '../../support/createTrainingHarness';

test.each([
  ['Treadmill', 'speedKmh', 1, 1],
  ['Bike', 'powerW', 120, 160],
  ['Rower', 'cadence', 22, 26],
  ['Elliptical', 'cadence', 115, 125],
  ['Step climber', 'cadence', 75, 85],
  ['Stair climber', 'cadence', 65, 75],
  ['MCF bike', 'speedKmh', 27, 32],
  ['Speed and cadence sensor', 'speedKmh', 27, 32],
  ['Power meter', 'cadence', 75, 85],
  ['Foot pod', 'speedKmh', 9, 11],
  ['Bike that advertises no service', 'cadence', 75, 85],
  ['Bike that is silent until started', 'cadence', 75, 85],
] as const)('%s records %s from %i to %i', async (description, metric, minValue, maxValue) => {
  const { transport, recorder, connectDevice, getLiveSession } = await createTrainingHarness();
  const device = createSimulatedDevices(transport)[description]!;
  device.powerOn();
  await connectDevice(device);
  if (device instanceof SimulatedMachine) device.pressStart();

  recorder.startSession({ mode: 'dashboard' });
  await jest.advanceTimersByTimeAsync(15_000);

  const value = getLiveSession().recentSamples.at(-1)?.[metric];
  expect(value).toBeGreaterThanOrEqual(minValue);
  expect(value).toBeLessThanOrEqual(maxValue);
});
