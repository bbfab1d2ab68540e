import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../context/theme';
import { AppText } from './AppText';

export interface RowTextProps {
  title: string;
  subtitle?: string;
  /** Shown at the right, or below the subtitle when the row is too narrow. */
  value?: string;
}

/** A bold title over a secondary line. It fills the free width of a row. */
export function RowText({ title, subtitle, value }: RowTextProps): ReactElement {
  return (
    <View style={[styles.container, value !== undefined && styles.containerWithValue]}>
      <View style={styles.titles}>
        <AppText variant="strong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="label" tone="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && <AppText variant="strong">{value}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  containerWithValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  titles: { flexShrink: 1, gap: 2 },
});
