import { tmpdir } from 'node:os';
import { PassThrough } from 'node:stream';

import type { AgentModel } from '@pennant/shared';

import type { AgentAdapter, AgentRun, AgentRunOptions, AgentSink } from '../agent-adapter';
import { AgentProcess, findProgram, MODEL_LIST_TIMEOUT_MS } from '../agent-process';
import { convertModels } from './convert-metadata';

/** Undefined selects the binary that the SDK includes. */
async function findExecutable(environment: Record<string, string>): Promise<string | undefined> {
  return (await findProgram('claude', environment)) ?? undefined;
}

/** Drives Claude Code through the Agent SDK, which is imported on first use because it is large. */
export class ClaudeAdapter implements AgentAdapter {
  readonly agentType = 'claude';

  async listModels(environment: Record<string, string>): Promise<AgentModel[]> {
    const { query } = await import('@anthropic-ai/claude-agent-sdk/core');
    let agentProcess: AgentProcess | undefined;
    const modelQuery = query({
      prompt: new PassThrough({ objectMode: true }),
      options: {
        pathToClaudeCodeExecutable: await findExecutable(environment),
        cwd: tmpdir(),
        env: environment,
        settingSources: ['user'],
        settings: { disableAllHooks: true },
        strictMcpConfig: true,
        persistSession: false,
        spawnClaudeCodeProcess: (spawnOptions) => {
          agentProcess = new AgentProcess({ ...spawnOptions, timeoutMs: MODEL_LIST_TIMEOUT_MS });
          return agentProcess.child;
        },
      },
    });
    try {
      return convertModels(await modelQuery.supportedModels());
    } finally {
      modelQuery.close();
      await agentProcess?.terminate();
    }
  }

  async startRun(options: AgentRunOptions, sink: AgentSink): Promise<AgentRun> {
    const { ClaudeRun } = await import('./claude-run');
    return new ClaudeRun(await findExecutable(options.environment), options, sink);
  }

  getResumeArguments(conversationId: string): string[] {
    return ['claude', '--resume', conversationId];
  }
}
