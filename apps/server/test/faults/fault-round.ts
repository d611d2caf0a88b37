import { setTimeout as delay } from 'node:timers/promises';

import { ACTIVE_SESSION_STATUSES, DEFAULT_AUTONOMY_POLICY, type Session } from '@pennant/shared';
import { expect, onTestFinished, vi } from 'vitest';

import { WAIT_OPTIONS } from '../support/wait-options';
import { FaultClient } from './fault-client';
import { type FaultHost, FINAL_PROMPT, startFaultHost } from './fault-host';
import type { FaultPlan, FaultStep, NetworkFault } from './fault-plan';

const MODEL_BY_AGENT_TYPE = { claude: 'claude-sonnet-5-6', codex: 'gpt-6-sol' };

/** Plays one plan, and records every write that the server acknowledged. */
export class FaultRound {
  readonly sessionIds: string[] = [];
  readonly messages: { sessionId: string; text: string }[] = [];
  readonly shellCommands: { sessionId: string; command: string }[] = [];
  readonly clients: FaultClient[];

  private constructor(
    readonly host: FaultHost,
    private readonly plan: FaultPlan,
  ) {
    this.clients = plan.decisionsByClient.map(
      (decisions, index) => new FaultClient(host, host.createToken(`Phone ${index}`), decisions),
    );
    onTestFinished(async () => void (await Promise.allSettled(this.clients.map((client) => client.close()))));
  }

  static async start(plan: FaultPlan) {
    const round = new FaultRound(await startFaultHost(), plan);
    await round.clients[0].send('saveAutonomy', { body: { ...DEFAULT_AUTONOMY_POLICY, tier: 'off' } });
    await round.launchSession(round.clients[0], 'Task 0', 'none');
    return round;
  }

  /** A write stays in flight while later steps run, so a kill can interrupt it. */
  async runSteps() {
    const pendingWrites: Promise<unknown>[] = [];
    for (const [index, step] of this.plan.steps.entries()) {
      await this.waitForEvents(step.eventCount);
      await delay(step.delayMs);
      if (step.type === 'kill_server') {
        await this.host.killAndRestartServer();
      } else if (step.type === 'kill_agents') {
        await this.host.killAgents();
      } else if (step.type === 'drop_socket') {
        this.clients[step.clientIndex].dropSocket();
      } else {
        pendingWrites.push(this.sendWrite(step, index + 1));
      }
    }
    await Promise.all(pendingWrites);
  }

  /** Sends each session a follow-up once the faults have settled, and resolves with the sessions after it. */
  async resumeSessions() {
    await vi.waitUntil(this.host.hasNoticedKilledAgents, WAIT_OPTIONS);
    await this.waitUntilInactive();
    for (const sessionId of this.sessionIds) {
      await this.sendMessage(this.clients[0], sessionId, FINAL_PROMPT, 'none');
    }
    await this.waitUntilInactive();
    return this.listSessions();
  }

  private async listSessions(): Promise<Session[]> {
    return (await this.clients[0].send('listSessions')).body;
  }

  private async waitUntilInactive() {
    await vi.waitUntil(async () => !(await this.getProgress()).isActive, WAIT_OPTIONS);
  }

  private async getProgress() {
    const sessions = await this.listSessions();
    return {
      eventCount: sessions.reduce((sum, { lastSeq }) => sum + lastSeq, 0),
      isActive: sessions.some(({ status }) => ACTIVE_SESSION_STATUSES.includes(status)),
    };
  }

  private async waitForEvents(newEventCount: number) {
    if (newEventCount === 0) {
      return;
    }
    const expectedCount = (await this.getProgress()).eventCount + newEventCount;
    await vi.waitUntil(async () => {
      const { eventCount, isActive } = await this.getProgress();
      return eventCount >= expectedCount || !isActive;
    }, WAIT_OPTIONS);
  }

  private sendWrite({ type, clientIndex, sessionIndex, networkFault }: FaultStep, stepNumber: number) {
    const client = this.clients[clientIndex];
    const sessionId = this.sessionIds[sessionIndex % this.sessionIds.length];
    if (type === 'launch_session') {
      return this.launchSession(client, `Task ${stepNumber}`, networkFault);
    }
    return type === 'send_message'
      ? this.sendMessage(client, sessionId, `Task ${stepNumber}`, networkFault)
      : this.runShellCommand(client, sessionId, this.host.createCommand(`shell-${stepNumber}`), networkFault);
  }

  private async launchSession(client: FaultClient, prompt: string, networkFault: NetworkFault) {
    const { agentType } = this.plan;
    const body = { repo: this.host.repoPath, prompt, agentType, model: MODEL_BY_AGENT_TYPE[agentType] };
    const response = await client.send('launchSession', { body }, networkFault);
    expect(response).toMatchObject({ status: 201 });
    this.sessionIds.push(response.body.id);
    this.messages.push({ sessionId: response.body.id, text: prompt });
  }

  private async sendMessage(client: FaultClient, id: string, text: string, networkFault: NetworkFault) {
    const response = await client.send('sendMessage', { params: { id }, body: { text } }, networkFault);
    expect(response).toMatchObject({ status: 202 });
    this.messages.push({ sessionId: id, text });
  }

  private async runShellCommand(
    client: FaultClient,
    id: string,
    command: string,
    networkFault: NetworkFault,
  ) {
    const response = await client.send(
      'runShellCommand',
      { params: { id }, body: { command } },
      networkFault,
    );
    // The step can precede the creation of the session's worktree.
    if (response.body?.error.code !== 'worktree_missing') {
      expect(response).toMatchObject({ status: 202 });
      this.shellCommands.push({ sessionId: id, command });
    }
  }
}
