import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceButton } from '../../components/ChoiceButton';
import { SPACING } from '../../context/theme';
import { PROGRESS_METRICS, type ProgressMetric } from '../../domain/progress/activity';

interface MetricSelectorProps {
  value: ProgressMetric;
  onChange: (metric: ProgressMetric) => void;
}

/** A grid of two by two, because four labels do not fit one row of a phone. */
export function MetricSelector({ value, onChange }: MetricSelectorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('progress.metric')} style={styles.grid}>
      {PROGRESS_METRICS.map((metric) => (
        <View key={metric} style={styles.cell}>
          <ChoiceButton
            label={t(`progress.metrics.${metric}`)}
            isSelected={metric === value}
            onPress={() => onChange(metric)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexBasis: '40%', flexGrow: 1 },
});
