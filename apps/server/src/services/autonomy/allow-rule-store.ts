import { randomUUID } from 'node:crypto';

import { type AllowRule, ApiError } from '@pennant/shared';
import { and, desc, eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { allowRules } from '../../db/schema/autonomy';
import type { AllowRuleTarget } from '../../db/schema/requests';

export class AllowRuleStore {
  constructor(private readonly database: Database) {}

  listRules(): AllowRule[] {
    return this.database.select().from(allowRules).orderBy(desc(allowRules.createdAt)).all();
  }

  hasRule({ repo, kind, value }: AllowRuleTarget): boolean {
    const isMatch = and(eq(allowRules.repo, repo), eq(allowRules.kind, kind), eq(allowRules.value, value));
    return this.database.select({ id: allowRules.id }).from(allowRules).where(isMatch).get() !== undefined;
  }

  createRule(target: AllowRuleTarget): void {
    this.database
      .insert(allowRules)
      .values({ ...target, id: randomUUID(), createdAt: new Date().toISOString() })
      .onConflictDoNothing()
      .run();
  }

  deleteRule(ruleId: string): void {
    if (this.database.delete(allowRules).where(eq(allowRules.id, ruleId)).run().changes === 0) {
      throw new ApiError('not_found', `allow rule ${ruleId} does not exist`);
    }
  }
}
