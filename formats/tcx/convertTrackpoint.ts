import type { ActivityPoint } from '../../domain/activity/types';
import { convertSpeedToKmh } from '../optionalNumbers';
import type { XmlElement } from '../xml/parseXml';
import { parseNumber, parseTime } from './values';

/** Returns `undefined` for a trackpoint without a time. */
export function convertTrackpoint(trackpoint: XmlElement): ActivityPoint | undefined {
  const textByName = new Map<string, string>();
  collectTexts(trackpoint, textByName);
  const time = parseTime(textByName.get('Time'));
  if (time === undefined) return undefined;
  const readNumber = (name: string): number | undefined => parseNumber(textByName.get(name));
  return {
    timeMs: time.timeMs,
    speedKmh: convertSpeedToKmh(readNumber('Speed')),
    powerW: readNumber('Watts'),
    cadence: readNumber('RunCadence') ?? readNumber('Cadence'),
    hr: readNumber('HeartRateBpm'),
    distanceM: readNumber('DistanceMeters'),
  };
}

/**
 * Searches at any depth, because exporters differ in the wrapper of an extension: one TPX, one TPX
 * per value, an older name, or none. A `Value` counts as its parent's text. The first text wins.
 */
function collectTexts(parent: XmlElement, textByName: Map<string, string>): void {
  parent.children.forEach((child) => {
    const name = child.name === 'Value' ? parent.name : child.name;
    if (child.children.length > 0) collectTexts(child, textByName);
    else if (!textByName.has(name)) textByName.set(name, child.text);
  });
}
