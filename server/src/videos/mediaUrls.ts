import { timingSafeEqual } from 'node:crypto';

import { HOUR_MS } from '../../../utils/durations';
import { calculateHash } from '../secrets';

export const MEDIA_KINDS = ['video', 'thumbnail'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** The values that a media URL's signature covers. */
interface MediaGrant {
  kind: MediaKind;
  key: string;
  expiresAtMs: number;
}

const EXPIRY_INTERVAL_MS = 12 * HOUR_MS;

/** Returns a time 12 to 24 hours ahead. It is rounded, so that URLs repeat and caches hit. */
export function calculateMediaExpiryMs(nowMs: number): number {
  return (Math.floor(nowMs / EXPIRY_INTERVAL_MS) + 2) * EXPIRY_INTERVAL_MS;
}

function calculateSignature(tokenSecret: string, { kind, key, expiresAtMs }: MediaGrant): string {
  return calculateHash(tokenSecret, 'mediaUrl', `${expiresAtMs}:${kind}:${key}`);
}

export function createSignedMediaPath(tokenSecret: string, grant: MediaGrant): string {
  const signature = calculateSignature(tokenSecret, grant);
  return `/media/${grant.kind}/${grant.key}?expires=${grant.expiresAtMs}&signature=${signature}`;
}

export function isValidSignature(
  tokenSecret: string,
  grant: MediaGrant,
  signature: string,
): boolean {
  const actual = Buffer.from(signature);
  const expected = Buffer.from(calculateSignature(tokenSecret, grant));
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
