import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Statistic } from '../../components/Statistic';
import { SPACING } from '../../context/theme';
import { useControlState } from '../../hooks/useControlState';
import { useFormatter } from '../../hooks/useFormatter';
import { useLiveSession } from '../../hooks/useLiveSession';
import { listDashboardValues } from '../train/live/listDashboardValues';

export function LiveMetrics(): ReactElement | null {
  const formatter = useFormatter();
  const live = useLiveSession((liveSession) => liveSession);
  const confirmedTargets = useControlState((state) => state.confirmedTargets);
  if (!live) return null;
  return (
    <Card style={styles.grid}>
      {listDashboardValues(formatter, live, confirmedTargets).map(({ label, value, unit }) => (
        <Statistic
          key={label}
          label={label}
          value={value}
          unit={unit}
          variant="liveValue"
          style={styles.cell}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
