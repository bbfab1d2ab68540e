import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { DeviceIcon } from '../../../components/DeviceIcon';
import { RowText } from '../../../components/RowText';
import { Statistic } from '../../../components/Statistic';
import { RADIUS, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { Session } from '../../../domain/session/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../joinDetails';
import {
  describeCounters,
  describeDistance,
  describeDuration,
  describeEnergy,
  formatSessionStart,
} from '../metricDisplay';
import { StatisticGrid } from './StatisticGrid';

/** The machine, the start time and the totals of a session. */
export function SessionOverview({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const origin = session.source === 'imported' ? t('summary.imported') : session.deviceName;
  const totals = [
    ...(session.distanceM > 0 ? [describeDistance(formatter, session)] : []),
    describeEnergy(formatter, session),
    ...describeCounters(formatter, session),
  ];

  return (
    <Card>
      <View accessible style={styles.header}>
        <View style={[styles.icon, { backgroundColor: colors.primary }]}>
          <DeviceIcon kind={session.machineKind} color={colors.onPrimary} />
        </View>
        <RowText
          title={joinDetails([t(`deviceKinds.${session.machineKind}`), origin])}
          subtitle={formatSessionStart(formatter, session)}
        />
      </View>
      <Statistic variant="liveMainValue" {...describeDuration(formatter, session)} />
      <StatisticGrid quantities={totals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  icon: { padding: SPACING.sm, borderRadius: RADIUS.row },
});
