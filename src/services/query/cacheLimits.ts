export interface CacheEntryInfo {
  storageKey: string;
  /** The first element of the query key. */
  resource: unknown;
  updatedAt: number;
  length: number;
}

export const MAX_ENTRY_AGE_MS = 7 * 24 * 60 * 60 * 1000;
export const MAX_ENTRIES_PER_RESOURCE = 20;
/** In characters. Android's AsyncStorage cannot read a value over about 2 MB. */
export const MAX_LENGTH_PER_RESOURCE = 700_000;
/** In characters. Android limits AsyncStorage to 6 MB, which saved news and the history share. */
export const MAX_TOTAL_LENGTH = 2_000_000;

/**
 * Selects the entries to delete, oldest first. The total limit spares the newest entry of each
 * resource, so that browsing many charts never evicts the summary.
 */
export function selectEvictedKeys(entries: CacheEntryInfo[], now: number): string[] {
  const usageByResource = new Map<unknown, { count: number; length: number }>();
  const evictedKeys: string[] = [];
  let totalLength = 0;
  for (const entry of [...entries].sort((first, second) => second.updatedAt - first.updatedAt)) {
    const usage = usageByResource.get(entry.resource) ?? { count: 0, length: 0 };
    const count = usage.count + 1;
    const length = usage.length + entry.length;
    const isExpired = now - entry.updatedAt > MAX_ENTRY_AGE_MS;
    const exceedsResourceLimit =
      count > MAX_ENTRIES_PER_RESOURCE || length > MAX_LENGTH_PER_RESOURCE;
    const exceedsTotalLimit = count > 1 && totalLength + entry.length > MAX_TOTAL_LENGTH;
    if (isExpired || exceedsResourceLimit || exceedsTotalLimit) {
      evictedKeys.push(entry.storageKey);
    } else {
      usageByResource.set(entry.resource, { count, length });
      totalLength += entry.length;
    }
  }
  return evictedKeys;
}
