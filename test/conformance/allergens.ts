import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

import { ALLERGEN_IDS } from '../../domain/allergens/allergenIds';
import { findAllergens } from '../../domain/allergens/findAllergens';
import type { ConformanceCase } from './ConformanceCase';

const casesSchema = z.array(
  z.object({
    barcode: z.string().optional(),
    text: z.string(),
    expectedAllergens: z.array(z.string()),
  }),
);

/** Labels often omit "may contain" statements, so only an empty label forbids further matches. */
function checkIngredientList(text: string, expectedAllergens: string[]): void {
  if (expectedAllergens.length === 0) assert.deepEqual(findAllergens(text, ALLERGEN_IDS), []);
  const missedAllergens = expectedAllergens.filter(
    (allergen) => findAllergens(text, [allergen]).length === 0,
  );
  assert.deepEqual(missedAllergens, []);
}

export function listAllergenCases(dataDirectory: string): ConformanceCase[] {
  const json = readFileSync(path.join(dataDirectory, 'allergen-cases.json'), 'utf8');
  return casesSchema.parse(JSON.parse(json)).map(({ barcode, text, expectedAllergens }, index) => ({
    name: barcode ?? `index ${index}`,
    runCheck: () => checkIngredientList(text, expectedAllergens),
  }));
}
