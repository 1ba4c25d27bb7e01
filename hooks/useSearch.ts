import { useMemo, useState } from 'react';

import { createSearchIndex, findMatches } from '@lib/format/search';

/** `matches` is undefined while the query is blank. A new `getText` rebuilds the index. */
export function useSearch<Item>(items: readonly Item[], getText: (item: Item) => string) {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const index = useMemo(
    () => (isSearching ? createSearchIndex(items, getText) : undefined),
    [isSearching, items, getText],
  );
  const matches = useMemo(() => index && findMatches(index, query), [index, query]);
  return { query, setQuery, matches };
}
