import { createHmac } from 'node:crypto';

/** Hashes values that are too short for a plain hash to hide, such as codes and phone numbers. */
export function computeKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}
