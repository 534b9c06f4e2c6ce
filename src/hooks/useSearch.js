import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const SEARCH_DELAY_MS = 250;

/** Returns the typed text, and as term the debounced text to send, if any. */
export function useSearch() {
  const [text, setText] = useState('');
  const [term] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  return { text, setText, term: term || undefined };
}
