import type { AxiosAdapter } from 'axios';
import { io } from 'socket.io-client';
import { URL } from 'whatwg-url-minimum';

import type { Credentials } from './credentials';
import type { RealtimeSocket } from './demo-backend';

/** How requests and sockets reach a server: over the network, or in memory for the demo. */
export interface Transport {
  readonly httpAdapter?: AxiosAdapter;
  createSocket(baseUrl: string, credentials: Credentials): RealtimeSocket;
}

export const NETWORK_TRANSPORT: Transport = {
  createSocket(baseUrl, { token, headers }) {
    const { origin, pathname } = new URL(baseUrl);
    const socket = io(origin, {
      path: `${pathname.replace(/\/$/, '')}/socket.io`,
      auth: { token },
      extraHeaders: headers,
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
      forceNew: true,
      autoConnect: false,
      // Socket.IO would resend the token without the identity check. The fleet poller reconnects instead.
      reconnection: false,
    });
    return socket as RealtimeSocket;
  },
};
