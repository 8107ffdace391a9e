import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { createPersistedStore, hydratePersistedStores } from './createPersistedStore';

const schema = v.object({ count: v.number() });

function createCounterStore(name: string, version = 1, migrate?: (state: unknown) => unknown) {
  return createPersistedStore({ name, version, schema, initialState: { count: 0 }, migrate });
}

test('restores the state that a previous launch wrote', async () => {
  createCounterStore('counter').setState({ count: 3 });
  const store = createCounterStore('counter');

  await hydratePersistedStores();

  expect(store.getState()).toEqual({ count: 3 });
});

test.each([
  ['invalid JSON', '{"state":'],
  ['a state that fails the schema', '{"version":1,"state":{"count":"three"}}'],
  ['an unknown version', '{"version":9,"state":{"count":3}}'],
])('an entry with %s resets only its own store', async (_description, json) => {
  const corruptStore = createCounterStore('corrupt');
  const intactStore = createCounterStore('intact');
  intactStore.setState({ count: 7 });
  await AsyncStorage.setItem('tidemark.store.corrupt', json);

  await hydratePersistedStores();

  expect(corruptStore.getState()).toEqual({ count: 0 });
  expect(intactStore.getState()).toEqual({ count: 7 });
});

test('migrates the state of an earlier version', async () => {
  await AsyncStorage.setItem('tidemark.store.counter', '{"version":1,"state":4}');
  const store = createCounterStore('counter', 2, (count) => ({ count }));

  await hydratePersistedStores();

  expect(store.getState()).toEqual({ count: 4 });
});
