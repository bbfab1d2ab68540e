import {
  BLACK,
  createLine,
  createShape,
  DARK_GRAY,
  GRAY,
  mirrorPath,
  WHITE,
  type Portrait,
} from '../shapes';

export const RAM: Portrait = {
  shapes: [
    createShape(
      WHITE,
      mirrorPath(
        'M0,80 L20,80 C29,78 35,85 33,92 C42,90 48,98 45,105 C53,107 55,118 49,124 L0,124',
      ),
    ),
    createLine(mirrorPath('M24,106 C25,112 33,112 34,106 M8,113 C9,118 16,118 17,113'), 1.8),
    // Horns
    createShape(
      DARK_GRAY,
      mirrorPath('M12,26 C20,6 52,8 57,38 C60,60 48,72 37,68 C28,64 28,50 28,42Z'),
    ),
    createLine(mirrorPath('M26,34 C34,25 46,31 47,44 C48,56 38,58 37,49')),
    createLine(
      mirrorPath('M29,14 L31,22 M44,17 L41,25 M54,30 L49,33 M57,46 L52,46 M52,62 L48,58'),
      1.8,
    ),
    createShape(
      GRAY,
      mirrorPath('M0,28 C20,28 31,38 30,56 C29,68 23,76 21,86 C19,98 10,102 0,102'),
    ),
    createShape(WHITE, mirrorPath('M0,68 C12,68 21,75 21,86 C19,98 10,102 0,102')),
    createShape(BLACK, mirrorPath('M0,75 L6,74 L0,80 L0,84')),
    createShape(
      WHITE,
      mirrorPath('M0,17 C4,11 14,13 15,20 C23,18 28,25 25,31 C28,39 18,44 13,39 C11,43 6,44 0,43'),
    ),
  ],
  eye: { x: 15, y: 57, scale: 0.95 },
  mouth: { y: 86, scale: 0.9 },
};
