import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAppServices } from './use-app-services';
import { useAttachmentDrafts } from './use-attachment-drafts';
import { useDraft } from './use-draft';
import { useServerMutation } from './use-server-mutation';

/** Keeps what was typed after `sentText` while the request was in flight. */
function removeSentText(draft: string, sentText: string): string {
  return draft.startsWith(sentText) ? draft.slice(sentText.length).trimStart() : draft;
}

/** The drafts of a session's follow-up and shell command. Each is cleared only once the server has stored it. */
export function useComposer(serverId: string, sessionId: string, onSent: () => void) {
  const { haptics } = useAppServices().platformAdapters;
  const [message, setMessage] = useDraft(serverId, `session:${sessionId}`);
  const [command, setCommand] = useDraft(serverId, `shell:${sessionId}`);
  const [isShellMode, setIsShellMode] = useState(message === '' && command !== '');
  const attachments = useAttachmentDrafts();
  const params = { id: sessionId };

  const messageRequest = useServerMutation(serverId, 'sendMessage', { invalidates: ['listQueuedMessages'] });
  const messageMutation = useMutation({
    mutationFn: async (text: string) => {
      const attachmentIds = await attachments.uploadImages(serverId);
      await messageRequest.mutateAsync({ params, body: { text, attachmentIds } });
    },
    onSuccess: (_response, text) => {
      setMessage(removeSentText(message, text));
      attachments.clearImages();
      haptics.playFeedback('impact');
      onSent();
    },
    onError: () => haptics.playFeedback('error'),
  });

  const commandMutation = useServerMutation(serverId, 'runShellCommand', {
    onSuccess: (_response, { body }) => {
      setCommand(removeSentText(command, body.command));
      onSent();
    },
    onError: () => haptics.playFeedback('error'),
  });

  const { isPending, error } = isShellMode ? commandMutation : messageMutation;
  return {
    text: isShellMode ? command : message,
    setText: isShellMode ? setCommand : setMessage,
    isShellMode,
    toggleShellMode: () => setIsShellMode(!isShellMode),
    attachments,
    isSending: isPending,
    error,
    sendText: () =>
      isShellMode ? commandMutation.mutate({ params, body: { command } }) : messageMutation.mutate(message),
  };
}
