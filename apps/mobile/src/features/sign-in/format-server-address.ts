/** HTTPS is assumed when the scheme is omitted, so the field does not show it. */
export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
