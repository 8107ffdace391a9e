import { useMemo, useState } from 'react';

import type { FeedItem } from '../utils/upsertFeedItem';

/**
 * While `isHeld`, withholds new items that would move the rows of a newest-first list. Updates of
 * listed items and older pages still pass. A changed `resetKey` releases the withheld items.
 */
export function useHeldItems<Item extends Pick<FeedItem, 'id' | 'time'>>(
  items: Item[],
  isHeld: boolean,
  resetKey: string,
): { visibleItems: Item[]; heldCount: number } {
  const holdKey = isHeld && items.length > 0 ? resetKey : null;
  const [hold, setHold] = useState<{ key: string | null; items: Item[] }>({ key: holdKey, items });
  if (hold.key !== holdKey) setHold({ key: holdKey, items });
  const snapshot = hold.key === null ? null : hold.items;

  return useMemo(() => {
    if (snapshot === null) return { visibleItems: items, heldCount: 0 };
    const itemsById = new Map(items.map((item) => [item.id, item]));
    const snapshotIds = new Set(snapshot.map(({ id }) => id));
    const oldestTime = snapshot.at(-1)?.time ?? 0;
    const addedItems = items.filter(({ id }) => !snapshotIds.has(id));
    const olderItems = addedItems.filter(({ time }) => time <= oldestTime);
    return {
      visibleItems: [...snapshot.map((item) => itemsById.get(item.id) ?? item), ...olderItems],
      heldCount: addedItems.length - olderItems.length,
    };
  }, [items, snapshot]);
}
