import { area } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { ChartFrame, type ChartFrameProps, type ChartScales } from './ChartFrame';

/** A point without `y` is a gap, at which the line breaks. */
export interface ChartPoint {
  x: number;
  y?: number;
}

export interface LineChartProps extends Omit<ChartFrameProps, 'children'> {
  /** In ascending order of `x`. */
  points: readonly ChartPoint[];
  /** The value of a dashed horizontal line, such as an average or a goal. */
  referenceValue?: number;
  isLastPointMarked?: boolean;
}

export function LineChart({
  points,
  referenceValue,
  isLastPointMarked = false,
  ...frameProps
}: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const [minX, maxX] = frameProps.xAxis.domain;
  const [minY] = frameProps.yAxis.domain;
  const markedPoint = isLastPointMarked ? points.at(-1) : undefined;

  function renderPlot({ scaleX, scaleY }: ChartScales): ReactElement {
    const createAreaPath = area<ChartPoint>()
      .defined(({ y }) => y !== undefined)
      .x(({ x }) => scaleX(x))
      .y0(scaleY(minY))
      .y1(({ y = minY }) => scaleY(y));
    const createLinePath = createAreaPath.lineY1();

    return (
      <>
        <Path d={createAreaPath(points) ?? ''} fill={colors.text} fillOpacity={0.07} />
        {referenceValue !== undefined && (
          <Path
            d={`M${scaleX(minX)} ${scaleY(referenceValue)}H${scaleX(maxX)}`}
            stroke={colors.secondaryText}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
        )}
        {/* The round cap draws a single point between two gaps as a dot. */}
        <Path
          testID="chart-line"
          d={createLinePath(points) ?? ''}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {markedPoint?.y !== undefined && (
          <Circle
            cx={scaleX(markedPoint.x)}
            cy={scaleY(markedPoint.y)}
            r={6}
            fill={colors.text}
            stroke={colors.card}
            strokeWidth={2}
          />
        )}
      </>
    );
  }

  return <ChartFrame {...frameProps}>{renderPlot}</ChartFrame>;
}
