import {
  canCreateAllowRule,
  evaluatePolicy,
  type PolicyInput,
  type QueuedMessage,
  type SessionStatus,
} from '@pennant/shared';

import { createFollowUpScript } from '../data/launch-scripts';
import { DemoRequests } from './demo-requests';
import type { DemoSession } from './demo-session';
import { recordImmediateStep, recordModelRequest, recordToolCall, recordToolResult } from './record-step';
import type { ScriptStep, ToolStep } from './script';

const START_DELAY_MS = 1500;
const WORD_INTERVAL_MS = 60;
const DENIAL_REPLY = 'Understood, I have left that as it was. Tell me how you would like to continue.';

/** Plays a script in a session, under the server's policy at the time of each action. */
export class DemoAgent {
  readonly requests: DemoRequests;
  private turnController = new AbortController();

  constructor(readonly session: DemoSession) {
    this.requests = new DemoRequests(session);
  }

  get id(): string {
    return this.session.id;
  }

  async startTurn(steps: ScriptStep[], delayMs = START_DELAY_MS): Promise<void> {
    await this.wait(delayMs);
    await this.playSteps(steps);
  }

  async playSteps(steps: ScriptStep[]): Promise<void> {
    this.session.update({ status: 'running', isWaitingForCapacity: false });
    for (const step of steps) {
      const canContinue = await this.playStep(step);
      if (!canContinue) {
        await this.streamText(DENIAL_REPLY);
        break;
      }
    }
    this.endTurn(this.session.fields.autonomous ? 'finished' : 'idle');
    this.session.update({ isUnread: true });
    this.deliverNextMessage();
  }

  queueMessage(message: QueuedMessage): void {
    this.session.queuedMessages.push(message);
    this.session.update();
    if (!this.session.isActive) {
      this.deliverNextMessage();
    }
  }

  interruptTurn(): void {
    this.endTurn('idle');
    this.session.appendSystemEvent('The turn was interrupted.', { code: 'turn_interrupted' });
    this.deliverNextMessage();
  }

  stop(code: 'session_stopped' | 'session_released' = 'session_stopped'): void {
    this.endTurn('stopped');
    this.session.appendSystemEvent('The session was stopped.', { code });
  }

  private endTurn(status: SessionStatus): void {
    this.turnController.abort();
    this.turnController = new AbortController();
    this.requests.expirePendingRequests();
    const endedAt = status === 'idle' ? null : this.session.getTimestamp();
    this.session.update({ status, endedAt, currentTask: null, isWaitingForCapacity: false });
  }

  private deliverNextMessage(): void {
    const message = this.session.queuedMessages.shift();
    if (message) {
      this.session.appendEvent({
        kind: 'user',
        text: message.text,
        payload: { attachments: message.attachments },
      });
      this.session.update({ status: 'running', endedAt: null });
      void this.startTurn(createFollowUpScript(message.text));
    }
  }

  /** Resolves with false when the user denied the step. */
  private async playStep(step: ScriptStep): Promise<boolean> {
    switch (step.type) {
      case 'tool':
        return this.playTool(step);
      case 'question':
        await this.requests.askQuestion(step);
        return true;
      case 'text':
        await this.streamText(step.text);
        return true;
      default:
        recordImmediateStep(this.session, step);
        return true;
    }
  }

  private async playTool(step: ToolStep): Promise<boolean> {
    const { session } = this;
    recordModelRequest(session);
    const toolCallId = recordToolCall(session, step);
    const policyInput = this.getPolicyInput(step);
    const decision = evaluatePolicy(policyInput);
    if (decision.requiresApproval) {
      const isApproved = await this.requests.requestPermission(step, {
        toolCallId,
        approvalReason: decision.approvalReason,
        canCreateAllowRule: step.toolKind === 'shell' && canCreateAllowRule(policyInput),
      });
      if (!isApproved) {
        const payload = { toolCallId, isError: true };
        session.appendEvent({
          kind: 'tool_result',
          toolName: step.toolName,
          text: 'The user denied this action.',
          payload,
        });
        return false;
      }
    }
    await this.wait(step.durationMs);
    recordToolResult(session, step, {
      toolCallId,
      allowedBy: decision.requiresApproval ? 'user' : decision.allowedBy,
    });
    return true;
  }

  private getPolicyInput(step: ToolStep): PolicyInput {
    const { policy, allowRules } = this.session.state;
    const { repo, gateEnabled, spendUsd, spendCapUsd } = this.session.toSession();
    const hasAllowRule = allowRules.some((rule) => rule.repo === repo && rule.value === step.target);
    return { category: step.category, tier: policy.tier, gateEnabled, spendUsd, spendCapUsd, hasAllowRule };
  }

  private async streamText(text: string): Promise<void> {
    let offset = 0;
    for (const word of text.match(/\S+\s*/g) ?? []) {
      await this.wait(WORD_INTERVAL_MS);
      this.session.state.eventHub.sendToSubscribers('transcript:delta', {
        sessionId: this.id,
        offset,
        text: word,
      });
      offset += word.length;
    }
    recordImmediateStep(this.session, { type: 'text', text });
  }

  private wait(durationMs: number): Promise<void> {
    return this.session.state.clock.wait(durationMs, this.turnController.signal);
  }
}
