import type { TFunction } from 'i18next';
import * as z from 'zod';

import { PROFILE_LIMITS, type UnitSystem } from '../domain/profile';
import { parseDecimal } from './numbers';
import { KG_PER_POUND } from './units';

export interface NumberFieldRule {
  /** Inclusive limits in the stored unit. */
  min: number;
  max: number;
  /** Stored units per typed unit. The default is 1. */
  factor?: number;
  isInteger?: boolean;
  /** The default is `parseDecimal`. */
  parseText?: (text: string) => number | undefined;
  /** Shown beside the field for any invalid text. */
  message: string;
}

/** Validates typed text and converts it to a number in the stored unit. */
export function createNumberField({
  min,
  max,
  factor = 1,
  isInteger = false,
  parseText = parseDecimal,
  message,
}: NumberFieldRule): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => (parseText(text) ?? Number.NaN) * factor)
    .refine(
      (value) => value >= min && value <= max && (!isInteger || Number.isInteger(value)),
      message,
    );
}

/** Like `createNumberField`, and converts empty text to `undefined`. */
export function createOptionalNumberField(
  rule: NumberFieldRule,
): z.ZodType<number | undefined, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? undefined : text))
    .pipe(createNumberField(rule).optional());
}

/** Returns the text that a number field shows for the stored `value`. */
export function formatFieldValue(value: number | undefined, language: string, factor = 1): string {
  if (value === undefined) return '';
  return (value / factor).toLocaleString(language, {
    maximumFractionDigits: 2,
    useGrouping: false,
  });
}

export function getWeightRule(t: TFunction, units: UnitSystem): NumberFieldRule {
  const { min, max } = PROFILE_LIMITS.weightKg;
  const factor = units === 'metric' ? 1 : KG_PER_POUND;
  const message = t('common.invalidWeight', {
    min: Math.ceil(min / factor),
    max: Math.floor(max / factor),
    unit: t(units === 'metric' ? 'units.kg' : 'units.lb'),
  });
  return { min, max, factor, message };
}
