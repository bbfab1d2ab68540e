import fc from 'fast-check';
import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

import { FileRejectedError } from '../../../domain/FileRejectedError';
import { readFit } from '../../../formats/fit/readFit';
import { readTcx } from '../../../formats/tcx/readTcx';
import { parseTime } from '../../../formats/tcx/values';
import { parseXml, parseXmlInChunks, XmlSyntaxError } from '../../../formats/xml/parseXml';
import { buildLap, buildTcx, buildTrackpoint, TCX_START_TIME_MS } from '../../support/buildTcx';
import { ignoreProgress } from './buildExportCase';

const encodeText = (text: string) => new TextEncoder().encode(text);

describe('parseXml', () => {
  test('decodes entities and character references once', () => {
    const root = parseXml(encodeText('<a name="&#233;&amp;">&amp;lt; &#x41;</a>'));
    expect(root).toEqual({ name: 'a', attributes: { name: 'é&' }, children: [], text: '&lt; A' });
  });

  test('reports the line of a mismatched tag', () => {
    expect(() => parseXml(encodeText('<a>\n</b></a>'))).toThrow(
      expect.objectContaining({ lineNumber: 2 }) as Error,
    );
  });

  test('does not expand a declared entity', () => {
    const markup = '<!DOCTYPE a [<!ENTITY x "x"><!ENTITY y "&x;&x;">]><a>&y;</a>';
    expect(parseXml(encodeText(markup)).text).toBe('&y;');
  });

  test('decodes a character that a chunk boundary splits', async () => {
    const text = 'é'.repeat(20_000);
    const root = await parseXmlInChunks(encodeText(`<a>${text}</a>`), ignoreProgress, () => false);
    expect(root.text).toBe(text);
  });

  test.each([
    ['a control character', '<a>\u0001<b/></a>'],
    ['"<" in an attribute', '<a message="cadence < 60"><b/></a>'],
    ['an HTML entity', '<a>&nbsp;<b/></a>'],
  ])('tolerates %s', (_, markup) => {
    expect(parseXml(encodeText(markup)).children).toMatchObject([{ name: 'b' }]);
  });

  test.each([
    ['an empty document', ''],
    ['a comment with an ambiguous end', '<a><!-- x ---><b/><!-- y --></a>'],
    ['two root elements', '<a/><a/>'],
    ['10,000 levels of nesting', '<a>'.repeat(10_000) + '</a>'.repeat(10_000)],
  ])('rejects %s', (_, markup) => {
    expect(() => parseXml(encodeText(markup))).toThrow(XmlSyntaxError);
  });
});

describe('readTcx', () => {
  const values =
    '<HeartRateBpm><Value>120</Value></HeartRateBpm><Extensions><TPX><Watts>150</Watts></TPX></Extensions>';
  const markup = buildTcx([buildLap({ trackpoints: [buildTrackpoint(1, values)] })]);
  const readMarkup = (text: string) => readTcx(encodeText(text), ignoreProgress);

  test.each([
    ['no variation', markup],
    ['a byte order mark and leading spaces', `\ufeff    ${markup}`],
    ['a prefix on every element', markup.replace(/<(\/?)(?=\w)/g, '<$1tcx:')],
    ['spaces around values', markup.replace(/>(\d[^<]*)</g, '>\r\n $1 <')],
    ['CDATA and an exponent', markup.replace('>150<', '><![CDATA[1.5E2]]><')],
    ['an extension without TPX', markup.replace(/<\/?TPX>/g, '')],
    ['a NaN value', markup.replace('<Watts>', '<Speed>NaN</Speed><Watts>')],
    ['a trackpoint without a time', markup.replace('<Track>', '<Track><Trackpoint/>')],
  ])('reads a file with %s', async (_, text) => {
    const points = [{ timeMs: TCX_START_TIME_MS + 1000, hr: 120, powerW: 150 }];
    expect(await readMarkup(text)).toEqual([
      {
        machineKind: 'bike',
        startedAtMs: TCX_START_TIME_MS,
        durationS: 60,
        distanceM: 300,
        kcal: 10,
        points,
        pauses: [],
      },
    ]);
  });

  test('sums the laps and reads the time between them as a pause', async () => {
    const pauses = [
      { startTimeMs: TCX_START_TIME_MS + 60_000, endTimeMs: TCX_START_TIME_MS + 100_000 },
    ];
    expect(await readMarkup(buildTcx([buildLap() + buildLap({ offsetS: 100 })]))).toMatchObject([
      { durationS: 120, distanceM: 600, kcal: 20, pauses },
    ]);
  });

  test('has no duration when one lap lacks its time', async () => {
    const laps = buildLap() + buildLap({ offsetS: 60 }).replace('>60<', '><');
    expect(await readMarkup(buildTcx([laps]))).toMatchObject([{ durationS: undefined }]);
  });

  test.each([
    ['a truncated file', markup.slice(0, -40), { reason: 'damaged' }],
    ['GPX', '<gpx/>', { reason: 'notActivity' }],
    ['plain text', 'time,power', { reason: 'notActivity' }],
    ['a file without activities', buildTcx([]), { reason: 'noActivity' }],
    ['501 activities', buildTcx(Array<string>(501).fill('')), { reason: 'tooManyActivities' }],
    [
      'an ambiguous number',
      markup.replace('>300<', '>1,300<'),
      { reason: 'invalidValue', value: '1,300' },
    ],
    [
      'an ambiguous date',
      markup.replace(/<Time>[^<]*/, '<Time>01/02/2027'),
      { reason: 'invalidValue', value: '01/02/2027' },
    ],
  ])('rejects %s', async (_, text, expectedError) => {
    await expect(readMarkup(text)).rejects.toMatchObject(expectedError);
  });

  test.each([
    ['2027-02-01T17:00:00.2500000Z', '2027-02-01T17:00:00.250Z', undefined],
    ['2027-02-01T17:00:00-03:30', '2027-02-01T20:30:00Z', -210],
    ['2027-02-01 17:00:00+0545', '2027-02-01T11:15:00Z', 345],
    ['2027-02-01T17:00:00', '2027-02-01T16:00:00Z', undefined],
  ])('parses the time %s', (text, expectedTime, utcOffsetMin) => {
    expect(parseTime(text)).toEqual({ timeMs: Date.parse(expectedTime), utcOffsetMin });
  });
});

