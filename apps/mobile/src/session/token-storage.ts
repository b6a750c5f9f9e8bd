import { z } from 'zod';

import type { SecureStorage } from '../device/services';

const TOKEN_KEY = 'session';

const storedTokenSchema = z.object({
  account_key: z.string(),
  server_url: z.string(),
  token: z.string(),
  expires_at: z.string(),
});
export type StoredToken = z.infer<typeof storedTokenSchema>;

/**
 * Resolves to null when the token is missing, malformed or unreadable. Android's keystore can fail
 * to decrypt it on every launch, which must not keep the operator from the stored work.
 */
export async function readToken(secureStorage: SecureStorage): Promise<StoredToken | null> {
  try {
    const json = await secureStorage.getItem(TOKEN_KEY);
    return storedTokenSchema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}

export function writeToken(secureStorage: SecureStorage, token: StoredToken): Promise<void> {
  return secureStorage.setItem(TOKEN_KEY, JSON.stringify(token));
}

export function deleteToken(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.deleteItem(TOKEN_KEY);
}
