import type {
  ModelInfo,
  SDKControlGetUsageResponse,
  SDKRateLimitInfo,
  SlashCommand,
} from '@anthropic-ai/claude-agent-sdk/core';
import type { AgentModel } from '@pennant/shared';

import type { AgentEvent } from '../agent-event';

const WINDOW_MINUTES = { five_hour: 5 * 60, seven_day: 7 * 24 * 60 } as const;

/** Built-in commands that need a terminal, or change a setting that the session's own controls hold. */
const HIDDEN_COMMAND_PATTERN =
  /^(__|(agents|auto-mode-setup|color|config|doctor|focus|heapdump|mcp|model|reload-plugins|rename|workflow-launch-exec)$)/;

/** Lists each model once, under its provider id. The default model comes first. */
export function convertModels(models: ModelInfo[]): AgentModel[] {
  const modelsById = new Map<string, AgentModel>();
  for (const { value, resolvedModel = value, displayName, description } of models) {
    // A description starts with the versioned name: "Opus 5.6 · For complex work".
    const [versionedName = ''] = description.split(' · ');
    const name = versionedName.startsWith(displayName) ? versionedName : displayName;
    modelsById.set(resolvedModel, { id: resolvedModel, name, agentType: 'claude' });
  }
  return [...modelsById.values()];
}

export function convertCommands(claudeCommands: SlashCommand[]): AgentEvent {
  const commands = claudeCommands
    .filter(({ name }) => !HIDDEN_COMMAND_PATTERN.test(name))
    .map(({ name, description, argumentHint }) => ({
      name,
      description,
      argumentHint: argumentHint || null,
    }));
  return { type: 'commands_listed', commands };
}

export function convertRateLimitEvent(info: SDKRateLimitInfo): AgentEvent[] {
  const { rateLimitType, resetsAt, status } = info;
  const utilization = status === 'rejected' ? 1 : info.utilization;
  if (utilization === undefined || (rateLimitType !== 'five_hour' && rateLimitType !== 'seven_day'))
    return [];
  return [createRateLimitEvent(rateLimitType, 100 * utilization, resetsAt ? resetsAt * 1000 : null)];
}

export function convertPlanUsage({ rate_limits }: SDKControlGetUsageResponse): AgentEvent[] {
  return (['five_hour', 'seven_day'] as const).flatMap((windowName) => {
    const { utilization = null, resets_at = null } = rate_limits?.[windowName] ?? {};
    return utilization === null ? [] : [createRateLimitEvent(windowName, utilization, resets_at)];
  });
}

function createRateLimitEvent(
  windowName: keyof typeof WINDOW_MINUTES,
  usedPct: number,
  resetsAt: string | number | null,
): AgentEvent {
  return {
    type: 'rate_limit_changed',
    rateLimit: {
      agentType: 'claude',
      windowMinutes: WINDOW_MINUTES[windowName],
      usedPct: Math.round(usedPct),
      resetsAt: resetsAt === null ? null : new Date(resetsAt).toISOString(),
    },
  };
}
