import type { BleTransport } from '../../bluetooth/BleTransport';
import type { CancelTimer, Clock } from '../../utils/clock';
import type { Unsubscribe } from '../../utils/Emitter';
import type { ReadableStore } from '../../utils/store';
import type { ConnectionState } from './types';

const SCAN_DURATION_MS = 20_000;

/**
 * Android forgets each device's address type when Bluetooth restarts, and cannot connect to a random
 * address until a scan has seen it again. So a scan accompanies the first reconnect attempts after
 * Bluetooth was off, and those of a continued session, which can follow a reboot.
 */
export function scanAfterBluetoothRestart(
  store: ReadableStore<ConnectionState>,
  { clock, bleTransport }: { clock: Clock; bleTransport: BleTransport },
): void {
  let stopTransportScan: Unsubscribe | undefined;
  let cancelTimeout: CancelTimer | undefined;

  function stopScan(): void {
    cancelTimeout?.();
    stopTransportScan?.();
    stopTransportScan = undefined;
  }

  store.subscribe(({ machine, isBluetoothOff }, previousState) => {
    const isFirstAttempt = previousState.isBluetoothOff || !previousState.machine;
    if (!machine || isBluetoothOff) {
      stopScan();
    } else if (machine.status === 'reconnecting' && isFirstAttempt) {
      cancelTimeout = clock.setTimeout(stopScan, SCAN_DURATION_MS);
      stopTransportScan = bleTransport.startScan(() => undefined, stopScan);
    }
  });
}
