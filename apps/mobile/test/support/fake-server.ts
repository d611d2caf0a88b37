import { createHash } from 'node:crypto';

import {
  API_VERSION,
  ApiError,
  ENDPOINTS,
  type EndpointName,
  type Machine,
  type Session,
} from '@pennant/shared';

import { FakeSocket } from './fake-socket';
import { createMachine } from './fixtures';

export interface FakeServerOptions {
  name?: string;
  baseUrl?: string;
  sessions?: Session[];
  machine?: Partial<Machine>;
  /** False leaves the server out of the app's saved servers. */
  isSaved?: boolean;
}

const ANONYMOUS_ENDPOINTS = ['getIdentity', 'pairDevice'];

function matchEndpoint(method, url) {
  const matches = Object.entries(ENDPOINTS).flatMap(([name, endpoint]) => {
    const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    if (!match || endpoint.method !== method) return [];
    const entries = Object.entries(match.groups ?? {}).map(([key, value]) => [
      key,
      decodeURIComponent(value),
    ]);
    return [{ name, params: Object.fromEntries(entries) }];
  });
  // A literal path, such as /sessions/search, wins over /sessions/:id.
  return matches.find(({ params }) => Object.keys(params).length === 0) ?? matches[0];
}

/** A scriptable server. An endpoint without a handler answers `not_found`. */
export class FakeServer {
  availability: 'online' | 'refused' | 'unresponsive' | 'tls_failure' = 'online';
  acceptsSockets = true;
  readonly id: string;
  readonly name: string;
  readonly baseUrl: string;
  readonly isSaved: boolean;
  /** Null accepts requests without one, as a demo server does. */
  token: string | null;
  machine: Machine;
  sessions: Session[];
  /** Every request that was sent to the address, also while the server was unavailable. */
  readonly requests = [];
  readonly sockets: FakeSocket[] = [];
  private readonly handlers = new Map();
  private readonly socketHandlers = new Map();

  constructor({ name = 'studio', baseUrl, sessions = [], machine, isSaved = true }: FakeServerOptions) {
    this.id = name;
    this.name = name;
    this.baseUrl = baseUrl ?? `http://${name}.local:7420`;
    this.isSaved = isSaved;
    this.token = `${name}-token`;
    this.machine = createMachine({ id: `${name}-machine`, hostname: name, ...machine });
    this.sessions = sessions.map((session) => ({ ...session, machineId: this.machineId }));

    const getIdentity = () => ({ service: 'pennant', machineId: this.machineId });
    this.handle('getIdentity', getIdentity);
    this.handle('getHealth', () => ({ ...getIdentity(), version: '0.1.0', apiVersion: API_VERSION }));
    this.handle('listMachines', () => [{ ...this.machine, lastSeenAt: new Date().toISOString() }]);
    this.handle('listSessions', () => this.sessions.filter((session) => session.archivedAt === null));
    this.handle('getSession', ({ params }) => {
      const session = this.sessions.find(({ id }) => id === params.id);
      if (!session) throw new ApiError('not_found', `session ${params.id} does not exist`);
      return session;
    });
  }

  get machineId() {
    return this.machine.id;
  }

  handle(name: EndpointName, handler: (request) => unknown) {
    this.handlers.set(name, handler);
  }

  handleSocketEvent(name, handler) {
    this.socketHandlers.set(name, handler);
  }

  getRequests(name: EndpointName) {
    return this.requests.filter((request) => request.name === name);
  }

  emit(name, ...args) {
    this.sockets.forEach((socket) => socket.deliverEvent(name, args));
  }

  disconnectSockets() {
    this.sockets.forEach((socket) => socket.disconnect());
  }

  createSocket() {
    const socket = new FakeSocket(this);
    this.sockets.push(socket);
    return socket;
  }

  receiveSocketEvent(name, args) {
    this.socketHandlers.get(name)?.(...args);
  }

  recordRequest(config) {
    const request = {
      ...matchEndpoint(config.method.toUpperCase(), config.url),
      query: config.params ?? {},
      body: config.data === undefined ? undefined : JSON.parse(config.data),
      headers: config.headers.toJSON(),
    };
    this.requests.push(request);
    return request;
  }

  async createResponse(request) {
    try {
      const data = JSON.stringify((await this.runHandler(request)) ?? {});
      const etag = `"${createHash('sha1').update(data).digest('hex')}"`;
      if (request.headers['If-None-Match'] === etag) return { status: 304, data: '', headers: { etag } };
      return { status: 200, data, headers: { etag } };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { status: error.status, data: JSON.stringify(error.toBody()), headers: {} };
    }
  }

  private runHandler(request) {
    const { name, headers, body } = request;
    const isTokenRequired = this.token !== null && !ANONYMOUS_ENDPOINTS.includes(name);
    if (isTokenRequired && headers.Authorization !== `Bearer ${this.token}`) {
      throw new ApiError('unauthorized', 'the bearer token is missing or invalid');
    }
    const bodyError = ENDPOINTS[name].body?.safeParse(body).error;
    if (bodyError) throw new ApiError('invalid_request', bodyError.message);
    const handler = this.handlers.get(name);
    if (!handler) throw new ApiError('not_found', `FakeServer has no handler for ${name}`);
    return handler(request);
  }
}
