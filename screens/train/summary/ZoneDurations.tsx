import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { ZoneBadge } from '../../../components/ZoneBadge';
import { SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { listHeartRateZones } from '../../../domain/heartRateZones';
import type { Session } from '../../../domain/session/types';
import { formatDuration } from '../../../utils/Formatter';

export function ZoneDurations({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (session.maxHr === undefined) return null;

  return (
    <Card title={t('summary.zones')}>
      {listHeartRateZones(session.profileMaxHr).map(({ zone, minBpm, maxBpm }) => {
        const name = t(`zones.names.${zone}`);
        const durationS = session.zoneDurationsS[zone - 1] ?? 0;
        return (
          <View
            key={zone}
            accessible
            role="group"
            aria-label={`${t('zones.shortName', { zone })} ${name}: ${formatDuration(durationS)}`}
            style={styles.row}
          >
            <ZoneBadge zone={zone} />
            <View aria-hidden style={styles.details}>
              <View style={styles.labels}>
                <View style={styles.name}>
                  <AppText variant="label">{name}</AppText>
                  <AppText variant="caption" tone="secondaryText">
                    {t('zones.bpmRange', { minBpm, maxBpm })}
                  </AppText>
                </View>
                <AppText variant="strong">{formatDuration(durationS)}</AppText>
              </View>
              <ProgressBar
                label={name}
                fraction={durationS / session.durationS}
                color={colors.zones[zone - 1]}
              />
            </View>
          </View>
        );
      })}
      <AppText variant="label" tone="secondaryText">
        {t('summary.maxHr', { maxHr: session.maxHr })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1, gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
