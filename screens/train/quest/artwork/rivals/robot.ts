import {
  BLACK,
  buildEllipse,
  createFill,
  createLine,
  createShape,
  DARK_GRAY,
  GRAY,
  mirrorPath,
  WHITE,
  type Portrait,
} from '../shapes';

export const ROBOT: Portrait = {
  shapes: [
    createShape(DARK_GRAY, 'M-12,90 H12 V106 H-12Z'),
    createShape(BLACK, mirrorPath('M0,103 L32,103 Q48,105 50,124 L0,124')),
    createLine('M-18,113 H-8 L-4,108 L2,117 L6,113 H18', 2, WHITE),
    createLine('M0,26 V14', 3),
    createShape(WHITE, buildEllipse(0, 11, 5)),
    createShape(DARK_GRAY, mirrorPath('M36,46 L44,46 Q49,47 49,52 L49,66 Q49,71 44,72 L36,72Z')),
    createShape(WHITE, mirrorPath('M0,25 L22,25 Q39,26 39,42 L39,78 L26,96 L0,96')),
    createShape(GRAY, mirrorPath('M0,25 L11,25 L8,33 L0,33')),
    // Visor
    createShape(
      DARK_GRAY,
      mirrorPath('M0,40 L22,40 Q33,40 33,51 L33,57 Q33,68 22,68 L7,68 L4,65 L0,65'),
    ),
    createFill(BLACK, mirrorPath(`${buildEllipse(27, 78, 1.8)} ${buildEllipse(27, 33, 1.5)}`)),
  ],
  eye: { x: 17, y: 55, scale: 1 },
  mouth: { y: 78, scale: 1.1 },
};
