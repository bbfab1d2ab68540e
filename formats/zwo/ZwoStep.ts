import { ProgramFileError } from '../../domain/programs/ProgramFileError';
import { TARGET_LIMITS, type TargetField } from '../../domain/programs/programSchema';
import { parseDecimal, roundToDigits } from '../../utils/numbers';
import type { XmlElement } from '../xml/parseXml';

/** "1,200" is 1200 in one locale and 1.2 in another. */
const AMBIGUOUS_COMMA_PATTERN = /^\d{1,2},\d{3}$/;
/** A typical percentage of threshold power for each of the zones 1 to 7. */
const ZONE_POWER_PCT = [50, 65, 82, 97, 112, 130, 160];

/** A child of `<workout>`. Exporters differ in the case of names, so attribute lookups ignore it. */
export class ZwoStep {
  /** The element name in lower case. */
  readonly type: string;
  private readonly attributes = new Map<string, string>();

  constructor(readonly element: XmlElement) {
    this.type = element.name.toLowerCase();
    for (const [name, text = ''] of Object.entries(element.attributes)) {
      if (text.trim() !== '') this.attributes.set(name.toLowerCase(), text.trim());
    }
  }

  hasAttribute(name: string): boolean {
    return this.attributes.has(name.toLowerCase());
  }

  /** `prefix` selects a half of an interval. */
  readDurationS(prefix: '' | 'On' | 'Off' = ''): number {
    const durationS = this.readNumber(
      `${prefix}Duration`,
      (value, text) => value >= 0 && !AMBIGUOUS_COMMA_PATTERN.test(text),
    );
    if (durationS !== undefined) return Math.round(durationS);
    if (this.hasAttribute(`${prefix}Distance`)) throw new ProgramFileError('distanceBased');
    throw new ProgramFileError('missingDuration', this.element.name);
  }

  readRepeatCount(): number {
    return this.readNumber('Repeat', (value) => Number.isInteger(value) && value >= 0) ?? 1;
  }

  /** Reads a fraction as a percentage within the limits of `field`. */
  readPercentage(name: string, field: TargetField): number | undefined {
    const { min, max } = TARGET_LIMITS[field];
    const fraction = this.readNumber(name, (value) => value >= min / 100 && value <= max / 100);
    return fraction === undefined ? undefined : roundToDigits(fraction * 100, 1);
  }

  readPowerPct(name: string): number | undefined {
    return this.readPercentage(name, 'thresholdPowerPct');
  }

  readZonePowerPct(name: string): number | undefined {
    const zone = this.readNumber(name, (value) => ZONE_POWER_PCT[value - 1] !== undefined);
    return zone === undefined ? undefined : ZONE_POWER_PCT[zone - 1];
  }

  private readNumber(
    name: string,
    isValid: (value: number, text: string) => boolean,
  ): number | undefined {
    const text = this.attributes.get(name.toLowerCase());
    if (text === undefined) return undefined;
    const value = parseDecimal(text);
    if (value === undefined || !isValid(value, text)) {
      throw new ProgramFileError('invalidValue', `${name}="${text}"`);
    }
    return value;
  }
}