describe('readFit', () => {
  /** A global message number, then one-byte and four-byte values by field number. */
  type Message = [number, Record<number, number>, Record<number, number>?];

  const START_FIT_TIME = 1_000_000_000;
  const START_TIME_MS = Date.parse('2021-09-08T01:46:40Z');
  const buildRecord = (offsetS: number, hr = 120): Message => [
    20,
    { 3: hr },
    { 253: START_FIT_TIME + offsetS },
  ];
  const buildTimerEvent = (offsetS: number, eventType: number): Message => [
    21,
    { 0: 0, 1: eventType },
    { 253: START_FIT_TIME + offsetS },
  ];
  const buildFitSession = (offsetS: number, sport: number, subSport = 0): Message => [
    18,
    { 5: sport, 6: subSport },
    { 2: START_FIT_TIME + offsetS, 8: 60_000 },
  ];

  function encodeFit(...messages: Message[]) {
    const listFields = (values: Record<number, number>, size: number, baseType: FitBaseType) =>
      Object.entries(values).map(([number, value]) => ({
        number: Number(number),
        size,
        baseType,
        value,
      }));
    const encoder = new FitEncoder();
    for (const [globalNumber, byteValues, longValues = {}] of messages) {
      encoder.writeMessage(globalNumber, [
        ...listFields(byteValues, 1, FitBaseType.Uint8),
        ...listFields(longValues, 4, FitBaseType.Uint32),
      ]);
    }
    return encoder.close();
  }

  test.each([
    ['walking', 11, 0, 'treadmill'],
    ['cycling/virtual_activity', 2, 58, 'bike'],
    ['fitness_equipment/indoor_rowing', 4, 14, 'rower'],
    ['fitness_equipment/stair_climbing', 4, 16, 'stairClimber'],
    ['training/cardio_training', 10, 26, undefined],
  ])('maps the sport %s', async (_, sport, subSport, machineKind) => {
    expect(await readFit(encodeFit(buildFitSession(0, sport, subSport)))).toMatchObject([
      { machineKind },
    ]);
  });

  test('reads a pause from the first timer stop to the next start', async () => {
    const events = [
      buildTimerEvent(0, 0),
      buildTimerEvent(10, 1),
      buildTimerEvent(12, 4),
      buildTimerEvent(40, 0),
      buildTimerEvent(90, 4),
    ];
    expect(await readFit(encodeFit(...events, buildFitSession(0, 2)))).toMatchObject([
      { pauses: [{ startTimeMs: START_TIME_MS + 10_000, endTimeMs: START_TIME_MS + 40_000 }] },
    ]);
  });

  test('splits a multisport file by session, without the transition', async () => {
    const bytes = encodeFit(
      buildRecord(1, 101),
      buildRecord(61, 102),
      buildRecord(121, 103),
      buildFitSession(0, 2),
      buildFitSession(60, 3),
      buildFitSession(120, 1),
    );
    expect(await readFit(bytes)).toMatchObject([
      { machineKind: 'bike', points: [{ hr: 101 }] },
      { machineKind: 'treadmill', points: [{ hr: 103 }] },
    ]);
  });

  test('reads chained files', async () => {
    const bytes = new Uint8Array([
      ...encodeFit(buildFitSession(0, 2)),
      ...encodeFit(buildFitSession(600, 1)),
    ]);
    expect(await readFit(bytes)).toHaveLength(2);
  });

  test('sums the laps of a file without a session', async () => {
    const lap: Message = [19, {}, { 8: 30_000, 9: 25_000 }];
    expect(await readFit(encodeFit(buildRecord(0), lap, lap))).toMatchObject([
      { durationS: 60, distanceM: 500 },
    ]);
  });

  test('rejects a course', async () => {
    await expect(readFit(encodeFit([0, { 0: 6 }], buildRecord(0)))).rejects.toMatchObject({
      reason: 'noActivity',
    });
  });

  test('rejects any flipped bit or truncation', async () => {
    const bytes = encodeFit(buildRecord(0), buildFitSession(0, 2));
    const property = fc.asyncProperty(
      fc.nat(bytes.length - 1),
      fc.nat(7),
      async (byteIndex, bitIndex) => {
        const flippedBytes = bytes.map((byte, index) =>
          index === byteIndex ? byte ^ (1 << bitIndex) : byte,
        );
        await expect(readFit(flippedBytes)).rejects.toThrow(FileRejectedError);
        await expect(readFit(bytes.subarray(0, byteIndex))).rejects.toThrow(FileRejectedError);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
