import type { RivalMood } from '../../../../domain/quest/rivals';
import {
  BLACK,
  buildEllipse,
  createFill,
  createLine,
  createShape,
  GRAY,
  LIGHT_GRAY,
  WHITE,
  type Shape,
} from './shapes';

interface Expression {
  /** The eye on the viewer's right, around its own centre. */
  eye: readonly Shape[];
  /** Around the centre of the upper lip. */
  mouth: readonly Shape[];
  /** Sweat and stars, in the coordinates of the portrait. */
  effects: readonly Shape[];
}

const EFFECT_OUTLINE_WIDTH = 1.8;

function createDrop(x: number, y: number): Shape {
  const d = `M${x},${y} c2,4 4.5,6.5 4.5,9 a4.5 4.5 0 0 1 -9,0 c0,-2.5 2.5,-5 4.5,-9Z`;
  return { ...createShape(WHITE, d), strokeWidth: EFFECT_OUTLINE_WIDTH };
}

function createStar(x: number, y: number): Shape {
  const d = `M${x},${y} l2.3,4.8 5.2,0.7 -3.8,3.6 1,5.2 -4.7,-2.5 -4.7,2.5 1,-5.2 -3.8,-3.6 5.2,-0.7Z`;
  return { ...createShape(WHITE, d), strokeWidth: EFFECT_OUTLINE_WIDTH };
}

export const EXPRESSIONS: Record<RivalMood, Expression> = {
  fresh: {
    eye: [
      createShape(WHITE, 'M-7.5,-2.5 L7.5,-5 C9,2 6,7.5 0,7.5 C-5,7.5 -8,3 -7.5,-2.5Z'),
      createFill(BLACK, buildEllipse(-0.5, 0.4, 4)),
      createFill(WHITE, buildEllipse(0.8, -0.6, 1.2)),
      createLine('M-8.5,-2.5 L9.5,-5.6', 3.4),
    ],
    mouth: [createShape(WHITE, 'M-9,0 C-3,2 5,1 11,-3 C10,8 -4,10 -9,0Z')],
    effects: [],
  },
  strained: {
    eye: [
      createShape(WHITE, buildEllipse(0, 0.5, 7.6)),
      createFill(BLACK, buildEllipse(-0.8, 1, 2.4)),
      createLine('M-8,-6 L7,-10.5', 3.4),
    ],
    mouth: [
      createShape(
        WHITE,
        'M-8,-0.5 Q0,0.5 8,-0.5 C13,-0.5 13,8 8,8 Q0,7 -8,8 C-13,8 -13,-0.5 -8,-0.5Z',
      ),
      createLine('M-5.5,0 V7.5 M0,0 V7.5 M5.5,0 V7.5', 1.3),
    ],
    effects: [createDrop(36, 40)],
  },
  exhausted: {
    eye: [
      createShape(WHITE, buildEllipse(0, 0.5, 7.6)),
      createFill(BLACK, buildEllipse(-0.8, 2, 3.2)),
      createShape(GRAY, 'M-7.4,-1.2 C-5,-10 9,-9 7.4,2.4Z'),
      createLine('M-7,-12 Q1,-11.5 9,-6.5', 2.6),
    ],
    mouth: [
      createShape(BLACK, 'M-9,7 C-9,-3 9,-3 9,7 Q0,10 -9,7Z'),
      createShape(LIGHT_GRAY, 'M-5,5.5 Q0,3.5 5,5.5 V11 C5,18 -5,18 -5,11Z'),
      createLine('M0,6 V11', 1.3),
    ],
    effects: [createDrop(36, 44), createDrop(-37, 50), createDrop(50, 24)],
  },
  beaten: {
    eye: [
      createShape(WHITE, buildEllipse(0, 0.5, 8.6)),
      createLine('M-1,0.5 A1.7 1.7 0 0 1 2.4,0.5 A3.5 3.5 0 0 1 -4.6,0.5 C-4.6,-6 5,-7 8.4,1', 1.7),
    ],
    mouth: [
      createShape(LIGHT_GRAY, 'M0,2 L1,9 C2,15 11,13 10,7 L9,3.5Z'),
      createLine('M-10,4.5 Q0,-0.5 11,4'),
    ],
    effects: [createStar(-46, 12), createStar(47, 18), createStar(-50, 78)],
  },
};
