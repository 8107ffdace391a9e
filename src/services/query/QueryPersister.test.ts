import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { createQueryClient } from './queryClient';
import { QueryPersister } from './QueryPersister';

beforeEach(() => void jest.useFakeTimers());

async function launch(version = '1'): Promise<QueryClient> {
  const queryClient = createQueryClient();
  const persister = new QueryPersister(queryClient, version);
  await persister.restore();
  persister.start();
  return queryClient;
}

async function fetchData(queryClient: QueryClient, name: string, data: unknown, meta = {}) {
  await queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta });
}

test('the next launch has the data with the time at which it was fetched', async () => {
  const fetchedAt = Date.now();
  await fetchData(await launch(), 'summary', { fearGreed: 34 });
  jest.advanceTimersByTime(60_000);

  expect((await launch()).getQueryState(['summary'])).toMatchObject({
    data: { fearGreed: 34 },
    dataUpdatedAt: fetchedAt,
    isInvalidated: true,
  });
});

test('stores a live update', async () => {
  (await launch()).setQueryData(['summary'], { fearGreed: 35 });
  await jest.advanceTimersByTimeAsync(30_000);

  expect((await launch()).getQueryData(['summary'])).toEqual({ fearGreed: 35 });
});

test('stores only the first page of an infinite query', async () => {
  await fetchData(await launch(), 'news', { pages: ['new', 'old'], pageParams: [null, 'cursor'] });

  expect((await launch()).getQueryData(['news'])).toEqual({ pages: ['new'], pageParams: [null] });
});

test('does not store a query that opts out', async () => {
  await fetchData(await launch(), 'deviceRecord', {}, { persist: false });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('discards the entries of another version', async () => {
  await fetchData(await launch('1'), 'summary', {});

  expect((await launch('2')).getQueryData(['summary'])).toBeUndefined();
});

test('a corrupt entry is removed and the others are restored', async () => {
  await fetchData(await launch(), 'summary', { fearGreed: 34 });
  await AsyncStorage.setItem('tidemark.query.["news"]', '{"version":');

  expect((await launch()).getQueryData(['summary'])).toEqual({ fearGreed: 34 });
  expect(await AsyncStorage.getAllKeys()).toEqual(['tidemark.query.["summary"]']);
});
