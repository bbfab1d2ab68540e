import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import { clampNumber } from '../utils/numbers';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

export function ProgressBar({ label, fraction, color }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const valuePct = clampNumber(fraction * 100, 0, 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(valuePct)}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View
        style={[styles.bar, { width: `${valuePct}%`, backgroundColor: color ?? colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SIZE.progressBar, borderRadius: RADIUS.bar, overflow: 'hidden' },
});
