import {
  BLACK,
  buildEllipse,
  createFill,
  createLine,
  createShape,
  DARK_GRAY,
  GRAY,
  LIGHT_GRAY,
  mirrorPath,
  SHOULDERS,
  SINGLET,
  WHITE,
  type Portrait,
} from '../shapes';

export const FROG: Portrait = {
  shapes: [
    createShape(GRAY, SHOULDERS),
    createShape(WHITE, SINGLET),
    // Whistle
    createLine(mirrorPath('M15,92 L0,108'), 2),
    createShape(BLACK, 'M-2,107 H13 V111 L4,112 A6 6 0 1 1 -2,107Z'),
    createFill(WHITE, buildEllipse(-2, 113, 2)),
    createShape(
      GRAY,
      mirrorPath('M0,37 L8,37 C8,14 40,14 39,41 C47,48 51,56 51,65 C51,86 27,96 0,96'),
    ),
    createShape(WHITE, mirrorPath('M0,61 C18,61 36,58 51,65 C51,86 27,96 0,96')),
    createFill(BLACK, mirrorPath(buildEllipse(5, 53, 1.5, 2))),
    createFill(
      DARK_GRAY,
      mirrorPath(`${buildEllipse(36, 53, 3.2, 2.4)} ${buildEllipse(27, 55, 2)}`),
    ),
    createFill(LIGHT_GRAY, mirrorPath(buildEllipse(34, 72, 7, 4.5))),
  ],
  eye: { x: 23, y: 36, scale: 1.2 },
  mouth: { y: 72, scale: 1.4 },
};
