import type { Unsubscribe } from '../../utils/Emitter';
import type { AccountContext } from '../AccountContext';
import type { ConnectionManager } from '../devices/types';
import type { RecorderEvent, SessionRecorder } from '../session/types';
import type { Notifications } from './types';

type AlertType =
  | 'disconnected'
  | 'bluetoothOff'
  | 'movingWhilePaused'
  | 'linkLoss'
  | 'pauseTimeout'
  | 'interrupted';

export type SessionAlertsOptions = Pick<AccountContext, 'appState' | 'translate'> & {
  recorder: Pick<SessionRecorder, 'store' | 'events'>;
  connectionManager: Pick<ConnectionManager, 'store' | 'machineEvents'>;
  notifications: Notifications;
};

/** Notifies a user who is in another app that recording was interrupted. */
export class SessionAlerts {
  private readonly subscriptions: Unsubscribe[];

  constructor(private readonly options: SessionAlertsOptions) {
    const { appState, recorder, connectionManager } = options;
    this.subscriptions = [
      recorder.events.subscribe((event) => this.handleRecorderEvent(event)),
      connectionManager.machineEvents.subscribe(({ type }) => {
        if (type === 'disconnected') this.showLinkAlert();
        if (type === 'reconnected' && this.isSessionOpen) this.dismissAlert();
      }),
      // The adapter state can arrive before or after the disconnect that it causes.
      connectionManager.store.subscribe((state, previousState) => {
        if (state.isBluetoothOff && !previousState.isBluetoothOff) this.showLinkAlert();
      }),
      appState.subscribe(({ isForeground }) => {
        if (isForeground) this.dismissAlert();
      }),
    ];
    // An alert outlives the process that posted it.
    if (appState.getState().isForeground) this.dismissAlert();
  }

  dispose(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private get isSessionOpen(): boolean {
    return this.options.recorder.store.getState().live !== undefined;
  }

  private handleRecorderEvent(event: RecorderEvent): void {
    if (event.type === 'movingWhilePaused' || event.type === 'interrupted') {
      this.showAlert(event.type);
    }
    if (event.type === 'resumed') this.dismissAlert();
    if (event.type === 'closed') {
      const { session, reason } = event;
      const isAutomaticEnd = reason === 'linkLoss' || reason === 'pauseTimeout';
      if (isAutomaticEnd && session.state === 'ended') this.showAlert(reason);
      else this.dismissAlert();
    }
  }

  private showLinkAlert(): void {
    const { isBluetoothOff } = this.options.connectionManager.store.getState();
    if (this.isSessionOpen) this.showAlert(isBluetoothOff ? 'bluetoothOff' : 'disconnected');
  }

  private showAlert(type: AlertType): void {
    const { appState, notifications, translate } = this.options;
    if (appState.getState().isForeground) return;
    const text = {
      title: translate(`background.alerts.${type}.title`),
      body: translate(`background.alerts.${type}.body`),
    };
    // The screens show the same message on return, so a failure needs no handling.
    notifications.showAlert(text, translate('background.alertChannel')).catch(() => undefined);
  }

  private dismissAlert(): void {
    this.options.notifications.dismissAlert().catch(() => undefined);
  }
}
