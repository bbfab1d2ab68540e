import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAccountServices } from '../../../context/AccountServicesContext';
import { useServices } from '../../../context/ServicesContext';
import type { ScanState } from '../../../services/devices/types';

/** Scans while the calling screen is focused and the app is in the foreground. */
export function useDeviceScan(): ScanState {
  const { appState, bluetoothAccess } = useServices();
  const { deviceScanner } = useAccountServices();

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;

      async function applyAppState(): Promise<void> {
        // Android's permission prompt also changes the app state. A new scan would prompt again.
        const hasPermission = await bluetoothAccess.hasPermission().catch(() => false);
        if (!hasPermission || !isFocused) return;
        if (appState.getState().isForeground) await deviceScanner.startScan();
        else deviceScanner.stopScan();
      }

      void deviceScanner.startScan();
      const unsubscribe = appState.subscribe(() => void applyAppState());
      return () => {
        isFocused = false;
        unsubscribe();
        deviceScanner.stopScan();
      };
    }, [appState, bluetoothAccess, deviceScanner]),
  );

  return useStore(deviceScanner.store);
}
