import {
  BLACK,
  buildEllipse,
  createFill,
  createLine,
  createShape,
  GRAY,
  LIGHT_GRAY,
  mirrorPath,
  SHOULDERS,
  WHITE,
  type Portrait,
} from '../shapes';

const SPOTS = [
  buildEllipse(5, 30, 2),
  buildEllipse(15, 31, 2.3),
  buildEllipse(9, 38, 1.8),
  buildEllipse(25, 37, 2),
  buildEllipse(33, 57, 2),
  buildEllipse(27, 66, 2.4),
  buildEllipse(35, 68, 1.8),
  buildEllipse(29, 76, 2),
  buildEllipse(28, 105, 2.4),
  buildEllipse(37, 114, 2.4),
  buildEllipse(24, 116, 2.4),
].join(' ');

export const CHEETAH: Portrait = {
  shapes: [
    createShape(WHITE, SHOULDERS),
    // Medal
    createLine(mirrorPath('M16,92 L2,106'), 5),
    createShape(GRAY, buildEllipse(0, 110, 7.5)),
    createLine('M-2,108 L0.5,106.5 V113.5', 1.8, WHITE),
    createShape(WHITE, mirrorPath('M19,26 C24,12 42,11 45,22 C47,30 43,39 36,44Z')),
    createFill(BLACK, mirrorPath('M26,28 C30,19 38,18 40,24 Q41,32 35,38Z')),
    createShape(WHITE, mirrorPath('M0,23 C24,23 37,34 39,54 L43,68 C38,84 20,90 13,95 Q7,98 0,98')),
    createFill(LIGHT_GRAY, mirrorPath('M0,42 C5,42 5,58 8,69 L0,69')),
    createFill(BLACK, mirrorPath(SPOTS)),
    // Tear marks
    createLine(mirrorPath('M10,55 C8,66 20,70 18,83'), 3.4),
    createShape(BLACK, mirrorPath('M0,68 L7,68 Q5,73 0,75 L0,80')),
  ],
  eye: { x: 17, y: 52, scale: 1 },
  mouth: { y: 81, scale: 0.95 },
};
