import { hash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('hex');
}

/** Only this is stored, so a copy of the database signs nobody in. It is also PKCE's S256. */
export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
