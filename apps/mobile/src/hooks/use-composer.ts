import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { createRequestDraft } from '../services/request-draft';
import { useAppServices } from './use-app-services';
import { useAttachmentDrafts } from './use-attachment-drafts';
import { useServerMutation } from './use-server-mutation';

/** The drafts of a session's follow-up and shell command. Each is cleared only once the server has stored it. */
export function useComposer(serverId: string, sessionId: string, onSent: () => void) {
  const { draftStore, platformAdapters } = useAppServices();
  const { haptics } = platformAdapters;
  const messageKey = `session:${sessionId}`;
  const messageDraft = createRequestDraft(draftStore, serverId, messageKey);
  const commandDraft = createRequestDraft(draftStore, serverId, `shell:${sessionId}`);
  const message = useStore(draftStore, messageDraft.readText);
  const command = useStore(draftStore, commandDraft.readText);
  const [isShellMode, setIsShellMode] = useState(message === '' && command !== '');
  const attachments = useAttachmentDrafts(serverId, messageKey);
  const params = { id: sessionId };

  const messageRequest = useServerMutation(serverId, 'sendMessage', {
    invalidates: ['listQueuedMessages'],
    getIdempotencyKey: messageDraft.getIdempotencyKey,
  });
  const messageMutation = useMutation({
    mutationFn: async (text: string) => {
      const attachmentIds = await attachments.uploadImages(serverId);
      await messageRequest.mutateAsync({ params, body: { text, attachmentIds } });
    },
    onSuccess: (_response, text) => {
      messageDraft.removeSentText(text);
      attachments.clearImages();
      haptics.playFeedback('impact');
      onSent();
    },
    onError: () => haptics.playFeedback('error'),
  });

  const commandMutation = useServerMutation(serverId, 'runShellCommand', {
    getIdempotencyKey: commandDraft.getIdempotencyKey,
    onSuccess: (_response, { body }) => {
      commandDraft.removeSentText(body.command);
      onSent();
    },
    onError: () => haptics.playFeedback('error'),
  });

  const { isPending, error } = isShellMode ? commandMutation : messageMutation;
  return {
    text: isShellMode ? command : message,
    setText: isShellMode ? commandDraft.saveText : messageDraft.saveText,
    isShellMode,
    toggleShellMode: () => setIsShellMode(!isShellMode),
    attachments,
    isSending: isPending,
    error,
    sendText: () =>
      isShellMode ? commandMutation.mutate({ params, body: { command } }) : messageMutation.mutate(message),
  };
}
