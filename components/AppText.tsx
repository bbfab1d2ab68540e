import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type TextVariant } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: 'text' | 'secondaryText' | 'onPrimary' | 'danger' | 'success' | 'warning';
  isCentered?: boolean;
}

/** The system's font scale enlarges text up to this size, so body text never outgrows a heading. */
const MAX_SCALED_FONT_SIZE = 28;
/** For text that is already large or has no room to grow. */
export const MAX_COMPACT_FONT_SCALE = 1.15;

export function AppText({
  variant = 'body',
  tone = 'text',
  isCentered = false,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  const maxScale = Math.max(MAX_SCALED_FONT_SIZE / typography.fontSize, MAX_COMPACT_FONT_SCALE);
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? maxScale}
      style={[typography, { color: colors[tone] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
