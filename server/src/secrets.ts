import { createHmac, randomBytes } from 'node:crypto';

type HashPurpose = 'token' | 'nextRefreshToken' | 'email' | 'emailCode' | 'rateLimit' | 'mediaUrl';

export function createRandomToken(): string {
  return randomBytes(32).toString('base64url');
}

/**
 * HMAC-SHA-256. Without `tokenSecret`, a copy of the database cannot be searched for short values
 * such as codes. `purpose` keeps a hash made for one use from being valid for another.
 */
export function calculateHash(tokenSecret: string, purpose: HashPurpose, value: string): string {
  return createHmac('sha256', tokenSecret).update(`${purpose}:${value}`).digest('base64url');
}
