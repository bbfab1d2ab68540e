import type { TestPhone } from './createTestPhone';
import { runAction } from './renderApp';

/** Android's foreground service keeps the app's timers running. iOS suspends them. */
export function lockScreen(phone: TestPhone, { areTimersSuspended = false } = {}): Promise<void> {
  return runAction(() => {
    phone.appState.setState({ isForeground: false });
    if (areTimersSuspended) phone.clock.suspendTimers();
  });
}

export function unlockScreen(phone: TestPhone): Promise<void> {
  return runAction(() => {
    phone.clock.resumeTimers();
    phone.appState.setState({ isForeground: true });
  });
}
