import { REQUEST_EXPIRY_MS } from '@pennant/shared';

import type { SessionRow } from '../../db/schema/sessions';

interface PendingRequest {
  id: string;
  expiresAt: string | null;
}

/** Returns the timestamps of a permission request or question that `session` makes now. */
export function createRequestTimes(session: Pick<SessionRow, 'expireUnansweredRequests'>) {
  const nowMs = Date.now();
  return {
    createdAt: new Date(nowMs).toISOString(),
    expiresAt: session.expireUnansweredRequests ? new Date(nowMs + REQUEST_EXPIRY_MS).toISOString() : null,
  };
}

/** Connects stored requests to the callers that wait for the user's response. */
export class PendingResponses<Response> {
  private readonly resolvers = new Map<string, (response: Response) => void>();

  /** `expireRequest` must store the expiry and then call `resolveRequest`. */
  constructor(private readonly expireRequest: (requestId: string) => void) {}

  /** Expires the request at `expiresAt`, or when `signal` aborts. */
  waitForResponse({ id, expiresAt }: PendingRequest, signal?: AbortSignal): Promise<Response> {
    return new Promise((resolve, reject) => {
      const handleExpiry = () => {
        try {
          this.expireRequest(id);
        } catch (error) {
          removeListeners();
          reject(error);
        }
      };
      const timer = expiresAt ? setTimeout(handleExpiry, Date.parse(expiresAt) - Date.now()) : undefined;
      const removeListeners = () => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', handleExpiry);
        this.resolvers.delete(id);
      };
      this.resolvers.set(id, (response) => {
        removeListeners();
        resolve(response);
      });
      signal?.addEventListener('abort', handleExpiry);
      if (signal?.aborted) {
        handleExpiry();
      }
    });
  }

  resolveRequest(requestId: string, response: Response): void {
    this.resolvers.get(requestId)?.(response);
  }
}
