import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row toggles. The thumb has a tick when on, because the track has no colour. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowText title={label} subtitle={description} />
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          { backgroundColor: value ? colors.primary : colors.outline },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.background }]}>
          {value && <Icon name="checkmark" size={16} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: SIZE.touchTarget },
  track: { width: 52, padding: SPACING.xs, borderRadius: 16 },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
