import { MAX_NOTE_QUERY_LENGTH } from '@pennant/shared';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { useNoteSearch } from '../../hooks/use-note-search';

export const VIEW_MODES = ['list', 'graph'] as const;

/** The search text, the view mode and the notes that they select. */
export function useNoteBrowser() {
  const isFocused = useIsFocused();
  const [viewMode, setViewMode] = useState<(typeof VIEW_MODES)[number]>('list');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim().slice(0, MAX_NOTE_QUERY_LENGTH));
  // A tab stays mounted, so enabling the queries on focus is what refetches them on each visit.
  const { query, items } = useNoteSearch(searchText, { enabled: isFocused });
  const recentItems = useNoteSearch('', { enabled: isFocused && viewMode === 'graph' }).items;
  return { viewMode, setViewMode, text, setText, isSearching: searchText !== '', query, items, recentItems };
}

export type NoteBrowser = ReturnType<typeof useNoteBrowser>;
