import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { RecoveryDriver } from '../../../domain/recovery/recoveryDay';
import type { RecoveryInput } from '../../../domain/recovery/recoveryScore';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatSigned } from '../../../utils/formatSigned';
import type { Formatter } from '../../../utils/Formatter';
import { roundToDigits } from '../../../utils/numbers';

export function DriverRow({ driver }: { driver: RecoveryDriver }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const contribution = driver.state === 'ready' ? driver.contribution : undefined;

  return (
    <View accessible style={[styles.row, { borderColor: colors.track }]}>
      <View style={styles.details}>
        <AppText variant="label">{t(`recovery.inputs.${driver.input}`)}</AppText>
        {driver.state !== 'noReading' && (
          <AppText variant="statistic">
            {formatInputValue(formatter, driver.input, driver.value)}
          </AppText>
        )}
        <AppText variant="label" tone="secondaryText">
          {describeDriver(formatter, driver)}
        </AppText>
      </View>
      {contribution !== undefined && (
        <View style={styles.contribution}>
          <AppText variant="cardTitle">
            {formatSigned(roundToDigits(contribution, 1), (points) =>
              formatter.formatNumber(points, 1),
            )}
          </AppText>
          <AppText variant="caption" tone="secondaryText">
            {t('recovery.points')}
          </AppText>
        </View>
      )}
    </View>
  );
}

function formatInputValue(formatter: Formatter, input: RecoveryInput, value: number): string {
  if (input === 'sleep') return formatter.formatHoursAndMinutes(value * 60);
  const key = input === 'hrv' ? 'recovery.milliseconds' : 'recovery.beatsPerMinute';
  return formatter.options.t(key, { value: formatter.formatNumber(value) });
}

function describeDriver(formatter: Formatter, driver: RecoveryDriver): string {
  const { t } = formatter.options;
  if (driver.state === 'noReading') return t('recovery.noReading');
  if (driver.state === 'noBaseline')
    return t('recovery.noBaseline', { count: driver.missingDayCount });

  const formatValue = (value: number): string => formatInputValue(formatter, driver.input, value);
  return t(driver.input === 'sleep' ? 'recovery.versusTarget' : 'recovery.versusUsual', {
    // The difference of the rounded values, so that the three numbers on screen agree.
    delta: formatSigned(Math.round(driver.value) - Math.round(driver.baseline), formatValue),
    baseline: formatValue(driver.baseline),
  });
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
  },
  details: { flex: 1, gap: 2 },
  contribution: { alignItems: 'flex-end' },
});
