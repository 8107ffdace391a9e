/** Returns `value` without trailing slashes if it is an HTTPS address, and otherwise null. */
export function parseServerUrl(value: unknown): string | null {
  if (typeof value !== 'string' || !/^https:\/\/[^\s/]+/i.test(value)) return null;
  return value.replace(/\/+$/, '');
}
