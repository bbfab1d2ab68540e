import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, MAX_COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { SPACING } from '../../../context/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  getSegmentTitle,
  listVisibleTargets,
} from '../../../services/programs/segmentPresentation';
import { formatDuration } from '../../../utils/Formatter';
import { joinDetails } from '../joinDetails';
import { describeNextSegment } from './programText';
import { SegmentTargets } from './SegmentTargets';

/** The current segment with its time left and its targets, and the segment after it. */
export function ProgramProgress(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const run = useStore(useAccountServices().programRunner.store, (state) => state.run);
  if (run === undefined) return null;

  const { program, timeline, current, next } = run;
  if (current === undefined) {
    return (
      <Banner
        icon="checkmark-circle"
        title={t('programs.live.finished')}
        message={t('programs.live.finishedMessage')}
      />
    );
  }

  const position = t('programs.position', { position: current.index + 1, total: timeline.length });
  const timeLeft = formatDuration(current.remainingS);
  return (
    <Card role="group" aria-label={program.name} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <AppText
            variant="cardTitle"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {getSegmentTitle(t, current.segment)}
          </AppText>
          <AppText
            variant="caption"
            tone="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {joinDetails([position, program.name])}
          </AppText>
        </View>
        <View accessible role="timer" aria-label={t('programs.live.timeLeft', { time: timeLeft })}>
          <AppText variant="liveValue">{timeLeft}</AppText>
        </View>
      </View>
      <ProgressBar
        label={t('programs.live.progress')}
        fraction={1 - current.remainingS / current.segment.durationS}
      />
      <SegmentTargets
        targets={listVisibleTargets(current)}
        automaticSettings={run.automaticSettings}
        overriddenSettings={run.overriddenSettings}
      />
      <AppText variant="label">
        {next
          ? t('programs.live.next', { description: describeNextSegment(formatter, next) })
          : t('programs.live.last')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { gap: 6, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
