import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { AgentType } from '@pennant/shared';
import { onTestFinished, vi } from 'vitest';
import * as z from 'zod';

import { createAgentEnvironment } from '../../dev/agent-environment';
import { MockModelServer } from '../../dev/mock-model/mock-model-server';
import type { MockResponse } from '../../dev/mock-model/mock-script';
import type { AgentAction } from '../../src/services/agents/agent-action';
import type { AgentMessage, AgentRunOptions, AgentSink } from '../../src/services/agents/agent-adapter';
import type { AgentEvent, ModelUsage } from '../../src/services/agents/agent-event';
import { createAgentAdapters } from '../../src/services/agents/create-agent-adapters';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { WAIT_OPTIONS } from '../support/wait-options';

export const MODELS = {
  claude: ['claude-sonnet-5-6', 'claude-opus-5-6'],
  codex: ['gpt-6-sol', 'gpt-5.5'],
};

export const CREATE_FILE: MockResponse = { toolCalls: [{ type: 'shell', command: 'touch created.txt' }] };
export const DENYING_SINK = {
  authorizeAction: async () => ({ isAllowed: false, message: 'Denied by the test' }),
};

const ECHO_TOOL = {
  name: 'record_finding',
  description: 'Records a finding.',
  inputSchema: z.object({ text: z.string() }),
  execute: ({ text }) => `Recorded: ${text}`,
};

/** A repository, a home directory and a mock model, all removed after the test. */
export async function createAgentFixture(agentType: AgentType, { eventDelayMs = 0 } = {}) {
  const rootDirectory = createTemporaryDirectory();
  const worktree = path.join(rootDirectory, 'worktree');
  const homeDirectory = path.join(rootDirectory, 'home');
  const mockModel = await MockModelServer.start({ eventDelayMs });
  const environment = createAgentEnvironment({ homeDirectory, modelUrl: mockModel.url });
  const adapter = createAgentAdapters().find((candidate) => candidate.agentType === agentType);
  onTestFinished(() => mockModel.close());

  function writeFile(filePath: string, content: string | Buffer) {
    const absolutePath = path.resolve(worktree, filePath);
    mkdirSync(path.dirname(absolutePath), { recursive: true });
    writeFileSync(absolutePath, content);
    return absolutePath;
  }

  function runGit(...args: string[]) {
    return execFileSync('git', args, { cwd: worktree, env: environment, encoding: 'utf8', stdio: 'pipe' });
  }

  async function startRun(options: Partial<AgentRunOptions> = {}, sinkOverrides: Partial<AgentSink> = {}) {
    const recorder = new EventRecorder();
    const run = await adapter.startRun(
      {
        workingDirectory: worktree,
        model: MODELS[agentType][0],
        conversationId: null,
        planMode: false,
        instructions: 'Test instructions.',
        tools: [ECHO_TOOL],
        environment,
        ...options,
      },
      {
        handleEvent: (event) => recorder.events.push(event),
        askQuestions: sinkOverrides.askQuestions ?? (async () => null),
        authorizeAction: async (action, signal) => {
          recorder.actions.push(action);
          return sinkOverrides.authorizeAction?.(action, signal) ?? { isAllowed: true };
        },
      },
    );
    onTestFinished(() => run.close());

    /** Resolves with the outcome of the turn. */
    async function runTurn(prompt: string, responses: MockResponse[], images: AgentMessage['images'] = []) {
      mockModel.setScript(prompt, responses);
      const turnIndex = recorder.getEvents('turn_ended').length;
      await run.sendMessage({ text: prompt, images });
      await vi.waitUntil(
        () => recorder.getEvents('turn_ended')[turnIndex] ?? recorder.getEvents('process_exited')[0],
        WAIT_OPTIONS,
      );
      const turnEnd = recorder.getEvents('turn_ended')[turnIndex];
      if (!turnEnd) throw new Error(recorder.getEvents('process_exited')[0].errorMessage);
      return turnEnd.outcome;
    }

    return { run, recorder, runTurn };
  }

  writeFile('notes.txt', 'one\ntwo\nthree\nfour\nfive\nsix\nseven\n');
  runGit('init', '--initial-branch=main');

  return {
    adapter,
    mockModel,
    environment,
    homeDirectory,
    worktree,
    writeFile,
    readFile: (filePath: string) => readFileSync(path.resolve(worktree, filePath), 'utf8'),
    hasFile: (filePath: string) => existsSync(path.resolve(worktree, filePath)),
    runGit,
    startRun,
  };
}

class EventRecorder {
  readonly events: AgentEvent[] = [];
  readonly actions: AgentAction[] = [];

  getEvents<Type extends AgentEvent['type']>(type: Type) {
    return this.events.filter((event): event is Extract<AgentEvent, { type: Type }> => event.type === type);
  }

  getDrafts(kind: string) {
    return this.getEvents('transcript_event')
      .map(({ event }) => event)
      .filter((draft) => draft.kind === kind);
  }

  /** Sums the latest report of each `usageId`. */
  sumUsage() {
    const usageById = new Map(this.getEvents('usage_reported').map((event) => [event.usageId, event.usage]));
    const sumField = (field: Exclude<keyof ModelUsage, 'model'>) =>
      [...usageById.values()].reduce((sum, usage) => sum + usage[field], 0);
    return {
      inputTokens: sumField('inputTokens'),
      outputTokens: sumField('outputTokens'),
      cacheReadTokens: sumField('cacheReadTokens'),
      cacheWriteTokens: sumField('cacheWriteTokens'),
    };
  }
}
