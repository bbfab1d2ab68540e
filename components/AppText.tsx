import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type TextVariant } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: 'text' | 'secondaryText' | 'onPrimary' | 'danger' | 'success' | 'warning';
  isCentered?: boolean;
}

const LARGE_FONT_SIZE = 24;

export function AppText({
  variant = 'body',
  tone = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <Text
      // Large text follows the system's font scale less, so that it still fits its line.
      maxFontSizeMultiplier={typography.fontSize >= LARGE_FONT_SIZE ? 1.15 : 2}
      style={[typography, { color: colors[tone] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
