import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { getEffortDurationS, getProgramDurationS } from '../../../domain/programs/programTotals';
import { EFFORTS, type ProgramBlock } from '../../../domain/programs/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatDuration } from '../../../utils/Formatter';
import { EFFORT_OPACITY, ProgramChart } from './ProgramChart';
import { formatProgramDuration } from './programText';

interface ProgramPreviewProps {
  blocks: readonly ProgramBlock[];
  chartHeight: number;
}

/** The chart of a program with its legend and total time. */
export function ProgramPreview({ blocks, chartHeight }: ProgramPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const [easy, moderate, hard] = EFFORTS.map((effort) =>
    formatter.formatHoursAndMinutes(getEffortDurationS({ blocks }, effort)),
  );
  const summary = t('programs.chart', {
    duration: formatProgramDuration(formatter, { blocks }),
    easy,
    moderate,
    hard,
  });

  return (
    <Card accessible role="img" aria-label={summary} style={styles.card}>
      <ProgramChart blocks={blocks} height={chartHeight} />
      <View style={styles.legend}>
        {EFFORTS.map((effort) => (
          <View key={effort} style={styles.legendItem}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: colors.text, opacity: EFFORT_OPACITY[effort] },
              ]}
            />
            <AppText variant="caption" tone="secondaryText">
              {t(`programs.efforts.${effort}`)}
            </AppText>
          </View>
        ))}
        <AppText variant="strong" style={styles.total}>
          {formatDuration(getProgramDurationS({ blocks }))}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: 2 },
  total: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});
