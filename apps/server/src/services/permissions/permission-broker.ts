import { randomUUID } from 'node:crypto';

import { ApiError, type ApprovalReason, type DecisionRequest, type PermissionRequest } from '@pennant/shared';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { permissionRequests, type PermissionRow } from '../../db/schema/requests';
import type { AgentAction } from '../agents/agent-action';
import type { AllowRuleStore } from '../autonomy/allow-rule-store';
import type { ChangePublisher } from '../sessions/change-publisher';
import type { SessionStore } from '../sessions/session-store';
import type { TranscriptStore } from '../transcripts/transcript-store';
import type { ActionEvaluation } from './action-evaluator';
import { getActionDetail } from './describe-action';
import { createRequestTimes, PendingResponses } from './pending-responses';
import { toInlinePermissionRequest, toPermissionRequest } from './to-permission-request';

export interface PermissionOutcome {
  status: Exclude<PermissionRequest['status'], 'pending'>;
  /** The user's reason for a denial. */
  message?: string;
}

interface ApprovalRequest extends Omit<ActionEvaluation, 'decision'> {
  action: AgentAction;
  approvalReason: ApprovalReason;
}

interface PermissionBrokerDependencies {
  database: Database;
  publisher: ChangePublisher;
  sessions: SessionStore;
  transcripts: TranscriptStore;
  allowRules: AllowRuleStore;
}

/** Stores permission requests and hands each decision to the caller that waits for it. */
export class PermissionBroker {
  private readonly responses = new PendingResponses<PermissionOutcome>((permissionId) =>
    this.resolveRequest(permissionId, { status: 'expired' }),
  );

  constructor(private readonly dependencies: PermissionBrokerDependencies) {}

  /** The request expires when `signal` aborts. */
  requestApproval(
    sessionId: string,
    request: ApprovalRequest,
    signal?: AbortSignal,
  ): { permissionId: string; outcome: Promise<PermissionOutcome> } {
    const { database, publisher, sessions } = this.dependencies;
    const { action, category, description, approvalReason, allowRuleTarget } = request;
    const session = sessions.getRow(sessionId);
    const row: PermissionRow = {
      id: randomUUID(),
      sessionId,
      toolCallId: action.toolCallId,
      actionKind: action.kind,
      action: description,
      category,
      detail: getActionDetail(action, session.worktree),
      diffs: action.kind === 'file_edit' ? action.diffs : [],
      approvalReason,
      allowRuleTarget,
      status: 'pending',
      unconfirmedDecision: null,
      decidedAt: null,
      ...createRequestTimes(session),
    };
    publisher.runTransaction(() => {
      database.insert(permissionRequests).values(row).run();
      this.publishRequest(row);
    });
    return { permissionId: row.id, outcome: this.responses.waitForResponse(row, signal) };
  }

  getPermission(permissionId: string): PermissionRequest {
    return toPermissionRequest(this.getRow(permissionId));
  }

  /** For a session in a terminal the request stays pending until `resolveRequest` confirms the decision. */
  decidePermission(permissionId: string, request: DecisionRequest): PermissionRequest {
    const { publisher, sessions, allowRules } = this.dependencies;
    const row = this.getRow(permissionId);
    if (row.status !== 'pending' || row.unconfirmedDecision !== null) {
      throw new ApiError(
        'already_decided',
        `permission ${permissionId} accepts no decision; status is ${row.status}`,
        {
          permission: toInlinePermissionRequest(row),
        },
      );
    }
    const isApproved = request.decision === 'approve';
    const allowRuleTarget = request.createAllowRule && isApproved ? row.allowRuleTarget : null;
    if (request.createAllowRule && !allowRuleTarget) {
      throw new ApiError(
        'allow_rule_not_permitted',
        `createAllowRule requires decision approve and canCreateAllowRule on permission ${permissionId}`,
      );
    }
    const outcome: PermissionOutcome = isApproved
      ? { status: 'approved' }
      : { status: 'denied', message: request.message?.trim() || undefined };

    publisher.runTransaction(() => {
      if (allowRuleTarget) {
        allowRules.createRule(allowRuleTarget);
      }
      if (sessions.getRow(row.sessionId).isInTerminal) {
        this.updateRequest(row, { unconfirmedDecision: request.decision }, outcome);
      } else {
        this.resolveRequest(permissionId, outcome);
      }
    });
    return toInlinePermissionRequest(this.getRow(permissionId));
  }

  /** Stores the final status of a pending request and reports it in the transcript. */
  resolveRequest(permissionId: string, outcome: PermissionOutcome): void {
    const { publisher, transcripts } = this.dependencies;
    const row = this.getRow(permissionId);
    if (row.status !== 'pending') {
      return;
    }
    const { status, message } = outcome;
    publisher.runTransaction(() => {
      this.updateRequest(
        row,
        { status, unconfirmedDecision: null, decidedAt: new Date().toISOString() },
        outcome,
      );
      transcripts.appendSystemEvent(row.sessionId, {
        code: `permission_${status}`,
        detail: row.action,
        message,
        requestId: row.id,
        toolCallId: row.toolCallId ?? undefined,
      });
    });
  }

  expireRequests(sessionId: string): void {
    const pendingRows = this.dependencies.database
      .select({ id: permissionRequests.id })
      .from(permissionRequests)
      .where(and(eq(permissionRequests.sessionId, sessionId), eq(permissionRequests.status, 'pending')))
      .all();
    pendingRows.forEach(({ id }) => this.resolveRequest(id, { status: 'expired' }));
  }

  private getRow(permissionId: string): PermissionRow {
    const { database } = this.dependencies;
    const row = database
      .select()
      .from(permissionRequests)
      .where(eq(permissionRequests.id, permissionId))
      .get();
    if (!row) {
      throw new ApiError('not_found', `permission ${permissionId} does not exist`);
    }
    return row;
  }

  private updateRequest(
    row: PermissionRow,
    changes: Partial<PermissionRow>,
    outcome: PermissionOutcome,
  ): void {
    const { database, publisher } = this.dependencies;
    database.update(permissionRequests).set(changes).where(eq(permissionRequests.id, row.id)).run();
    this.publishRequest({ ...row, ...changes });
    // An action must not start on a decision that could still be rolled back.
    publisher.runAfterCommit(() => this.responses.resolveRequest(row.id, outcome));
  }

  private publishRequest(row: PermissionRow): void {
    const { publisher, sessions } = this.dependencies;
    publisher.publishPermission(toInlinePermissionRequest(row));
    sessions.markSessionUpdated(row.sessionId);
  }
}
