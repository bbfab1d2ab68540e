import type { Alert, AppStateStatus } from 'react-native';

import { createAppStateStore } from '../../../platform/createAppStateStore';
import { createShowConfirmation } from '../../../platform/createShowConfirmation';

describe('createShowConfirmation', () => {
  const CONFIRMATION = { title: 'Delete?', confirmLabel: 'Delete', cancelLabel: 'Cancel' };

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('a tap on %s resolves to %p', async (label, expected) => {
    const alert: typeof Alert.alert = (_title, _message, buttons) =>
      buttons?.find(({ text }) => text === label)?.onPress?.();
    expect(await createShowConfirmation({ alert })(CONFIRMATION)).toBe(expected);
  });

  test('a dismissal resolves to false', async () => {
    const alert: typeof Alert.alert = (_title, _message, _buttons, options) =>
      options?.onDismiss?.();
    expect(await createShowConfirmation({ alert })(CONFIRMATION)).toBe(false);
  });
});

test('createAppStateStore publishes only changes between foreground and background', () => {
  const listeners: ((status: AppStateStatus) => void)[] = [];
  const store = createAppStateStore({
    currentState: 'active',
    addEventListener(_type, listener) {
      listeners.push(listener);
      return { remove: jest.fn() };
    },
  });
  const publishedValues: boolean[] = [];
  store.subscribe(({ isForeground }) => publishedValues.push(isForeground));
  for (const status of ['inactive', 'active', 'inactive', 'background', 'active'] as const)
    listeners[0]?.(status);
  expect(publishedValues).toEqual([false, true]);
});
