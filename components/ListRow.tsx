import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { RowText, type RowTextProps } from './RowText';
import { Touchable } from './Touchable';

interface ListRowProps extends RowTextProps, AccessibilityProps {
  leading?: ReactNode;
  /** Shown before the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  onPress,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, { backgroundColor: colors.card, borderColor: colors.border }]}
      {...accessibilityProps}
    >
      {leading}
      <RowText title={title} subtitle={subtitle} value={value} />
      {trailing}
      <Icon name="chevron-forward" size={20} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.liveControl,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.row,
    borderWidth: 1,
  },
});
