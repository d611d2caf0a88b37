import { useEffect } from 'react';

import { getQueryKey } from '../services/query-keys';
import { hasErrorCode } from '../services/request-error';
import { useAppServices } from './use-app-services';
import { useServerMutation } from './use-server-mutation';
import { useServerQuery } from './use-server-query';

/** A note, which stays readable offline until it is deleted here or on another device. */
export function useNote(serverId: string, noteId: string, onDeleted: () => void) {
  const { offlineCache, queryClient } = useAppServices();
  const request = { params: { id: noteId } };
  const query = useServerQuery(serverId, 'getNote', request, { isStoredOffline: true });
  const isMissing = hasErrorCode(query.error, 'not_found');

  const deletion = useServerMutation(serverId, 'deleteNote', {
    invalidates: ['searchNotes'],
    onSuccess: () => {
      const queryKey = getQueryKey(serverId, 'getNote', request);
      onDeleted();
      queryClient.removeQueries({ queryKey });
      offlineCache.deleteEntry(queryKey);
    },
  });

  useEffect(() => {
    if (isMissing) {
      offlineCache.deleteEntry(getQueryKey(serverId, 'getNote', { params: { id: noteId } }));
    }
  }, [isMissing, offlineCache, serverId, noteId]);

  return { query, isMissing, deletion, deleteNote: () => deletion.mutate(request) };
}
