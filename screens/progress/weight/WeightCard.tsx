import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { Statistic } from '../../../components/Statistic';
import { SPACING } from '../../../context/theme';
import type { WeightEntry } from '../../../domain/progress/weight';
import { useFormatter } from '../../../hooks/useFormatter';
import { addDays } from '../../../utils/dates';
import { GoalStatistic } from './GoalStatistic';
import { WeightChart } from './WeightChart';

const CHART_RANGES = ['quarter', 'year', 'all'] as const;
type ChartRange = (typeof CHART_RANGES)[number];

const RANGE_DAY_COUNTS = { quarter: 91, year: 365 };

/** `entries` are newest first. */
export function WeightCard({ entries }: { entries: readonly WeightEntry[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [range, setRange] = useState<ChartRange>('quarter');
  const [latest] = entries;
  if (!latest) return <AppText tone="secondaryText">{t('weight.empty')}</AppText>;

  const weight = formatter.formatWeight(latest.kg);
  const hasOlderEntries =
    filterEntries(entries, 'quarter', latest.localDate).length < entries.length;
  return (
    <Card>
      <View style={styles.statistics}>
        <Statistic label={t('weight.latest')} value={weight.value} unit={weight.unit} />
        <GoalStatistic weightKg={latest.kg} />
      </View>
      <WeightChart entries={filterEntries(entries, range, latest.localDate)} />
      {hasOlderEntries && (
        <ChoiceGroup
          label={t('weight.range')}
          choices={CHART_RANGES.map((value) => ({ value, label: t(`weight.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
        />
      )}
    </Card>
  );
}

function filterEntries(
  entries: readonly WeightEntry[],
  range: ChartRange,
  lastDate: string,
): readonly WeightEntry[] {
  if (range === 'all') return entries;
  const firstDate = addDays(lastDate, -RANGE_DAY_COUNTS[range]);
  return entries.filter(({ localDate }) => localDate >= firstDate);
}

const styles = StyleSheet.create({
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
