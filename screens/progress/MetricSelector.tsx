import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import {
  PROGRESS_METRICS,
  type ActivityTotals,
  type ProgressMetric,
} from '../../domain/progress/activity';
import { useFormatter } from '../../hooks/useFormatter';
import type { Quantity } from '../../utils/Formatter';
import { formatTotal } from './formatTotal';

interface MetricSelectorProps {
  totals: ActivityTotals;
  value: ProgressMetric;
  onChange: (metric: ProgressMetric) => void;
}

/** Shows the total of every metric. Pressing one selects it for the chart. */
export function MetricSelector({ totals, value, onChange }: MetricSelectorProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View role="radiogroup" aria-label={t('progress.metric')} style={styles.grid}>
      {PROGRESS_METRICS.map((metric) => (
        <MetricTile
          key={metric}
          label={t(`progress.metrics.${metric}`)}
          total={formatTotal(formatter, totals, metric)}
          isSelected={metric === value}
          onPress={() => onChange(metric)}
        />
      ))}
    </View>
  );
}

interface MetricTileProps {
  label: string;
  total: Quantity;
  isSelected: boolean;
  onPress: () => void;
}

function MetricTile({ label, total, isSelected, onPress }: MetricTileProps): ReactElement {
  const { colors } = useTheme();
  const labelTone = isSelected ? 'onPrimary' : 'secondaryText';
  return (
    <Touchable
      role="radio"
      aria-label={`${label}: ${total.text}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: isSelected ? colors.primary : colors.card }]}
    >
      <View style={styles.labelRow}>
        <AppText variant="label" tone={labelTone} style={styles.label}>
          {label}
        </AppText>
        {isSelected && <Icon name="checkmark" size={16} color={colors.onPrimary} />}
      </View>
      <View style={styles.valueRow}>
        <AppText
          variant="statistic"
          tone={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {total.value}
        </AppText>
        {total.unit !== '' && (
          <AppText variant="label" tone={labelTone}>
            {total.unit}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexBasis: '40%', flexGrow: 1, padding: SPACING.md, borderRadius: RADIUS.card },
  labelRow: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
