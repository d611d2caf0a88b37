import type { TranscriptEvent } from '@pennant/shared';

import { useServerMutation } from './use-server-mutation';

/** An event's text, with a loader for the rest of a truncated one. The whole text can be 10 MiB, so it is not cached. */
export function useEventText(serverId: string, event: TranscriptEvent) {
  const contentRequest = useServerMutation(serverId, 'getEventContent');
  return {
    text: contentRequest.data?.text ?? event.text,
    isTruncated: event.isTruncated === true && !contentRequest.data,
    isLoading: contentRequest.isPending,
    error: contentRequest.error,
    loadFullText: () => contentRequest.mutate({ params: { id: event.sessionId, seq: String(event.seq) } }),
  };
}
