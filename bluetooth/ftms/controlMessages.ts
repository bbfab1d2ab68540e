// Control Point and Machine Status of Fitness Machine Service 1.0, sections 4.16 and 4.17.
// The two characteristics use different op codes for the same setting.
import type { ResistanceFormat } from '../../domain/device';
import type { MachineCommand, MachineEvent, MachineSetting } from '../../domain/machine';
import { encodeInteger, INT16, readInteger, UINT8 } from '../bytes';
import { SETTING_FORMATS, type SettingFormat } from './capabilities';

export interface ControlResponse {
  requestOpCode: number;
  resultCode: number;
}

export const RESULT_CODES = { success: 0x01, controlNotPermitted: 0x05 };

const CONTROL_OP_CODES = {
  requestControl: 0x00,
  speedKmh: 0x02,
  inclinePct: 0x03,
  resistance: 0x04,
  powerW: 0x05,
  start: 0x07,
  stopOrPause: 0x08,
  response: 0x80,
};

const STATUS_OP_CODES = {
  reset: 0x01,
  stoppedOrPaused: 0x02,
  safetyKeyRemoved: 0x03,
  started: 0x04,
  speedChanged: 0x05,
  inclineChanged: 0x06,
  resistanceChanged: 0x07,
  powerChanged: 0x08,
  simulationChanged: 0x12,
  controlLost: 0xff,
};

const STOP_PARAMETERS = { stop: 0x01, pause: 0x02 };

const RESISTANCE_ENCODINGS: Record<ResistanceFormat, SettingFormat> = {
  int16Tenths: SETTING_FORMATS.resistance,
  uint8Tenths: { type: UINT8, divisor: 10 },
  uint8Levels: { type: UINT8, divisor: 1 },
};

export const REQUEST_CONTROL = Uint8Array.of(CONTROL_OP_CODES.requestControl);

/** Returns `undefined` for a target that its parameter would turn into a different value. */
export function encodeCommand(
  command: MachineCommand,
  resistanceFormat: ResistanceFormat,
): Uint8Array | undefined {
  if (command.type === 'start') return Uint8Array.of(CONTROL_OP_CODES.start);
  if (command.type !== 'setTarget') {
    return Uint8Array.of(CONTROL_OP_CODES.stopOrPause, STOP_PARAMETERS[command.type]);
  }
  const { setting, value } = command;
  const { type, divisor } =
    setting === 'resistance' ? RESISTANCE_ENCODINGS[resistanceFormat] : SETTING_FORMATS[setting];
  const parameter = encodeInteger(Math.round(value * divisor), type);
  return parameter && Uint8Array.of(CONTROL_OP_CODES[setting], ...parameter);
}

export function decodeControlResponse(bytes: Uint8Array): ControlResponse | undefined {
  const [opCode, requestOpCode, resultCode] = bytes;
  if (requestOpCode === undefined || resultCode === undefined) return undefined;
  return opCode === CONTROL_OP_CODES.response ? { requestOpCode, resultCode } : undefined;
}

function decodeTarget(
  setting: MachineSetting,
  parameter: Uint8Array,
  { type, divisor } = SETTING_FORMATS[setting],
): MachineEvent | undefined {
  const rawValue = readInteger(parameter, 0, type);
  if (rawValue === undefined || rawValue === type.maxValue) return undefined;
  return { type: 'targetChanged', setting, value: rawValue / divisor };
}

/** Returns `undefined` for a truncated status and for one that the app does not use. */
export function decodeMachineStatus(bytes: Uint8Array): MachineEvent | undefined {
  const parameter = bytes.subarray(1);
  switch (bytes[0]) {
    case STATUS_OP_CODES.reset:
      return { type: 'reset' };
    case STATUS_OP_CODES.stoppedOrPaused:
      return { type: parameter[0] === STOP_PARAMETERS.pause ? 'paused' : 'stopped' };
    case STATUS_OP_CODES.safetyKeyRemoved:
      return { type: 'safetyKeyRemoved' };
    case STATUS_OP_CODES.started:
      return { type: 'started' };
    case STATUS_OP_CODES.speedChanged:
      return decodeTarget('speedKmh', parameter);
    case STATUS_OP_CODES.inclineChanged:
      return decodeTarget('inclinePct', parameter);
    case STATUS_OP_CODES.resistanceChanged: {
      // Version 1.0 sends uint8 and version 1.0.1 int16.
      const format = parameter.length === 1 ? 'uint8Tenths' : 'int16Tenths';
      return decodeTarget('resistance', parameter, RESISTANCE_ENCODINGS[format]);
    }
    case STATUS_OP_CODES.powerChanged:
      return decodeTarget('powerW', parameter);
    case STATUS_OP_CODES.simulationChanged:
      // The grade follows an int16 wind speed.
      return decodeTarget('inclinePct', parameter.subarray(2), { type: INT16, divisor: 100 });
    case STATUS_OP_CODES.controlLost:
      return { type: 'controlLost' };
    default:
      return undefined;
  }
}
