import type { AgentAction } from '../../agents/agent-action';
import type { ActionEvaluator } from '../../permissions/action-evaluator';
import { createDenialMessage } from '../../permissions/create-denial-message';
import type { PermissionBroker } from '../../permissions/permission-broker';
import type { SessionStore } from '../session-store';
import type { AllowedBy } from './session-recorder';

export type AuthorizationResult =
  { isAllowed: true; allowedBy?: AllowedBy } | { isAllowed: false; message: string };

export interface AuthorizationDependencies {
  sessions: SessionStore;
  evaluator: ActionEvaluator;
  permissions: PermissionBroker;
}

const EXPIRED_RESULT: AuthorizationResult = {
  isAllowed: false,
  message:
    'The request expired without a decision, so this action did not run. Do not retry it. Continue without it.',
};

/** The one path of every action: classify, apply the policy, then allow it or wait for the user. */
export async function authorizeAction(
  { sessions, evaluator, permissions }: AuthorizationDependencies,
  sessionId: string,
  action: AgentAction,
  signal: AbortSignal,
): Promise<AuthorizationResult> {
  // A finding changes nothing outside the session, so it is not an action.
  if (action.kind === 'tool' && action.isServerTool && action.toolName === 'record_finding') {
    return { isAllowed: true };
  }
  const { decision, ...evaluation } = await evaluator.evaluateAction(sessionId, action);
  if (signal.aborted) {
    return EXPIRED_RESULT;
  }
  if (!decision.requiresApproval) {
    return { isAllowed: true, allowedBy: decision.allowedBy };
  }

  const request = { ...evaluation, action, approvalReason: decision.approvalReason };
  const { status, message } = await permissions.requestApproval(sessionId, request, signal).outcome;
  if (status === 'expired') {
    return EXPIRED_RESULT;
  }
  if (status === 'denied') {
    return { isAllowed: false, message: createDenialMessage(message) };
  }
  if (action.kind === 'plan') {
    sessions.updateSession(sessionId, { planMode: false });
  }
  return { isAllowed: true, allowedBy: 'user' };
}
