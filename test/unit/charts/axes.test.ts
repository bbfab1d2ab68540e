import fc from 'fast-check';

import { createDurationAxis, createValueAxis } from '../../../components/charts/axes';

describe('createValueAxis', () => {
  test.each([
    ['rounds the domain outward', [112, 187], {}, [100, 200]],
    ['includes zero on request', [112, 187], { includesZero: true }, [0, 200]],
    ['centres a constant value in minSpan', [80], { minSpan: 20 }, [70, 90]],
    ['adds no negative numbers', [0], { minSpan: 20 }, [0, 20]],
    ['has an extent without values', [], {}, [0, 3]],
  ])('%s', (_title, values, options, expectedDomain) => {
    expect(createValueAxis(values, String, options).domain).toEqual(expectedDomain);
  });

  test('contains every value and has at least two integer ticks', () => {
    const valuesArbitrary = fc.array(
      fc.integer({ min: -1000, max: 200_000 }).map((value) => value / 100),
    );
    fc.assert(
      fc.property(valuesArbitrary, fc.constantFrom(2, 3), (values, tickCount) => {
        const {
          domain: [min, max],
          ticks,
        } = createValueAxis(values, String, { tickCount });
        expect(values.filter((value) => value < min || value > max)).toEqual([]);
        expect(ticks.filter(({ value }) => !Number.isInteger(value))).toEqual([]);
        expect(ticks.length).toBeGreaterThanOrEqual(2);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('createDurationAxis', () => {
  test.each([
    [1, ['0:00']],
    [126, ['0:00', '1:00', '2:00']],
    [1800, ['0:00', '10:00', '20:00', '30:00']],
    [36_000, ['0:00', '3:00:00', '6:00:00', '9:00:00']],
  ])('labels a durationS of %i', (durationS, expectedLabels) => {
    expect(createDurationAxis(durationS).ticks.map(({ label }) => label)).toEqual(expectedLabels);
  });
});
