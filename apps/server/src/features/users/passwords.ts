import { hash, verify } from '@node-rs/argon2';

/** Keyboards encode accented letters differently; normalizing makes them compare equal. */
const UNICODE_FORM = 'NFKC';

/** Argon2id with the library's default cost, which is OWASP's recommendation. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize(UNICODE_FORM));
}
