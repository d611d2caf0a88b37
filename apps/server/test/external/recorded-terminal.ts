import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { appendFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { type IncomingMessage, request } from 'node:http';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';

import { expect, onTestFinished, vi } from 'vitest';

import { startFakeAgentServer } from '../sessions/fake-agent-server';
import { WAIT_OPTIONS } from '../support/wait-options';

const RECORDING = readFileSync(join(import.meta.dirname, 'fixtures/recorded-session.jsonl'), 'utf8');

type Server = Awaited<ReturnType<typeof startFakeAgentServer>>;
type HookInput = { hook_event_name: string; tool_name?: string } & Record<string, unknown>;
type RecordedStep = { hookInput: HookInput } | { file: string; row: object };

/** Replays the recorded session into a server's hook socket and transcript files. */
export class RecordedTerminal {
  /** Has the pid that the server watches. */
  private readonly process = spawn('cat', { stdio: ['pipe', 'ignore', 'ignore'] });
  private readonly projectDirectory: string;
  private readonly steps: RecordedStep[];
  private stepIndex = 0;

  constructor(
    private readonly server: Pick<Server, 'homeDirectory' | 'repoPath' | 'config'>,
    readonly conversationId: string = randomUUID(),
  ) {
    onTestFinished(() => void this.process.kill());
    this.projectDirectory = join(server.homeDirectory, '.claude/projects/project');
    this.steps = RECORDING.replaceAll('{{projectDirectory}}', this.projectDirectory)
      .replaceAll('{{repo}}', server.repoPath)
      .replaceAll('{{conversationId}}', conversationId)
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  }

  /** Replays the steps before the next such hook call, and returns its input. Dialogs in between go unreported. */
  async replayUntilHook(
    eventName: string,
    toolName?: string,
    { isReporting = true } = {},
  ): Promise<HookInput> {
    for (const step of this.steps.slice(this.stepIndex)) {
      this.stepIndex += 1;
      if ('row' in step) {
        this.appendRow({ ...step.row, timestamp: new Date().toISOString() }, step.file);
      } else if (step.hookInput.hook_event_name === eventName && step.hookInput.tool_name === toolName) {
        return step.hookInput;
      } else if (isReporting && step.hookInput.hook_event_name !== 'PermissionRequest') {
        await this.sendHook(step.hookInput);
      }
    }
    throw new Error(`the recording has no further hook call ${eventName} with toolName ${toolName}`);
  }

  /** Also makes that hook call, and resolves with its output. */
  async replayThroughHook(eventName: string, toolName?: string, changes: object = {}) {
    return this.sendHook({ ...(await this.replayUntilHook(eventName, toolName)), ...changes });
  }

  /** Resolves with the hook's output, or null when it has none. */
  async sendHook(hookInput: object, signal?: AbortSignal) {
    const socketPath = join(this.server.config.dataDirectory, 'hooks.sock');
    const headers = { 'agent-pid': this.process.pid };
    const hookRequest = request({ socketPath, method: 'POST', headers, signal, agent: false });
    hookRequest.end(JSON.stringify(hookInput));
    const [response] = (await once(hookRequest, 'response')) as [IncomingMessage];
    if (response.statusCode !== 200) {
      throw new Error(`the hook socket answered with status ${response.statusCode}`);
    }
    return JSON.parse((await text(response)) || '{}').hookSpecificOutput ?? null;
  }

  appendRow(row: object, file = `${this.conversationId}.jsonl`): void {
    const filePath = join(this.projectDirectory, file);
    mkdirSync(dirname(filePath), { recursive: true });
    appendFileSync(filePath, `${JSON.stringify(row)}\n`);
  }

  writeProcessState(state: object): void {
    const directory = join(this.server.homeDirectory, '.claude/sessions');
    mkdirSync(directory, { recursive: true });
    const content = { sessionId: this.conversationId, statusUpdatedAt: 0, ...state };
    writeFileSync(join(directory, `${this.process.pid}.json`), JSON.stringify(content));
  }

  async killProcess(): Promise<void> {
    this.process.kill('SIGKILL');
    await once(this.process, 'exit');
  }
}

/** Resolves with the id of the newest session that was started in a terminal. */
export function waitForExternalSession(server: Pick<Server, 'request'>): Promise<string> {
  return vi.waitFor(async () => {
    const session = (await server.request('listSessions')).find(
      ({ launchSource }) => launchSource === 'external',
    );
    expect.assert(session);
    return session.id;
  }, WAIT_OPTIONS);
}

/** Starts a server and a terminal whose session has appeared, before its first prompt. */
export async function startRecordedSession() {
  const server = await startFakeAgentServer();
  const terminal = new RecordedTerminal(server);
  await terminal.replayThroughHook('SessionStart');
  return { server, terminal, id: await waitForExternalSession(server) };
}

export async function sumInputTokens(server: Pick<Server, 'request'>): Promise<number> {
  const { records } = await server.request('getUsage', { query: { days: 90 } });
  return records.reduce((sum, { inputTokens }) => sum + inputTokens, 0);
}
