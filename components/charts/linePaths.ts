import { roundToDigits } from '../../utils/numbers';
import type { ChartScales } from './axes';

/** A point without `y` is a gap, at which the line breaks. */
export interface ChartPoint {
  x: number;
  y?: number;
}

/** Returns the SVG paths of the line through `points`, and of the area between it and `baseValue`. */
export function createLinePaths(
  points: readonly ChartPoint[],
  { scaleX, scaleY }: ChartScales,
  baseValue: number,
): { linePath: string; areaPath: string } {
  let linePath = '';
  let areaPath = '';
  let coordinates: number[] = [];
  points.forEach(({ x, y }, index) => {
    if (y === undefined) return;
    coordinates.push(roundToDigits(scaleX(x), 1), roundToDigits(scaleY(y), 1));
    const isEndOfSubpath = points[index + 1]?.y === undefined;
    if (!isEndOfSubpath) return;

    // The pairs that follow the first are implicit line commands.
    const subpath = `M${coordinates.join(' ')}`;
    // A single point is closed, so that a round line cap draws it as a dot.
    linePath += coordinates.length === 2 ? `${subpath}Z` : subpath;
    areaPath += `${subpath}V${scaleY(baseValue)}H${coordinates[0]}Z`;
    coordinates = [];
  });
  return { linePath, areaPath };
}
