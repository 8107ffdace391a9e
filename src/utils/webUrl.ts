import { z } from 'zod';

const webUrlSchema = z.url({ protocol: /^https?$/ });

/** Returns whether `url` is an absolute http or https URL. */
export function isWebUrl(url: string): boolean {
  return webUrlSchema.safeParse(url).success;
}

/** Returns the host name of a web URL without `www.`, or an empty string for any other text. */
export function getDisplayHost(url: string): string {
  return isWebUrl(url) ? new URL(url).hostname.replace(/^www\./, '') : '';
}
