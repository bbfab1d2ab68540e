import type { ResistanceFormat } from '../../../domain/device';
import type { MachineCommand, MachineSetting } from '../../../domain/machine';
import { SETTING_FORMATS, SETTINGS } from './settingFormats';

/** A target's `value` is the number as written, before any unit conversion. */
export type ControlRequest =
  | MachineCommand
  | { type: 'requestControl' }
  | { type: 'reset' }
  | { type: 'malformed' }
  | { type: 'unsupported' };

export function decodeControlRequest(
  bytes: Uint8Array,
  resistanceFormat: ResistanceFormat,
): ControlRequest {
  const [opcode, ...parameter] = bytes;
  switch (opcode) {
    case 0x00:
      return { type: 'requestControl' };
    case 0x01:
      return { type: 'reset' };
    case 0x07:
      return { type: 'start' };
    case 0x08:
      if (parameter[0] === 0x01) return { type: 'stop' };
      return parameter[0] === 0x02 ? { type: 'pause' } : { type: 'malformed' };
  }
  const setting = SETTINGS.find((name) => SETTING_FORMATS[name].controlOpcode === opcode);
  if (!setting) return { type: 'unsupported' };
  const value = decodeTarget(setting, parameter, resistanceFormat);
  return value === undefined ? { type: 'malformed' } : { type: 'setTarget', setting, value };
}

function decodeTarget(
  setting: MachineSetting,
  parameter: readonly number[],
  resistanceFormat: ResistanceFormat,
): number | undefined {
  const view = new DataView(Uint8Array.from(parameter).buffer);
  if (setting === 'resistance' && resistanceFormat !== 'int16Tenths') {
    if (parameter.length !== 1) return undefined;
    return view.getUint8(0) / (resistanceFormat === 'uint8Tenths' ? 10 : 1);
  }
  if (parameter.length !== 2) return undefined;
  return view.getInt16(0, true) / SETTING_FORMATS[setting].scale;
}
