import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { pushPayloadSchema } from '@pennant/shared';
import * as z from 'zod';

/** The fields of gorush's `POST /api/push` that apply to iOS. Strict, because gorush ignores a misspelled one. */
const notificationSchema = z.strictObject({
  platform: z.literal(1),
  tokens: z.array(z.string()).min(1),
  topic: z.string(),
  title: z.string().optional(),
  message: z.string().optional(),
  sound: z.string().optional(),
  priority: z.enum(['normal', 'high']).optional(),
  push_type: z.enum(['alert', 'background']).optional(),
  content_available: z.boolean().optional(),
  category: z.string().optional(),
  collapse_id: z.string().max(64).optional(),
  'thread-id': z.string().optional(),
  interruption_level: z.enum(['passive', 'active', 'time-sensitive', 'critical']).optional(),
  expiration: z.int().optional(),
  data: z.object({ payload: pushPayloadSchema }),
});
const requestSchema = z.object({ notifications: z.array(notificationSchema).min(1) });

interface RelayResponse {
  status: number;
  body?: unknown;
}

export type MockRelay = Awaited<ReturnType<typeof startMockRelay>>;

/** A gorush relay on loopback that records notifications instead of sending them. */
export async function startMockRelay() {
  const notifications: z.infer<typeof notificationSchema>[] = [];
  const requestHeaders: IncomingHttpHeaders[] = [];
  /** Each replaces the response to one push, whose notifications are then not recorded. */
  const queuedResponses: RelayResponse[] = [];

  async function createResponse(request: IncomingMessage): Promise<RelayResponse> {
    if (request.method === 'GET' && request.url === '/healthz') {
      return { status: 200 };
    }
    if (request.method !== 'POST' || request.url !== '/api/push') {
      return { status: 404 };
    }
    const { data, error } = requestSchema.safeParse(await json(request).catch(() => null));
    requestHeaders.push(request.headers);
    if (error) {
      return { status: 400, body: { code: 400, message: error.message } };
    }
    const queuedResponse = queuedResponses.shift();
    if (queuedResponse) {
      return queuedResponse;
    }
    notifications.push(...data.notifications);
    return { status: 200, body: { success: 'ok', counts: data.notifications.length, logs: [] } };
  }

  const server = createServer(async (request, response) => {
    const { status, body } = await createResponse(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    notifications,
    requestHeaders,
    queuedResponses,
    listPayloads: () => notifications.map(({ data }) => data.payload),
    close(): void {
      server.close();
      server.closeAllConnections();
    },
  };
}
