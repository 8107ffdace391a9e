import { upsertFeedItem, type FeedItem } from './upsertFeedItem';

function buildItem(time: number, overrides: Partial<FeedItem> = {}): FeedItem {
  return { id: String(time), time, notionalUsd: 100, isPending: false, ...overrides };
}

function upsertIntoPages(pages: FeedItem[][], item: FeedItem, lastCursor: string | null = null) {
  const feed = {
    pages: pages.map((items, index) => ({
      items,
      nextCursor: index === pages.length - 1 ? lastCursor : 'next',
    })),
    pageParams: [],
  };
  return upsertFeedItem(feed, item).pages.map(({ items }) => items);
}

test('a late item is inserted by its time', () => {
  expect(upsertIntoPages([[buildItem(4)], [buildItem(3), buildItem(1)]], buildItem(2))).toEqual([
    [buildItem(4)],
    [buildItem(3), buildItem(2), buildItem(1)],
  ]);
});

test('an item of a page that is not loaded is dropped', () => {
  expect(upsertIntoPages([[buildItem(4)]], buildItem(2), 'next')).toEqual([[buildItem(4)]]);
});

test('a larger amount replaces the item with the same id', () => {
  const grown = buildItem(1, { notionalUsd: 150 });

  expect(upsertIntoPages([[buildItem(1)]], grown)).toEqual([[grown]]);
});

test.each([{ isPending: true }, { notionalUsd: 50 }])(
  'the older version %j is ignored',
  (overrides) => {
    expect(upsertIntoPages([[buildItem(1)]], buildItem(1, overrides))).toEqual([[buildItem(1)]]);
  },
);
