import { useMemo } from 'react';

import { createSearchIndex, searchItems } from '@/utils/search';

/** Filters `items` by `query`. `getText` must be stable, or the index is rebuilt on each render. */
export function useSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  query: string,
): Item[] {
  const index = useMemo(() => createSearchIndex(items, getText), [items, getText]);
  // Not deferred: FlashList drops its layouts while rendering, so it throws on a layout event that
  // arrives during an interruptible render.
  return useMemo(() => searchItems(index, query), [index, query]);
}
