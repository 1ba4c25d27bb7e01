import { useEffect, useState } from 'react';

import { SearchField } from '@components/ui/SearchField';

interface RecordSearchFieldProps {
  label: string;
  initialQuery: string;
  /** Must be stable. */
  onQueryChange: (query: string) => void;
}

// Not a React transition: FlashList updates its layouts during render, and throws when a render
// is left uncommitted.
const DEBOUNCE_MS = 150;

/** A keystroke renders only this field; the list follows when the typing pauses. */
export function RecordSearchField({ label, initialQuery, onQueryChange }: RecordSearchFieldProps) {
  const [text, setText] = useState(initialQuery);

  useEffect(() => {
    const timer = setTimeout(() => onQueryChange(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onQueryChange]);

  return <SearchField label={label} value={text} onChangeText={setText} />;
}
