import { FileRejectedError } from '../../domain/FileRejectedError';

const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d{1,3})?$/i;
/** xsd:double allows these, and exporters write them after a division by zero. */
const ABSENT_NUMBER_PATTERN = /^(nan|[+-]?inf(inity)?)$/i;
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(\.\d+)? ?(?:(Z)|([+-]\d\d):?(\d\d)?)?$/i;

export interface TcxTime {
  timeMs: number;
  /** Absent for UTC, which files use wherever the workout took place. */
  utcOffsetMin?: number;
}

export function parseNumber(text = ''): number | undefined {
  if (text === '') return undefined;
  const value = Number(text);
  if (NUMBER_PATTERN.test(text) && Number.isFinite(value)) return value;
  if (ABSENT_NUMBER_PATTERN.test(text)) return undefined;
  throw new FileRejectedError('invalidValue', `"${text}" is not an xsd:double`, text);
}

/** A time without a zone is read in the phone's zone. */
export function parseTime(text = ''): TcxTime | undefined {
  if (text === '') return undefined;
  const [, date, time, fraction = '0', utcMark, offsetHours, offsetMinutes = '00'] =
    TIME_PATTERN.exec(text) ?? [];
  const offset = offsetHours === undefined ? '' : `${offsetHours}:${offsetMinutes}`;
  // JavaScript engines agree only on this exact form.
  const wholeTimeMs =
    date === undefined || time === undefined
      ? Number.NaN
      : Date.parse(`${date}T${time}${utcMark === undefined ? offset : 'Z'}`);
  if (Number.isNaN(wholeTimeMs))
    throw new FileRejectedError('invalidValue', `"${text}" is not an xsd:dateTime`, text);

  const offsetMin =
    Number(offsetHours ?? 0) * 60 + Number(offsetMinutes) * (offset.startsWith('-') ? -1 : 1);
  return {
    timeMs: wholeTimeMs + Math.round(Number(fraction) * 1000),
    utcOffsetMin: offsetMin === 0 ? undefined : offsetMin,
  };
}
