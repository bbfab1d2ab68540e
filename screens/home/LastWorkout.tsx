import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DeviceIcon } from '../../components/DeviceIcon';
import { Icon } from '../../components/Icon';
import { Statistic } from '../../components/Statistic';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../context/theme';
import type { Session } from '../../domain/session/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { formatDuration } from '../../utils/Formatter';
import { formatDayName } from '../progress/periodLabels';
import { joinDetails } from '../train/joinDetails';
import { describeDistance, describeEnergy } from '../train/metricDisplay';

/** Opens the summary of `session`. */
export function LastWorkout({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();

  const details = [
    t(`deviceKinds.${session.machineKind}`),
    formatDayName(formatter, session.localDate, today),
  ];
  const duration = formatDuration(session.durationS);
  const energy = describeEnergy(formatter, session);
  const totals = session.distanceM > 0 ? [describeDistance(formatter, session), energy] : [energy];

  return (
    <Touchable
      aria-label={joinDetails(
        [t('home.lastWorkout'), ...details, duration, ...totals.map(({ text }) => text)],
        ', ',
      )}
      onPress={() => navigation.navigate('SessionSummary', { sessionId: session.id })}
      style={styles.container}
    >
      <View style={styles.header}>
        <DeviceIcon kind={session.machineKind} size={44} />
        <View style={styles.titles}>
          <AppText variant="cardTitle">{t('home.lastWorkout')}</AppText>
          <AppText variant="label" tone="secondaryText">
            {joinDetails(details)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={20} />
      </View>
      <View aria-hidden style={styles.statistics}>
        <Statistic label={t('metrics.time')} value={duration} />
        {totals.map(({ label, value, unit }) => (
          <Statistic key={label} label={label} value={value} unit={unit} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg, paddingVertical: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
