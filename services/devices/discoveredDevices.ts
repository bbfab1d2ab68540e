import type { Advertisement } from '../../bluetooth/BleTransport';
import { identifyAdvertisement } from '../../bluetooth/identifyDevice';
import type { Device, DeviceProtocol } from '../../domain/device';
import type { DiscoveredDevice } from './types';

export function describeRememberedDevice({ id, name, kind }: Device): DiscoveredDevice {
  return {
    id,
    name: name === '' ? undefined : name,
    category: kind === 'hrStrap' ? 'strap' : 'machine',
    kind,
    isRemembered: true,
  };
}

function getCategory(protocol: DeviceProtocol | undefined): DiscoveredDevice['category'] {
  if (protocol === undefined) return 'other';
  return protocol === 'hrs' ? 'strap' : 'machine';
}

/** A device spreads its name and services over several packets, so each one only adds to `device`. */
export function mergeAdvertisement(
  device: DiscoveredDevice | undefined,
  advertisement: Advertisement,
): DiscoveredDevice {
  const { deviceId, name, rssiDbm } = advertisement;
  const { protocol, kind } = identifyAdvertisement(advertisement);
  const category = getCategory(protocol);
  if (!device) return { id: deviceId, name, category, kind, rssiDbm, isRemembered: false };

  const mergedDevice = { ...device, name: device.name ?? name, rssiDbm: rssiDbm ?? device.rssiDbm };
  if (device.isRemembered || category === 'other') return mergedDevice;
  if (device.category !== 'machine') return { ...mergedDevice, category, kind };
  return protocol === 'ftms' ? { ...mergedDevice, kind: kind ?? device.kind } : mergedDevice;
}

/** Compares everything but the signal strength. */
export function hasSameIdentity(first: DiscoveredDevice, second: DiscoveredDevice): boolean {
  return (
    first.name === second.name && first.category === second.category && first.kind === second.kind
  );
}
