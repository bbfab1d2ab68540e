import type { MachineKind } from '../../domain/machine';
import {
  convertTargetToRamp,
  createTarget,
  restrictBlocks,
} from '../../domain/programs/machineTargets';
import { ProgramFileError } from '../../domain/programs/ProgramFileError';
import {
  findProgramProblem,
  PROGRAM_LIMITS,
  TARGET_LIMITS,
  type ProgramDefinition,
  type TargetField,
} from '../../domain/programs/programSchema';
import { hasTarget } from '../../domain/programs/programTotals';
import { getSegmentEffort } from '../../domain/programs/targets';
import type { ProgramBlock, Segment, SegmentTarget } from '../../domain/programs/types';
import { clampNumber, parseDecimal, roundToDigits } from '../../utils/numbers';
import { parseXml, XmlSyntaxError, type XmlElement } from '../xml/parseXml';
import { readBlock } from './readBlock';

const MAX_SIZE_BYTES = PROGRAM_LIMITS.fileSizeMb * 1e6;
const SPORTS: readonly { pattern: RegExp; machineKind: MachineKind }[] = [
  { pattern: /^(|bike|ride|cycle|cycling)$/i, machineKind: 'bike' },
  { pattern: /^(run|running|walk|walking)$/i, machineKind: 'treadmill' },
  { pattern: /^(row|rower|rowing)$/i, machineKind: 'rower' },
];
const THRESHOLD_PACE_LIMITS_S_PER_KM = { min: 120, max: 1200 };
/** A step of a run without an intensity gets this share of the threshold speed. */
const FREE_RUN_SPEED_PCT = 60;
/** Matches a whole CDATA section, or an ampersand outside one that starts no entity reference. */
const CDATA_OR_AMPERSAND_PATTERN = /<!\[CDATA\[[^]*?(?:\]\]>|$)|&(?!#?\w+;)/g;

export interface ZwoProgram extends ProgramDefinition {
  /** A run without `<durationType>` is in metres if Zwift wrote it, and in seconds from other apps. */
  isDurationUnitAssumed: boolean;
}

export function validateZwoSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new ProgramFileError('empty');
  if (sizeBytes > MAX_SIZE_BYTES) throw new ProgramFileError('tooLarge');
}

/** Converts a Zwift workout file to a valid program, or throws `ProgramFileError`. */
export function readZwo(bytes: Uint8Array, fileName: string): ZwoProgram {
  validateZwoSize(bytes.length);
  const root = parseDocument(bytes);
  if (root.name.toLowerCase() !== 'workout_file') throw new ProgramFileError('notWorkout');
  const machineKind = readMachineKind(root);
  const steps = listElements(root, 'workout').flatMap(({ children }) => children);
  if (steps.length === 0) throw new ProgramFileError('empty');
  const durationType = readDurationType(root);
  if (durationType === 'distance') throw new ProgramFileError('distanceBased');

  const fileBlocks = steps.flatMap((step) => readBlock(step) ?? []);
  const problem = findProgramProblem({ blocks: fileBlocks });
  if (problem) throw new ProgramFileError(problem);

  const blocks =
    machineKind === 'treadmill'
      ? convertToRun(fileBlocks, root)
      : applyThresholdOverride(fileBlocks, root);
  return {
    name: readName(root, fileName),
    machineKinds: [machineKind],
    blocks: restrictBlocks(blocks, [machineKind]),
    isDurationUnitAssumed: machineKind === 'treadmill' && durationType === undefined,
  };
}

function parseDocument(bytes: Uint8Array): XmlElement {
  try {
    return parseXml(escapeAmpersands(bytes));
  } catch (error) {
    if (!(error instanceof XmlSyntaxError)) throw error;
    if (error.lineNumber === undefined) throw new ProgramFileError('notWorkout');
    throw new ProgramFileError('malformed', String(error.lineNumber));
  }
}

/** Published files have names such as "30 & 30" with no escaping, which is invalid XML. */
function escapeAmpersands(bytes: Uint8Array): Uint8Array {
  const markup = new TextDecoder()
    .decode(bytes)
    .replace(CDATA_OR_AMPERSAND_PATTERN, (match) => (match === '&' ? '&amp;' : match));
  return new TextEncoder().encode(markup);
}

