import {
  canCreateAllowRule,
  type CommandCheck,
  evaluatePolicy,
  type PolicyDecision,
  type PolicyInput,
} from '@pennant/shared';
import type { Logger } from 'pino';

import type { AllowRuleTarget } from '../../db/schema/requests';
import type { AgentAction } from '../agents/agent-action';
import type { AllowRuleStore } from '../autonomy/allow-rule-store';
import type { AutonomyStore } from '../autonomy/autonomy-store';
import type { SessionViews } from '../sessions/session-views';
import type { Classification, ClassificationContext } from './classification';

export interface ActionEvaluation extends Classification {
  decision: PolicyDecision;
  /** The rule that would let the action run without approval next time, if any. */
  allowRuleTarget: AllowRuleTarget | null;
}

interface ActionEvaluatorDependencies {
  classifyAction: (action: AgentAction, context: ClassificationContext) => Promise<Classification>;
  directories: Omit<ClassificationContext, 'worktree'>;
  autonomy: AutonomyStore;
  allowRules: AllowRuleStore;
  views: SessionViews;
  logger: Logger;
}

type SessionPolicyState = Omit<PolicyInput, 'category' | 'tier' | 'hasAllowRule'>;

/** No allow rule applies to it, because the action might belong to a mandatory category. */
export const FAILED_EVALUATION: ActionEvaluation = {
  category: 'other',
  description: 'Run an action that could not be checked',
  decision: { requiresApproval: true, approvalReason: 'tier' },
  allowRuleTarget: null,
};

function getAllowRuleTarget(action: AgentAction, repo: string): AllowRuleTarget | null {
  if (action.kind === 'shell') {
    return { repo, kind: 'command', value: action.command.trim() };
  }
  return action.kind === 'tool' ? { repo, kind: 'tool', value: action.toolName } : null;
}

/** Classifies an action and applies the policy to it. It stores nothing. */
export class ActionEvaluator {
  constructor(private readonly dependencies: ActionEvaluatorDependencies) {}

  /** Never rejects: any error results in asking. */
  async evaluateAction(sessionId: string, action: AgentAction): Promise<ActionEvaluation> {
    const { classifyAction, directories, views, logger } = this.dependencies;
    try {
      const { repo, worktree } = views.getSession(sessionId);
      const classification = await classifyAction(action, { ...directories, worktree });
      // Read again, because the gate, the cap or the spend may have changed during classification.
      const { gateEnabled, spendUsd, spendCapUsd, unpricedModel } = views.getSession(sessionId);
      const state = { gateEnabled, spendUsd, spendCapUsd, hasUnpricedModel: unpricedModel !== null };
      return this.applyPolicy(classification, getAllowRuleTarget(action, repo), state);
    } catch (error) {
      logger.error({ err: error, sessionId, toolName: action.toolName }, 'Failed to evaluate an action');
      return FAILED_EVALUATION;
    }
  }

  /** Evaluates `command` as the first action of a new session in `repo`, without running it. */
  async checkCommand(command: string, repo: string): Promise<CommandCheck> {
    const { classifyAction, directories } = this.dependencies;
    const action: AgentAction = {
      kind: 'shell',
      toolCallId: '',
      toolName: '',
      command,
      workingDirectory: repo,
    };
    const classification = await classifyAction(action, { ...directories, worktree: repo });
    const state = { gateEnabled: false, spendUsd: 0, spendCapUsd: null };
    const { decision } = this.applyPolicy(classification, getAllowRuleTarget(action, repo), state);
    return {
      ...classification,
      requiresApproval: decision.requiresApproval,
      approvalReason: decision.requiresApproval ? decision.approvalReason : null,
    };
  }

  private applyPolicy(
    classification: Classification,
    target: AllowRuleTarget | null,
    state: SessionPolicyState,
  ): ActionEvaluation {
    const { autonomy, allowRules } = this.dependencies;
    const input: PolicyInput = {
      ...state,
      category: classification.category,
      tier: autonomy.getPolicy().tier,
      hasAllowRule: target !== null && allowRules.hasRule(target),
    };
    return {
      ...classification,
      decision: evaluatePolicy(input),
      allowRuleTarget: canCreateAllowRule(input) ? target : null,
    };
  }
}
