import {
  type AgentModel,
  ApiError,
  type ModelPrice,
  type RateLimit,
  type SlashCommand,
} from '@pennant/shared';

import { createTimestamp, DAY_MS, HOUR_MS } from '../demo-clock';
import type { DemoState } from '../demo-state';

interface SampleModel extends AgentModel {
  providerModelId: string;
  inputUsd: number;
  outputUsd: number;
}

export const SAMPLE_MODELS: SampleModel[] = [
  {
    id: 'sonnet',
    name: 'Sonnet',
    agentType: 'claude',
    providerModelId: 'claude-sonnet-4-5',
    inputUsd: 3,
    outputUsd: 15,
  },
  {
    id: 'opus',
    name: 'Opus',
    agentType: 'claude',
    providerModelId: 'claude-opus-4-5',
    inputUsd: 5,
    outputUsd: 25,
  },
  {
    id: 'haiku',
    name: 'Haiku',
    agentType: 'claude',
    providerModelId: 'claude-haiku-4-5',
    inputUsd: 1,
    outputUsd: 5,
  },
  {
    id: 'gpt-5',
    name: 'GPT-5',
    agentType: 'codex',
    providerModelId: 'gpt-5',
    inputUsd: 1.25,
    outputUsd: 10,
  },
];

export const SAMPLE_SLASH_COMMANDS: SlashCommand[] = [
  {
    name: 'compact',
    description: 'Summarize the conversation to free up context',
    argumentHint: '[instructions]',
  },
  { name: 'init', description: 'Write project instructions for this repository', argumentHint: null },
  { name: 'review', description: 'Review the changes on this branch', argumentHint: null },
  {
    name: 'security-review',
    description: 'Check the pending changes for security problems',
    argumentHint: null,
  },
];

export function createSampleRateLimits(): RateLimit[] {
  return [
    { agentType: 'claude', windowMinutes: 5 * 60, usedPct: 38, resetsAt: createTimestamp(2.3 * HOUR_MS) },
    { agentType: 'claude', windowMinutes: 7 * 24 * 60, usedPct: 61, resetsAt: createTimestamp(3.5 * DAY_MS) },
    { agentType: 'codex', windowMinutes: 5 * 60, usedPct: 12, resetsAt: createTimestamp(4 * HOUR_MS) },
  ];
}

/** Accepts the id that Launch lists or the provider's id. */
export function getModel(modelId: string): SampleModel {
  const model = SAMPLE_MODELS.find(
    ({ id, providerModelId }) => modelId === id || modelId === providerModelId,
  );
  if (!model) {
    throw new ApiError('unknown_model', `model ${modelId} is not listed by an installed agent`);
  }
  return model;
}

export function getModelPrice(state: Pick<DemoState, 'priceOverrides'>, modelId: string): ModelPrice {
  const { providerModelId: model, inputUsd, outputUsd } = getModel(modelId);
  const cachePrices = { cacheReadUsd: inputUsd / 10, cacheWriteUsd: inputUsd * 1.25 };
  return state.priceOverrides.get(model) ?? { model, inputUsd, outputUsd, ...cachePrices, source: 'library' };
}
