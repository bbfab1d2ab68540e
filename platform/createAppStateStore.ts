import type { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AccountContext } from '../services/AccountContext';

export function createAppStateStore(
  appState: Pick<typeof AppState, 'currentState' | 'addEventListener'>,
): AccountContext['appState'] {
  // iOS reports `inactive` under a system prompt, while the app is still visible.
  const store = createStore(() => ({ isForeground: appState.currentState !== 'background' }));
  appState.addEventListener('change', (status) => {
    const isForeground = status !== 'background';
    if (isForeground !== store.getState().isForeground) store.setState({ isForeground });
  });
  return store;
}
