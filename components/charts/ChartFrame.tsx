import { scaleLinear } from 'd3-scale';
import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import { clampNumber } from '../../utils/numbers';
import { AppText } from '../AppText';
import type { ChartAxis, ChartScales } from './axes';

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

interface ChartLayout extends ChartScales {
  xAxis: ChartAxis;
  yAxis: ChartAxis;
  width: number;
  height: number;
}

const WIDTH_BEFORE_LAYOUT = 280;
const LABEL_HEIGHT = 16;
const LABEL_CHARACTER_WIDTH = 7.5;
/** Keeps a marker at the edge of the plot inside the SVG. */
const PLOT_INSET = 8;

/**
 * The grid lines, axis labels and scales that every chart shares. While `xAxis` and `yAxis` keep
 * their identity, only `children` renders again.
 */
export function ChartFrame({
  summary,
  xAxis,
  yAxis,
  height = 160,
  minYLabelLength = 0,
  children,
}: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);
  const layout = useMemo((): ChartLayout => {
    const insets = getPlotInsets(yAxis, minYLabelLength);
    const scaleX = scaleLinear(xAxis.domain, [insets.left, width - insets.right]);
    const scaleY = scaleLinear(yAxis.domain, [height - LABEL_HEIGHT - PLOT_INSET, PLOT_INSET]);
    return { xAxis, yAxis, width, height, scaleX, scaleY };
  }, [xAxis, yAxis, width, height, minYLabelLength]);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      <Svg width="100%" height={height}>
        <GridLines {...layout} />
        {children(layout)}
      </Svg>
      <AxisLabels {...layout} />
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

const GridLines = memo(function GridLines(layout: ChartLayout): ReactElement {
  const { colors } = useTheme();
  const { xAxis, yAxis, scaleX, scaleY } = layout;
  const [minX, maxX] = xAxis.domain;
  const lines = yAxis.ticks.map(({ value }) => `M${scaleX(minX)} ${scaleY(value)}H${scaleX(maxX)}`);
  return <Path d={lines.join('')} stroke={colors.track} strokeWidth={1} />;
});

const AxisLabels = memo(function AxisLabels(layout: ChartLayout): ReactElement {
  const { xAxis, yAxis, width, height, scaleX, scaleY } = layout;
  return (
    <>
      {yAxis.ticks.map(({ value, label }) => (
        <TickLabel key={value} label={label} left={0} top={scaleY(value) - LABEL_HEIGHT / 2} />
      ))}
      {xAxis.ticks.map(({ value, label }) => {
        const minWidth = estimateLabelWidth(label.length);
        const left = clampNumber(scaleX(value) - minWidth / 2, 0, width - minWidth);
        const top = height - LABEL_HEIGHT;
        return <TickLabel key={value} label={label} left={left} top={top} minWidth={minWidth} />;
      })}
    </>
  );
});

interface TickLabelProps {
  label: string;
  left: number;
  top: number;
  minWidth?: number;
}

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
