import {
  MAX_ENTRIES_PER_RESOURCE,
  MAX_ENTRY_AGE_MS,
  MAX_LENGTH_PER_RESOURCE,
  MAX_TOTAL_LENGTH,
  selectEvictedKeys,
} from './cacheLimits';

function buildEntry(resource: string, updatedAt: number, length = 10) {
  return { storageKey: `${resource}-${updatedAt}`, resource, updatedAt, length };
}

test('evicts the oldest entry of a resource that has too many', () => {
  const entries = Array.from({ length: MAX_ENTRIES_PER_RESOURCE + 1 }, (_, index) =>
    buildEntry('stats', index),
  );

  expect(selectEvictedKeys(entries, 100)).toEqual(['stats-0']);
});

test('large entries evict only entries of their own resource', () => {
  const length = MAX_LENGTH_PER_RESOURCE * 0.6;
  const entries = [
    buildEntry('summary', 1),
    buildEntry('chart', 2, length),
    buildEntry('chart', 3, length),
  ];

  expect(selectEvictedKeys(entries, 100)).toEqual(['chart-2']);
});

test('the total limit evicts old entries, but not the newest of a resource', () => {
  const largeEntries = ['chart', 'stats', 'news', 'tickers'].map((resource) =>
    buildEntry(resource, 3, MAX_TOTAL_LENGTH / 4),
  );
  const entries = [buildEntry('summary', 1), buildEntry('chart', 2), ...largeEntries];

  expect(selectEvictedKeys(entries, 100)).toEqual(['chart-2']);
});

test('evicts an expired entry', () => {
  expect(selectEvictedKeys([buildEntry('news', 0)], MAX_ENTRY_AGE_MS + 1)).toEqual(['news-0']);
});
