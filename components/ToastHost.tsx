import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { CONTENT_COLUMN, RADIUS, SPACING } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

function ToastMessage({ icon, text }: { icon: IconName; text?: string }): ReactElement | null {
  const { colors } = useTheme();
  if (text === undefined) return null;
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.toast, { backgroundColor: colors.primary }]}
    >
      <Icon name={icon} color={colors.onPrimary} />
      <AppText variant="strong" tone="onPrimary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastMessage icon="checkmark-circle" text={text1} />,
  error: ({ text1 }) => <ToastMessage icon="alert-circle" text={text1} />,
  info: ({ text1 }) => <ToastMessage icon="information-circle" text={text1} />,
};

/** Shows the messages of `Toast.show({ type, text1 })`. */
export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.md} />;
}

const styles = StyleSheet.create({
  toast: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
