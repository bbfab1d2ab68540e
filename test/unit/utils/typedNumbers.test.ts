import fc from 'fast-check';

import { formatFeetAndInches, parseFeetAndInches } from '../../../utils/feetAndInches';
import { createNumberField, formatFieldValue } from '../../../utils/numberFields';
import { parseDecimal } from '../../../utils/numbers';
import { KG_PER_POUND } from '../../../utils/units';

describe('parseDecimal', () => {
  test.each([
    ['72.5', 72.5],
    [' 72,5 ', 72.5],
    ['72,', 72],
    ['.5', 0.5],
    ['-3', -3],
  ])('reads %p as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each(['', ' ', 'abc', '1e3', '0x10', '1.2.3', '1,234.5', '7 2', 'Infinity'])(
    'rejects %p',
    (text) => {
      expect(parseDecimal(text)).toBeUndefined();
    },
  );
});

describe('parseFeetAndInches', () => {
  test.each([`5'10"`, `5' 10`, '5’10”', '5 10', '5 ft 10 in', '5-10', ` 5' 10'' `])(
    'reads %p as 177.8 cm',
    (text) => {
      expect(parseFeetAndInches(text)).toBeCloseTo(177.8);
    },
  );

  test('reads feet without inches', () => {
    expect(parseFeetAndInches('6')).toBeCloseTo(182.88);
  });

  test.each(['5.10', '510', `5' 12"`, '178', ''])('rejects %p', (text) => {
    expect(parseFeetAndInches(text)).toBeUndefined();
  });

  test('reads any formatted height back within 0.05 in', () => {
    fc.assert(
      fc.property(fc.double({ min: 100, max: 250, noNaN: true }), (heightCm) => {
        expect(
          Math.abs(parseFeetAndInches(formatFeetAndInches(heightCm))! - heightCm),
        ).toBeLessThan(0.128);
      }),
      { seed: 1 },
    );
  });
});

test('a weight typed in pounds reads back as typed', () => {
  const field = createNumberField({ min: 20, max: 400, factor: KG_PER_POUND, message: 'invalid' });
  fc.assert(
    fc.property(fc.integer({ min: 4500, max: 88_100 }), (hundredthsLb) => {
      const text = String(hundredthsLb / 100);
      expect(formatFieldValue(field.parse(text), 'en', KG_PER_POUND)).toBe(text);
    }),
    { seed: 1 },
  );
});
