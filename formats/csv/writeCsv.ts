import Papa from 'papaparse';

import type { MachineKind } from '../../domain/machine';
import type { Sample, Session } from '../../domain/session/types';
import { roundToDigits } from '../../utils/numbers';
import { runInBatches, type ReportProgress } from '../../utils/progress';
import { createTimeFormatter } from '../createTimeFormatter';

const FRACTION_DIGIT_COUNT = 2;
const NEWLINE = '\r\n';
/** A spreadsheet runs such text as a formula. Papa's own pattern misses text with a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const CADENCE_HEADERS: Partial<Record<MachineKind, string>> = {
  bike: 'cadence_rpm',
  rower: 'cadence_strokes_per_min',
};

/** Writes one row per active second, in metric units. An absent value is an empty cell. */
export async function writeCsv(
  session: Session,
  samples: readonly Sample[],
  reportProgress: ReportProgress,
): Promise<string> {
  const valueColumns: [header: string, field: keyof Sample][] = [
    ['distance_m', 'distanceM'],
    ['speed_kmh', 'speedKmh'],
    ['power_w', 'powerW'],
    [CADENCE_HEADERS[session.machineKind] ?? 'cadence_steps_per_min', 'cadence'],
    ['heart_rate_bpm', 'hr'],
    ['incline_pct', 'inclinePct'],
    ['resistance', 'resistance'],
    ['energy_kcal', 'kcal'],
  ];
  const formatTime = createTimeFormatter(session.utcOffsetMin);
  const buildRow = (sample: Sample): unknown[] => [
    formatTime(sample.timestampMs),
    sample.t + 1,
    ...valueColumns.map(([, field]) => roundCell(sample[field])),
    session.machineKind,
    session.deviceName,
  ];

  const headers = [
    'time',
    'duration_s',
    ...valueColumns.map(([header]) => header),
    'machine_kind',
    'machine_name',
  ];
  let csv = formatRows([headers]);
  await runInBatches(samples, reportProgress, (batch) => {
    csv += formatRows(batch.map(buildRow));
  });
  return csv;
}

function roundCell(value: number | undefined): number | undefined {
  return value === undefined ? undefined : roundToDigits(value, FRACTION_DIGIT_COUNT);
}

function formatRows(rows: unknown[][]): string {
  return Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_PATTERN }) + NEWLINE;
}
