import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import fc from 'fast-check';
import FitParser from 'fit-file-parser';

import { writeFit } from '../../../formats/fit/writeFit';
import { writeTcx } from '../../../formats/tcx/writeTcx';
import { buildSessionWithSamples } from '../../support/buildSession';
import { buildExportCase, ignoreProgress, type ExportCase } from './buildExportCase';

const KIND_CASES = [
  { kind: 'treadmill', fitSport: 'running/treadmill', tcxSport: 'Running', cadenceDivisor: 2 },
  { kind: 'bike', fitSport: 'cycling/indoor_cycling', tcxSport: 'Biking', cadenceDivisor: 1 },
  { kind: 'rower', fitSport: 'rowing/indoor_rowing', tcxSport: 'Other', cadenceDivisor: 1 },
  {
    kind: 'elliptical',
    fitSport: 'fitness_equipment/elliptical',
    tcxSport: 'Other',
    cadenceDivisor: 2,
  },
  {
    kind: 'stepClimber',
    fitSport: 'fitness_equipment/stair_climbing',
    tcxSport: 'Other',
    cadenceDivisor: 2,
  },
  {
    kind: 'stairClimber',
    fitSport: 'fitness_equipment/stair_climbing',
    tcxSport: 'Other',
    cadenceDivisor: 2,
  },
] as const;

const OUT_OF_RANGE_CASE = buildSessionWithSamples(
  { durationS: 1 },
  { cadence: 97_984, powerW: -10, hr: 140 },
);

async function exportFit({ session, samples }: ExportCase) {
  const bytes = await writeFit(session, samples, ignoreProgress);
  return new FitParser({ force: false, strict: true }).parseAsync(new Uint8Array(bytes).buffer);
}

async function exportTcx({ session, samples }: ExportCase) {
  const markup = await writeTcx(session, samples, ignoreProgress);
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(markup, 'text/xml')
    .documentElement!;
}

function listElements(parent: Element, name: string) {
  return Array.from(parent.getElementsByTagNameNS('*', name));
}

function readNumber(parent: Element, name: string) {
  const [element] = listElements(parent, name);
  return element && Number(element.textContent);
}

function matchQuotient(value: number | undefined, divisor = 1): unknown {
  return value === undefined ? undefined : expect.closeTo(value / divisor, 2);
}

describe.each(KIND_CASES)(
  'export of a $kind session',
  ({ kind, fitSport, tcxSport, cadenceDivisor }) => {
    const exportCase = buildExportCase(kind);
    const { session, samples } = exportCase;
    const expectedPoints = samples.map((sample) => ({
      timeMs: sample.timestampMs,
      distanceM: matchQuotient(sample.distanceM),
      speedMPerS: matchQuotient(sample.speedKmh, 3.6),
      cadence: matchQuotient(sample.cadence, cadenceDivisor),
      powerW: sample.powerW,
      hr: sample.hr,
    }));

    test('writes FIT records equal to the samples', async () => {
      const { records = [] } = await exportFit(exportCase);
      const points = records.map((record) => ({
        timeMs: record.timestamp?.getTime(),
        distanceM: record.distance,
        speedMPerS: record.speed,
        cadence: record.cadence,
        powerW: record.power,
        hr: record.heart_rate,
      }));
      expect(points).toEqual(expectedPoints);
    });

    test('writes the sport and the totals to the FIT session and lap', async () => {
      const [sport, subSport] = fitSport.split('/');
      const summary = {
        sport,
        sub_sport: subSport,
        start_time: new Date(session.startedAtMs),
        total_timer_time: 40,
        total_elapsed_time: 130,
        total_distance: matchQuotient(session.distanceM),
        total_calories: 8,
        avg_speed: matchQuotient(session.avgSpeedKmh, 3.6),
        avg_power: Math.round(session.avgPowerW!),
        avg_cadence: Math.floor(session.avgCadence! / cadenceDivisor),
        avg_heart_rate: session.avgHr,
        max_heart_rate: 159,
      };
      expect(await exportFit(exportCase)).toMatchObject({ sessions: [summary], laps: [summary] });
    });

    test('writes TCX trackpoints equal to the samples', async () => {
      const points = listElements(await exportTcx(exportCase), 'Trackpoint').map((trackpoint) => ({
        timeMs: Date.parse(listElements(trackpoint, 'Time')[0]!.textContent!),
        distanceM: readNumber(trackpoint, 'DistanceMeters'),
        speedMPerS: readNumber(trackpoint, 'Speed'),
        cadence: readNumber(trackpoint, kind === 'treadmill' ? 'RunCadence' : 'Cadence'),
        powerW: readNumber(trackpoint, 'Watts'),
        hr: readNumber(trackpoint, 'HeartRateBpm'),
      }));
      expect(points).toEqual(expectedPoints);
    });

    test('writes the sport and the totals to the TCX activity', async () => {
      const [activity] = listElements(await exportTcx(exportCase), 'Activity');
      const names = [
        'TotalTimeSeconds',
        'DistanceMeters',
        'Calories',
        'AverageHeartRateBpm',
        'MaximumHeartRateBpm',
        'AvgWatts',
      ];
      expect(activity!.getAttribute('Sport')).toBe(tcxSport);
      expect(names.map((name) => readNumber(activity!, name))).toEqual([
        40,
        matchQuotient(session.distanceM),
        8,
        session.avgHr,
        159,
        Math.round(session.avgPowerW!),
      ]);
    });
  },
);

