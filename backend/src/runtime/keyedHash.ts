import { createHmac } from 'node:crypto';

export type KeyedHash = (value: string) => string;

/** Returns HMAC-SHA-256 under `secret`, so that a database copy cannot be searched for codes. */
export function createKeyedHash(secret: string): KeyedHash {
  return (value) => createHmac('sha256', secret).update(value).digest('base64url');
}
