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

export const HARE: Portrait = {
  shapes: [
    createShape(WHITE, SHOULDERS),
    createShape(BLACK, SINGLET),
    createShape(WHITE, 'M-23,46 C-36,28 -36,8 -28,3 C-15,5 -6,24 -6,42Z'),
    createFill(GRAY, 'M-19,40 C-27,28 -29,17 -27,11 C-19,16 -14,28 -13,40Z'),
    createShape(WHITE, 'M6,42 C6,26 12,10 23,7 C33,12 31,32 23,46Z'),
    createFill(GRAY, 'M13,40 C13,30 16,20 21,16 C25,22 23,32 19,40Z'),
    createShape(WHITE, 'M21,8 C34,2 50,14 53,30 C40,31 26,22 21,8Z'),
    createShape(
      WHITE,
      mirrorPath('M0,35 C20,35 30,48 31,66 L40,75 L35,77 L39,84 L32,85 C27,98 14,103 0,103'),
    ),
    // Goggles
    createLine(mirrorPath('M0,43 Q16,43 26,49'), 5),
    createShape(DARK_GRAY, mirrorPath(buildEllipse(11, 43, 9, 7))),
    createLine('M-14,44 L-10,40 M8,44 L12,40', 1.8, WHITE),
    createShape(BLACK, mirrorPath('M0,78 L4,78 L0,82 L0,86')),
    createLine(mirrorPath('M18,81 L28,79 M18,85 L26,87'), 1.4),
  ],
  eye: { x: 15, y: 66, scale: 1 },
  mouth: { y: 87, scale: 0.92 },
};
