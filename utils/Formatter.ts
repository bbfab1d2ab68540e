import type { TFunction } from 'i18next';
import moment from 'moment';

import type { MachineKind } from '../domain/machine';
import type { Preferences } from '../domain/preferences';
import type { UnitSystem } from '../domain/profile';
import type { InstantMetric } from '../domain/session/types';
import { splitDuration } from './durations';
import { KG_PER_POUND, KM_PER_MILE, M_PER_MILE } from './units';

const ABSENT_VALUE = '--';

const MIN_PACE_SPEED_KMH = 0.5;
const DATE_PATTERNS = { dayFirst: 'DD/MM/YYYY', monthFirst: 'MM/DD/YYYY', yearFirst: 'YYYY-MM-DD' };
const TIME_PATTERNS = { '24h': 'HH:mm', '12h': 'h:mm A' };
const CADENCE_UNIT_KEYS = {
  treadmill: 'units.stepsPerMin',
  bike: 'units.rpm',
  rower: 'units.strokesPerMin',
  elliptical: 'units.stepsPerMin',
  stepClimber: 'units.stepsPerMin',
  stairClimber: 'units.stepsPerMin',
} as const;

/** A formatted number and its unit, apart and joined. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

export interface FormatterOptions extends Pick<
  Preferences,
  'language' | 'dateFormat' | 'timeFormat'
> {
  t: TFunction;
  units: UnitSystem;
}

// Creating an Intl.NumberFormat is slow on Hermes, so each one is created once.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(
  language: string,
  minDigits: number,
  maxDigits: number,
): Intl.NumberFormat {
  const key = `${language}/${minDigits}/${maxDigits}`;
  let numberFormat = numberFormats.get(key);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(language, {
      minimumFractionDigits: minDigits,
      maximumFractionDigits: maxDigits,
    });
    numberFormats.set(key, numberFormat);
  }
  return numberFormat;
}

function createQuantity(value: string, unit: string): Quantity {
  return { value, unit, text: unit === '' ? value : `${value} ${unit}` };
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatMinutesAndSeconds(durationS: number): string {
  const { hours, minutes, seconds } = splitDuration(Math.round(durationS));
  return `${hours * 60 + minutes}:${padDigits(seconds)}`;
}

/** Returns m:ss, or h:mm:ss from one hour. */
export function formatDuration(durationS: number): string {
  const { hours, minutes, seconds } = splitDuration(Math.round(durationS));
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${padDigits(seconds)}`
    : formatMinutesAndSeconds(durationS);
}

/** Formats stored values, which are metric, in the user's language, units and date formats. */
export class Formatter {
  constructor(readonly options: FormatterOptions) {}

  formatNumber(value: number | undefined, minDigits = 0, maxDigits = minDigits): string {
    if (value === undefined) return ABSENT_VALUE;
    return getNumberFormat(this.options.language, minDigits, maxDigits).format(value);
  }

  /** A rower's distance is in metres in both unit systems, as on its console. */
  formatDistance(distanceM: number, machineKind?: MachineKind): Quantity {
    const { t, units } = this.options;
    if (machineKind === 'rower') return createQuantity(this.formatNumber(distanceM), t('units.m'));
    return units === 'metric'
      ? createQuantity(this.formatNumber(distanceM / 1000, 2), t('units.km'))
      : createQuantity(this.formatNumber(distanceM / M_PER_MILE, 2), t('units.mi'));
  }

  formatSpeed(speedKmh: number | undefined): Quantity {
    const { t, units } = this.options;
    return units === 'metric'
      ? createQuantity(this.formatNumber(speedKmh, 1), t('units.kmh'))
      : createQuantity(this.formatNumber(speedKmh && speedKmh / KM_PER_MILE, 1), t('units.mph'));
  }

  formatPace(speedKmh: number | undefined, machineKind: MachineKind): Quantity {
    const { distanceKm, unit } = this.getPaceBasis(machineKind);
    const hasPace = speedKmh !== undefined && speedKmh >= MIN_PACE_SPEED_KMH;
    return createQuantity(
      hasPace ? formatMinutesAndSeconds((3600 * distanceKm) / speedKmh) : ABSENT_VALUE,
      unit,
    );
  }

  formatEnergy(kcal: number): Quantity {
    return createQuantity(this.formatNumber(kcal), this.options.t('units.kcal'));
  }

  formatWeight(weightKg: number): Quantity {
    const { t, units } = this.options;
    return units === 'metric'
      ? createQuantity(this.formatNumber(weightKg, 1), t('units.kg'))
      : createQuantity(this.formatNumber(weightKg / KG_PER_POUND, 1), t('units.lb'));
  }

  formatMetric(
    metric: InstantMetric,
    value: number | undefined,
    machineKind: MachineKind,
  ): Quantity {
    const { t } = this.options;
    switch (metric) {
      case 'speedKmh':
        return this.formatSpeed(value);
      case 'powerW':
        return createQuantity(this.formatNumber(value), t('units.w'));
      case 'cadence':
        return createQuantity(this.formatNumber(value), t(CADENCE_UNIT_KEYS[machineKind]));
      case 'hr':
        return createQuantity(this.formatNumber(value), t('units.bpm'));
      case 'inclinePct':
        return createQuantity(this.formatNumber(value, 1), '%');
      case 'resistance':
        return createQuantity(this.formatNumber(value, 0, 1), '');
    }
  }

  /** Returns a duration in words, such as "1 h 5 min". */
  formatHoursAndMinutes(durationS: number): string {
    const totalMin = Math.round(durationS / 60);
    const parts = { hours: Math.floor(totalMin / 60), minutes: totalMin % 60 };
    return this.options.t(parts.hours > 0 ? 'units.hoursAndMinutes' : 'units.minutes', parts);
  }

  /** `localDate` is YYYY-MM-DD. */
  formatDate(localDate: string): string {
    const { t, dateFormat } = this.options;
    return moment
      .utc(localDate)
      .format(DATE_PATTERNS[dateFormat].replaceAll('/', t('units.dateSeparator')));
  }

  /** Formats `localDate` with weekday or month names, such as `{ month: 'long' }`. */
  formatDateParts(localDate: string, parts: Intl.DateTimeFormatOptions): string {
    const { language, dateFormat } = this.options;
    // Plain `en` puts the month first. German and Spanish always put the day first.
    const locale = language === 'en' && dateFormat === 'dayFirst' ? 'en-GB' : language;
    return new Date(localDate).toLocaleDateString(locale, { ...parts, timeZone: 'UTC' });
  }

  /** Uses the phone's current time zone unless `utcOffsetMin` is given. */
  formatTime(timeMs: number, utcOffsetMin?: number): string {
    const time =
      utcOffsetMin === undefined ? moment(timeMs) : moment(timeMs).utcOffset(utcOffsetMin);
    return time.format(TIME_PATTERNS[this.options.timeFormat]);
  }

  private getPaceBasis(machineKind: MachineKind): { distanceKm: number; unit: string } {
    const { t, units } = this.options;
    if (machineKind === 'rower') return { distanceKm: 0.5, unit: t('units.per500m') };
    return units === 'metric'
      ? { distanceKm: 1, unit: t('units.perKm') }
      : { distanceKm: KM_PER_MILE, unit: t('units.perMile') };
  }
}
