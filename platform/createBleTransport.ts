import { toByteArray } from 'base64-js';
import type { PlatformOSType } from 'react-native';
import type * as BlePlx from 'react-native-ble-plx';

import type {
  AdapterState,
  Advertisement,
  BleTransport,
  ScanFailure,
} from '../bluetooth/BleTransport';
import { BlePlxConnection, shortenUuid } from './BlePlxConnection';

export type BleLibrary = Pick<typeof BlePlx, 'BleManager' | 'BleErrorCode' | 'ScanMode'>;

interface ScanSubscriber {
  onAdvertisement: (advertisement: Advertisement) => void;
  onFailure: (failure: ScanFailure) => void;
}

/** iOS reports `Unknown` until the manager has started and the permission prompt is answered. */
const ADAPTER_STATES: Record<`${BlePlx.State}`, AdapterState | undefined> = {
  Unknown: undefined,
  Resetting: 'off',
  PoweredOff: 'off',
  PoweredOn: 'on',
  Unauthorized: 'unauthorized',
  Unsupported: 'unsupported',
};

function convertScanResult(device: BlePlx.Device): Advertisement {
  // `name` can come from the system's cache, and `localName` is in the advertisement.
  const name = (device.localName ?? device.name)?.trim();
  const serviceData = Object.entries(device.serviceData ?? {}).map(
    ([uuid, base64]) => [shortenUuid(uuid), toByteArray(base64)] as const,
  );
  return {
    deviceId: device.id,
    name: name === '' ? undefined : name,
    // Core Bluetooth reports 127 when it has no measurement.
    rssiDbm: device.rssi !== null && device.rssi < 0 ? device.rssi : undefined,
    serviceUuids: (device.serviceUUIDs ?? []).map(shortenUuid),
    serviceData: Object.fromEntries(serviceData),
  };
}

export function createBleTransport(library: BleLibrary, platformOs: PlatformOSType): BleTransport {
  // The library runs only one scan, so overlapping `startScan` calls share it.
  const scanSubscribers = new Set<ScanSubscriber>();
  let manager: BlePlx.BleManager | undefined;

  /** Creating the manager shows the permission prompt on iOS, so it waits for the first use. */
  function getManager(): BlePlx.BleManager {
    manager ??= new library.BleManager();
    return manager;
  }

  function reportScanFailure(failure: ScanFailure): void {
    for (const { onFailure } of [...scanSubscribers]) onFailure(failure);
  }

  function startNativeScan(): void {
    // iOS needs allowDuplicates to update the signal strength.
    const options = { scanMode: library.ScanMode.LowLatency, allowDuplicates: true };
    getManager()
      .startDeviceScan(null, options, (error, device) => {
        if (error) {
          const isLocationOff = error.errorCode === library.BleErrorCode.LocationServicesDisabled;
          reportScanFailure(isLocationOff ? 'locationOff' : 'failed');
        } else if (device) {
          const advertisement = convertScanResult(device);
          for (const { onAdvertisement } of [...scanSubscribers]) onAdvertisement(advertisement);
        }
      })
      .catch(() => reportScanFailure('failed'));
  }

  function stopNativeScan(): void {
    getManager()
      .stopDeviceScan()
      .catch(() => undefined);
  }

  const transport: BleTransport = {
    supportsPendingConnection: platformOs === 'ios',

    getAdapterState: () =>
      new Promise((resolve) => {
        const subscription = getManager().onStateChange((nativeState) => {
          const state = ADAPTER_STATES[nativeState];
          if (state === undefined) return;
          subscription.remove();
          resolve(state);
        }, true);
      }),

    subscribeToAdapterState(listener) {
      const subscription = getManager().onStateChange((nativeState) => {
        const state = ADAPTER_STATES[nativeState];
        if (state !== undefined) listener(state);
      });
      return () => subscription.remove();
    },

    startScan(onAdvertisement, onFailure) {
      const subscriber = { onAdvertisement, onFailure };
      scanSubscribers.add(subscriber);
      if (scanSubscribers.size === 1) startNativeScan();
      return () => {
        if (scanSubscribers.delete(subscriber) && scanSubscribers.size === 0) stopNativeScan();
      };
    },

    async connectDevice(deviceId, signal, onRadioConnected) {
      if (signal.aborted) throw new Error('signal was aborted before connectDevice');
      const connection = new BlePlxConnection(getManager(), deviceId);
      try {
        await new Promise((resolve, reject) => {
          signal.addEventListener('abort', () => reject(new Error('connectDevice was aborted')));
          connection.subscribeToDisconnect(() => reject(new Error('link loss during discovery')));
          connection.openConnection(transport, onRadioConnected).then(resolve, reject);
        });
        return connection;
      } catch (error) {
        await connection.closeConnection();
        throw error;
      }
    },
  };
  return transport;
}
