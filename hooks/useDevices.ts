import type { UseQueryResult } from '@tanstack/react-query';

import { useAccountServices } from '../context/AccountServicesContext';
import type { Device, DeviceSettings } from '../domain/device';
import { useAction } from './useAction';
import { useLocalQuery } from './useLocalQuery';

/** Reads the remembered machines and straps. */
export function useDevices(): UseQueryResult<Device[]> {
  const { connectionManager } = useAccountServices();
  return useLocalQuery(['devices'], () => connectionManager.listDevices());
}

export function useUpdateDevice(deviceId: string): (changes: Partial<DeviceSettings>) => void {
  const { connectionManager } = useAccountServices();
  return useAction((changes: Partial<DeviceSettings>) =>
    connectionManager.updateDevice(deviceId, changes),
  ).mutate;
}
