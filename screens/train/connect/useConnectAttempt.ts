import { useAccountServices } from '../../../context/AccountServicesContext';
import { useServices } from '../../../context/ServicesContext';
import type { MachineKind } from '../../../domain/machine';
import { useAction } from '../../../hooks/useAction';
import type { ConnectResult, DiscoveredDevice } from '../../../services/devices/types';

interface ConnectRequest {
  device: DiscoveredDevice;
  machineKind?: MachineKind;
}

/** The latest attempt to connect a device. */
export interface ConnectAttempt {
  request?: ConnectRequest;
  result?: ConnectResult;
  isPending: boolean;
  connectDevice: (request: ConnectRequest) => void;
  clearAttempt: () => void;
}

/** `onResult` is called for each attempt, also after the caller has unmounted. */
export function useConnectAttempt(onResult: (result: ConnectResult) => void): ConnectAttempt {
  const { haptics } = useServices();
  const { connectionManager } = useAccountServices();
  const action = useAction(async ({ device, machineKind }: ConnectRequest) => {
    const result = await connectionManager.connectDevice(device, machineKind);
    haptics.playHaptic(result.type === 'failed' ? 'warning' : 'success');
    onResult(result);
    return result;
  });

  return {
    request: action.variables,
    result: action.data,
    isPending: action.isPending,
    connectDevice: action.mutate,
    clearAttempt: action.reset,
  };
}
