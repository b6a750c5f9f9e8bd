/** Returns `America/New York` for `America/New_York`. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}
