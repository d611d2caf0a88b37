import type { ActionCategory, ApprovalReason, AutonomyTier } from '../schema/autonomy';

export const MANDATORY_APPROVAL_CATEGORIES: readonly ActionCategory[] = [
  'credential',
  'force_push',
  'irreversible',
];

export const ALLOWED_CATEGORIES_BY_TIER: Record<AutonomyTier, readonly ActionCategory[]> = {
  off: [],
  safe: ['read'],
  medium: ['read', 'edit', 'git', 'build'],
};

export interface SpendState {
  spendUsd: number;
  spendCapUsd: number | null;
  /** With an unpriced model `spendUsd` is a lower bound, so any cap counts as reached. */
  hasUnpricedModel?: boolean;
}

export interface PolicyInput extends SpendState {
  category: ActionCategory;
  tier: AutonomyTier;
  gateEnabled: boolean;
  /** True when the user saved an allow rule for exactly this action in this repository. */
  hasAllowRule?: boolean;
}

export type PolicyDecision =
  | { requiresApproval: true; approvalReason: ApprovalReason }
  | { requiresApproval: false; allowedBy: 'tier' | 'allow_rule' };

export function isSpendCapReached({ spendUsd, spendCapUsd, hasUnpricedModel = false }: SpendState): boolean {
  return spendCapUsd !== null && (hasUnpricedModel || spendUsd >= spendCapUsd);
}

/** The first matching rule decides. */
export function evaluatePolicy(input: PolicyInput): PolicyDecision {
  const { category, tier, gateEnabled, hasAllowRule } = input;
  if (MANDATORY_APPROVAL_CATEGORIES.includes(category)) {
    return { requiresApproval: true, approvalReason: 'mandatory_approval' };
  }
  if (gateEnabled) {
    return { requiresApproval: true, approvalReason: 'session_gate' };
  }
  if (isSpendCapReached(input)) {
    return { requiresApproval: true, approvalReason: 'spend_cap' };
  }
  if (ALLOWED_CATEGORIES_BY_TIER[tier].includes(category)) {
    return { requiresApproval: false, allowedBy: 'tier' };
  }
  if (tier === 'medium' && hasAllowRule) {
    return { requiresApproval: false, allowedBy: 'allow_rule' };
  }
  return { requiresApproval: true, approvalReason: 'tier' };
}

/** True when the action asks now and would run without approval once an allow rule is saved. */
export function canCreateAllowRule(input: PolicyInput): boolean {
  return (
    evaluatePolicy(input).requiresApproval &&
    !evaluatePolicy({ ...input, hasAllowRule: true }).requiresApproval
  );
}
