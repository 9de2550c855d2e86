import { createHash, randomBytes } from 'node:crypto';

const ADMIN_KEY_PREFIX = 'muster_admin_';

export function generateAdminKey(): string {
  return ADMIN_KEY_PREFIX + randomBytes(32).toString('base64url');
}

export function isAdminKey(token: string): boolean {
  return token.startsWith(ADMIN_KEY_PREFIX);
}

/** A key holds 256 random bits, so an unsalted hash cannot be searched. */
export function hashAdminKey(adminKey: string): string {
  return createHash('sha256').update(adminKey).digest('hex');
}
