import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Statistic } from '../../../components/Statistic';
import { SPACING } from '../../../context/theme';
import { getNextTurn, type Turn } from '../../../domain/quest/rotation';
import { useFormatter } from '../../../hooks/useFormatter';
import type { LiveSession } from '../../../services/session/types';
import { formatDuration } from '../../../utils/Formatter';
import { describeMetric } from '../metricDisplay';

interface QuestStatisticsProps {
  xp: number;
  turn?: Turn;
  live: LiveSession;
}

export function QuestStatistics({ xp, turn, live }: QuestStatisticsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View style={styles.row}>
      <Card style={styles.card}>
        <Statistic label={t('quest.xp')} value={formatter.formatNumber(xp)} variant="liveValue" />
      </Card>
      {turn && <TurnCountdown turn={turn} live={live} />}
    </View>
  );
}

/** Hidden on a machine that reports only one quest metric, where the target does not rotate. */
function TurnCountdown({ turn, live }: { turn: Turn; live: LiveSession }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nextMetric = getNextTurn(turn, live.metrics)?.metric;
  if (nextMetric === undefined || nextMetric === turn.metric) return null;

  const { label } = describeMetric(formatter, live.session.machineKind, nextMetric, undefined);
  return (
    <Card style={styles.card}>
      <Statistic
        label={t('quest.nextMetric', { metric: label })}
        value={formatDuration(turn.remainingS)}
        variant="liveValue"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexGrow: 1, minWidth: '48%', paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
});
