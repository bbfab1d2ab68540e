import type { AdapterState, BleTransport } from '../../bluetooth/BleTransport';
import type { Unsubscribe } from '../../utils/Emitter';

/** Reports the current adapter state, and then each change once. */
export function observeAdapterState(
  bleTransport: BleTransport,
  listener: (state: AdapterState) => void,
): Unsubscribe {
  let lastState: AdapterState | undefined;
  let isSubscribed = true;

  function reportState(state: AdapterState): void {
    if (!isSubscribed || state === lastState) return;
    lastState = state;
    listener(state);
  }

  const unsubscribe = bleTransport.subscribeToAdapterState(reportState);
  // A change that arrives first is newer than the result of the query.
  void bleTransport.getAdapterState().then((state) => reportState(lastState ?? state));
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}
