import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';

const KEY_PREFIX = 'tidemark.store.';
const entrySchema = v.object({ version: v.number(), state: v.unknown() });

interface PersistedStoreOptions<State> {
  /** Unique among stores; part of the storage key. */
  name: string;
  version: number;
  schema: v.GenericSchema<unknown, State>;
  initialState: State;
  /** Replaces an entry that exists but cannot be read. Defaults to `initialState`. */
  stateAfterCorruption?: State;
  /** Converts the state of another `version`. The result is validated against `schema`. */
  migrate?: (state: unknown, storedVersion: number) => unknown;
}

const hydrators = new Map<string, () => Promise<void> | void>();

function createStorage<State>({
  version,
  schema,
  migrate,
  stateAfterCorruption,
}: PersistedStoreOptions<State>): PersistStorage<State> {
  return {
    async getItem(key) {
      try {
        const json = await AsyncStorage.getItem(key);
        if (json === null) return null;
        const entry = v.parse(entrySchema, JSON.parse(json));
        const state =
          entry.version === version ? entry.state : migrate?.(entry.state, entry.version);
        return { version, state: v.parse(schema, state) };
      } catch {
        return stateAfterCorruption ? { version, state: stateAfterCorruption } : null;
      }
    },
    async setItem(key, entry) {
      try {
        await AsyncStorage.setItem(key, JSON.stringify(entry));
      } catch (error) {
        console.error(`Failed to write storage key ${key}.`, error);
      }
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}

/**
 * Creates a zustand store of JSON data under its own AsyncStorage key. An entry that is missing,
 * corrupt or fails `schema` yields `initialState` and affects no other store.
 */
export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => options.initialState, {
      name: KEY_PREFIX + options.name,
      version: options.version,
      storage: createStorage(options),
      merge: (storedState) => (storedState as State | undefined) ?? options.initialState,
      skipHydration: true,
    }),
  );
  hydrators.set(options.name, store.persist.rehydrate);
  return store;
}

/** Loads every store from AsyncStorage. The app awaits this before its first render. */
export async function hydratePersistedStores(): Promise<void> {
  await Promise.all([...hydrators.values()].map((hydrate) => hydrate()));
}
