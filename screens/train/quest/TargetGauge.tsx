import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { TOLERANCE_PCT } from '../../../domain/quest/targets';
import { clampNumber } from '../../../utils/numbers';
import { AnimatedView } from './AnimatedView';
import { MARKER_TRANSITION } from './animations';

/** The deviation at either end of the scale. */
const MAX_DEVIATION_PCT = 20;
const MARKER_WIDTH = 16;
const GAUGE_HEIGHT = 40;

interface TargetGaugeProps {
  deviationPct: number;
  isOnTarget: boolean;
}

/** The target band is always in the centre, and the marker is the user's value. */
export function TargetGauge({ deviationPct, isOnTarget }: TargetGaugeProps): ReactElement {
  const { colors } = useTheme();
  const offsetPct = 50 * clampNumber(deviationPct / MAX_DEVIATION_PCT, -1, 1);
  return (
    <View style={styles.gauge}>
      <View style={[styles.track, { backgroundColor: colors.track }]} />
      <View
        style={[styles.band, { backgroundColor: isOnTarget ? colors.success : colors.outline }]}
      />
      {/* This view is as wide as the gauge, because a percentage refers to the view's own width. */}
      <AnimatedView
        animation={MARKER_TRANSITION}
        style={[styles.markerRow, { transform: [{ translateX: `${offsetPct}%` }] }]}
      >
        <View style={[styles.marker, { backgroundColor: colors.text, borderColor: colors.card }]} />
      </AnimatedView>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { height: GAUGE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  track: { width: '100%', height: SIZE.progressBar, borderRadius: RADIUS.bar },
  band: {
    position: 'absolute',
    width: `${(100 * TOLERANCE_PCT) / MAX_DEVIATION_PCT}%`,
    height: 24,
    borderRadius: RADIUS.choice,
  },
  markerRow: { position: 'absolute', width: '100%', alignItems: 'center' },
  marker: {
    width: MARKER_WIDTH,
    height: GAUGE_HEIGHT,
    borderRadius: MARKER_WIDTH / 2,
    borderWidth: 3,
  },
});
