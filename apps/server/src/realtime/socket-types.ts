import type { ClientToServerEvents, ServerToClientEvents } from '@pennant/shared';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

interface SocketData {
  token: string;
}

/** A client can send anything, so handlers validate the arguments. */
type UntrustedEvents = Record<keyof ClientToServerEvents, (request: unknown, acknowledge: unknown) => void>;

export type SocketServer = Server<UntrustedEvents, ServerToClientEvents, DefaultEventsMap, SocketData>;
export type ClientSocket = Socket<UntrustedEvents, ServerToClientEvents, DefaultEventsMap, SocketData>;
