import type { Alert } from 'react-native';

import type { ShowConfirmation } from '../services/feedback';

export function createShowConfirmation(alert: Pick<typeof Alert, 'alert'>): ShowConfirmation {
  return ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
}
