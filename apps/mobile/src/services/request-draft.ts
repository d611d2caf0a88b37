import { hashKey } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';

import { type DraftStore, saveDraft, selectDraft } from '../stores/draft-store';

/**
 * The text of a request that must run once: a prompt, a follow-up or a shell command. The server may have run
 * a request whose response was lost, so its idempotency key is stored with the text until the text changes.
 */
export function createRequestDraft(draftStore: DraftStore, scope: string, draftKey: string) {
  const readValue = (key: string) => selectDraft(draftStore.getState(), scope, key);
  const saveValue = (key: string, value: string) => saveDraft(draftStore, scope, key, value);
  const sentRequestEntry = `${draftKey}:sent-request`;
  const idempotencyEntry = `${draftKey}:idempotency-key`;

  function saveText(text: string): void {
    if (readValue(sentRequestEntry) !== '') {
      saveValue(sentRequestEntry, '');
      saveValue(idempotencyEntry, '');
    }
    saveValue(draftKey, text);
  }

  return {
    readText: () => readValue(draftKey),
    saveText,

    /** Keeps what was typed after `sentText` while the request was in flight. */
    removeSentText(sentText: string): void {
      const text = readValue(draftKey);
      saveText(text.startsWith(sentText) ? text.slice(sentText.length).trimStart() : text);
    },

    /** Returns the previous key only for an equal request, because the server refuses it for any other. */
    getIdempotencyKey(serverId: string, request: unknown): string {
      const serializedRequest = hashKey([serverId, request]);
      if (readValue(sentRequestEntry) !== serializedRequest) {
        saveValue(idempotencyEntry, nanoid());
        saveValue(sentRequestEntry, serializedRequest);
      }
      return readValue(idempotencyEntry);
    },
  };
}
