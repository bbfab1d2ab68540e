import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ZoneBadge } from '../../../components/ZoneBadge';
import { SPACING } from '../../../context/theme';
import { HEART_RATE_ZONES } from '../../../domain/heartRateZones';
import { MAX_STRAIN, type DailyStrain } from '../../../domain/recovery/strain';
import { formatDuration } from '../../../utils/Formatter';
import { GaugeCard } from './GaugeCard';

export function StrainCard({ state, strain, zoneDurationsS }: DailyStrain): ReactElement {
  const { t } = useTranslation();
  const usedZones = HEART_RATE_ZONES.map((zone) => ({
    zone,
    durationS: zoneDurationsS[zone - 1] ?? 0,
  })).filter(({ durationS }) => durationS > 0);

  return (
    <GaugeCard
      title={t('recovery.strain.title')}
      value={strain}
      maxValue={MAX_STRAIN}
      fractionDigitCount={1}
      explanation={t('recovery.strain.explanation')}
    >
      <AppText>{t(`recovery.strain.${state}`)}</AppText>
      {usedZones.length > 0 && (
        <View style={styles.zones}>
          {usedZones.map(({ zone, durationS }) => (
            <View key={zone} accessible style={styles.zone}>
              <ZoneBadge zone={zone} />
              <AppText variant="label">{formatDuration(durationS)}</AppText>
            </View>
          ))}
        </View>
      )}
    </GaugeCard>
  );
}

const styles = StyleSheet.create({
  zones: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  zone: { alignItems: 'center', gap: SPACING.xs },
});
