import type { QueuedMessage } from '@pennant/shared';

import type { ExternalDependencies } from './external-dependencies';
import type { HookOutput } from './hook-input';
import { escapePrompt, type TmuxPane } from './tmux-pane';
import type { TranscriptImporter } from './transcript-importer';

/** Hands a session's queued messages to the Claude Code process in its terminal. */
export class FollowUpSender {
  constructor(
    private readonly dependencies: ExternalDependencies,
    private readonly sessionId: string,
    private readonly importer: TranscriptImporter,
  ) {}

  /** Returns false, and leaves the message queued, while the pane shows anything but an empty input field. */
  async sendThroughPane(pane: TmuxPane): Promise<boolean> {
    const { messageQueue } = this.dependencies;
    if (!messageQueue.hasNextMessage(this.sessionId) || !(await pane.isReadyForPrompt())) {
      return false;
    }
    const messages = messageQueue.beginDelivery(this.sessionId);
    // The user may have cancelled the message during the check.
    if (messages.length === 0) {
      return false;
    }
    const prompt = escapePrompt(this.formatMessages(messages));
    await pane.submitPrompt(prompt);
    this.importer.registerSentPrompt(prompt);
    messageQueue.markDelivered(messages);
    return true;
  }

  /** Continues the turn with all queued messages at once, because Claude Code limits repeated continuations. */
  createStopOutput(): HookOutput {
    const { messageQueue } = this.dependencies;
    const messages: QueuedMessage[] = [];
    while (messageQueue.hasNextMessage(this.sessionId)) {
      const nextMessages = messageQueue.beginDelivery(this.sessionId);
      messageQueue.markDelivered(nextMessages);
      messages.push(...nextMessages);
    }
    if (messages.length === 0) {
      return null;
    }
    const additionalContext = `The user sent this follow-up from their phone:\n\n${this.formatMessages(messages)}`;
    return { hookSpecificOutput: { hookEventName: 'Stop', additionalContext } };
  }

  private formatMessages(messages: QueuedMessage[]): string {
    const { attachments: attachmentStore } = this.dependencies;
    return messages
      .flatMap(({ text, attachments }) => [
        text,
        ...attachments.map((image) => `Read the attached image (${attachmentStore.getFilePath(image)}).`),
      ])
      .filter(Boolean)
      .join('\n\n');
  }
}