describe('writeFit', () => {
  test('writes the file_id and activity messages that upload services require', async () => {
    expect(await exportFit(buildExportCase('bike'))).toMatchObject({
      file_ids: [
        {
          type: 'activity',
          manufacturer: 'development',
          time_created: new Date('2027-03-10T07:00:00Z'),
        },
      ],
      activity: {
        num_sessions: 1,
        total_timer_time: 40,
        timestamp: new Date('2027-03-10T07:02:10Z'),
        local_timestamp: new Date('2027-03-10T08:02:10Z'),
      },
    });
  });

  test('stops and starts the timer around a pause', async () => {
    const { events = [] } = await exportFit(buildExportCase('bike'));
    expect(
      events.map((event) => [event.event_type, event.timestamp?.toISOString().slice(11, 19)]),
    ).toEqual([
      ['start', '07:00:00'],
      ['stop_all', '07:00:20'],
      ['start', '07:01:50'],
      ['stop_all', '07:02:10'],
    ]);
  });

  test('writes incline, resistance and energy', async () => {
    const { records } = await exportFit(buildExportCase('elliptical'));
    expect(records?.at(-1)).toMatchObject({ grade: -1.5, resistance: 7, calories: 8 });
  });

  test('writes odd step values as fractional strides', async () => {
    const summary = {
      avg_cadence: 85,
      avg_fractional_cadence: 0.5,
      total_cycles: 1,
      total_fractional_cycles: 0.5,
    };
    const fit = await exportFit(
      buildSessionWithSamples(
        { machineKind: 'treadmill', durationS: 1, stepCount: 3 },
        { cadence: 171 },
      ),
    );
    expect(fit).toMatchObject({
      records: [{ cadence: 85, fractional_cadence: 0.5 }],
      laps: [summary],
      sessions: [summary],
    });
  });

  test('omits a value outside its field range', async () => {
    const [record] = (await exportFit(OUT_OF_RANGE_CASE)).records!;
    expect([record?.cadence, record?.power, record?.heart_rate]).toEqual([
      undefined,
      undefined,
      140,
    ]);
  });

  test('scales a speed that contradicts the distance counter', async () => {
    // A pace of 300 s per 500 m while the counter rises 200 m a minute.
    const { session, samples } = buildSessionWithSamples(
      { machineKind: 'rower', durationS: 300, distanceM: 1000 },
      { speedKmh: 6 },
    );
    const fit = await exportFit({
      session,
      samples: samples.map((sample) => ({ ...sample, distanceM: sample.distanceM! * 2 })),
    });
    expect([fit.records?.[0]?.speed, fit.sessions?.[0]?.total_distance]).toEqual([3.333, 1000]);
  });

  test('keeps timestamps increasing across a backward clock step', async () => {
    const exportCase = buildSessionWithSamples({ durationS: 3 });
    exportCase.samples[2]!.timestampMs -= 3_600_000;
    const { records = [] } = await exportFit(exportCase);
    expect(
      records.map((record) => record.timestamp!.getTime() - exportCase.session.startedAtMs),
    ).toEqual([1000, 2000, 3000]);
  });
});

describe('writeTcx', () => {
  test('starts a new track after a pause', async () => {
    const tracks = listElements(await exportTcx(buildExportCase('bike')), 'Track');
    expect(tracks.map((track) => listElements(track, 'Trackpoint').length)).toEqual([20, 20]);
  });

  test('omits a value outside its schema range', async () => {
    const root = await exportTcx(OUT_OF_RANGE_CASE);
    expect(['Cadence', 'Watts', 'HeartRateBpm'].map((name) => readNumber(root, name))).toEqual([
      undefined,
      undefined,
      140,
    ]);
  });

  test('keeps markup in a device name as text, without control characters', async () => {
    const unit = fc.constantFrom('</Notes>', '&amp;', '&', ']]>', '<!--', '"', 'é', '🚴', '\0');
    const property = fc.asyncProperty(fc.string({ unit, minLength: 1 }), async (deviceName) => {
      const [notes] = listElements(
        await exportTcx(buildSessionWithSamples({ durationS: 1, deviceName })),
        'Notes',
      );
      expect(notes?.textContent ?? '').toBe(deviceName.replaceAll('\0', ''));
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
