import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Statistic } from '../../../components/Statistic';
import { scaleSize, SPACING } from '../../../context/theme';
import { useConnection } from '../../../hooks/useConnection';
import { useControlState } from '../../../hooks/useControlState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLiveSession } from '../../../hooks/useLiveSession';
import type { LabeledQuantity } from '../metricDisplay';
import { listDashboardValues } from './listDashboardValues';

export function DashboardView({ children }: PropsWithChildren): ReactElement | null {
  const formatter = useFormatter();
  const live = useLiveSession((liveSession) => liveSession);
  const confirmedTargets = useControlState((state) => state.confirmedTargets);
  // With a strap, the heart rate is in the zone band.
  const hiddenMetric = useConnection((state) => (state.strap ? 'hr' : undefined));
  if (!live) return null;

  const [mainValue, ...otherValues] = listDashboardValues(
    formatter,
    live,
    confirmedTargets,
    hiddenMetric,
  );
  return (
    <>
      {mainValue && <MainCard {...mainValue} />}
      {children}
      <View style={styles.grid}>
        {otherValues.map((quantity) => (
          <MetricCard key={quantity.label} {...quantity} />
        ))}
      </View>
    </>
  );
}

function MainCard({ label, value, unit, text }: LabeledQuantity): ReactElement {
  return (
    <Card accessible role="group" aria-label={`${label}: ${text}`} style={styles.mainCard}>
      <AppText variant="strong">
        {label}{' '}
        <AppText variant="label" tone="secondaryText">
          {unit}
        </AppText>
      </AppText>
      <AppText variant="liveMainValue" style={styles.mainValue}>
        {value}
      </AppText>
    </Card>
  );
}

const MetricCard = memo(function MetricCard({ label, value, unit }: LabeledQuantity): ReactElement {
  return (
    <Card style={styles.metricCard}>
      <Statistic label={label} value={value} unit={unit} variant="liveValue" />
    </Card>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  mainCard: { alignItems: 'center', gap: 0, paddingTop: SPACING.sm, paddingBottom: 0 },
  mainValue: { fontSize: scaleSize(80), lineHeight: scaleSize(88), letterSpacing: -1 },
  metricCard: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 0,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.xs,
  },
});
