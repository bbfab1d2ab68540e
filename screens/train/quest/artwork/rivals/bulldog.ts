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
  WHITE,
  type Portrait,
} from '../shapes';

export const BULLDOG: Portrait = {
  shapes: [
    createShape(WHITE, mirrorPath('M0,86 L30,88 C46,94 55,104 56,124 L0,124')),
    // Studded collar
    createShape(BLACK, mirrorPath('M0,96 L35,84 L39,97 C28,109 14,113 0,113')),
    createFill(
      WHITE,
      mirrorPath(
        `${buildEllipse(8, 107, 2.5)} ${buildEllipse(22, 103, 2.5)} ${buildEllipse(33, 96, 2.3)}`,
      ),
    ),
    createShape(WHITE, mirrorPath('M0,20 C20,20 35,24 38,42 C40,52 45,60 45,72 C45,90 24,99 0,99')),
    createFill(GRAY, 'M8,22 C24,23 34,27 37,43 L40,56 C32,66 14,64 9,54 C5,45 11,34 8,22Z'),
    createShape(
      DARK_GRAY,
      mirrorPath('M24,22 C34,13 50,17 55,30 C54,40 49,47 43,48 C39,38 34,28 24,22Z'),
    ),
    createLine('M-9,29 Q0,26 9,29 M-6,35 Q0,33 6,35', 1.8),
    createShape(LIGHT_GRAY, mirrorPath('M0,70 L23,74 C25,92 14,99 0,99')),
    // Jowls
    createShape(
      LIGHT_GRAY,
      mirrorPath('M0,57 C16,56 31,66 34,81 C36,95 21,97 18,86 C16,77 6,79 0,73'),
    ),
    createShape(BLACK, mirrorPath('M0,59 C7,59 10,60 9,64 C8,67 3,69 0,69 L0,73')),
    createLine('M-4,62 H1', 1.5, WHITE),
    createFill(
      BLACK,
      mirrorPath(
        `${buildEllipse(18, 70, 1)} ${buildEllipse(24, 74, 1)} ${buildEllipse(23, 80, 1)}`,
      ),
    ),
  ],
  eye: { x: 20, y: 49, scale: 0.95 },
  mouth: { y: 84, scale: 1 },
};
