import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../context/theme';
import { AppText } from './AppText';

interface StatisticProps {
  label: string;
  value: string;
  unit?: string;
  variant?: 'statistic' | 'liveValue' | 'liveMainValue';
  style?: StyleProp<ViewStyle>;
}

/** A labelled number. Screen readers read it as one item, such as "Power: 120 W". */
export function Statistic({
  label,
  value,
  unit = '',
  variant = 'statistic',
  style,
}: StatisticProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value} ${unit}`.trim()} style={style}>
      <AppText variant="label" tone="secondaryText">
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText variant={variant}>{value}</AppText>
        {unit !== '' && (
          <AppText variant="label" tone="secondaryText">
            {unit}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
