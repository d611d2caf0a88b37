import { ApiError, type DecisionRequest, type PermissionRequest, type Question } from '@pennant/shared';

import { createId, getById } from '../demo-state';
import type { DemoSession } from './demo-session';
import type { QuestionStep, ToolStep } from './script';

const ACTION_KIND_BY_TOOL_KIND: Partial<Record<ToolStep['toolKind'], PermissionRequest['actionKind']>> = {
  shell: 'shell',
  read: 'file_read',
  edit: 'file_edit',
  plan: 'plan',
};

type PermissionDetails = Pick<PermissionRequest, 'toolCallId' | 'approvalReason' | 'canCreateAllowRule'>;

/** The permission requests and questions that a demo session waits on. */
export class DemoRequests {
  private readonly resolvers = new Map<string, (isApproved: boolean) => void>();

  constructor(private readonly session: DemoSession) {}

  addPermission(step: ToolStep, details: PermissionDetails): PermissionRequest {
    const permission: PermissionRequest = {
      ...this.createRequestFields('permission'),
      ...details,
      actionKind: ACTION_KIND_BY_TOOL_KIND[step.toolKind] ?? 'tool',
      action: step.action,
      category: step.category,
      detail: step.target,
      diffs: step.diff ? [step.diff] : [],
      isTruncated: false,
      unconfirmedDecision: null,
      decidedAt: null,
    };
    this.session.permissions.push(permission);
    this.session.state.eventHub.broadcast('permission', permission);
    return permission;
  }

  /** Resolves with whether the user approved. Never resolves when the request expires. */
  requestPermission(step: ToolStep, details: PermissionDetails): Promise<boolean> {
    const permission = this.addPermission(step, details);
    this.session.update({ status: 'waiting_permission' });
    return new Promise((resolve) => this.resolvers.set(permission.id, resolve));
  }

  askQuestion({ text, options, optionDescriptions, multiSelect = false }: QuestionStep): Promise<unknown> {
    const question: Question = {
      ...this.createRequestFields('question'),
      text,
      options,
      optionDescriptions: optionDescriptions ?? options.map(() => ''),
      multiSelect,
      answer: null,
    };
    this.session.questions.push(question);
    this.session.state.eventHub.broadcast('question', question);
    this.session.update({ status: 'waiting_answer' });
    return new Promise((resolve) => this.resolvers.set(question.id, resolve));
  }

  decidePermission(id: string, { decision, message, createAllowRule }: DecisionRequest): PermissionRequest {
    const { session } = this;
    const permission = getById(session.permissions, id);
    if (permission.status !== 'pending') {
      throw new ApiError('already_decided', `permission ${id} is already ${permission.status}`, {
        permission,
      });
    }
    if (createAllowRule && decision === 'approve') {
      if (!permission.canCreateAllowRule) {
        throw new ApiError('allow_rule_not_permitted', `permission ${id} does not permit an allow rule`);
      }
      const rule = { repo: session.fields.repo, kind: 'command', value: permission.detail } as const;
      session.state.allowRules.push({ ...rule, id: createId('rule'), createdAt: session.getTimestamp() });
    }
    this.closePermission(permission, decision === 'approve' ? 'approved' : 'denied', message);
    this.resumeScript(id, decision === 'approve');
    return permission;
  }

  answerQuestion(id: string, answer: string): Question {
    const question = getById(this.session.questions, id);
    if (question.status !== 'pending') {
      throw new ApiError('already_answered', `question ${id} is already ${question.status}`, { question });
    }
    this.closeQuestion(question, answer);
    this.resumeScript(id, true);
    return question;
  }

  expirePendingRequests(): void {
    const { pendingPermissions, pendingQuestions } = this.session.toSession();
    pendingPermissions.forEach((permission) => this.closePermission(permission, 'expired'));
    pendingQuestions.forEach((question) => this.closeQuestion(question, null));
    this.resolvers.clear();
  }

  private createRequestFields(idPrefix: string) {
    const createdAt = this.session.getTimestamp();
    return {
      id: createId(idPrefix),
      sessionId: this.session.id,
      status: 'pending',
      createdAt,
      expiresAt: null,
    } as const;
  }

  private closePermission(
    permission: PermissionRequest,
    status: 'approved' | 'denied' | 'expired',
    message?: string,
  ) {
    Object.assign(permission, { status, decidedAt: this.session.getTimestamp() });
    this.session.state.eventHub.broadcast('permission', permission);
    this.session.appendSystemEvent(`${permission.action}: ${status}`, {
      code: `permission_${status}`,
      detail: permission.action,
      message,
      requestId: permission.id,
      toolCallId: permission.toolCallId ?? undefined,
    });
  }

  private closeQuestion(question: Question, answer: string | null): void {
    const status = answer === null ? 'expired' : 'answered';
    Object.assign(question, { status, answer });
    this.session.state.eventHub.broadcast('question', question);
    this.session.appendSystemEvent(`${question.text} ${answer ?? status}`, {
      code: `question_${status}`,
      detail: question.text,
      message: answer ?? undefined,
      requestId: question.id,
    });
  }

  private resumeScript(requestId: string, isApproved: boolean): void {
    this.session.update({ status: 'running' });
    this.resolvers.get(requestId)?.(isApproved);
    this.resolvers.delete(requestId);
  }
}
