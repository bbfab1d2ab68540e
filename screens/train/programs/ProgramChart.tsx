import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';
import { estimateSegmentLoad } from '../../../domain/programs/segmentLoad';
import { getSegmentEffort } from '../../../domain/programs/targets';
import {
  buildTimeline,
  getTimelineDurationS,
  type Timeline,
} from '../../../domain/programs/timeline';
import { EFFORTS, type Effort, type ProgramBlock } from '../../../domain/programs/types';
import { useProfile } from '../../../hooks/useProfile';

export const EFFORT_OPACITY: Record<Effort, number> = { easy: 0.28, moderate: 0.58, hard: 1 };

// In the units of the view box, which is stretched to the size of the chart.
const VIEW_WIDTH = 1000;
const VIEW_HEIGHT = 100;
const MIN_BAR_HEIGHT = 5;
const MAX_BAR_GAP = 6;
/** The scale reaches at least this load, so that an easy program looks easy. */
const MIN_PEAK_LOAD = 1.1;

interface ProgramChartProps {
  blocks: readonly ProgramBlock[];
  height: number;
}

/** One bar for each segment: its width is the duration, and its height and shade the effort. */
export function ProgramChart({ blocks, height }: ProgramChartProps): ReactElement {
  const { colors } = useTheme();
  const paths = buildEffortPaths(buildTimeline({ blocks }), useProfile().thresholdPowerW);
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      preserveAspectRatio="none"
    >
      {EFFORTS.map((effort) => (
        <Path
          key={effort}
          d={paths[effort]}
          fill={colors.text}
          fillOpacity={EFFORT_OPACITY[effort]}
        />
      ))}
    </Svg>
  );
}

/** Three paths hold all bars, so that a long program creates no more native views. */
function buildEffortPaths(
  timeline: Timeline,
  thresholdPowerW: number | undefined,
): Record<Effort, string> {
  const bars = timeline.map((entry) => ({
    ...entry,
    load: estimateSegmentLoad(entry.segment, thresholdPowerW),
  }));
  const peakLoad = bars.reduce(
    (peak, { load }) => Math.max(peak, load.from, load.to),
    MIN_PEAK_LOAD,
  );
  const widthPerS = VIEW_WIDTH / getTimelineDurationS(timeline);
  const scaleY = (load: number): number => (VIEW_HEIGHT - MIN_BAR_HEIGHT) * (1 - load / peakLoad);

  const paths = { easy: '', moderate: '', hard: '' };
  for (const { index, segment, startS, endS, load } of bars) {
    const gap = index === 0 ? 0 : Math.min(MAX_BAR_GAP, (segment.durationS * widthPerS) / 4);
    const left = (startS * widthPerS + gap).toFixed(1);
    const right = (endS * widthPerS).toFixed(1);
    paths[getSegmentEffort(segment)] +=
      `M${left} ${VIEW_HEIGHT}V${scaleY(load.from).toFixed(1)}L${right} ${scaleY(load.to).toFixed(1)}V${VIEW_HEIGHT}Z`;
  }
  return paths;
}
