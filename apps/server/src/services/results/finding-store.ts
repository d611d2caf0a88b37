import { randomUUID } from 'node:crypto';

import type { Finding } from '@pennant/shared';
import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { findings } from '../../db/schema/results';

export class FindingStore {
  constructor(private readonly database: Database) {}

  addFinding(finding: Omit<Finding, 'id'>): void {
    this.database
      .insert(findings)
      .values({ ...finding, id: randomUUID() })
      .run();
  }

  listFindings(sessionId: string): Finding[] {
    return this.database
      .select()
      .from(findings)
      .where(eq(findings.sessionId, sessionId))
      .orderBy(sql`rowid`)
      .all();
  }
}
