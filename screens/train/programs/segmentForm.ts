import * as z from 'zod';

import type { MachineKind } from '../../../domain/machine';
import {
  convertTargetToRamp,
  createTarget,
  listTargetFields,
  LOAD_FIELDS,
  type LoadField,
} from '../../../domain/programs/machineTargets';
import { REST_TARGETS } from '../../../domain/programs/programDraft';
import {
  PROGRAM_LIMITS,
  TARGET_FIELDS,
  TARGET_LIMITS,
  type TargetField,
} from '../../../domain/programs/programSchema';
import { getSegmentEffort } from '../../../domain/programs/targets';
import {
  EFFORTS,
  SEGMENT_ROLES,
  type Effort,
  type Segment,
  type SegmentRole,
  type SegmentTarget,
} from '../../../domain/programs/types';
import type { Formatter } from '../../../utils/Formatter';
import {
  createNumberField,
  createOptionalNumberField,
  formatFieldValue,
  type NumberFieldRule,
} from '../../../utils/numberFields';
import { KM_PER_MILE } from '../../../utils/units';

/** More than 59, because intervals are often given as 90 or 120 seconds. */
const MAX_SECONDS = 999;

interface TargetTexts {
  from: string;
  to: string;
}

export interface SegmentFormValues extends Record<TargetField, TargetTexts> {
  role: SegmentRole;
  minutes: string;
  seconds: string;
  loadField: LoadField;
  isRamp: boolean;
  effort: Effort;
}

export function createSegmentFormValues(segment: Segment, formatter: Formatter): SegmentFormValues {
  function formatTarget(field: TargetField): TargetTexts {
    const target = segment[field];
    const ramp = target === undefined ? undefined : convertTargetToRamp(target);
    const formatValue = (value?: number): string =>
      formatFieldValue(value, formatter.options.language, getUnitFactor(field, formatter));
    return { from: formatValue(ramp?.from), to: formatValue(ramp?.to) };
  }

  return {
    role: segment.role,
    minutes: String(Math.floor(segment.durationS / 60)),
    seconds: String(segment.durationS % 60),
    loadField: LOAD_FIELDS.find((field) => segment[field] !== undefined) ?? 'resistancePct',
    isRamp: TARGET_FIELDS.some((field) => typeof segment[field] === 'object'),
    effort: getSegmentEffort(segment),
    speedKmh: formatTarget('speedKmh'),
    inclinePct: formatTarget('inclinePct'),
    resistancePct: formatTarget('resistancePct'),
    powerW: formatTarget('powerW'),
    thresholdPowerPct: formatTarget('thresholdPowerPct'),
  };
}

/** Lists the target fields that the form shows. The others keep their text, and are not saved. */
export function listVisibleFields(
  { role, loadField }: SegmentFormValues,
  machineKinds: readonly MachineKind[],
): TargetField[] {
  if (role === 'rest') return [];
  const hiddenFields: TargetField[] = LOAD_FIELDS.filter((field) => field !== loadField);
  return listTargetFields(machineKinds).filter((field) => !hiddenFields.includes(field));
}

/** The user states the effort of a work segment if no speed or load implies it. */
export function needsEffort(
  values: SegmentFormValues,
  machineKinds: readonly MachineKind[],
): boolean {
  const mainField = machineKinds.includes('treadmill') ? 'speedKmh' : values.loadField;
  return values.role === 'work' && values[mainField].from.trim() === '';
}

/** Returns the schema for the fields that are visible with `values`. */
export function createSegmentSchema(
  values: SegmentFormValues,
  machineKinds: readonly MachineKind[],
  formatter: Formatter,
): z.ZodType<Segment, SegmentFormValues> {
  const visibleFields = listVisibleFields(values, machineKinds);

  function createTargetField(
    field: TargetField,
  ): z.ZodType<SegmentTarget | undefined, TargetTexts> {
    const { from, to } = values[field];
    const isEmpty = (values.isRamp ? from + to : from).trim() === '';
    if (isEmpty || !visibleFields.includes(field))
      return z.custom<TargetTexts>().transform(() => undefined);

    const numberField = createNumberField(
      createRule(TARGET_LIMITS[field], formatter, getUnitFactor(field, formatter)),
    );
    return values.isRamp
      ? z
          .object({ from: numberField, to: numberField })
          .transform((ramp) => createTarget(ramp.from, ramp.to))
      : z.object({ from: numberField, to: z.string() }).transform((target) => target.from);
  }

  function createTimeField(max: number): z.ZodType<number | undefined, string> {
    return createOptionalNumberField(createRule({ min: 0, max }, formatter));
  }

  return z
    .object({
      role: z.enum(SEGMENT_ROLES),
      minutes: createTimeField(PROGRAM_LIMITS.durationH * 60),
      seconds: createTimeField(MAX_SECONDS),
      loadField: z.enum(LOAD_FIELDS),
      isRamp: z.boolean(),
      effort: z.enum(EFFORTS),
      speedKmh: createTargetField('speedKmh'),
      inclinePct: createTargetField('inclinePct'),
      resistancePct: createTargetField('resistancePct'),
      powerW: createTargetField('powerW'),
      thresholdPowerPct: createTargetField('thresholdPowerPct'),
    })
    .transform(({ role, minutes = 0, seconds = 0, effort, ...targets }) => {
      const segment: Segment = { role, durationS: Math.round(minutes * 60 + seconds) };
      if (role === 'rest') return { ...segment, ...REST_TARGETS };
      for (const field of visibleFields) segment[field] = targets[field];
      return needsEffort(values, machineKinds) ? { ...segment, effort } : segment;
    })
    .refine(({ durationS }) => durationS !== 0, {
      path: ['minutes'],
      error: formatter.options.t('programs.segment.missingDuration'),
    });
}

function createRule(
  { min, max }: { min: number; max: number },
  formatter: Formatter,
  factor = 1,
): NumberFieldRule {
  const message = formatter.options.t('programs.segment.invalidNumber', {
    min: formatter.formatNumber(Math.ceil((10 * min) / factor) / 10, 0, 1),
    max: formatFieldValue(Math.floor(max / factor), formatter.options.language),
  });
  return { min, max, factor, message };
}

function getUnitFactor(field: TargetField, formatter: Formatter): number {
  return field === 'speedKmh' && formatter.options.units === 'imperial' ? KM_PER_MILE : 1;
}
