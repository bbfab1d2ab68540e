import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RADIUS, SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import type { ActivityTotals } from '../../domain/progress/activity';
import { useFormatter } from '../../hooks/useFormatter';

export function DistanceLegend({ totals }: { totals: ActivityTotals }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const parts = [
    {
      label: t('progress.walkRunDistance'),
      color: colors.outline,
      distanceM: totals.walkRunDistanceM,
    },
    {
      label: t('progress.machineDistance'),
      color: colors.text,
      distanceM: totals.machineDistanceM,
    },
  ];
  return (
    <View style={styles.legend}>
      {parts.map(({ label, color, distanceM }) => (
        <View key={label} accessible style={styles.row}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText variant="label" tone="secondaryText" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label">{formatter.formatDistance(distanceM).text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 12, height: 12, borderRadius: RADIUS.bar },
  label: { flex: 1 },
});
