import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TICK_SIZE = 16;

interface ChoiceButtonProps {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` when several can be selected. */
  role?: 'radio' | 'checkbox';
  /** A `block` grows to fill its row, and a `pill` is a chip of its own width. */
  shape?: 'block' | 'pill';
}

/** An outlined button that is filled and has a tick when selected. */
export function ChoiceButton({
  label,
  accessibilityLabel,
  isSelected,
  onPress,
  role = 'radio',
  shape = 'block',
}: ChoiceButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[shape],
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { borderColor: colors.outline },
      ]}
    >
      <AppText
        variant="label"
        tone={isSelected ? 'onPrimary' : 'text'}
        isCentered
        style={[styles.label, !isSelected && shape === 'block' && styles.labelWithoutTick]}
      >
        {label}
      </AppText>
      {isSelected && <Icon name="checkmark" size={TICK_SIZE} color={colors.onPrimary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    borderWidth: 1,
  },
  block: { flexGrow: 1, borderRadius: RADIUS.choice, paddingHorizontal: SPACING.xs },
  pill: { borderRadius: SIZE.touchTarget / 2, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1, fontWeight: '700' },
  // Reserves the tick's width, so that a selection does not resize the buttons of a row.
  labelWithoutTick: { marginHorizontal: (TICK_SIZE + SPACING.xs) / 2 },
});
