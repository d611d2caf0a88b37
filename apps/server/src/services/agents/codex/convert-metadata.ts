import type { SlashCommand } from '@pennant/shared';

import type { AgentMessage } from '../agent-adapter';
import type { AgentEvent } from '../agent-event';
import type { ServerParams, Skill, UserInput } from './protocol';

export const COMPACT_COMMAND: SlashCommand = {
  name: 'compact',
  description: 'Summarize the conversation to free up context',
  argumentHint: null,
};

export function convertSkills(skills: Skill[]): AgentEvent {
  const skillCommands = skills.map(({ name, description }) => ({ name, description, argumentHint: null }));
  return { type: 'commands_listed', commands: [COMPACT_COMMAND, ...skillCommands] };
}

/** A message that starts with `/name` of a skill also loads that skill. */
export function createUserInput({ text, images }: AgentMessage, skills: Skill[]): UserInput[] {
  const [firstWord] = text.split(/\s/, 1);
  const skill = skills.find(({ name }) => firstWord === `/${name}`);
  return [
    ...images.map(({ path }): UserInput => ({ type: 'localImage', path })),
    { type: 'text', text },
    ...(skill ? [{ type: 'skill' as const, name: skill.name, path: skill.path }] : []),
  ];
}

export function convertRateLimits({ rateLimits }: ServerParams['account/rateLimits/updated']): AgentEvent[] {
  return [rateLimits.primary, rateLimits.secondary]
    .filter((window) => window !== null)
    .map(({ usedPercent, windowDurationMins, resetsAt }) => ({
      type: 'rate_limit_changed',
      rateLimit: {
        agentType: 'codex',
        windowMinutes: windowDurationMins,
        usedPct: Math.round(usedPercent),
        resetsAt: resetsAt === null ? null : new Date(resetsAt * 1000).toISOString(),
      },
    }));
}
