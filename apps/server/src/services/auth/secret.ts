import { hash, randomBytes } from 'node:crypto';

/** The prefix lets secret scanners and people recognize a token. */
export function generateToken(): string {
  return `pnt_${randomBytes(32).toString('base64url')}`;
}

export function generatePairingCode(): string {
  return randomBytes(16).toString('hex');
}

/** A fast hash is enough, because a secret is at least 128 random bits. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}
