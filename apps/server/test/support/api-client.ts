import {
  buildEndpointPath,
  type ClientToServerEvents,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
  ENDPOINTS,
  type ServerToClientEvents,
} from '@pennant/shared';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export type TestSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

export interface RawRequest {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** These two are sent as they are, in place of the encoded `params` and `body`. */
  rawPath?: string;
  rawBody?: string;
  headers?: Record<string, string>;
  /** Replaces the client's token. Null sends none. */
  token?: string | null;
}

export function createApiClient(url: string, defaultToken: string) {
  /** Sends any input, and resolves with the response whatever its status. */
  async function send(
    name: EndpointName,
    { params, query = {}, body, rawPath, rawBody, headers, token = defaultToken }: RawRequest = {},
  ) {
    const { method, path } = ENDPOINTS[name];
    const search = new URLSearchParams(
      Object.entries(query).flatMap(([key, value]) => (value === undefined ? [] : [[key, String(value)]])),
    );
    const response = await fetch(
      `${url}${rawPath ?? buildEndpointPath(path, params)}${search.size ? `?${search}` : ''}`,
      {
        method,
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
        body: rawBody ?? JSON.stringify(body),
      },
    );
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
  }

  /** Resolves with the body, checked against the endpoint's schema. Rejects on an error status. */
  async function request<Name extends EndpointName>(
    name: Name,
    input?: EndpointRequest<Name> & Pick<RawRequest, 'headers' | 'token'>,
  ): Promise<EndpointResponse<Name>> {
    const { status, body } = await send(name, input as RawRequest);
    if (status >= 300) {
      throw new Error(`${name} returned ${status}: ${JSON.stringify(body)}`);
    }
    return ENDPOINTS[name].response.parse(body) as EndpointResponse<Name>;
  }

  /** Resolves once connected. The socket closes when the test ends. */
  function connectSocket(token: unknown = defaultToken): Promise<TestSocket> {
    // Socket.IO would read the URL's path as a namespace.
    const { origin, pathname } = new URL(`${url}/socket.io/`);
    const socket: TestSocket = io(origin, {
      path: pathname,
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    onTestFinished(() => void socket.close());
    return new Promise((resolve, reject) => {
      socket.once('connect', () => resolve(socket));
      socket.once('connect_error', reject);
      // The only event when the server dies between the transport's handshake and its own.
      socket.once('disconnect', (reason) => reject(new Error(`The socket closed: ${reason}`)));
    });
  }

  return { url, token: defaultToken, send, request, connectSocket };
}

/** Returns an array that grows with each `eventName` that the socket receives. */
export function recordSocketEvents<Name extends keyof ServerToClientEvents>(
  socket: TestSocket,
  eventName: Name,
) {
  const payloads: Parameters<ServerToClientEvents[Name]>[0][] = [];
  socket.onAny((name, payload) => name === eventName && payloads.push(payload));
  return payloads;
}
