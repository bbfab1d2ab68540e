import Papa from 'papaparse';

import { writeCsv } from '../../../formats/csv/writeCsv';
import { buildSessionWithSamples } from '../../support/buildSession';
import { buildExportCase, ignoreProgress, type ExportCase } from './buildExportCase';

async function exportCsv({ session, samples }: ExportCase) {
  const csv = await writeCsv(session, samples, ignoreProgress);
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

describe('writeCsv', () => {
  test('writes a sample in local time and metric units', async () => {
    expect((await exportCsv(buildExportCase('treadmill')))[0]).toEqual({
      time: '2027-03-10T08:00:01+01:00',
      duration_s: '1',
      distance_m: '2.5',
      speed_kmh: '9',
      power_w: '100',
      cadence_steps_per_min: '60',
      heart_rate_bpm: '120',
      incline_pct: '-1.5',
      resistance: '7',
      energy_kcal: '0.2',
      machine_kind: 'treadmill',
      machine_name: 'Studio Bike',
    });
  });

  test('leaves the cell of an absent value empty', async () => {
    expect((await exportCsv(buildExportCase('bike')))[5]).toMatchObject({
      power_w: '',
      cadence_rpm: '',
      heart_rate_bpm: '',
    });
  });

  test('ends with the totals', async () => {
    const rows = await exportCsv(buildSessionWithSamples({ durationS: 600 }));
    expect(rows.slice(599)).toMatchObject([
      { duration_s: '600', distance_m: '4500', energy_kcal: '90' },
    ]);
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['@SUM(A1)\nB', "'@SUM(A1)\nB"],
    ['Bike, "big"', 'Bike, "big"'],
  ])('writes the device name %j as the text %j', async (deviceName, expectedCell) => {
    const rows = await exportCsv(buildSessionWithSamples({ durationS: 1, deviceName }));
    expect(rows).toMatchObject([{ machine_name: expectedCell }]);
  });
});
