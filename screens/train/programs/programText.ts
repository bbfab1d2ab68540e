import type { TFunction } from 'i18next';

import type { MachineSetting } from '../../../domain/machine';
import { TARGET_FIELDS, type TargetField } from '../../../domain/programs/programSchema';
import { getProgramDurationS } from '../../../domain/programs/programTotals';
import type { Program, Segment, SegmentTarget } from '../../../domain/programs/types';
import {
  getSegmentTitle,
  listVisibleTargets,
} from '../../../services/programs/segmentPresentation';
import type { ResolvedSegment } from '../../../services/programs/types';
import { formatDuration, type Formatter } from '../../../utils/Formatter';
import { joinDetails } from '../joinDetails';

export function formatProgramDuration(
  formatter: Formatter,
  program: Pick<Program, 'blocks'>,
): string {
  const durationS = getProgramDurationS(program);
  return durationS < 60 ? formatDuration(durationS) : formatter.formatHoursAndMinutes(durationS);
}

/** Returns the label for screen readers, such as "Sprints, 20 min". */
export function describeProgram(formatter: Formatter, program: Program): string {
  return `${program.name}, ${formatProgramDuration(formatter, program)}`;
}

/** Returns the title and the duration, such as "Hard 0:30". */
export function getSegmentName(t: TFunction, segment: Segment): string {
  return `${getSegmentTitle(t, segment)} ${formatDuration(segment.durationS)}`;
}

/** Describes the targets as the program states them. Those of a rest are not for the user. */
export function describeSegmentTargets(formatter: Formatter, segment: Segment): string[] {
  if (segment.role === 'rest') return [];
  return TARGET_FIELDS.flatMap((field) => describeTarget(formatter, field, segment[field]) ?? []);
}

/** Omits the word "incline", so that the text fits one line on a small screen. */
export function describeNextSegment(formatter: Formatter, next: ResolvedSegment): string {
  const targetTexts = listVisibleTargets(next).map(({ setting, value }) =>
    setting === 'inclinePct'
      ? `${formatter.formatNumber(value, 0, 1)} %`
      : describeTarget(formatter, setting, value),
  );
  return joinDetails([getSegmentName(formatter.options.t, next.segment), ...targetTexts]);
}

function describeTarget(
  formatter: Formatter,
  field: TargetField | MachineSetting,
  target: SegmentTarget | undefined,
): string | undefined {
  if (target === undefined) return undefined;
  const values = typeof target === 'number' ? [target] : [target.from, target.to];
  const maxDigits = field === 'inclinePct' || field === 'resistance' ? 1 : 0;
  const texts = values.map((value) =>
    field === 'speedKmh'
      ? formatter.formatSpeed(value).value
      : formatter.formatNumber(value, 0, maxDigits),
  );
  return formatter.options.t(`programs.targets.${field}`, {
    value: texts.join(' → '),
    unit: formatter.formatSpeed(0).unit,
  });
}
