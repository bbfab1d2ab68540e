import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** Replaces content that is empty, offline or failed, and says what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.card }]}>
        <Icon name={icon} size={36} />
      </View>
      <AppText variant="cardTitle" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="secondaryText" isCentered>
          {message}
        </AppText>
      )}
      {action && <Button shape="pill" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xxl },
  iconCircle: {
    width: 80,
    height: 80,
    borderRadius: 40,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { minWidth: 140, marginTop: SPACING.sm },
});
