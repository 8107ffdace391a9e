import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildNewsItem } from '../../../test/fixtures/home';
import { deleteSavedNews, loadSavedNews, writeSavedNews } from './savedNewsStorage';

const first = { savedAt: 1, item: buildNewsItem(1) };
const second = { savedAt: 2, item: buildNewsItem(2) };

test('an item is stored whole', async () => {
  await writeSavedNews(first);

  expect(await loadSavedNews()).toEqual([first]);
});

test('deleting an item keeps the others', async () => {
  await Promise.all([first, second].map(writeSavedNews));

  await deleteSavedNews(first.item.id);

  expect(await loadSavedNews()).toEqual([second]);
});

test.each(['{"version":1,"savedAt', '{"version":1,"savedAt":1,"item":{}}', 'null'])(
  'the corrupt entry %s affects no other item',
  async (json) => {
    await Promise.all([first, second].map(writeSavedNews));

    await AsyncStorage.setItem(`tidemark.savedNews.${first.item.id}`, json);

    expect(await loadSavedNews()).toEqual([second]);
  },
);

test('an entry whose read fails once is available at the next load', async () => {
  await Promise.all([first, second].map(writeSavedNews));
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('The database is locked.'));

  expect(await loadSavedNews()).toEqual([second]);
  expect(await loadSavedNews()).toEqual([first, second]);
});

test('no stored value grows with the number of items', async () => {
  const summary = 'x'.repeat(3_000);
  const items = Array.from({ length: 1_000 }, (_, index) => buildNewsItem(index, { summary }));

  await Promise.all(items.map((item) => writeSavedNews({ savedAt: 1, item })));

  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...pairs.map(([, value]) => value?.length ?? 0))).toBeLessThan(4_000);
  expect(await loadSavedNews()).toHaveLength(1_000);
});
