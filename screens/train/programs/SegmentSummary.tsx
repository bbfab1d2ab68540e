import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { getSegmentEffort } from '../../../domain/programs/targets';
import type { Segment } from '../../../domain/programs/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { getSegmentTitle } from '../../../services/programs/segmentPresentation';
import { formatDuration } from '../../../utils/Formatter';
import { joinDetails } from '../joinDetails';
import { EFFORT_OPACITY } from './ProgramChart';
import { describeSegmentTargets } from './programText';

/** The title, duration and targets of a segment, beside its shade in the chart. */
export function SegmentSummary({ segment }: { segment: Segment }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const targetTexts = describeSegmentTargets(useFormatter(), segment);
  return (
    <View style={styles.row}>
      <View
        style={[
          styles.marker,
          { backgroundColor: colors.text, opacity: EFFORT_OPACITY[getSegmentEffort(segment)] },
        ]}
      />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="strong">{getSegmentTitle(t, segment)}</AppText>
          <AppText variant="strong" style={styles.duration}>
            {formatDuration(segment.durationS)}
          </AppText>
        </View>
        {targetTexts.length > 0 && (
          <AppText variant="label" tone="secondaryText">
            {joinDetails(targetTexts)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: SPACING.md },
  marker: { width: 4, borderRadius: 2 },
  text: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  duration: { fontVariant: ['tabular-nums'] },
});