function readMachineKind(root: XmlElement): MachineKind {
  const sportType = readText(root, 'sportType');
  const sport = SPORTS.find(({ pattern }) => pattern.test(sportType));
  if (sport === undefined) throw new ProgramFileError('unsupportedSport', sportType);
  return sport.machineKind;
}

function readDurationType(root: XmlElement): 'time' | 'distance' | undefined {
  const durationType = readText(root, 'durationType').toLowerCase();
  if (durationType === '') return undefined;
  if (durationType === 'time' || durationType === 'distance') return durationType;
  throw new ProgramFileError('invalidValue', `durationType="${durationType}"`);
}

/** A run's intensity is a share of the runner's pace, so it gives a speed only if the file has one. */
function convertToRun(blocks: readonly ProgramBlock[], root: XmlElement): ProgramBlock[] {
  const paceSPerKm = readSetting(root, 'thresholdSecPerKm', THRESHOLD_PACE_LIMITS_S_PER_KM);
  // Exporters leave out an incline of 0.
  const defaultInclinePct = hasTarget({ blocks }, 'inclinePct') ? 0 : undefined;
  return mapSegments(blocks, (segment) => ({
    ...segment,
    effort: getSegmentEffort(segment),
    inclinePct: segment.inclinePct ?? defaultInclinePct,
    speedKmh:
      paceSPerKm === undefined
        ? undefined
        : scaleTarget(
            segment.thresholdPowerPct ?? FREE_RUN_SPEED_PCT,
            3600 / paceSPerKm,
            'speedKmh',
          ),
  }));
}

/** With `<ftpOverride>`, the watts are the same for every user. */
function applyThresholdOverride(blocks: ProgramBlock[], root: XmlElement): ProgramBlock[] {
  const thresholdPowerW = readSetting(root, 'ftpOverride', TARGET_LIMITS.powerW);
  if (thresholdPowerW === undefined) return blocks;
  return mapSegments(blocks, ({ thresholdPowerPct, ...segment }) => ({
    ...segment,
    powerW:
      thresholdPowerPct === undefined
        ? undefined
        : scaleTarget(thresholdPowerPct, thresholdPowerW, 'powerW'),
  }));
}

function scaleTarget(
  targetPct: SegmentTarget,
  referenceValue: number,
  field: TargetField,
): SegmentTarget {
  const { min, max } = TARGET_LIMITS[field];
  const scaleValue = (valuePct: number): number =>
    clampNumber(roundToDigits((referenceValue * valuePct) / 100, 1), min, max);
  const { from, to } = convertTargetToRamp(targetPct);
  return createTarget(scaleValue(from), scaleValue(to));
}

function mapSegments(
  blocks: readonly ProgramBlock[],
  convertSegment: (segment: Segment) => Segment,
): ProgramBlock[] {
  return blocks.map((block) => ({ ...block, segments: block.segments.map(convertSegment) }));
}

function readName(root: XmlElement, fileName: string): string {
  const title = readText(root, 'name')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  const name = title || fileName.replace(/\.\w+$/, '').trim() || fileName;
  // The cut can split a surrogate pair.
  return name.slice(0, PROGRAM_LIMITS.nameLength).replace(/[\ud800-\udbff]$/, '');
}

/** Exporters write 0 for a setting that is not in use. */
function readSetting(
  root: XmlElement,
  name: string,
  { min, max }: { min: number; max: number },
): number | undefined {
  const text = readText(root, name);
  const value = parseDecimal(text);
  if (text === '' || value === 0) return undefined;
  if (value === undefined || value < min || value > max)
    throw new ProgramFileError('invalidValue', `${name}="${text}"`);
  return value;
}

function readText(root: XmlElement, name: string): string {
  return listElements(root, name)[0]?.text ?? '';
}

function listElements(root: XmlElement, name: string): XmlElement[] {
  return root.children.filter((child) => child.name.toLowerCase() === name.toLowerCase());
}
