import { EventEmitter, once } from 'node:events';

import type {
  SDKAssistantMessage,
  SDKMessage,
  SDKPartialAssistantMessage,
  SDKResultMessage,
} from '@anthropic-ai/claude-agent-sdk/core';
import { sumTokens } from '@pennant/shared';

import { createSystemEvent } from '../../transcripts/system-events';
import { createContextEvent, type AgentEvent } from '../agent-event';
import { convertCommands, convertRateLimitEvent } from './convert-metadata';
import type { ClaudeTranscriptMapper } from './transcript-mapper';
import { toModelUsage, type MessageUsage, type UsageTracker } from './usage-tracker';

/** Some tool calls, such as a forked skill's, never appear in the message stream. */
const TOOL_USE_TIMEOUT_MS = 2000;

/** Turns the SDK's messages into transcript, usage and context events. */
export class ClaudeMessageHandler {
  private readonly progress = new EventEmitter().setMaxListeners(0);
  private readonly messageIdsByToolUseId = new Map<string, string>();
  private streamingMessage: { id: string; model: string } | null = null;
  private conversationId: string | null = null;
  private contextTokenCount: number | null = null;
  private contextWindowSize: number | null = null;

  constructor(
    private readonly mapper: ClaudeTranscriptMapper,
    private readonly usageTracker: UsageTracker,
    private readonly emit: (event: AgentEvent) => void,
  ) {}

  handleMessage(message: SDKMessage): void {
    switch (message.type) {
      case 'stream_event':
        if (message.parent_tool_use_id === null) this.handleStreamEvent(message.event);
        break;
      case 'assistant':
        this.handleAssistantMessage(message);
        break;
      case 'user': {
        const events = this.mapper.mapMessage(message.message, { toolUseResult: message.tool_use_result });
        events.forEach(this.emit);
        break;
      }
      case 'system':
        this.handleSystemMessage(message);
        break;
      case 'result':
        this.handleResult(message);
        break;
      case 'conversation_reset':
        this.usageTracker.setBaseline({});
        this.updateContext(0);
        break;
      case 'rate_limit_event':
        convertRateLimitEvent(message.rate_limit_info).forEach(this.emit);
        break;
    }
    this.progress.emit('message');
  }

  setContextWindowSize(size: number): void {
    if (size === this.contextWindowSize) return;
    this.contextWindowSize = size;
    this.updateContext(this.contextTokenCount);
  }

  /**
   * Claude Code starts a tool while the response is still streaming. This resolves once the call is in the
   * transcript and its response has ended, so that the request's usage is final.
   */
  async waitForResponseEnd(toolUseId: string, signal: AbortSignal): Promise<void> {
    const timeoutSignal = AbortSignal.timeout(TOOL_USE_TIMEOUT_MS);
    while (!this.messageIdsByToolUseId.has(toolUseId) && !timeoutSignal.aborted) {
      await once(this.progress, 'message', { signal: timeoutSignal }).catch(() => {});
    }
    const messageId = this.messageIdsByToolUseId.get(toolUseId);
    while (messageId && messageId === this.streamingMessage?.id) {
      await once(this.progress, 'message', { signal });
    }
  }

  private handleStreamEvent(event: SDKPartialAssistantMessage['event']): void {
    if (event.type === 'message_start') {
      this.streamingMessage = event.message;
      this.recordMainUsage(event.message, event.message.usage);
    } else if (event.type === 'content_block_delta' && event.delta.type === 'text_delta') {
      this.emit({ type: 'text_delta', text: event.delta.text });
    } else if (event.type === 'message_delta' && this.streamingMessage) {
      this.recordMainUsage(this.streamingMessage, event.usage);
    } else if (event.type === 'message_stop') {
      this.streamingMessage = null;
    }
  }

  private handleAssistantMessage({ message, parent_tool_use_id, error }: SDKAssistantMessage): void {
    // The turn's outcome carries the text of an API error.
    if (error) return;
    if (parent_tool_use_id === null) this.recordMainUsage(message, message.usage);
    else this.usageTracker.recordRequest(message.id, toModelUsage(message.model, message.usage));

    this.mapper.mapMessage(message, { parentToolCallId: parent_tool_use_id ?? undefined }).forEach(this.emit);
    for (const block of message.content) {
      if (block.type === 'tool_use') this.messageIdsByToolUseId.set(block.id, message.id);
    }
  }

  private handleSystemMessage(message: Extract<SDKMessage, { type: 'system' }>): void {
    switch (message.subtype) {
      case 'init':
        if (message.session_id === this.conversationId) break;
        this.conversationId = message.session_id;
        this.emit({ type: 'conversation_started', conversationId: message.session_id });
        break;
      case 'commands_changed':
        this.emit(convertCommands(message.commands));
        break;
      case 'api_retry':
        this.streamingMessage = null;
        if (message.attempt > 1 || message.error === 'authentication_failed') break;
        this.emit({
          type: 'transcript_event',
          event: createSystemEvent({ code: 'model_retrying', detail: message.error_status?.toString() }),
        });
        break;
      case 'compact_boundary':
        this.emit({ type: 'transcript_event', event: createSystemEvent({ code: 'context_compacted' }) });
        this.updateContext(message.compact_metadata.post_tokens ?? 0);
        break;
      case 'local_command_output':
        this.emit({ type: 'transcript_event', event: { kind: 'assistant', text: message.content } });
        break;
      case 'informational':
        if (message.level !== 'warning') break;
        this.emit({ type: 'transcript_event', event: { kind: 'system', text: message.content } });
        break;
    }
  }

  private handleResult(result: SDKResultMessage): void {
    this.streamingMessage = null;
    this.usageTracker.reconcile(result.modelUsage);
  }

  private recordMainUsage({ id, model }: { id: string; model: string }, usage: MessageUsage): void {
    const tokenCount = sumTokens(this.usageTracker.recordRequest(id, toModelUsage(model, usage)));
    // The output of a local command is an assistant message without usage.
    if (tokenCount > 0 && tokenCount !== this.contextTokenCount) this.updateContext(tokenCount);
  }

  private updateContext(tokenCount: number | null): void {
    this.contextTokenCount = tokenCount;
    if (tokenCount === null || this.contextWindowSize === null) return;
    this.emit(createContextEvent(tokenCount, this.contextWindowSize));
  }
}
