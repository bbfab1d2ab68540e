import { parseDecimal, roundToDigits } from './numbers';
import { CM_PER_INCH } from './units';

const INCHES_PER_FOOT = 12;

// A point or comma between the parts is not accepted: 5.9 can mean 5 ft 9 in or 5.9 ft.
const FEET_AND_INCHES =
  /^(\d)(?:\s*(?:['’′-]|ft|feet|\s)\s*(?:([\d.,]+)\s*(?:["”″]|''|in|inches)?)?)?$/i;

/** Parses a typed height such as 5'9", 5 ft 9 in or 5 9, and returns it in centimetres. */
export function parseFeetAndInches(text: string): number | undefined {
  const match = FEET_AND_INCHES.exec(text.trim());
  const inches = parseDecimal(match?.[2] ?? '0');
  if (!match || inches === undefined || inches >= INCHES_PER_FOOT) return undefined;
  return (Number(match[1]) * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

export function formatFeetAndInches(heightCm: number): string {
  const totalInches = roundToDigits(heightCm / CM_PER_INCH, 1);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  return `${feet}' ${roundToDigits(totalInches % INCHES_PER_FOOT, 1)}"`;
}
