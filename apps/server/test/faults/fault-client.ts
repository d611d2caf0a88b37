import { randomUUID } from 'node:crypto';
import { request as createRequest } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';

import {
  buildEndpointPath,
  type EndpointName,
  ENDPOINTS,
  type EventPageQuery,
  type PermissionRequest,
  type Session,
  type TranscriptEvent,
} from '@pennant/shared';
import { expect } from 'vitest';

import { getLastSeq, syncEvents } from '../../../mobile/src/services/transcript-sync';
import { createApiClient, type RawRequest, type TestSocket } from '../support/api-client';
import type { FaultHost } from './fault-host';
import type { NetworkFault, PlannedDecision } from './fault-plan';

const RETRY_DELAY_MS = 25;
const RECONNECT_DELAY_MS = 150;

/** A phone. It follows every session with the app's sync rules, decides every request and retries writes. */
export class FaultClient {
  readonly eventsBySessionId = new Map<string, TranscriptEvent[]>();
  readonly sentDecisions: { permissionId: string; decision: string; isAcknowledged: boolean }[] = [];
  private readonly seenPermissionIds = new Set<string>();
  private readonly tasks: Promise<unknown>[] = [];
  private socket: TestSocket | undefined;
  private lastSync = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly host: FaultHost,
    private readonly token: string,
    private readonly plannedDecisions: PlannedDecision[],
  ) {
    this.startTask(this.connectSocket());
  }

  /** Retries with one Idempotency-Key until a response arrives. */
  async send(name: EndpointName, input: RawRequest = {}, networkFault: NetworkFault = 'none') {
    const request = { ...input, headers: { 'idempotency-key': randomUUID() } };
    if (networkFault === 'drop_request') {
      await this.sendPartialRequest(name, request);
    } else if (networkFault === 'drop_response') {
      await this.sendOnce(name, request);
    }
    for (;;) {
      const response = await this.sendOnce(name, request);
      if (response) {
        return response;
      }
      expect(this.isClosed, `${name} got no response before the client closed`).toBe(false);
      await delay(RETRY_DELAY_MS);
    }
  }

  dropSocket() {
    this.socket?.io.engine.close();
  }

  /** Rejects when a background task failed. */
  async close() {
    this.isClosed = true;
    this.socket?.close();
    await Promise.all(this.tasks);
  }

  private startTask(task: Promise<unknown>) {
    this.tasks.push(task);
    // `close` reports the failure.
    task.catch(() => {});
  }

  private async sendOnce(name: EndpointName, request: RawRequest) {
    const client = createApiClient(await this.host.getUrl(), this.token);
    return client.send(name, request).catch(() => null);
  }

  /** Closes the connection one byte before the end of the body. */
  private async sendPartialRequest(name: EndpointName, { params, body, headers }: RawRequest) {
    const { method, path } = ENDPOINTS[name];
    const json = JSON.stringify(body);
    const request = createRequest(`${await this.host.getUrl()}${buildEndpointPath(path, params)}`, {
      method,
      headers: { ...headers, authorization: `Bearer ${this.token}`, 'content-length': json.length },
    });
    await new Promise((resolve) => request.on('error', resolve).write(json.slice(0, -1), resolve));
    request.destroy();
  }

  private async connectSocket() {
    const client = createApiClient(await this.host.getUrl(), this.token);
    const socket = await client.connectSocket().catch(() => undefined);
    if (!socket) {
      return this.scheduleReconnect();
    }
    this.socket = socket;
    const subscribedIds = new Set<string>();
    const handleSession = ({ id, pendingPermissions }: Session) => {
      if (!subscribedIds.has(id)) {
        subscribedIds.add(id);
        socket.emit('session:subscribe', { sessionId: id }, () => this.scheduleSync(id));
      }
      pendingPermissions.forEach((permission) => this.startTask(this.decidePermission(permission)));
    };
    socket.on('disconnect', () => this.scheduleReconnect());
    socket.on('session', handleSession);
    socket.on('transcript', (event) => this.applyEvent(event));
    (await this.send('listSessions')).body.forEach(handleSession);
  }

  private scheduleReconnect() {
    this.startTask(delay(RECONNECT_DELAY_MS).then(() => this.isClosed || this.connectSocket()));
  }

  private getEvents(sessionId: string) {
    return this.eventsBySessionId.get(sessionId) ?? [];
  }

  private applyEvent(event: TranscriptEvent) {
    const events = this.getEvents(event.sessionId);
    if (event.seq === getLastSeq(events) + 1) {
      this.eventsBySessionId.set(event.sessionId, events.concat(event));
    } else if (event.seq > getLastSeq(events)) {
      this.scheduleSync(event.sessionId);
    }
  }

  /** Syncs run one at a time, as the app's query does. */
  private scheduleSync(id: string) {
    const fetchPage = async (query: EventPageQuery) =>
      (await this.send('listEvents', { params: { id }, query })).body;
    this.lastSync = this.lastSync.then(async () => {
      this.eventsBySessionId.set(id, await syncEvents(fetchPage, () => this.getEvents(id)));
    });
    this.startTask(this.lastSync);
  }

  private async decidePermission({ id }: PermissionRequest) {
    if (this.seenPermissionIds.has(id)) {
      return;
    }
    const planIndex = this.seenPermissionIds.size % this.plannedDecisions.length;
    const { decision, delayMs, networkFault } = this.plannedDecisions[planIndex];
    this.seenPermissionIds.add(id);
    await delay(delayMs);
    const { status } = await this.send(
      'decidePermission',
      { params: { id }, body: { decision } },
      networkFault,
    );
    expect([200, 409]).toContain(status);
    this.sentDecisions.push({ permissionId: id, decision, isAcknowledged: status === 200 });
  }
}
