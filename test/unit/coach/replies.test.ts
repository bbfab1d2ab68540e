import fc from 'fast-check';

import { buildMealPlan } from '../../../dev/fakes/FakeCoach';
import { findMealPlanAllergens, findReplyAllergens } from '../../../domain/coach/replyAllergens';
import { parseReplyText, removeMarkup } from '../../../domain/coach/replyText';

describe('parseReplyText', () => {
  test('marks bold spans', () => {
    expect(parseReplyText('Ride **easy** today')[0]?.spans).toEqual([
      { text: 'Ride ', isBold: false },
      { text: 'easy', isBold: true },
      { text: ' today', isBold: false },
    ]);
  });

  test('turns a heading into bold text', () => {
    expect(parseReplyText('## Next week')).toEqual([
      { spans: [{ text: 'Next week', isBold: true }] },
    ]);
  });

  test('gives each list item a marker', () => {
    const markers = parseReplyText('Plan\n\n- Ride\n  * Row\n3) Rest').map(({ marker }) => marker);
    expect(markers).toEqual([undefined, '•', '•', '3.']);
  });
});

describe('removeMarkup', () => {
  test.each([
    ['*easy* and _slow_', 'easy and slow'],
    ['***very*** `hard`', 'very hard'],
    ['[Zones](https://example.com)', 'Zones'],
    ['```text\nRest\n```\n---', 'Rest'],
    ['> Rest', 'Rest'],
    ['| Day | Time |\n|---|---|\n| Mon | 20 |', 'Day · Time\nMon · 20'],
    ['<b>Ride</b><br>Rest', 'Ride\nRest'],
    ['**unclosed', 'unclosed'],
  ])('converts %j to %j', (markdown, expected) => {
    expect(removeMarkup(markdown)).toBe(expected);
  });

  test.each(['4 * 5 min * 2', '4*5*2', 'Stay <140 and >120 bpm', '-3 % incline', '1.5 km'])(
    'keeps %j',
    (text) => {
      expect(removeMarkup(text)).toBe(text);
    },
  );

  test('loses no word among arbitrary delimiters', () => {
    const partArbitrary = fc.constantFrom('word', '*', '**', '_', '|', '#', '- ', ' ', '\n', '>');
    fc.assert(
      fc.property(fc.array(partArbitrary, { maxLength: 30 }), (parts) => {
        expect(removeMarkup(parts.join('')).match(/word/g) ?? []).toEqual(
          parts.filter((part) => part === 'word'),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('allergen check of replies', () => {
  test('finds a word that markup splits', () => {
    expect(findReplyAllergens('**sat**ay', ['peanut'])).toHaveLength(1);
  });

  test('finds a food in parentheses that resemble a link target', () => {
    expect(findReplyAllergens('Sauce [homemade](peanuts, lime)', ['peanut'])).toHaveLength(1);
  });

  test.each([
    ['name', buildMealPlan('Milk rice', ['rice'])],
    ['ingredients', buildMealPlan('Rice', ['rice', 'milk'])],
  ])("reads a meal's %s", (_field, mealPlan) => {
    expect(findMealPlanAllergens(mealPlan, ['milk'])).toHaveLength(1);
  });

  test('forms no exception from two adjacent ingredients', () => {
    expect(
      findMealPlanAllergens(buildMealPlan('Bowl', ['coconut', 'milk']), ['milk']),
    ).toHaveLength(1);
  });
});
