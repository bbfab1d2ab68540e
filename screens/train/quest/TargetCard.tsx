import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { RADIUS, scaleSize, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { Challenge } from '../../../domain/quest/progress';
import { calculateDeviationPct, isHrNearMax, type Guidance } from '../../../domain/quest/targets';
import { useFormatter } from '../../../hooks/useFormatter';
import type { LiveSession } from '../../../services/session/types';
import { joinDetails } from '../joinDetails';
import { describeMetric } from '../metricDisplay';
import { TargetGauge } from './TargetGauge';

const STATUSES = {
  push: { icon: 'arrow-up', color: 'primary', labelKey: 'quest.guidance.push' },
  hold: { icon: 'checkmark', color: 'success', labelKey: 'quest.guidance.hold' },
  easeOff: { icon: 'arrow-down', color: 'warning', labelKey: 'quest.guidance.easeOff' },
  hrNearMax: { icon: 'heart', color: 'danger', labelKey: 'quest.guidance.easeOff' },
  paused: { icon: 'pause', color: 'secondaryText', labelKey: 'quest.guidance.paused' },
} as const;

interface TargetCardProps {
  challenge: Challenge;
  live: LiveSession;
}

export function TargetCard({ challenge, live }: TargetCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { turn, target, value, guidance } = challenge;
  const { machineKind } = live.session;
  const quantity = describeMetric(formatter, machineKind, turn.metric, value);
  const targetQuantity = formatter.formatMetric(turn.metric, target, machineKind);
  const status = getStatus(live, guidance);
  const { icon, color, labelKey } = STATUSES[status];
  const warning = status === 'hrNearMax' ? t('quest.hrWarning') : undefined;
  const label = joinDetails(
    [
      `${quantity.label}: ${quantity.text}`,
      `${t('quest.target')} ${targetQuantity.text}`,
      t(labelKey),
      warning,
    ],
    ', ',
  );

  return (
    <Card accessible role="group" aria-label={label} style={styles.card}>
      <AppText variant="strong">
        {quantity.label}{' '}
        <AppText variant="label" tone="secondaryText">
          {quantity.unit}
        </AppText>
      </AppText>
      <View style={styles.row}>
        <AppText variant="liveMainValue" style={styles.value}>
          {quantity.value}
        </AppText>
        <View style={[styles.status, { backgroundColor: colors[color] }]}>
          <Icon name={icon} size={22} color={colors.onPrimary} />
          <AppText
            variant="sectionTitle"
            tone="onPrimary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t(labelKey)}
          </AppText>
        </View>
      </View>
      <TargetGauge
        deviationPct={calculateDeviationPct(value, target)}
        isOnTarget={status === 'hold'}
      />
      <AppText variant="strong" isCentered>
        {t('quest.target')} <AppText variant="liveValue">{targetQuantity.value}</AppText>{' '}
        {targetQuantity.unit}
      </AppText>
      {warning && (
        <AppText variant="strong" tone="danger" isCentered style={styles.warning}>
          {warning}
        </AppText>
      )}
    </Card>
  );
}

function getStatus({ session, metrics }: LiveSession, guidance: Guidance): keyof typeof STATUSES {
  if (session.state !== 'active') return 'paused';
  return isHrNearMax(metrics.hr, session.profileMaxHr) ? 'hrNearMax' : guidance;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.md, paddingBottom: SPACING.xs, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  warning: { paddingBottom: SPACING.sm },
  value: { lineHeight: scaleSize(64), letterSpacing: -1 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
