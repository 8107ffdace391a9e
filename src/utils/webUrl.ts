import * as v from 'valibot';

const webUrlSchema = v.pipe(v.string(), v.regex(/^https?:\/\//i), v.url());

/** Returns whether `url` is an absolute http or https URL. */
export function isWebUrl(url: string): boolean {
  return v.is(webUrlSchema, url);
}

/** Returns the host name of a web URL without `www.`, or an empty string for any other text. */
export function getDisplayHost(url: string): string {
  return isWebUrl(url) ? new URL(url).hostname.replace(/^www\./, '') : '';
}
