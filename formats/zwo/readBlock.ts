import { createTarget } from '../../domain/programs/machineTargets';
import { ProgramFileError } from '../../domain/programs/ProgramFileError';
import { getSegmentEffort } from '../../domain/programs/targets';
import type { ProgramBlock, Segment, SegmentRole } from '../../domain/programs/types';
import { roundToDigits } from '../../utils/numbers';
import type { XmlElement } from '../xml/parseXml';
import { ZwoStep } from './ZwoStep';

/** These take no time of the workout, although some have a duration. */
const IGNORED_STEP_TYPES = ['restday', 'textevent', 'textnotification', 'gameplayevent'];

/**
 * Converts a child of `<workout>`, or returns `undefined` if it takes no time. Intensity is
 * returned as `thresholdPowerPct` for every sport.
 */
export function readBlock(element: XmlElement): ProgramBlock | undefined {
  const step = new ZwoStep(element);
  if (IGNORED_STEP_TYPES.includes(step.type)) return undefined;

  const inclinePct = step.readPercentage('Incline', 'inclinePct');
  const segments = readSegments(step)
    .filter(({ durationS }) => durationS > 0)
    .map((segment) => ({ ...segment, inclinePct }));
  const repeatCount = step.type === 'intervalst' ? step.readRepeatCount() : 1;
  return repeatCount > 0 && segments.length > 0 ? { repeatCount, segments } : undefined;
}

function readSegments(step: ZwoStep): Segment[] {
  switch (step.type) {
    case 'warmup':
      return [readRamp(step, 'warmUp')];
    case 'ramp':
      return [readRamp(step, 'work')];
    case 'cooldown':
      return [readRamp(step, 'coolDown')];
    case 'steadystate':
    case 'solidstate':
      return [readSteadyState(step)];
    case 'intervalst':
      return [readIntervalHalf(step, 'On'), readIntervalHalf(step, 'Off')];
    case 'freeride':
    case 'freerun':
      return [{ role: 'work', durationS: step.readDurationS(), effort: 'moderate' }];
    case 'maxeffort':
      return [{ role: 'work', durationS: step.readDurationS(), effort: 'hard' }];
    default:
      rejectIfTimed(step);
      return [];
  }
}

/** Skipping an unknown step that takes time would silently shorten the workout. */
function rejectIfTimed(step: ZwoStep): void {
  const { name, children } = step.element;
  if (step.hasAttribute('Duration') || step.hasAttribute('OnDuration') || children.length > 0) {
    throw new ProgramFileError('unsupportedStep', name);
  }
}

function readRamp(step: ZwoStep, role: SegmentRole): Segment {
  const startPct = step.readPowerPct('PowerLow');
  const endPct = step.readPowerPct('PowerHigh');
  if (startPct === undefined || endPct === undefined) return { ...readSteadyState(step), role };

  // Zwift writes the start as PowerLow, and other exporters the lower value. A cool-down descends.
  const isReversed = role === 'coolDown' && startPct < endPct;
  const thresholdPowerPct = isReversed
    ? createTarget(endPct, startPct)
    : createTarget(startPct, endPct);
  return { role, durationS: step.readDurationS(), thresholdPowerPct };
}

function readSteadyState(step: ZwoStep): Segment {
  const thresholdPowerPct =
    step.readPowerPct('Power') ??
    readRangeMidpointPct(step, 'Power') ??
    step.readZonePowerPct('Zone');
  return { role: 'work', durationS: step.readDurationS(), thresholdPowerPct };
}

function readIntervalHalf(step: ZwoStep, half: 'On' | 'Off'): Segment {
  const thresholdPowerPct =
    step.readPowerPct(`${half}Power`) ??
    readRangeMidpointPct(step, `Power${half}`) ??
    step.readZonePowerPct(`Power${half}Zone`);
  const segment: Segment = { role: 'work', durationS: step.readDurationS(half), thresholdPowerPct };
  // The second half of an over-under interval is no recovery.
  const isEasy = thresholdPowerPct === undefined || getSegmentEffort(segment) === 'easy';
  return half === 'Off' && isEasy ? { ...segment, role: 'recovery' } : segment;
}

function readRangeMidpointPct(step: ZwoStep, prefix: string): number | undefined {
  const lowPct = step.readPowerPct(`${prefix}Low`);
  const highPct = step.readPowerPct(`${prefix}High`);
  if (lowPct === undefined || highPct === undefined) return lowPct ?? highPct;
  return roundToDigits((lowPct + highPct) / 2, 1);
}
