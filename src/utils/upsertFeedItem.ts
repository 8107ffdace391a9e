import type { InfiniteData } from '@tanstack/react-query';

export interface FeedItem {
  id: string;
  time: number;
  notionalUsd: number;
  isPending?: boolean;
}

export interface FeedPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type FeedData<Item> = InfiniteData<FeedPage<Item>, unknown>;

/** An event only gains fills and then its final label, so this detects a late or repeated one. */
function isOlderVersion(candidate: FeedItem, current: FeedItem): boolean {
  return (
    candidate.notionalUsd < current.notionalUsd ||
    (candidate.isPending === true && !current.isPending)
  );
}

function upsertIntoPage<Item extends FeedItem>(items: Item[], item: Item): Item[] {
  if (items.some(({ id }) => id === item.id)) {
    return items.map((current) =>
      current.id === item.id && !isOlderVersion(item, current) ? item : current,
    );
  }
  const newerCount = items.filter(({ time }) => time > item.time).length;
  return [...items.slice(0, newerCount), item, ...items.slice(newerCount)];
}

/**
 * Replaces the item with the same id, or inserts `item` by time, newest first. An item that belongs
 * to a page that is not loaded yet is dropped, because that page will contain it.
 */
export function upsertFeedItem<Item extends FeedItem>(
  feed: FeedData<Item>,
  item: Item,
): FeedData<Item> {
  const targetPage =
    feed.pages.find(({ items }) => items.some(({ id }) => id === item.id)) ??
    feed.pages.find(
      ({ items, nextCursor }) => nextCursor === null || items.some(({ time }) => time <= item.time),
    );
  return {
    ...feed,
    pages: feed.pages.map((page) =>
      page === targetPage ? { ...page, items: upsertIntoPage(page.items, item) } : page,
    ),
  };
}
