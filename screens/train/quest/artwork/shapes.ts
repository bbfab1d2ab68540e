import { LIGHT_THEME } from '../../../../context/theme';

/** A portrait is 120 units square, and x = 0 is its axis of symmetry. */
export const PORTRAIT_VIEW_BOX = '-60 0 120 120';

const { colors } = LIGHT_THEME;

// Both themes use these, because an inverted face looks like a photographic negative.
export const BLACK = colors.text;
export const DARK_GRAY = colors.secondaryText;
export const GRAY = colors.outline;
export const LIGHT_GRAY = colors.track;
export const WHITE = colors.background;

const OUTLINE_WIDTH = 2.4;

/** The props of an SVG path. */
export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

/** A rival without eyes and mouth, and the position of those. */
export interface Portrait {
  /** From back to front. */
  shapes: readonly Shape[];
  eye: { x: number; y: number; scale: number };
  mouth: { y: number; scale: number };
}

export const SHOULDERS = mirrorPath('M0,86 L17,88 C20,98 44,96 47,124 L0,124');
export const SINGLET = mirrorPath(
  'M0,112 C11,112 19,105 21,94 L31,99 C30,108 32,117 37,124 L0,124',
);

export function createShape(fill: string, d: string): Shape {
  return { d, fill, stroke: BLACK, strokeWidth: OUTLINE_WIDTH };
}

/** Like `createShape`, without the outline. */
export function createFill(fill: string, d: string): Shape {
  return { d, fill };
}

export function createLine(d: string, strokeWidth = OUTLINE_WIDTH, stroke = BLACK): Shape {
  return { d, fill: 'none', stroke, strokeWidth };
}

/** Appends the mirror image of `d`, which must have absolute commands and points written "x,y". */
export function mirrorPath(d: string): string {
  return `${d} ${d.replace(/-?[\d.]+(?=,)/g, (x) => String(-Number(x)))}`;
}

export function buildEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `A${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX},${y} ${arc} ${x + radiusX},${y} ${arc} ${x - radiusX},${y}Z`;
}
