import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import type { BaseHookInput } from '@anthropic-ai/claude-agent-sdk/core';

import { toModelUsage, type MessageUsage, type UsageLedger } from './usage-ledger';

const POLL_INTERVAL_MS = 25;
/** After this, the ledger's reconciliation at the end of the turn counts what is missing. */
const WAIT_TIMEOUT_MS = 3000;

interface AssistantRow {
  type: string;
  message: { id: string; model: string; usage: MessageUsage; content: { id?: string }[] };
}

interface TranscriptState {
  byteOffset: number;
  toolUseIds: Set<string>;
  hasFinalResponse: boolean;
}

/** Reads subagents' output token counts from their transcript files, because the SDK does not stream them. */
export class SubagentUsageReader {
  private readonly statesByPath = new Map<string, TranscriptState>();

  constructor(private readonly ledger: UsageLedger) {}

  /** Records usage up to the request that made `toolUseId`, or up to the final response when that is null. */
  async recordUsage(hookInput: BaseHookInput, toolUseId: string | null): Promise<void> {
    const { transcript_path, session_id, agent_id } = hookInput;
    const filePath = path.join(
      path.dirname(transcript_path),
      session_id,
      `subagents/agent-${agent_id}.jsonl`,
    );
    const state = this.statesByPath.get(filePath) ?? {
      byteOffset: 0,
      toolUseIds: new Set(),
      hasFinalResponse: false,
    };
    this.statesByPath.set(filePath, state);

    const deadline = Date.now() + WAIT_TIMEOUT_MS;
    while (Date.now() < deadline) {
      // The file does not exist until Claude Code first flushes it.
      await this.readNewRows(filePath, state).catch(() => {});
      if (toolUseId ? state.toolUseIds.has(toolUseId) : state.hasFinalResponse) return;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  private async readNewRows(filePath: string, state: TranscriptState): Promise<void> {
    const start = state.byteOffset;
    const bytes = await buffer(createReadStream(filePath, { start }));
    const completeLength = bytes.lastIndexOf('\n') + 1;
    state.byteOffset = Math.max(state.byteOffset, start + completeLength);

    for (const line of bytes.toString('utf8', 0, completeLength).split('\n').filter(Boolean)) {
      const { type, message }: AssistantRow = JSON.parse(line);
      if (type !== 'assistant') continue;
      this.ledger.recordRequest(message.id, toModelUsage(message.model, message.usage));
      const toolUseIds = message.content.flatMap((block) => block.id ?? []);
      for (const toolUseId of toolUseIds) state.toolUseIds.add(toolUseId);
      state.hasFinalResponse = toolUseIds.length === 0;
    }
  }
}
