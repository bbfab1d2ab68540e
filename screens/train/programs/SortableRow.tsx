import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SIZE, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';

interface SortableRowProps {
  label: string;
  /** Replaces the chevron. */
  handle: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** A list row whose handle is a sibling of its button, so that screen readers reach both. */
export function SortableRow({ label, handle, onPress, children }: SortableRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <Touchable
        aria-label={label}
        onPress={() => onPress()}
        style={[styles.button, !handle && styles.withChevron]}
      >
        {children}
        {!handle && <Icon name="chevron-forward" size={20} color={colors.secondaryText} />}
      </Touchable>
      {handle}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.row, borderWidth: 1 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.liveControl,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
  withChevron: { paddingRight: SPACING.md },
});
