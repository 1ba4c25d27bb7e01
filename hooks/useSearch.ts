import { useMemo, useState } from 'react';

import { createSearchIndex, findMatches } from '@lib/format/search';

/**
 * `matches` is undefined while the query is blank. `getText` must be stable, because a new
 * function rebuilds the index.
 */
export function useSearch<Item>(items: readonly Item[], getText: (item: Item) => string) {
  const [query, setQuery] = useState('');
  const index = useMemo(() => createSearchIndex(items, getText), [items, getText]);
  const matches = useMemo(
    () => (query.trim() === '' ? undefined : findMatches(index, query)),
    [index, query],
  );
  return { query, setQuery, matches };
}
