import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { SPACING } from '../../../context/theme';
import { useFormatter } from '../../../hooks/useFormatter';

interface GaugeCardProps {
  title: string;
  /** Without it, the card shows no number and no bar. */
  value: number | undefined;
  maxValue: number;
  fractionDigitCount?: number;
  explanation: string;
  children: ReactNode;
}

export function GaugeCard({
  title,
  value,
  maxValue,
  fractionDigitCount,
  explanation,
  children,
}: GaugeCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="cardTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
        {value !== undefined && (
          <>
            <AppText variant="statistic">
              {formatter.formatNumber(value, fractionDigitCount)}
            </AppText>
            <AppText variant="label" tone="secondaryText">
              {t('recovery.outOf', { max: maxValue })}
            </AppText>
          </>
        )}
      </View>
      {value !== undefined && <ProgressBar label={title} fraction={value / maxValue} />}
      {children}
      <AppText variant="label" tone="secondaryText">
        {explanation}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: SPACING.xs },
  title: { flexGrow: 1 },
});
