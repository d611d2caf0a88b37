import path from 'node:path';

import type { BaseHookInput } from '@anthropic-ai/claude-agent-sdk/core';

import { JsonlReader } from '../jsonl-reader';
import { toModelUsage, type MessageUsage, type UsageTracker } from './usage-tracker';

/** After this, `UsageTracker.reconcile` at the end of the turn counts what is missing. */
const WAIT_TIMEOUT_MS = 3000;

interface TranscriptRow {
  type: string;
  message: { id: string; model: string; usage: MessageUsage; content: { id?: string }[] };
}

interface SubagentTranscript {
  reader: JsonlReader<TranscriptRow>;
  toolUseIds: Set<string>;
  hasFinalResponse: boolean;
}

/** Reads subagents' output token counts from their transcript files, because the SDK does not stream them. */
export class SubagentUsageReader {
  private readonly transcriptsByPath = new Map<string, SubagentTranscript>();

  constructor(private readonly usageTracker: UsageTracker) {}

  /** Records usage up to the request that made `toolUseId`, or up to the final response when that is null. */
  async recordUsage(hookInput: BaseHookInput, toolUseId: string | null): Promise<void> {
    const { transcript_path, session_id, agent_id } = hookInput;
    const filePath = path.join(
      path.dirname(transcript_path),
      session_id,
      `subagents/agent-${agent_id}.jsonl`,
    );
    const transcript = this.transcriptsByPath.get(filePath) ?? this.openTranscript(filePath);
    await transcript.reader.readUntil(
      () => (toolUseId ? transcript.toolUseIds.has(toolUseId) : transcript.hasFinalResponse),
      WAIT_TIMEOUT_MS,
    );
  }

  private openTranscript(filePath: string): SubagentTranscript {
    const reader = new JsonlReader<TranscriptRow>(filePath, ({ type, message }) => {
      if (type !== 'assistant') return;
      this.usageTracker.recordRequest(message.id, toModelUsage(message.model, message.usage));
      const toolUseIds = message.content.flatMap((block) => block.id ?? []);
      for (const toolUseId of toolUseIds) transcript.toolUseIds.add(toolUseId);
      transcript.hasFinalResponse = toolUseIds.length === 0;
    });
    const transcript: SubagentTranscript = { reader, toolUseIds: new Set(), hasFinalResponse: false };
    this.transcriptsByPath.set(filePath, transcript);
    return transcript;
  }
}
