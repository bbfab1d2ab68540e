import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Statistic } from '../../../components/Statistic';
import { SPACING } from '../../../context/theme';
import type { LabeledQuantity } from '../metricDisplay';

export function StatisticGrid({
  quantities,
}: {
  quantities: readonly LabeledQuantity[];
}): ReactElement {
  return (
    <View style={styles.grid}>
      {quantities.map(({ label, value, unit }) => (
        <Statistic key={label} label={label} value={value} unit={unit} style={styles.cell} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { width: '50%' },
});
