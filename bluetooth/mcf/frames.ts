// A frame is F9, type, payload length, payload, and the sum of those bytes modulo 256.
// No vendor specification is public: docs/machines.md says what is known and from where.
import type { MachineReading } from '../../domain/machine';
import { selectPlausibleFields } from '../plausibleValues';

const START_BYTE = 0xf9;
const FRAME_BYTE_COUNT = 20;
const DATA_FRAME_HEADER = [START_BYTE, 0xe5, 0x10];

function calculateChecksum(bytes: Uint8Array): number {
  return bytes.reduce((sum, byte) => sum + byte, 0) % 256;
}

/** Zeros fill the payload up to `payloadByteCount`, and the frame up to 20 bytes. */
function encodeRequest(type: number, payloadByteCount: number, payload: number[] = []): Uint8Array {
  const frame = new Uint8Array(FRAME_BYTE_COUNT);
  const header = [START_BYTE, type, payloadByteCount];
  frame.set([...header, ...payload]);
  frame[header.length + payloadByteCount] = calculateChecksum(frame);
  return frame;
}

const CONNECT = encodeRequest(0xd0, 0);
const INFO = encodeRequest(0xd1, 5, [0x01]);
const PROFILE = encodeRequest(0xd3, 13, [0x01, 0x00, 0x00, 0x34, 0x01, 0x00, 0x63, 0x00, 0xb7]);
const SETUP = encodeRequest(0xd4, 15, [...new Uint8Array(13), 0x1f, 0x0f]);
const START = encodeRequest(0xd5, 13, [0x01]);
const CONTINUE = encodeRequest(0xd5, 13);

export const HANDSHAKE_REQUESTS: readonly Uint8Array[] = [
  CONNECT,
  INFO,
  PROFILE,
  CONNECT,
  CONNECT,
  SETUP,
  CONTINUE,
  START,
  CONTINUE,
];

export const POLL_REQUEST = START;

/** Returns `undefined` for any frame but an intact E5 frame. Its integers are big-endian. */
export function decodeDataFrame(bytes: Uint8Array): MachineReading | undefined {
  const checksumIndex = FRAME_BYTE_COUNT - 1;
  const isDataFrame = DATA_FRAME_HEADER.every((byte, index) => bytes[index] === byte);
  const isIntact = bytes[checksumIndex] === calculateChecksum(bytes.subarray(0, checksumIndex));
  if (!isDataFrame || !isIntact) return undefined;

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return selectPlausibleFields('bike', {
    powerW: view.getUint16(9),
    speedKmh: view.getUint16(11) / 10,
    resistance: view.getUint8(13),
    cadence: view.getUint16(14),
  });
}
