import type { MachineLink } from '../../bluetooth/MachineLink';
import { findNameRule } from '../../bluetooth/nameRules';
import { StrapLink } from '../../bluetooth/sensors/StrapLink';
import { DEFAULT_DEVICE_SETTINGS, type Device, getMachineKind } from '../../domain/device';
import type { MachineKind } from '../../domain/machine';
import type { DiscoveredDevice } from './types';

/** What is known about a device before it is connected. */
export interface ConnectTarget {
  deviceId: string;
  storedDevice?: Device;
  advertisedName?: string;
  knownKind?: MachineKind;
  advertisedKind?: MachineKind;
}

export function createConnectTarget(
  discoveredDevice: DiscoveredDevice,
  storedDevice: Device | undefined,
  chosenKind: MachineKind | undefined,
): ConnectTarget {
  const confirmedKind = storedDevice?.isKindConfirmed ? storedDevice.kind : undefined;
  return {
    deviceId: discoveredDevice.id,
    storedDevice,
    advertisedName: storedDevice ? storedDevice.advertisedName : discoveredDevice.name,
    knownKind: chosenKind ?? getMachineKind(confirmedKind),
    advertisedKind: getMachineKind(discoveredDevice.kind),
  };
}

/** Combines the stored or default settings with what the new link shows. */
export function createDeviceRecord(
  { deviceId, storedDevice, advertisedName, knownKind }: ConnectTarget,
  link: MachineLink | StrapLink,
  nowMs: number,
): Device {
  const isStrap = link instanceof StrapLink;
  return {
    ...DEFAULT_DEVICE_SETTINGS,
    ...findNameRule(advertisedName)?.defaultSettings,
    id: deviceId,
    name: advertisedName ?? '',
    advertisedName,
    ...storedDevice,
    protocol: link.protocol,
    kind: isStrap ? 'hrStrap' : link.machineKind,
    isKindConfirmed: !isStrap && knownKind !== undefined,
    supportsControl: !isStrap && link.capabilities.supportsControl,
    lastConnectedAtMs: nowMs,
  };
}
