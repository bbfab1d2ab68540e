import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText, MAX_COMPACT_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'outline' | 'plain' | 'danger' | 'dangerOutline';
  /** A `pill` goes inside a card. A `tile` has its icon above its label, so that three fit a row. */
  shape?: 'block' | 'pill' | 'tile';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'block',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const [backgroundColor, borderColor, color] = {
    primary: [colors.primary, colors.primary, colors.onPrimary],
    outline: ['transparent', colors.outline, colors.text],
    plain: ['transparent', 'transparent', colors.text],
    danger: [colors.danger, colors.danger, colors.onDanger],
    dangerOutline: ['transparent', colors.danger, colors.danger],
  }[variant];
  const isTile = shape === 'tile';

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[shape], { backgroundColor, borderColor }, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText
        variant="strong"
        isCentered
        maxFontSizeMultiplier={isTile ? MAX_COMPACT_FONT_SCALE : undefined}
        style={[styles.label, isTile && styles.tileLabel, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
  },
  block: { minHeight: SIZE.liveControl, borderRadius: RADIUS.card, paddingHorizontal: SPACING.md },
  pill: { minHeight: SIZE.touchTarget, borderRadius: RADIUS.pill, paddingHorizontal: SPACING.lg },
  tile: {
    flexDirection: 'column',
    gap: 0,
    minHeight: SIZE.liveControl,
    borderRadius: RADIUS.card,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 2,
  },
  label: { flexShrink: 1 },
  tileLabel: { fontSize: TYPOGRAPHY.label.fontSize },
});
