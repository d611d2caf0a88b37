import { randomUUID } from 'node:crypto';

import type { ModelUsage as ClaudeModelTotals } from '@anthropic-ai/claude-agent-sdk/core';

import type { AgentEvent, ModelUsage } from '../agent-event';

const TOKEN_FIELDS = [
  'inputTokens',
  'outputTokens',
  'cacheReadTokens',
  'cacheWriteTokens',
  'cacheWrite1hTokens',
] as const;

type ClaudeUsage = Required<ModelUsage>;

/** The `usage` of a Messages API response. */
export interface MessageUsage {
  input_tokens?: number | null;
  output_tokens?: number | null;
  cache_read_input_tokens?: number | null;
  cache_creation_input_tokens?: number | null;
  cache_creation?: { ephemeral_1h_input_tokens: number } | null;
}

export function toModelUsage(model: string, usage: MessageUsage): ClaudeUsage {
  return {
    model,
    inputTokens: usage.input_tokens ?? 0,
    outputTokens: usage.output_tokens ?? 0,
    cacheReadTokens: usage.cache_read_input_tokens ?? 0,
    cacheWriteTokens: usage.cache_creation_input_tokens ?? 0,
    cacheWrite1hTokens: usage.cache_creation?.ephemeral_1h_input_tokens ?? 0,
  };
}

/**
 * Reports usage per request, and at the end of a turn whatever Claude Code's cumulative totals hold beyond
 * that: compaction and other requests that it does not stream.
 */
export class UsageTracker {
  private readonly usageByMessageId = new Map<string, ClaudeUsage>();
  /** The totals that a resumed conversation started with, and the remainders reported since. Null when unknown. */
  private accountedUsage: ClaudeUsage[] | null = null;

  constructor(private readonly emit: (event: AgentEvent) => void) {}

  /** Restarts the accounting at `totals`. */
  setBaseline(totals: Record<string, ClaudeModelTotals>): void {
    this.usageByMessageId.clear();
    this.accountedUsage = convertTotals(totals);
  }

  /** A request is reported several times, and its counts only grow. Returns the counts so far. */
  recordRequest(messageId: string, reportedUsage: ClaudeUsage): ClaudeUsage {
    const previous = this.usageByMessageId.get(messageId);
    const usage = { ...reportedUsage };
    for (const field of TOKEN_FIELDS) usage[field] = Math.max(usage[field], previous?.[field] ?? 0);

    if (TOKEN_FIELDS.some((field) => usage[field] !== (previous?.[field] ?? 0))) {
      this.usageByMessageId.set(messageId, usage);
      this.emit({ type: 'usage_reported', usageId: messageId, usage });
    }
    return usage;
  }

  reconcile(claudeTotals: Record<string, ClaudeModelTotals>): void {
    if (!this.accountedUsage) return this.setBaseline(claudeTotals);

    const totals = convertTotals(claudeTotals);
    for (const model of new Set(totals.map((total) => total.model))) {
      const accounted = [...this.accountedUsage, ...this.usageByMessageId.values()];
      const remainder = toModelUsage(model, {});
      for (const field of TOKEN_FIELDS) {
        const modelDifference = sumField(totals, field, model) - sumField(accounted, field, model);
        // A gateway can answer under another model name, so the overall difference is the upper bound.
        const overallDifference = sumField(totals, field) - sumField(accounted, field);
        remainder[field] = Math.max(0, Math.min(modelDifference, overallDifference));
      }
      if (TOKEN_FIELDS.every((field) => remainder[field] === 0)) continue;
      this.accountedUsage.push(remainder);
      this.emit({ type: 'usage_reported', usageId: randomUUID(), usage: remainder });
    }
  }
}

function convertTotals(totals: Record<string, ClaudeModelTotals>): ClaudeUsage[] {
  return Object.entries(totals).map(([model, total]) => ({
    model: model.replace(/\[1m\]$/, ''),
    inputTokens: total.inputTokens,
    outputTokens: total.outputTokens,
    cacheReadTokens: total.cacheReadInputTokens,
    cacheWriteTokens: total.cacheCreationInputTokens,
    cacheWrite1hTokens: total.cacheCreationEphemeral1hInputTokens ?? 0,
  }));
}

function sumField(usages: ClaudeUsage[], field: (typeof TOKEN_FIELDS)[number], model?: string): number {
  return usages.reduce((sum, usage) => (!model || usage.model === model ? sum + usage[field] : sum), 0);
}
