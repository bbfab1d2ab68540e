// The message, field and enum numbers of the FIT profile that an export uses.
import type { MachineKind } from '../../domain/machine';
import type { FitField, FitMessage } from './FitWriter';

export const FILE_TYPE_ACTIVITY = 4;
export const MANUFACTURER_DEVELOPMENT = 255;
export const CREATOR_DEVICE_INDEX = 0;
export const ACTIVITY_TYPE_MANUAL = 0;
export const EVENTS = { timer: 0, session: 8, lap: 9, activity: 26 };
export const EVENT_TYPES = { start: 0, stop: 1, stopAll: 4 };

const SPORTS = { running: 1, cycling: 2, fitnessEquipment: 4, rowing: 15 };
const SUB_SPORTS = {
  treadmill: 1,
  indoorCycling: 6,
  indoorRowing: 14,
  elliptical: 15,
  stairClimbing: 16,
};

/** FIT has one sub-sport for both climbers, so only `profileName` distinguishes them. */
export const SPORT_BY_MACHINE_KIND: Record<
  MachineKind,
  { sport: number; subSport: number; profileName: string }
> = {
  treadmill: { sport: SPORTS.running, subSport: SUB_SPORTS.treadmill, profileName: 'Treadmill' },
  bike: { sport: SPORTS.cycling, subSport: SUB_SPORTS.indoorCycling, profileName: 'Indoor bike' },
  rower: { sport: SPORTS.rowing, subSport: SUB_SPORTS.indoorRowing, profileName: 'Rower' },
  elliptical: {
    sport: SPORTS.fitnessEquipment,
    subSport: SUB_SPORTS.elliptical,
    profileName: 'Elliptical',
  },
  stepClimber: {
    sport: SPORTS.fitnessEquipment,
    subSport: SUB_SPORTS.stairClimbing,
    profileName: 'Step climber',
  },
  stairClimber: {
    sport: SPORTS.fitnessEquipment,
    subSport: SUB_SPORTS.stairClimbing,
    profileName: 'Stair climber',
  },
};

const TIMESTAMP_FIELD = { name: 'timestamp', number: 253, type: 'uint32' } as const;

const EVENT_FIELDS = [
  TIMESTAMP_FIELD,
  { name: 'event', number: 0, type: 'enum' },
  { name: 'eventType', number: 1, type: 'enum' },
] as const satisfies FitField[];

/** The fields that have the same number in a lap and in a session. */
const SUMMARY_FIELDS = [
  ...EVENT_FIELDS,
  { name: 'messageIndex', number: 254, type: 'uint16' },
  { name: 'startTime', number: 2, type: 'uint32' },
  { name: 'elapsedS', number: 7, type: 'uint32', scale: 1000 },
  { name: 'durationS', number: 8, type: 'uint32', scale: 1000 },
  { name: 'distanceM', number: 9, type: 'uint32', scale: 100 },
  { name: 'cycleCount', number: 10, type: 'uint32' },
  { name: 'kcal', number: 11, type: 'uint16' },
] as const satisfies FitField[];

export const MESSAGES = {
  fileId: {
    globalNumber: 0,
    fields: [
      { name: 'type', number: 0, type: 'enum' },
      { name: 'manufacturer', number: 1, type: 'uint16' },
      { name: 'product', number: 2, type: 'uint16' },
      { name: 'timeCreated', number: 4, type: 'uint32' },
      { name: 'productName', number: 8, type: 'string' },
    ],
  },
  deviceInfo: {
    globalNumber: 23,
    fields: [
      TIMESTAMP_FIELD,
      { name: 'deviceIndex', number: 0, type: 'uint8' },
      { name: 'manufacturer', number: 2, type: 'uint16' },
      { name: 'product', number: 4, type: 'uint16' },
      { name: 'productName', number: 27, type: 'string' },
    ],
  },
  event: { globalNumber: 21, fields: EVENT_FIELDS },
  record: {
    globalNumber: 20,
    fields: [
      TIMESTAMP_FIELD,
      { name: 'hr', number: 3, type: 'uint8' },
      { name: 'cadence', number: 4, type: 'uint8' },
      { name: 'distanceM', number: 5, type: 'uint32', scale: 100 },
      { name: 'speedMPerS', number: 6, type: 'uint16', scale: 1000 },
      { name: 'powerW', number: 7, type: 'uint16' },
      { name: 'inclinePct', number: 9, type: 'sint16', scale: 100 },
      { name: 'resistance', number: 10, type: 'uint8' },
      { name: 'kcal', number: 33, type: 'uint16' },
      { name: 'fractionalCadence', number: 53, type: 'uint8', scale: 128 },
    ],
  },
  lap: {
    globalNumber: 19,
    fields: [
      ...SUMMARY_FIELDS,
      { name: 'avgSpeedMPerS', number: 13, type: 'uint16', scale: 1000 },
      { name: 'avgHr', number: 15, type: 'uint8' },
      { name: 'maxHr', number: 16, type: 'uint8' },
      { name: 'avgCadence', number: 17, type: 'uint8' },
      { name: 'avgPowerW', number: 19, type: 'uint16' },
      { name: 'sport', number: 25, type: 'enum' },
      { name: 'subSport', number: 39, type: 'enum' },
      { name: 'avgFractionalCadence', number: 80, type: 'uint8', scale: 128 },
      { name: 'fractionalCycleCount', number: 82, type: 'uint8', scale: 128 },
    ],
  },
  session: {
    globalNumber: 18,
    fields: [
      ...SUMMARY_FIELDS,
      { name: 'sport', number: 5, type: 'enum' },
      { name: 'subSport', number: 6, type: 'enum' },
      { name: 'avgSpeedMPerS', number: 14, type: 'uint16', scale: 1000 },
      { name: 'avgHr', number: 16, type: 'uint8' },
      { name: 'maxHr', number: 17, type: 'uint8' },
      { name: 'avgCadence', number: 18, type: 'uint8' },
      { name: 'avgPowerW', number: 20, type: 'uint16' },
      { name: 'firstLapIndex', number: 25, type: 'uint16' },
      { name: 'lapCount', number: 26, type: 'uint16' },
      { name: 'avgFractionalCadence', number: 92, type: 'uint8', scale: 128 },
      { name: 'fractionalCycleCount', number: 94, type: 'uint8', scale: 128 },
      { name: 'profileName', number: 110, type: 'string' },
    ],
  },
  activity: {
    globalNumber: 34,
    fields: [
      TIMESTAMP_FIELD,
      { name: 'durationS', number: 0, type: 'uint32', scale: 1000 },
      { name: 'sessionCount', number: 1, type: 'uint16' },
      { name: 'type', number: 2, type: 'enum' },
      { name: 'event', number: 3, type: 'enum' },
      { name: 'eventType', number: 4, type: 'enum' },
      { name: 'localTimestamp', number: 5, type: 'uint32' },
    ],
  },
} as const satisfies Record<string, FitMessage>;
