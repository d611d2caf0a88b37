import type { BrainNote, NoteSearchResult } from '@pennant/shared';
import { useMemo, useRef } from 'react';

import type { Server } from '../stores/server-store';
import { useAppServices } from './use-app-services';
import { useFanOutQuery } from './use-fan-out-query';

const MATCH_LIMIT = 50;
/** Larger, because the graph finds the neighbors of a match among the recent notes. */
const RECENT_NOTE_LIMIT = 200;
const STORED_SNIPPET_LENGTH = 160;

export interface NoteItem extends NoteSearchResult {
  key: string;
  server: Server;
  /** When this phone saved its copy. Set only while the note's server is unreachable. */
  storedAt?: number;
}

export function getNoteKey(serverId: string, noteId: string): string {
  return `${serverId}/${noteId}`;
}

function searchStoredNotes(entries: { data: BrainNote; updatedAt: number }[], searchText: string) {
  const terms = searchText.toLowerCase().split(/\s+/);
  return entries
    .filter(({ data }) => terms.every((term) => `${data.title} ${data.body}`.toLowerCase().includes(term)))
    .map(({ data, updatedAt }) => {
      const snippet = data.body.slice(0, STORED_SNIPPET_LENGTH).replace(/\[\[|]]/g, '');
      return { ...data, snippet, highlights: [], storedAt: updatedAt };
    });
}

/**
 * Searches every server and merges the results as each answers. An unreachable server contributes the
 * notes that were opened on this phone.
 */
export function useNoteSearch(searchText: string, { enabled }: { enabled: boolean }) {
  const { offlineCache } = useAppServices();
  const limit = searchText === '' ? RECENT_NOTE_LIMIT : MATCH_LIMIT;
  const query = useFanOutQuery('searchNotes', { query: { q: searchText, limit } }, { enabled });
  /** Keeps a server's previous results on screen while the user types. */
  const previousNotesByServerId = useRef(new Map<string, NoteSearchResult[]>()).current;

  const items = useMemo(() => {
    const rankedItems = query.results.flatMap(({ server, data, error }) => {
      const notes = error
        ? searchStoredNotes(offlineCache.listStoredData<BrainNote>(server.id, 'getNote'), searchText)
        : (data ?? previousNotesByServerId.get(server.id) ?? []);
      previousNotesByServerId.set(server.id, notes);
      return notes.map((note, rank) => ({
        rank,
        item: { ...note, server, key: getNoteKey(server.id, note.id) },
      }));
    });
    // Scores from different servers are not comparable, so matches interleave by rank.
    rankedItems.sort(
      (left, right) =>
        (searchText === '' ? 0 : left.rank - right.rank) ||
        Date.parse(right.item.updatedAt) - Date.parse(left.item.updatedAt),
    );
    return rankedItems.map(({ item }): NoteItem => item);
  }, [query.results, searchText, offlineCache, previousNotesByServerId]);

  return { query, items };
}
