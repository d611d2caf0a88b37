import { type AutonomyPolicy, DEFAULT_AUTONOMY_POLICY } from '@pennant/shared';

import type { Database } from '../../db/database';
import { autonomyPolicies } from '../../db/schema/autonomy';

const POLICY_ROW_ID = 1;

export class AutonomyStore {
  private policy: AutonomyPolicy;

  constructor(
    private readonly database: Database,
    private readonly handleSpendCapChange: () => void,
  ) {
    const { tier, spendCapUsd, pushAllowlist } = autonomyPolicies;
    const storedPolicy = database.select({ tier, spendCapUsd, pushAllowlist }).from(autonomyPolicies).get();
    this.policy = storedPolicy ?? DEFAULT_AUTONOMY_POLICY;
  }

  getPolicy(): AutonomyPolicy {
    return this.policy;
  }

  savePolicy(policy: AutonomyPolicy): AutonomyPolicy {
    this.database
      .insert(autonomyPolicies)
      .values({ id: POLICY_ROW_ID, ...policy })
      .onConflictDoUpdate({ target: autonomyPolicies.id, set: policy })
      .run();
    const previousSpendCapUsd = this.policy.spendCapUsd;
    this.policy = policy;
    if (policy.spendCapUsd !== previousSpendCapUsd) {
      this.handleSpendCapChange();
    }
    return policy;
  }
}
