import type { Server as HttpServer } from 'node:http';

import { MAX_JSON_BODY_BYTES } from '@pennant/shared';
import { Server } from 'socket.io';

import type { Services } from '../create-services';
import { forwardSessionEvents, registerSessionHandlers } from './session-events';
import { registerSocketAuth } from './socket-auth';
import { createHandlerRegistrar } from './socket-handler';
import type { SocketServer } from './socket-types';
import { registerTerminalHandlers } from './terminal-events';

export function createSocketServer(httpServer: HttpServer, services: Services): SocketServer {
  const socketServer: SocketServer = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BODY_BYTES,
  });
  registerSocketAuth(socketServer, services);
  forwardSessionEvents(socketServer, services.eventBus);
  socketServer.on('connection', (socket) => {
    const registerHandler = createHandlerRegistrar(socket, services.logger);
    registerSessionHandlers(socket, registerHandler, services);
    registerTerminalHandlers(socket, registerHandler, services.terminals);
  });
  return socketServer;
}
