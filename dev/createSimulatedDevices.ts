import type { SimulatedBleTransport } from '../test/simulator/SimulatedBleTransport';
import type { SimulatedDevice } from '../test/simulator/SimulatedDevice';

/** Each device by its description in the panel. */
export type SimulatedDevices = Record<string, SimulatedDevice>;

/** The order determines the device ids, which the app remembers. Add new devices at the end. */
export function createSimulatedDevices(transport: SimulatedBleTransport): SimulatedDevices {
  const devicesInRange: SimulatedDevices = {
    Treadmill: transport.addMachine('treadmill', { rssiDbm: -48, measuresHeartRate: true }),
    Bike: transport.addMachine('bike', { rssiDbm: -55, measuresHeartRate: true }),
    Rower: transport.addMachine('rower', { rssiDbm: -63 }),
    Elliptical: transport.addMachine('elliptical', { rssiDbm: -69, measuresHeartRate: true }),
    'Step climber': transport.addMachine('stepClimber', { rssiDbm: -76 }),
    'Stair climber': transport.addMachine('stairClimber', { rssiDbm: -84 }),
    'Heart-rate strap': transport.addStrap({ rssiDbm: -44 }),
    'MCF bike': transport.addMcfBike({ rssiDbm: -72 }),
    'Speed and cadence sensor': transport.addSensor('cyclingSpeedCadence', { rssiDbm: -80 }),
    'Bike that advertises no service': transport.addMachine('bike', {
      name: 'HomeFit 200',
      rssiDbm: -88,
      serviceUuids: [],
      serviceData: {},
    }),
  };

  const devicesOutOfRange: SimulatedDevices = {
    'Power meter': transport.addSensor('cyclingPower'),
    'Foot pod': transport.addSensor('runningSpeedCadence'),
    'Treadmill that reads commands as mph': transport.addMachine('treadmill', {
      name: 'Prairie 202',
      commandSpeedUnit: 'mph',
    }),
    'Treadmill that also reports mph': transport.addMachine('treadmill', {
      name: 'Prairie 900',
      commandSpeedUnit: 'mph',
      dataSpeedUnit: 'mph',
    }),
    'Treadmill that speeds up on an incline command': transport.addMachine('treadmill', {
      name: 'Prairie Walk 50',
      commandSpeedUnit: 'mph',
      rangeSpeedUnit: 'mph',
      doesInclineChangeSpeed: true,
    }),
    'Treadmill that never answers': transport.addMachine('treadmill', {
      name: 'Northpeak T3',
      answersCommands: false,
    }),
    'Treadmill that revokes control': transport.addMachine('treadmill', {
      name: 'Northpeak T5',
      revokesControl: true,
    }),
    'Treadmill without a control point': transport.addMachine('treadmill', {
      name: 'Northpeak Club',
      hasControlPoint: false,
    }),
    'Bike that is silent until started': transport.addMachine('bike', {
      name: 'Veloce B1',
      isSilentUntilStarted: true,
    }),
    'Bike with 8-bit resistance in tenths': transport.addMachine('bike', {
      name: 'Veloce B2',
      resistanceFormat: 'uint8Tenths',
    }),
    'Bike with 8-bit resistance in levels': transport.addMachine('bike', {
      name: 'Veloce B3',
      resistanceFormat: 'uint8Levels',
    }),
    'Bike that reports only power': transport.addMachine('bike', {
      name: 'Veloce Direct',
      reportedFields: ['powerW'],
    }),
    'Elliptical with several data characteristics': transport.addMachine('elliptical', {
      name: 'Orbis E2',
      serviceData: {},
      extraDataKinds: ['treadmill', 'bike'],
    }),
    'Rower whose kind cannot be detected': transport.addMachine('rower', {
      name: 'Tidewater R1',
      serviceData: {},
      extraDataKinds: ['bike'],
      isSilentUntilStarted: true,
    }),
    'MCF bike that reports mph': transport.addMcfBike({
      name: 'MCF-0000007149',
      dataSpeedUnit: 'mph',
    }),
  };
  for (const device of Object.values(devicesOutOfRange)) device.powerOff();

  return { ...devicesInRange, ...devicesOutOfRange };
}
