import { useEffect, useState } from 'react';

import { useAppServices } from './use-app-services';

interface StreamingMessage {
  text: string;
  /** The `seq` of the stored event that ends this message. Infinite while it streams. */
  endSeq: number;
}

const NO_MESSAGE: StreamingMessage = { text: '', endSeq: Infinity };

/** The assistant message in progress. It stays until `lastSeq` includes its stored event, so it never blinks. */
export function useStreamingText(serverId: string, sessionId: string, lastSeq: number): string {
  const services = useAppServices();
  const [message, setMessage] = useState(NO_MESSAGE);

  useEffect(() => {
    const channel = services.getRealtimeChannel(serverId);
    const unsubscribers = [
      channel.subscribe('transcript:delta', (delta) => {
        if (delta.sessionId !== sessionId) {
          return;
        }
        setMessage((previous) => {
          const precedingText = delta.offset === 0 ? '' : previous.text;
          // After a missed delta, the stored event supplies the text.
          return delta.offset === precedingText.length
            ? { text: precedingText + delta.text, endSeq: Infinity }
            : previous;
        });
      }),
      channel.subscribe('transcript', (event) => {
        const isFinalText = event.kind === 'assistant' && !event.payload?.parentToolCallId;
        if (event.sessionId === sessionId && isFinalText) {
          setMessage((previous) => ({ ...previous, endSeq: Math.min(previous.endSeq, event.seq) }));
        }
      }),
      channel.subscribe('disconnect', () => setMessage(NO_MESSAGE)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [serverId, services, sessionId]);

  return lastSeq >= message.endSeq ? '' : message.text;
}
