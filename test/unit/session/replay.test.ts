import { replayPacketLog } from '../../replay/replayPacketLog';

const BIKE_AT_36_KMH = { characteristicUuid: '2ad2', payloadHex: '0000100e' };
const IDLE_TREADMILL = { characteristicUuid: '2acd', payloadHex: '00000000' };
const STRAP_AT_150_BPM = { characteristicUuid: '2a37', payloadHex: '0096' };

function formatLines(offsetsMs: number[], packet: object): string {
  return offsetsMs.map((offsetMs) => `${JSON.stringify({ offsetMs, ...packet })}\n`).join('');
}

const BIKE_LINES = formatLines([0, 1000, 2000, 3000], BIKE_AT_36_KMH);

test('saves a short session that ends at the last packet', async () => {
  const { session } = await replayPacketLog(BIKE_LINES);
  expect(session).toMatchObject({ state: 'ended', durationS: 3, distanceM: 30 });
});

test('plays 2a37 lines as a strap', async () => {
  const { session } = await replayPacketLog(BIKE_LINES + formatLines([500], STRAP_AT_150_BPM));
  expect(session.avgHr).toBe(150);
});

test.each([[[0]], [[0, 999]]])('saves one sample for packets at %j ms', async (offsetsMs) => {
  const { session } = await replayPacketLog(formatLines(offsetsMs, BIKE_AT_36_KMH));
  expect(session).toMatchObject({ state: 'ended', durationS: 1 });
});

test('selects the data characteristic that reports movement', async () => {
  const treadmillLines = formatLines([0, 500, 1000, 2000, 3000], IDLE_TREADMILL);
  const { session } = await replayPacketLog(treadmillLines + BIKE_LINES);
  expect(session.machineKind).toBe('bike');
});

test('plays Running Speed and Cadence with Cycling Power as a treadmill', async () => {
  const { session } = await replayPacketLog(
    formatLines([0, 1000], { characteristicUuid: '2a53', payloadHex: '000003aa' }) +
      formatLines([0, 1000], { characteristicUuid: '2a63', payloadHex: '0000c800' }),
  );
  expect(session).toMatchObject({ machineKind: 'treadmill', distanceM: 3, avgPowerW: 200 });
});

test.each([
  ['offsets since 1970', formatLines([1.8e12, 1.8e12 + 3000], BIKE_AT_36_KMH)],
  ['CRLF and blank lines', BIKE_LINES.replaceAll('\n', '\r\n\r\n')],
  ['128-bit UUIDs', BIKE_LINES.replaceAll('2ad2', '00002AD2-0000-1000-8000-00805F9B34FB')],
  ["another tool's device key", formatLines([0, 3000], { ...BIKE_AT_36_KMH, device: 'IC4' })],
])('reads a log with %s', async (_description, jsonLines) => {
  expect((await replayPacketLog(jsonLines)).session.distanceM).toBe(30);
});

test('applies the logged dataSpeedUnit', async () => {
  const device = { kind: 'bike', dataSpeedUnit: 'mph' };
  const { session } = await replayPacketLog(formatLines([0, 1000], { ...BIKE_AT_36_KMH, device }));
  expect(session.distanceM).toBeCloseTo(16.09);
});

test('rejects a log without a machine', async () => {
  await expect(replayPacketLog(formatLines([0, 1000], STRAP_AT_150_BPM))).rejects.toThrow(
    'no packet of a supported machine',
  );
});
