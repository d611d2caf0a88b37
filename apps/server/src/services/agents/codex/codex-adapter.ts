import { tmpdir } from 'node:os';

import type { AgentModel } from '@pennant/shared';

import type { AgentAdapter, AgentRun, AgentRunOptions, AgentSink } from '../agent-adapter';
import { findProgram, MODEL_LIST_TIMEOUT_MS } from '../agent-process';
import { HookServer } from './hook-server';

/** Drives the user's Codex through `codex app-server`. */
export class CodexAdapter implements AgentAdapter {
  readonly agentType = 'codex';

  async listModels(environment: Record<string, string>): Promise<AgentModel[]> {
    const executablePath = await findProgram('codex', environment);
    if (!executablePath) return [];

    const { CodexConnection } = await import('./codex-connection');
    const connection = new CodexConnection({
      executablePath,
      configOverrides: [],
      workingDirectory: tmpdir(),
      environment,
      timeoutMs: MODEL_LIST_TIMEOUT_MS,
    });
    try {
      await connection.initialize();
      const { data } = await connection.sendRequest('model/list', {});
      return data
        .toSorted((first, second) => Number(second.isDefault) - Number(first.isDefault))
        .map(({ model, displayName }) => ({ id: model, name: displayName, agentType: this.agentType }));
    } finally {
      await connection.process.terminate();
    }
  }

  async startRun(options: AgentRunOptions, sink: AgentSink): Promise<AgentRun> {
    const executablePath = await findProgram('codex', options.environment);
    if (!executablePath) {
      throw new Error(
        `The program codex is not on the server's PATH (${options.environment.PATH}). Install Codex, or add its directory to PATH where the server is started.`,
      );
    }
    const { CodexRun } = await import('./codex-run');
    return new CodexRun(executablePath, await HookServer.start(), options, sink);
  }

  getResumeArguments(conversationId: string): string[] {
    return ['codex', 'resume', conversationId];
  }
}
