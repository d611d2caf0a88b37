import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { type Endpoint, type EndpointName, ENDPOINTS, errorBodySchema } from '@pennant/shared';
import { expect, test } from 'vitest';

import { createLogger } from '../../src/logger';
import { createRoutes } from '../../src/routes/create-routes';
import { startFakeAgentServer } from '../sessions/fake-agent-server';
import type { RawRequest } from '../support/api-client';
import { createTemporaryDirectory } from '../support/temporary-directory';
import {
  createSpecialStrings,
  createValidInput,
  createVariants,
  getOversizedValues,
  getWrongTypes,
} from './request-variants';

const ENDPOINT_NAMES = Object.keys(ENDPOINTS) as EndpointName[];
const PUBLIC_ENDPOINT_NAMES = ['getIdentity', 'pairDevice'];
const PROTECTED_NAMES = ENDPOINT_NAMES.filter((name) => !PUBLIC_ENDPOINT_NAMES.includes(name));
const NAMES_WITH_BODY = ENDPOINT_NAMES.filter((name) => 'body' in ENDPOINTS[name]);
/** The id in the path of `wakeMachine` belongs to another server, so any value is valid. */
const NAMES_WITH_RECORD_ID = ENDPOINT_NAMES.filter(
  (name) => ENDPOINTS[name].path.includes(':') && name !== 'wakeMachine',
);
const NAMES_WITH_INPUT = ENDPOINT_NAMES.filter(
  (name) => 'body' in ENDPOINTS[name] || 'query' in ENDPOINTS[name],
);

/** Starts a server with one session that awaits a decision, so that valid requests reach real records. */
async function startWalkServer() {
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const server = await startFakeAgentServer({ logger });
  const session = await server.startSession();
  void session.run.authorizeCommand('curl localhost');
  const permission = await server.waitForPermission(session.id);
  const idsByResource: Record<string, string> = { sessions: session.id, permissions: permission.id };
  const valuesByField = {
    ...server.launchDefaults,
    worktree: null,
    runAt: undefined,
    baseBranch: 'main',
    attachmentIds: [],
    timeZone: 'UTC',
    command: 'true',
  };

  function createValidRequest(name: EndpointName): RawRequest {
    const { path, query, body }: Endpoint = ENDPOINTS[name];
    const id = idsByResource[path.split('/')[1]] ?? '1';
    return {
      params: Object.fromEntries(
        [...path.matchAll(/:(\w+)/g)].map(([, key]) => [key, key === 'id' ? id : '1']),
      ),
      query: query && (createValidInput(query, valuesByField) as RawRequest['query']),
      body: body && createValidInput(body, valuesByField),
    };
  }

  const getChangeCount = () =>
    server.services.database.$client.prepare('SELECT total_changes()').pluck().get();

  async function expectRejection(name: EndpointName, request: RawRequest, statuses: number[], label = '') {
    const changeCount = getChangeCount();
    const { status, body } = await server.send(name, { ...createValidRequest(name), ...request });
    const message = `${name} ${label}`;
    expect.soft(statuses, message).toContain(status);
    expect.soft(errorBodySchema.safeParse(body).success, message).toBe(true);
    expect.soft(getChangeCount(), message).toBe(changeCount);
  }

  return { ...server, logLines, createValidRequest, expectRejection };
}

test('every entry of ENDPOINTS has one route', async () => {
  const { services } = await startFakeAgentServer();

  expect(
    createRoutes(services)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(ENDPOINT_NAMES.toSorted());
});

test('every protected route rejects a request without a token', async () => {
  const server = await startWalkServer();

  for (const name of PROTECTED_NAMES) {
    await server.expectRejection(name, { token: null }, [401]);
  }
});

test('every protected route rejects a revoked token', async () => {
  const server = await startWalkServer();
  const token = server.services.devices.createToken('Lost phone', 'lost-phone');
  await server.request('revokeDevice', { params: { id: 'lost-phone' } });

  for (const name of PROTECTED_NAMES) {
    await server.expectRejection(name, { token }, [401]);
  }
});

test('every route rejects a field of the wrong type', async () => {
  const server = await startWalkServer();

  for (const name of NAMES_WITH_BODY) {
    for (const { label, input } of createVariants(server.createValidRequest(name).body, getWrongTypes)) {
      await server.expectRejection(name, { body: input }, [400], label);
    }
  }
});

test.for(['{"text":', '[]', '7', '\0', '['.repeat(100_000) + ']'.repeat(100_000)])(
  'every route rejects malformed body %#',
  async (rawBody) => {
    const server = await startWalkServer();

    for (const name of NAMES_WITH_BODY) {
      await server.expectRejection(name, { rawBody }, [400]);
    }
  },
);

test.for(['%E0%A4%A', '%ED%A0%80', '%00', '..%2F..%2Fpennant.db', '--help'])(
  'every route rejects the path parameter %s',
  async (segment) => {
    const server = await startWalkServer();

    for (const name of NAMES_WITH_RECORD_ID) {
      const rawPath = ENDPOINTS[name].path.replace(/:\w+/g, segment);
      await server.expectRejection(name, { rawPath }, [400, 404, 409]);
    }
  },
);

test('every route rejects an oversized field', async () => {
  const server = await startWalkServer();

  for (const name of ENDPOINT_NAMES) {
    for (const { label, input } of createVariants(server.createValidRequest(name), getOversizedValues)) {
      await server.expectRejection(name, input, [400, 413], label);
    }
  }
});

test('every route rejects an oversized body', async () => {
  const server = await startWalkServer();
  const rawBody = JSON.stringify({ padding: 'x'.repeat(15 * 1024 * 1024) });

  for (const name of NAMES_WITH_BODY) {
    await server.expectRejection(name, { rawBody }, [413]);
  }
});

test.for(NAMES_WITH_INPUT)('%s treats special strings as text', async (name) => {
  const server = await startWalkServer();
  const escapePath = join(createTemporaryDirectory(), 'escaped');
  const { params, ...fields } = server.createValidRequest(name);
  const getReplacements = (value: unknown) =>
    typeof value === 'string' ? createSpecialStrings(escapePath) : [];

  for (const { label, input } of createVariants(fields, getReplacements)) {
    const { status, body } = await server.send(name, { params, ...input });

    expect.soft(status, label).toBeLessThan(500);
    expect.soft(status < 400 || errorBodySchema.safeParse(body).success, label).toBe(true);
  }
  await server.close();
  expect(existsSync(escapePath)).toBe(false);
  expect(server.logLines.filter((line) => line.includes('"level":"error"'))).toEqual([]);
});

test('no route logs a token or a pairing code', async () => {
  const server = await startWalkServer();
  const pairingCode = server.services.devices.createPairingCode();
  const invalidToken = 'pnt_mistyped';
  // Every write then fails unexpectedly, which is when the server logs the most.
  server.services.database.$client.pragma('query_only = ON');

  await server.send('pairDevice', { body: { pairingCode, deviceId: 'phone', deviceName: 'Phone' } });
  for (const name of ENDPOINT_NAMES) {
    await server.send(name, server.createValidRequest(name));
    await server.send(name, { ...server.createValidRequest(name), token: invalidToken });
  }

  const log = server.logLines.join('');
  expect(log).toContain('Request failed');
  expect([server.token, invalidToken, pairingCode].filter((secret) => log.includes(secret))).toEqual([]);
});
