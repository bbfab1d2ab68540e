import type { TFunction } from 'i18next';
import * as z from 'zod';

import {
  PROFILE_LIMITS,
  SEXES,
  UNIT_SYSTEMS,
  type Profile,
  type UnitSystem,
} from '../../domain/profile';
import {
  createNumberField,
  createOptionalNumberField,
  formatFieldValue,
  getWeightRule,
  type NumberFieldRule,
} from '../../utils/numberFields';
import { formatFeetAndInches, parseFeetAndInches } from '../../utils/feetAndInches';

/** The profile as typed: each number is text, in the user's units. */
export type ProfileFormValues = Pick<Profile, 'sex' | 'units'> &
  Record<Exclude<keyof Profile, 'sex' | 'units'>, string>;

function createHeightField(t: TFunction, units: UnitSystem): z.ZodType<number, string> {
  const { min, max } = PROFILE_LIMITS.heightCm;
  return createNumberField(
    units === 'metric'
      ? { min, max, message: t('profile.errors.heightCm', { min, max }) }
      : { min, max, parseText: parseFeetAndInches, message: t('profile.errors.heightImperial') },
  );
}

export function createProfileFormSchema(
  t: TFunction,
  units: UnitSystem,
  birthYearRange: { min: number; max: number },
): z.ZodType<Profile, ProfileFormValues> {
  const limits = { ...PROFILE_LIMITS, birthYear: birthYearRange };

  function getIntegerRule(
    field: 'birthYear' | 'maxHr' | 'restingHr' | 'thresholdPowerW',
  ): NumberFieldRule {
    const { min, max } = limits[field];
    return { min, max, isInteger: true, message: t(`profile.errors.${field}`, { min, max }) };
  }

  return z.object({
    units: z.enum(UNIT_SYSTEMS),
    birthYear: createNumberField(getIntegerRule('birthYear')),
    sex: z.enum(SEXES),
    heightCm: createHeightField(t, units),
    weightKg: createNumberField(getWeightRule(t, units)),
    goalWeightKg: createOptionalNumberField(getWeightRule(t, units)),
    maxHr: createNumberField(getIntegerRule('maxHr')),
    restingHr: createOptionalNumberField(getIntegerRule('restingHr')),
    thresholdPowerW: createOptionalNumberField(getIntegerRule('thresholdPowerW')),
  });
}

export function formatProfileFormValues(
  t: TFunction,
  language: string,
  profile: Partial<Profile> & Pick<Profile, 'units'>,
): ProfileFormValues {
  const { units, heightCm } = profile;
  const { factor } = getWeightRule(t, units);
  return {
    units,
    birthYear: formatFieldValue(profile.birthYear, language),
    sex: profile.sex ?? 'other',
    heightCm:
      units === 'imperial' && heightCm !== undefined
        ? formatFeetAndInches(heightCm)
        : formatFieldValue(heightCm, language),
    weightKg: formatFieldValue(profile.weightKg, language, factor),
    goalWeightKg: formatFieldValue(profile.goalWeightKg, language, factor),
    maxHr: formatFieldValue(profile.maxHr, language),
    restingHr: formatFieldValue(profile.restingHr, language),
    thresholdPowerW: formatFieldValue(profile.thresholdPowerW, language),
  };
}
