import { ApiError } from '@pennant/shared';
import { eq, lt } from 'drizzle-orm';

import type { Database } from '../db/database';
import { idempotentResponses } from '../db/schema/idempotency';
import { deriveUuid } from './derive-uuid';

const RETENTION_MS = 7 * 24 * 60 * 60_000;

interface Execution {
  requestId: string;
  responseJson: string | Promise<string>;
}

/** Runs a request once per `Idempotency-Key`. A failed request stores nothing, so it can be retried. */
export class IdempotencyStore {
  private readonly pendingExecutions = new Map<string, Execution>();

  constructor(private readonly database: Database) {}

  /**
   * `execute` receives an id that is equal for every repeat of the request. A service that stores its row
   * under that id also recognizes a repeat when the process died before the response was stored.
   */
  async executeOnce(
    scopedKey: string,
    serializedRequest: string,
    execute: (requestId: string) => Promise<string>,
  ): Promise<string> {
    const requestId = deriveUuid(`${scopedKey}\n${serializedRequest}`);
    const previous = this.pendingExecutions.get(scopedKey) ?? this.findStoredExecution(scopedKey);
    if (previous && previous.requestId !== requestId) {
      throw new ApiError(
        'idempotency_key_reused',
        'Idempotency-Key was already used for a different request',
      );
    }
    if (previous) {
      return previous.responseJson;
    }

    const pendingResponse = execute(requestId);
    this.pendingExecutions.set(scopedKey, { requestId, responseJson: pendingResponse });
    try {
      const responseJson = await pendingResponse;
      this.storeResponse(scopedKey, requestId, responseJson);
      return responseJson;
    } finally {
      this.pendingExecutions.delete(scopedKey);
    }
  }

  private findStoredExecution(scopedKey: string): Execution | undefined {
    return this.database
      .select()
      .from(idempotentResponses)
      .where(eq(idempotentResponses.scopedKey, scopedKey))
      .get();
  }

  private storeResponse(scopedKey: string, requestId: string, responseJson: string): void {
    const expiredBefore = new Date(Date.now() - RETENTION_MS).toISOString();
    this.database.delete(idempotentResponses).where(lt(idempotentResponses.createdAt, expiredBefore)).run();
    this.database
      .insert(idempotentResponses)
      .values({ scopedKey, requestId, responseJson, createdAt: new Date().toISOString() })
      .run();
  }
}
