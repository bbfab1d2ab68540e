import {
  BLACK,
  buildEllipse,
  createFill,
  createShape,
  GRAY,
  mirrorPath,
  SHOULDERS,
  WHITE,
  type Portrait,
} from '../shapes';

export const FOX: Portrait = {
  shapes: [
    createShape(GRAY, SHOULDERS),
    // Bandana
    createShape(
      BLACK,
      'M-23,88 H23 L36,90 L49,86 L44,97 L25,96 C19,107 9,114 0,119 C-12,112 -23,102 -23,88Z',
    ),
    createFill(WHITE, `${mirrorPath(buildEllipse(11, 103, 1.5))} ${buildEllipse(0, 110, 1.5)}`),
    createShape(GRAY, mirrorPath('M10,32 C18,18 30,8 42,5 C47,20 45,38 37,52Z')),
    createFill(BLACK, mirrorPath('M29,11 L42,5 L45,22Z')),
    createFill(WHITE, mirrorPath('M21,32 Q27,23 36,20 Q39,31 35,42Z')),
    createShape(GRAY, mirrorPath('M0,28 C20,28 34,36 39,52 L53,66 C38,76 18,90 0,97')),
    createShape(
      WHITE,
      mirrorPath('M0,74 C8,74 9,66 19,66 C30,66 40,62 53,66 L43,72 L47,77 C30,82 18,99 0,99'),
    ),
    createFill(BLACK, mirrorPath('M0,70 C7,70 8,73 6,76 Q3,80 0,80')),
  ],
  eye: { x: 17, y: 54, scale: 1 },
  mouth: { y: 84, scale: 0.88 },
};
