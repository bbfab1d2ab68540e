import {
  BLACK,
  buildEllipse,
  createFill,
  createLine,
  createShape,
  DARK_GRAY,
  GRAY,
  mirrorPath,
  SHOULDERS,
  SINGLET,
  WHITE,
  type Portrait,
} from '../shapes';

export const SLOTH: Portrait = {
  shapes: [
    createShape(GRAY, SHOULDERS),
    createShape(WHITE, SINGLET),
    createShape(
      GRAY,
      'M-10,24 C-14,18 -13,13 -10,10 C-8,14 -5,16 -2,16 C-1,10 4,7 11,8 C7,12 8,18 10,24Z',
    ),
    createShape(
      GRAY,
      mirrorPath('M0,20 C26,20 42,37 43,60 L46,69 L42,69 L43,78 L38,78 C32,93 18,100 0,100'),
    ),
    createFill(WHITE, mirrorPath('M0,48 C12,41 36,44 36,66 C36,85 19,95 0,95')),
    createFill(
      DARK_GRAY,
      mirrorPath('M7,55 C11,47 23,48 29,55 C34,61 38,69 34,75 C29,78 23,71 15,70 C7,68 4,61 7,55Z'),
    ),
    createFill(BLACK, buildEllipse(0, 72, 6.5, 4.4)),
    // Headband
    createShape(WHITE, mirrorPath('M0,27 C13,27 25,29 34,33 Q40,38 41,45 C28,41 14,39 0,39')),
    createLine(mirrorPath('M0,33 C13,33 27,35 37,39'), 3),
  ],
  eye: { x: 16, y: 59, scale: 0.92 },
  mouth: { y: 81, scale: 0.95 },
};
