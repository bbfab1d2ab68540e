import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { SPACING } from '../../../context/theme';
import type { MachineKind } from '../../../domain/machine';
import { getSplitSpeedKmh, type Split } from '../../../domain/records/splits';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatDuration } from '../../../utils/Formatter';
import { describeMetric, EFFORT_METRICS } from '../metricDisplay';

const COLLAPSED_SPLIT_COUNT = 6;

interface SplitsCardProps {
  splits: readonly Split[];
  machineKind: MachineKind;
}

export function SplitsCard({ splits, machineKind }: SplitsCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const maxSpeedKmh = Math.max(...splits.map(getSplitSpeedKmh));
  const visibleSplits = isExpanded ? splits : splits.slice(0, COLLAPSED_SPLIT_COUNT);

  return (
    <Card title={t('records.splits.title')}>
      {visibleSplits.map((split) => (
        <SplitRow
          key={split.endDistanceM}
          split={split}
          machineKind={machineKind}
          maxSpeedKmh={maxSpeedKmh}
        />
      ))}
      {splits.length > COLLAPSED_SPLIT_COUNT && (
        <Button
          variant="outline"
          shape="pill"
          label={
            isExpanded
              ? t('records.splits.showFewer')
              : t('records.splits.showAll', { splitCount: splits.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

interface SplitRowProps {
  split: Split;
  machineKind: MachineKind;
  /** The speed that fills the bar. */
  maxSpeedKmh: number;
}

function SplitRow({ split, machineKind, maxSpeedKmh }: SplitRowProps): ReactElement {
  const formatter = useFormatter();
  const speedKmh = getSplitSpeedKmh(split);
  const speedMetric = EFFORT_METRICS[machineKind].includes('pace') ? 'pace' : 'speedKmh';
  const speed = describeMetric(formatter, machineKind, speedMetric, speedKmh);
  const distance = formatter.formatDistance(split.endDistanceM, machineKind).text;
  const duration = formatDuration(split.durationS);
  const isPaceRedundant = speed.value === duration;

  return (
    <View
      accessible
      role="group"
      aria-label={`${distance}: ${duration}, ${speed.text}`}
      style={styles.row}
    >
      <View style={styles.labels}>
        <AppText variant="label" style={styles.distance}>
          {distance}
        </AppText>
        {!isPaceRedundant && (
          <AppText variant="label" tone="secondaryText">
            {speed.text}
          </AppText>
        )}
        <AppText variant="strong" style={styles.duration}>
          {duration}
        </AppText>
      </View>
      <View aria-hidden>
        <ProgressBar label={speed.label} fraction={speedKmh / maxSpeedKmh} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  distance: { flex: 1 },
  duration: { minWidth: 48, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
