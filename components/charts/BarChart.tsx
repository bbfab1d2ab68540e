import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { G, Rect } from 'react-native-svg';

import { OPACITY, RADIUS } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import { clampNumber } from '../../utils/numbers';
import { createValueAxis, type ChartAxis, type ChartScales } from './axes';
import { ChartFrame, getPlotInsets } from './ChartFrame';

export interface Bar {
  /** Drawn in the text colour. */
  value: number;
  /** Drawn on top of `value`, in the outline colour. */
  stackedValue: number;
  axisLabel?: string;
  /** Names the bar and its value for screen readers. */
  description: string;
}

interface BarChartProps {
  summary: string;
  bars: readonly Bar[];
  formatTick: (value: number) => string;
  /** The other bars are dimmed. */
  selectedIndex?: number;
  onPressBar: (index: number) => void;
}

const CHART_HEIGHT = 190;
const MAX_TICK_COUNT = 3;
const BAR_WIDTH_FRACTION = 0.62;
const MAX_BAR_WIDTH = 32;
/** Keeps a small value visible beside a large one. */
const MIN_BAR_HEIGHT = 2;

export function BarChart({
  summary,
  bars,
  formatTick,
  selectedIndex,
  onPressBar,
}: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const totals = bars.map((bar) => bar.value + bar.stackedValue);
  // Ticks are whole numbers, so small counts need fewer of them to fill the chart.
  const tickCount = clampNumber(Math.ceil(Math.max(...totals)), 1, MAX_TICK_COUNT);
  const yAxis = createValueAxis(totals, formatTick, { includesZero: true, tickCount });
  const xAxis: ChartAxis = {
    domain: [-0.5, bars.length - 0.5],
    ticks: bars.flatMap(({ axisLabel }, index) =>
      axisLabel ? { value: index, label: axisLabel } : [],
    ),
  };

  function renderBars({ scaleX, scaleY }: ChartScales): ReactElement[] {
    // A hidden screen has a layout width of 0, which reverses the x scale.
    const width = clampNumber((scaleX(1) - scaleX(0)) * BAR_WIDTH_FRACTION, 0, MAX_BAR_WIDTH);

    function renderColumn(index: number, value: number, fill: string): ReactElement {
      const height = Math.max(MIN_BAR_HEIGHT, scaleY(0) - scaleY(value));
      return (
        <Rect
          transform={`translate(${scaleX(index) - width / 2} ${scaleY(0) - height})`}
          width={width}
          height={height}
          rx={Math.min(RADIUS.bar, width / 4)}
          fill={fill}
        />
      );
    }

    return bars.map(({ value, stackedValue }, index) => (
      <G
        key={index}
        opacity={selectedIndex === undefined || index === selectedIndex ? 1 : OPACITY.disabled}
      >
        {stackedValue > 0 && renderColumn(index, value + stackedValue, colors.outline)}
        {value > 0 && renderColumn(index, value, colors.text)}
      </G>
    ));
  }

  return (
    <View>
      <ChartFrame summary={summary} xAxis={xAxis} yAxis={yAxis} height={CHART_HEIGHT}>
        {renderBars}
      </ChartFrame>
      <View style={[styles.touchLayer, getPlotInsets(yAxis)]}>
        {bars.map(({ description }, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={description}
            onPress={() => onPressBar(index)}
            style={({ pressed }) => [
              styles.touchTarget,
              pressed && { backgroundColor: colors.border },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchLayer: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  touchTarget: { flex: 1, borderRadius: RADIUS.bar },
});
