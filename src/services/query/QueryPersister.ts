import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryClient } from '@tanstack/react-query';
import * as v from 'valibot';

import { MAX_LENGTH_PER_RESOURCE, selectEvictedKeys, type CacheEntryInfo } from './cacheLimits';

const KEY_PREFIX = 'tidemark.query.';
/** Socket events update a query every second; they are written at most this often. */
const LIVE_WRITE_INTERVAL_MS = 30_000;

const entrySchema = v.object({
  version: v.string(),
  queryKey: v.array(v.unknown()),
  updatedAt: v.number(),
  data: v.unknown(),
});
const infiniteDataSchema = v.object({
  pages: v.array(v.unknown()),
  pageParams: v.array(v.unknown()),
});

function keepFirstPage(data: unknown): unknown {
  if (!v.is(infiniteDataSchema, data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

function reportStorageError(error: unknown): void {
  console.warn('Failed to access the query cache in AsyncStorage.', error);
}

/**
 * Stores each query's last data under its own AsyncStorage key. TanStack's per-query persister
 * neither stores `setQueryData` updates nor bounds its size.
 */
export class QueryPersister {
  private readonly entries = new Map<string, CacheEntryInfo>();
  private readonly unsavedQueries = new Set<Query>();
  private flushTimer: ReturnType<typeof setTimeout> | undefined;

  /** Entries of another `version` are discarded, because their data can have another shape. */
  constructor(
    private readonly queryClient: QueryClient,
    private readonly version: string,
  ) {}

  async restore(): Promise<void> {
    try {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      await Promise.all(keys.map((key) => this.restoreEntry(key)));
    } catch (error) {
      reportStorageError(error);
    }
  }

  /** Starts to write changed queries, and returns the function that stops it. */
  start(): () => void {
    const unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      if (event.query.meta?.persist === false) return;
      if (event.action.manual) {
        this.unsavedQueries.add(event.query);
        this.flushTimer ??= setTimeout(() => this.flush(), LIVE_WRITE_INTERVAL_MS);
      } else {
        this.saveQuery(event.query);
      }
    });
    return () => {
      unsubscribe();
      this.flush();
    };
  }

  flush(): void {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    this.unsavedQueries.forEach((query) => this.saveQuery(query));
  }

  /** Empties the cache in memory and in storage. */
  clear(): void {
    this.unsavedQueries.clear();
    this.queryClient.clear();
    this.removeEntries([...this.entries.keys()]);
  }

  private async restoreEntry(storageKey: string): Promise<void> {
    try {
      const json = (await AsyncStorage.getItem(storageKey)) ?? '';
      const { version, queryKey, updatedAt, data } = v.parse(entrySchema, JSON.parse(json));
      if (version !== this.version) return this.removeEntries([storageKey]);
      this.trackEntry({ storageKey, resource: queryKey[0], updatedAt, length: json.length });
      if (!this.entries.has(storageKey)) return;
      this.queryClient.setQueryData(queryKey, data, { updatedAt });
      // Restored data is refetched on first use, whatever the query's staleTime.
      await this.queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
    } catch {
      this.removeEntries([storageKey]);
    }
  }

  private saveQuery(query: Query): void {
    this.unsavedQueries.delete(query);
    const { queryKey, queryHash, state } = query;
    const updatedAt = state.dataUpdatedAt;
    const data = keepFirstPage(state.data);
    const json = JSON.stringify({ version: this.version, queryKey, updatedAt, data });
    if (json.length > MAX_LENGTH_PER_RESOURCE) return;
    const storageKey = KEY_PREFIX + queryHash;
    AsyncStorage.setItem(storageKey, json).catch(reportStorageError);
    this.trackEntry({ storageKey, resource: queryKey[0], updatedAt, length: json.length });
  }

  private trackEntry(entry: CacheEntryInfo): void {
    this.entries.set(entry.storageKey, entry);
    this.removeEntries(selectEvictedKeys([...this.entries.values()], Date.now()));
  }

  private removeEntries(storageKeys: string[]): void {
    if (storageKeys.length === 0) return;
    storageKeys.forEach((key) => this.entries.delete(key));
    AsyncStorage.multiRemove(storageKeys).catch(reportStorageError);
  }
}
