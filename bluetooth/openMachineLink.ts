import type { ResistanceFormat } from '../domain/device';
import type { MachineKind } from '../domain/machine';
import type { Clock } from '../utils/clock';
import type { BleConnection } from './BleTransport';
import { type DataSource, detectMachineKind } from './detectMachineKind';
import { readCapabilities } from './ftms/capabilities';
import { FtmsLink } from './ftms/FtmsLink';
import { listFtmsSources } from './ftms/subscribeToMachineData';
import { identifyProtocol } from './identifyDevice';
import type { MachineLink } from './MachineLink';
import { McfLink } from './mcf/McfLink';
import { findNameRule } from './nameRules';
import { listSensorSources, SensorLink } from './sensors/SensorLink';

export interface MachineLinkOptions {
  clock: Clock;
  advertisedName?: string;
  /** The user's choice, or the kind of the previous link. It replaces detection. */
  knownKind?: MachineKind;
  /** Applies when the data characteristics do not identify the kind. */
  advertisedKind?: MachineKind;
  getResistanceFormat: () => ResistanceFormat;
  /** Requests control at once. Otherwise the first command does. */
  shouldRequestControl?: boolean;
}

export class UnsupportedDeviceError extends Error {
  constructor() {
    super('connection.characteristics has no supported data characteristic');
    this.name = 'UnsupportedDeviceError';
  }
}

export class UnknownMachineKindError extends Error {
  constructor() {
    super('knownKind is required: neither packets nor advertisement identify the machine kind');
    this.name = 'UnknownMachineKindError';
  }
}

async function resolveMachineKind(
  connection: BleConnection,
  sources: readonly DataSource[],
  { knownKind, advertisedKind, clock }: MachineLinkOptions,
): Promise<MachineKind> {
  const kind = knownKind ?? (await detectMachineKind(connection, sources, clock)) ?? advertisedKind;
  if (kind === undefined) throw new UnknownMachineKindError();
  return kind;
}

/** Opens the link of the protocol that the device offers. The caller closes `connection` on failure. */
export async function openMachineLink(
  connection: BleConnection,
  options: MachineLinkOptions,
): Promise<MachineLink> {
  const { clock } = options;
  switch (identifyProtocol(connection, options)) {
    case 'ftms': {
      const [machineKind, capabilities] = await Promise.all([
        resolveMachineKind(connection, listFtmsSources(connection), options),
        readCapabilities(connection, clock),
      ]);
      const nameRule = findNameRule(options.advertisedName);
      return new FtmsLink(connection, { ...options, machineKind, capabilities, nameRule });
    }
    case 'sensor': {
      const machineKind = await resolveMachineKind(
        connection,
        listSensorSources(connection),
        options,
      );
      return new SensorLink(connection, machineKind, clock);
    }
    case 'mcf':
      return new McfLink(connection, options.knownKind ?? 'bike', clock);
    default:
      throw new UnsupportedDeviceError();
  }
}
