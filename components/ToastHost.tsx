import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { CONTENT_COLUMN, RADIUS, SPACING } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ToastMessageProps {
  icon: IconName;
  text1?: string;
  isVisible: boolean;
}

function ToastMessage({ icon, text1: text, isVisible }: ToastMessageProps): ReactElement | null {
  const { colors } = useTheme();

  // iOS has no live regions, and Android's stay silent when the same text is shown again.
  useEffect(() => {
    if (isVisible && text !== undefined) AccessibilityInfo.announceForAccessibility(text);
  }, [isVisible, text]);

  if (text === undefined) return null;
  return (
    <View accessible role="alert" style={[styles.toast, { backgroundColor: colors.primary }]}>
      <Icon name={icon} color={colors.onPrimary} />
      <AppText variant="strong" tone="onPrimary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (toast) => <ToastMessage icon="checkmark-circle" {...toast} />,
  error: (toast) => <ToastMessage icon="alert-circle" {...toast} />,
  info: (toast) => <ToastMessage icon="information-circle" {...toast} />,
};

/** Shows the messages of `Toast.show({ type, text1 })`. The host mounted last receives them. */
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
