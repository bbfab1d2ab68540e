import type * as ExpoHaptics from 'expo-haptics';

import type { Haptics } from '../services/feedback';

export function createHaptics(library: typeof ExpoHaptics): Haptics {
  const players = {
    selection: () => library.selectionAsync(),
    change: () => library.impactAsync(library.ImpactFeedbackStyle.Heavy),
    success: () => library.notificationAsync(library.NotificationFeedbackType.Success),
    warning: () => library.notificationAsync(library.NotificationFeedbackType.Warning),
  };
  return {
    playHaptic(type) {
      // A phone without a vibration motor rejects the call.
      players[type]().catch(() => undefined);
    },
  };
}
