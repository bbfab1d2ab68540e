import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Statistic } from '../../../components/Statistic';
import { scaleSize, SPACING } from '../../../context/theme';
import { useControlState } from '../../../hooks/useControlState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLiveSession } from '../../../hooks/useLiveSession';
import type { LabeledQuantity } from '../metricDisplay';
import { listDashboardValues } from './listDashboardValues';

export function DashboardView(): ReactElement | null {
  const formatter = useFormatter();
  const live = useLiveSession((liveSession) => liveSession);
  const confirmedTargets = useControlState((state) => state.confirmedTargets);
  if (!live) return null;

  const [mainValue, ...otherValues] = listDashboardValues(formatter, live, confirmedTargets);
  return (
    <View style={styles.grid}>
      {mainValue && <MainCard {...mainValue} />}
      {otherValues.map((quantity) => (
        <MetricCard key={quantity.label} {...quantity} />
      ))}
    </View>
  );
}

function MainCard({ label, value, unit, text }: LabeledQuantity): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      style={[styles.card, styles.mainCard]}
    >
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
    <Card style={[styles.card, styles.metricCard]}>
      <Statistic label={label} value={value} unit={unit} variant="liveValue" />
    </Card>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexGrow: 1, paddingVertical: SPACING.md, gap: 0 },
  mainCard: { flexBasis: '100%', alignItems: 'center' },
  mainValue: { fontSize: scaleSize(80), lineHeight: scaleSize(88), letterSpacing: -1 },
  metricCard: { flexBasis: '40%', paddingRight: SPACING.xs },
});
