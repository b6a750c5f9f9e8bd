import type { ServerAddressPolicy } from '../device/services';
import { createFieldError } from '../state/command-result';

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

function parseUrl(text: string): URL | null {
  try {
    return new URL(SCHEME_PATTERN.test(text) ? text : `https://${text}`);
  } catch {
    return null;
  }
}

/** Returns the base URL without a trailing slash. An address without a scheme gets `https://`. */
export function parseServerAddress(address: string, policy: ServerAddressPolicy): string {
  const text = address.trim();
  const url = /\s/.test(text) ? null : parseUrl(text);
  if (url === null || url.username !== '' || !['https:', 'http:'].includes(url.protocol)) {
    const message = 'Enter the server address, such as rounds.example.com.';
    throw createFieldError('serverAddress', message, 'invalid_address');
  }
  if (!policy.isAllowed(url)) {
    const message = 'This address is not encrypted. Use one that starts with https://.';
    throw createFieldError('serverAddress', message, 'insecure_address');
  }
  return `${url.origin}${url.pathname.replace(/\/+$/, '')}`;
}
