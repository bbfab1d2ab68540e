import type { DeviceKind, DeviceProtocol } from '../domain/device';
import type { MachineKind } from '../domain/machine';
import type { Advertisement, BleConnection, CharacteristicId } from './BleTransport';
import { isBitSet } from './bytes';
import {
  CYCLING_POWER,
  CYCLING_SPEED_CADENCE,
  FTMS_SERVICE_UUID,
  HEART_RATE,
  MACHINE_DATA,
  MCF_RESPONSE,
  RUNNING_SPEED_CADENCE,
} from './characteristics';
import { findNameRule } from './nameRules';
import { hasCharacteristic } from './optionalCharacteristics';

interface AdvertisedIdentity {
  protocol?: DeviceProtocol;
  kind?: DeviceKind;
}

type IsOffered = (id: CharacteristicId) => boolean;

/** In the bit order of the Fitness Machine Type field. */
const ADVERTISED_KINDS: readonly MachineKind[] = [
  'treadmill',
  'elliptical',
  'stepClimber',
  'stairClimber',
  'rower',
  'bike',
];

/** Many chest straps also offer running data, and some of those offer cycling cadence too. */
function isStrap(isOffered: IsOffered): boolean {
  if (!isOffered(HEART_RATE) || isOffered(CYCLING_POWER)) return false;
  return isOffered(RUNNING_SPEED_CADENCE) || !isOffered(CYCLING_SPEED_CADENCE);
}

function selectProtocol(
  isOffered: IsOffered,
  hints: { isMcf: boolean; isKnownMachine: boolean },
): DeviceProtocol | undefined {
  if (Object.values(MACHINE_DATA).some(isOffered)) return 'ftms';
  if (hints.isMcf) return 'mcf';
  const hasSensor = [CYCLING_POWER, CYCLING_SPEED_CADENCE, RUNNING_SPEED_CADENCE].some(isOffered);
  if (hasSensor && (hints.isKnownMachine || !isStrap(isOffered))) return 'sensor';
  return isOffered(HEART_RATE) ? 'hrs' : undefined;
}

/** Some machines swap the two bytes of the type mask or send only one, so the bytes are combined. */
function decodeAdvertisedKind(serviceData: Uint8Array | undefined): MachineKind | undefined {
  const typeMask = (serviceData?.[1] ?? 0) | (serviceData?.[2] ?? 0);
  const kinds = ADVERTISED_KINDS.filter((_, bitIndex) => isBitSet(typeMask, bitIndex));
  return kinds.length === 1 ? kinds[0] : undefined;
}

export function identifyAdvertisement(advertisement: Advertisement): AdvertisedIdentity {
  const { name, serviceUuids, serviceData } = advertisement;
  const isOffered: IsOffered = ({ serviceUuid }) =>
    serviceUuids.includes(serviceUuid) || serviceData[serviceUuid] !== undefined;
  const isMcf = findNameRule(name)?.isMcf === true;
  const protocol = selectProtocol(isOffered, { isMcf, isKnownMachine: false });
  switch (protocol) {
    case 'ftms':
      return { protocol, kind: decodeAdvertisedKind(serviceData[FTMS_SERVICE_UUID]) };
    case 'mcf':
      return { protocol, kind: 'bike' };
    case 'sensor':
      return { protocol, kind: isOffered(RUNNING_SPEED_CADENCE) ? 'treadmill' : 'bike' };
    case 'hrs':
      return { protocol, kind: 'hrStrap' };
    case undefined:
      return {};
  }
}

/** Returns `undefined` for a device that offers no supported protocol. */
export function identifyProtocol(
  connection: BleConnection,
  device: { advertisedName?: string; knownKind?: MachineKind },
): DeviceProtocol | undefined {
  const isOffered: IsOffered = (id) => hasCharacteristic(connection, id);
  return selectProtocol(isOffered, {
    isMcf: findNameRule(device.advertisedName)?.isMcf === true && isOffered(MCF_RESPONSE),
    isKnownMachine: device.knownKind !== undefined,
  });
}
