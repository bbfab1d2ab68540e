import type { SessionEvent } from '../../domain/session/applySessionEvent';
import type { Unsubscribe } from '../../utils/Emitter';
import type { ConnectionEvent, ConnectionManager } from '../devices/types';

const SESSION_EVENTS: Partial<Record<ConnectionEvent['type'], SessionEvent>> = {
  started: { type: 'resume' },
  stopped: { type: 'pause', reason: 'machine' },
  paused: { type: 'pause', reason: 'machine' },
  safetyKeyRemoved: { type: 'pause', reason: 'machine' },
  disconnected: { type: 'disconnected' },
  reconnected: { type: 'reconnected' },
};

/** Translates what the strap and the machine with `deviceId` report into session events. */
export function subscribeToConnection(
  { store, machineReadings, machineEvents, strapHeartRates }: ConnectionManager,
  deviceId: string,
  listener: (event: SessionEvent) => void,
): Unsubscribe {
  function forwardMachineEvent(event: SessionEvent | undefined): void {
    if (event !== undefined && store.getState().machine?.device.id === deviceId) listener(event);
  }

  const subscriptions = [
    machineReadings.subscribe((reading) => forwardMachineEvent({ type: 'reading', reading })),
    machineEvents.subscribe(({ type }) => forwardMachineEvent(SESSION_EVENTS[type])),
    strapHeartRates.subscribe((hr) => listener({ type: 'strapHr', hr })),
    store.subscribe(({ machine }) => {
      // `disconnectMachine` closes the link without a `disconnected` event.
      if (machine?.device.id !== deviceId) listener({ type: 'disconnected' });
      else listener({ type: 'setSpeedUnit', speedUnit: machine.device.dataSpeedUnit });
    }),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
