import { createLinePaths } from '../../../components/charts/linePaths';

const SCALES = { scaleX: (x: number) => x * 10, scaleY: (y: number) => 100 - y };

function createPaths(values: (number | undefined)[]) {
  const points = values.map((y, x) => ({ x, y }));
  return createLinePaths(points, SCALES, 0);
}

describe('createLinePaths', () => {
  test.each([
    ['no points', [], ''],
    ['a zero', [5, 0, 7], 'M0 95 10 100 20 93'],
    ['a gap', [5, 6, undefined, 7, 8], 'M0 95 10 94M30 93 40 92'],
    ['a single point between gaps', [undefined, 5, undefined], 'M10 95Z'],
  ])('draws the line for %s', (_name, values, expectedPath) => {
    expect(createPaths(values).linePath).toBe(expectedPath);
  });

  test('closes the area of each subpath along the base value', () => {
    expect(createPaths([5, 6, undefined, 7, 8]).areaPath).toBe(
      'M0 95 10 94V100H0ZM30 93 40 92V100H30Z',
    );
  });
});
