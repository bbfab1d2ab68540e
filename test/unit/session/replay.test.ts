import { replayPacketLog } from '../../replay/replayPacketLog';

const BIKE_AT_36_KMH = { characteristicUuid: '2ad2', payloadHex: '0000100e' };
const IDLE_TREADMILL = { characteristicUuid: '2acd', payloadHex: '00000000' };
const STRAP_AT_150_BPM = { characteristicUuid: '2a37', payloadHex: '0096' };

function formatLines(offsetsMs: number[], packet: object): string {
  return offsetsMs.map((offsetMs) => `${JSON.stringify({ offsetMs, ...packet })}\n`).join('');
}

const BIKE_LINES = formatLines([0, 1000, 2000, 3000], BIKE_AT_36_KMH);

it('saves a short session that ends at the last packet', async () => {
  const { session } = await replayPacketLog(BIKE_LINES);
  expect(session).toMatchObject({ state: 'ended', durationS: 3, distanceM: 30 });
});

it('plays 2a37 lines as a strap', async () => {
  const { session } = await replayPacketLog(BIKE_LINES + formatLines([500], STRAP_AT_150_BPM));
  expect(session.avgHr).toBe(150);
});

it('selects the data characteristic with the most packets', async () => {
  const { session } = await replayPacketLog(formatLines([0], IDLE_TREADMILL) + BIKE_LINES);
  expect(session.machineKind).toBe('bike');
});

it('applies the logged dataSpeedUnit', async () => {
  const device = { kind: 'bike', dataSpeedUnit: 'mph' };
  const { session } = await replayPacketLog(formatLines([0, 1000], { ...BIKE_AT_36_KMH, device }));
  expect(session.distanceM).toBeCloseTo(16.09);
});

it.each([
  ['no packet of a supported machine', formatLines([0, 1000], STRAP_AT_150_BPM)],
  ['less than 1 s of machine data', formatLines([0, 999], BIKE_AT_36_KMH)],
])('rejects a log with %s', async (message, jsonLines) => {
  await expect(replayPacketLog(jsonLines)).rejects.toThrow(message);
});
