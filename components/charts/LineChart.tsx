import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import type { ChartScales } from './axes';
import { ChartFrame, type ChartFrameProps } from './ChartFrame';
import { type ChartPoint, createLinePaths } from './linePaths';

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

  function renderPlot(scales: ChartScales): ReactElement {
    const { scaleX, scaleY } = scales;
    const { linePath, areaPath } = createLinePaths(points, scales, minY);

    return (
      <>
        <Path d={areaPath} fill={colors.text} fillOpacity={0.07} />
        {referenceValue !== undefined && (
          <Path
            d={`M${scaleX(minX)} ${scaleY(referenceValue)}H${scaleX(maxX)}`}
            stroke={colors.secondaryText}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
        )}
        <Path
          testID="chart-line"
          d={linePath}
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
