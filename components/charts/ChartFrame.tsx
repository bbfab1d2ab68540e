import { scaleLinear } from 'd3-scale';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import { clampNumber } from '../../utils/numbers';
import { AppText } from '../AppText';
import type { ChartAxis } from './axes';

/** Convert axis values to SVG coordinates. */
export interface ChartScales {
  scaleX: (value: number) => number;
  scaleY: (value: number) => number;
}

export interface ChartFrameProps {
  /** Read by screen readers in place of the drawing. */
  summary: string;
  xAxis: ChartAxis;
  yAxis: ChartAxis;
  height?: number;
  /** Reserves room for y labels of this many characters, so that stacked charts line up. */
  minYLabelLength?: number;
  /** Returns the SVG elements of the plot. */
  children: (scales: ChartScales) => ReactNode;
}

const WIDTH_BEFORE_LAYOUT = 280;
const LABEL_HEIGHT = 16;
const LABEL_CHARACTER_WIDTH = 7.5;
/** Keeps a marker at the edge of the plot inside the SVG. */
const PLOT_INSET = 8;

/** The grid lines, axis labels and scales that every chart shares. */
export function ChartFrame({
  summary,
  xAxis,
  yAxis,
  height = 160,
  minYLabelLength = 0,
  children,
}: ChartFrameProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);

  const insets = getPlotInsets(yAxis, minYLabelLength);
  const left = insets.left;
  const right = width - insets.right;
  const scaleX = scaleLinear(xAxis.domain, [left, right]);
  const scaleY = scaleLinear(yAxis.domain, [height - LABEL_HEIGHT - PLOT_INSET, PLOT_INSET]);
  const gridPath = yAxis.ticks.map(({ value }) => `M${left} ${scaleY(value)}H${right}`).join('');

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      <Svg width="100%" height={height}>
        <Path d={gridPath} stroke={colors.track} strokeWidth={1} />
        {children({ scaleX, scaleY })}
      </Svg>
      {yAxis.ticks.map(({ value, label }) => (
        <TickLabel key={value} label={label} left={0} top={scaleY(value) - LABEL_HEIGHT / 2} />
      ))}
      {xAxis.ticks.map(({ value, label }) => {
        const minWidth = estimateLabelWidth(label.length);
        const labelLeft = clampNumber(scaleX(value) - minWidth / 2, 0, width - minWidth);
        return (
          <TickLabel
            key={value}
            label={label}
            left={labelLeft}
            top={height - LABEL_HEIGHT}
            minWidth={minWidth}
          />
        );
      })}
    </View>
  );
}

/** Returns the space between the sides of a chart and its plot. */
export function getPlotInsets(
  yAxis: ChartAxis,
  minYLabelLength = 0,
): { left: number; right: number } {
  const labelLength = Math.max(minYLabelLength, ...yAxis.ticks.map(({ label }) => label.length));
  return { left: estimateLabelWidth(labelLength), right: PLOT_INSET };
}

interface TickLabelProps {
  label: string;
  left: number;
  top: number;
  minWidth?: number;
}

/** Memoised, because a live chart renders each second while its labels rarely change. */
const TickLabel = memo(function TickLabel({ label, ...position }: TickLabelProps): ReactElement {
  return (
    <AppText
      variant="caption"
      tone="secondaryText"
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={[styles.label, position]}
    >
      {label}
    </AppText>
  );
});

function estimateLabelWidth(characterCount: number): number {
  return characterCount * LABEL_CHARACTER_WIDTH + SPACING.sm;
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    lineHeight: LABEL_HEIGHT,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
