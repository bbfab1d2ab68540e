import * as z from 'zod';

import { MACHINE_KINDS } from '../../domain/machine';
import { HOUR_MS } from '../../utils/durations';
import { parseJson } from '../../utils/parseJson';

const MAX_DURATION_MS = 48 * HOUR_MS;

const lineSchema = z
  .object({
    offsetMs: z.number().min(0),
    // It is empty in a `disconnect` line.
    characteristicUuid: z
      .string()
      .toLowerCase()
      .regex(/^([\da-f]{4}|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})?$/, 'expected a UUID')
      .transform((uuid) => uuid.replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, '$1')),
    payloadHex: z.string().regex(/^([\da-f]{2})*$/i, 'expected pairs of hexadecimal digits'),
    operation: z
      .enum(['notification', 'discover', 'read', 'write', 'disconnect'])
      .default('notification'),
    // Logs of other tools use this key for values of their own.
    device: z
      .object({
        namePrefix: z.string().optional(),
        kind: z.enum([...MACHINE_KINDS, 'hrStrap']),
        dataSpeedUnit: z.enum(['kmh', 'mph']),
      })
      .optional()
      .catch(undefined),
  })
  .transform(({ payloadHex, ...line }) => ({
    ...line,
    bytes: Uint8Array.from(payloadHex.match(/../g) ?? [], (pair) => parseInt(pair, 16)),
  }));

export type LoggedPacket = z.output<typeof lineSchema>;

/** Parses JSON Lines into packets in time order. Blank lines and unknown keys are ignored. */
export function parsePacketLog(text: string): LoggedPacket[] {
  const packets = text
    .split('\n')
    .map((line) => line.trim())
    .flatMap((line, index) => (line === '' ? [] : parseLine(line, index + 1)));
  if (packets.length === 0) throw new Error('packet log has no packets');
  packets.sort((first, second) => first.offsetMs - second.offsetMs);
  const durationMs = packets.at(-1)!.offsetMs - packets[0]!.offsetMs;
  if (durationMs > MAX_DURATION_MS) {
    throw new Error(
      `packet log offsetMs spans ${durationMs} ms, expected at most ${MAX_DURATION_MS}`,
    );
  }
  return packets;
}

function parseLine(line: string, lineNumber: number): LoggedPacket {
  const json = parseJson(line);
  if (json === undefined) throw new Error(`packet log line ${lineNumber}: invalid JSON`);
  const result = lineSchema.safeParse(json);
  if (result.success) return result.data;
  const issues = result.error.issues.map(({ path, message }) => [...path, message].join(': '));
  throw new Error(`packet log line ${lineNumber}: ${issues.join('; ')}`);
}
