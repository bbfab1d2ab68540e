import {
  BLACK,
  buildEllipse,
  createFill,
  createLine,
  createShape,
  GRAY,
  mirrorPath,
  SHOULDERS,
  WHITE,
  type Portrait,
} from '../shapes';

export const PANDA: Portrait = {
  shapes: [
    createShape(BLACK, SHOULDERS),
    // Polka-dot jersey
    createShape(WHITE, mirrorPath('M0,94 L22,94 L31,99 C30,108 32,117 37,124 L0,124Z')),
    createFill(
      BLACK,
      mirrorPath(
        `${buildEllipse(10, 108, 3)} ${buildEllipse(23, 104, 3)} ${buildEllipse(21, 116, 3)}`,
      ),
    ),
    createShape(BLACK, mirrorPath(buildEllipse(36, 30, 12.5))),
    createShape(WHITE, mirrorPath('M0,24 C26,24 40,40 44,64 C47,88 24,99 0,99')),
    createFill(BLACK, mirrorPath('M8,56 C11,47 23,48 29,55 C35,62 36,73 28,75 C19,77 4,67 8,56Z')),
    createShape(BLACK, mirrorPath('M0,72 C5,72 7,73 5,75 Q3,78 0,78 L0,82')),
    // Cycling cap
    createShape(WHITE, mirrorPath('M0,11 C17,11 28,20 29,36 L0,36')),
    createLine('M0,13 V30', 5),
    createLine(mirrorPath('M7,13 Q10,20 10,30'), 2, GRAY),
    createShape(GRAY, mirrorPath('M0,24 C15,24 27,29 31,40 Q16,36 0,36')),
  ],
  eye: { x: 19, y: 60, scale: 0.92 },
  mouth: { y: 83, scale: 0.95 },
};
