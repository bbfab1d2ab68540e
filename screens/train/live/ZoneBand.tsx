import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ZoneBadge } from '../../../components/ZoneBadge';
import { RADIUS, SIZE, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { getHeartRateZone, HEART_RATE_ZONES } from '../../../domain/heartRateZones';
import { useConnection } from '../../../hooks/useConnection';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLiveSession } from '../../../hooks/useLiveSession';
import type { LinkStatus } from '../../../services/devices/types';
import { joinDetails } from '../joinDetails';

interface ZoneBandProps {
  isHeartRateVisible: boolean;
}

/** Shown while there is a strap. */
export function ZoneBand(props: ZoneBandProps): ReactElement | null {
  const strapStatus = useConnection((state) => state.strap?.status);
  return strapStatus ? <ZoneCard {...props} strapStatus={strapStatus} /> : null;
}

function ZoneCard({
  isHeartRateVisible,
  strapStatus,
}: ZoneBandProps & { strapStatus: LinkStatus }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const hr = useLiveSession((live) => live.metrics.hr);
  const maxHr = useLiveSession((live) => live.session.profileMaxHr);
  const currentZone =
    hr === undefined || maxHr === undefined ? undefined : getHeartRateZone(hr, maxHr);

  function describeZone(): string {
    if (currentZone) return t(`zones.names.${currentZone}`);
    if (hr !== undefined) return t('live.zone.belowZones');
    return strapStatus === 'reconnecting' ? t('live.zone.reconnecting') : t('live.zone.waiting');
  }

  const description = joinDetails(
    [
      currentZone && t('zones.shortName', { zone: currentZone }),
      describeZone(),
      hr !== undefined && `${hr} ${t('units.bpm')}`,
    ],
    ', ',
  );
  return (
    <Card
      accessible
      role="group"
      aria-label={t('live.zone.label', { description })}
      style={styles.card}
    >
      <View style={styles.header}>
        {currentZone && <ZoneBadge zone={currentZone} />}
        <AppText
          variant="strong"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.fill}
        >
          {describeZone()}
        </AppText>
        {isHeartRateVisible && (
          <View style={styles.value}>
            <AppText variant="liveValue">{formatter.formatNumber(hr)}</AppText>
            <AppText
              variant="label"
              tone="secondaryText"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t('units.bpm')}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.band}>
        {HEART_RATE_ZONES.map((zone) => (
          <View
            key={zone}
            style={[
              styles.segment,
              zone !== currentZone && styles.inactiveSegment,
              { backgroundColor: colors.zones[zone - 1] },
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  band: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, height: 14 },
  segment: { flex: 1, height: '100%', borderRadius: RADIUS.bar },
  inactiveSegment: { height: SIZE.progressBar, opacity: 0.25 },
});
