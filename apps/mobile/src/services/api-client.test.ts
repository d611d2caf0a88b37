import { inspect } from 'node:util';

import { ApiError, ERROR_STATUS_BY_CODE } from '@pennant/shared';

import { FakeBackend } from '../../test/support/fake-backend';
import { createPermission, createSession } from '../../test/support/fixtures';
import errors from '../locales/en/errors.json';
import { classifyNetworkFailure } from '../platform/native/classify-network-failure';
import { createApiClient } from './api-client';
import { getErrorCodeMessage } from './error-message';

const { callEndpoint } = createApiClient({ getTimeoutMs: () => 15_000, classifyNetworkFailure });

function createTarget() {
  const backend = new FakeBackend();
  const server = backend.addServer({ sessions: [createSession()] });
  const target = {
    baseUrl: server.baseUrl,
    token: server.token,
    httpAdapter: backend.httpAdapter,
    etagCache: new Map(),
  };
  return { server, target };
}

function createStaticTarget(response) {
  const httpAdapter = async (config) => ({ status: 200, headers: {}, ...response, config });
  return { baseUrl: 'https://studio.example', httpAdapter };
}

afterEach(() => jest.useRealTimers());

test('returns the same parsed value for an unchanged response', async () => {
  const { target } = createTarget();
  const firstResponse = await callEndpoint(target, 'listSessions', {});

  expect(await callEndpoint(target, 'listSessions', {})).toBe(firstResponse);
});

test('fails with timeout when the server accepts and never answers', async () => {
  jest.useFakeTimers();
  const { server, target } = createTarget();
  server.availability = 'unresponsive';

  const outcome = callEndpoint(target, 'getHealth', {}).catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject({ kind: 'timeout' });
});

test.each([
  ['refused', 'refused'],
  ['tls_failure', 'tls'],
])('reports a %s connection as kind %s', async (availability, kind) => {
  const { server, target } = createTarget();
  server.availability = availability;

  await expect(callEndpoint(target, 'getHealth', {})).rejects.toMatchObject({ kind });
});

test('reports a rejected token as unauthorized', async () => {
  const { target } = createTarget();

  await expect(callEndpoint({ ...target, token: 'revoked' }, 'getHealth', {})).rejects.toMatchObject({
    kind: 'unauthorized',
  });
});

test.each([
  ['another service', { data: '{"status":"ok"}' }, 'not_this_server'],
  ['a web page', { status: 404, data: '<html></html>' }, 'not_this_server'],
  ['a tunnel with no server behind it', { status: 502, data: 'Bad Gateway' }, 'refused'],
  [
    'a sign-in page',
    { data: '<html></html>', request: { responseURL: 'https://sso.example/login?next=/health' } },
    'proxy_redirect',
  ],
])('classifies the answer of %s', async (_description, response, kind) => {
  await expect(callEndpoint(createStaticTarget(response), 'getHealth', {})).rejects.toMatchObject({ kind });
});

test('does not take a sign-in page for the success of an endpoint with no response body', async () => {
  const target = createStaticTarget({
    data: '<html></html>',
    headers: { 'content-type': 'text/html' },
    request: { responseURL: 'https://sso.example/login' },
  });

  await expect(
    callEndpoint(target, 'runShellCommand', { params: { id: 'session-1' }, body: { command: 'ls' } }),
  ).rejects.toMatchObject({ kind: 'proxy_redirect' });
});

test('exposes the code and the details of an API error', async () => {
  const { server, target } = createTarget();
  const permission = createPermission({ status: 'denied' });
  server.handle('decidePermission', () => {
    throw new ApiError('already_decided', 'status is denied', { permission });
  });

  await expect(
    callEndpoint(target, 'decidePermission', {
      params: { id: permission.id },
      body: { decision: 'approve' },
    }),
  ).rejects.toMatchObject({ kind: 'api', code: 'already_decided', details: { permission } });
});

test('keeps the token out of a network error', async () => {
  const { server, target } = createTarget();
  server.availability = 'refused';

  const error = await callEndpoint(target, 'getHealth', {}).catch((thrown) => thrown);

  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(server.token);
});

test('has a sentence for every API error code', () => {
  expect(Object.keys(errors.codes)).toEqual(expect.arrayContaining(Object.keys(ERROR_STATUS_BY_CODE)));
});

test('shows the message of an error code from a newer server', () => {
  expect(getErrorCodeMessage('quota_exceeded', 'quota is 5')).toBe(
    'The server could not do that: quota is 5',
  );
});
