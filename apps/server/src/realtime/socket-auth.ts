import type { Services } from '../create-services';
import { toApiError } from '../http/api-error';
import type { SocketServer } from './socket-types';

/** `token revoke` runs in another process, which cannot notify this one. */
const TOKEN_CHECK_INTERVAL_MS = 1000;

/** Admits only sockets with a valid token, and disconnects each when its token is revoked. */
export function registerSocketAuth(socketServer: SocketServer, { auth, eventBus, logger }: Services): void {
  socketServer.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    socket.data.token = typeof token === 'string' ? token : '';
    try {
      auth.authenticate(socket.data.token, socket.handshake.address);
    } catch (error) {
      const apiError = toApiError(error, logger);
      return next(Object.assign(new Error(apiError.code), { data: apiError.toBody() }));
    }
    next();
  });

  socketServer.on('connection', (socket) => {
    function disconnectIfRevoked(): void {
      if (!auth.isTokenValid(socket.data.token)) {
        socket.disconnect(true);
      }
    }

    const timer = setInterval(disconnectIfRevoked, TOKEN_CHECK_INTERVAL_MS);
    eventBus.on('tokenRevoked', disconnectIfRevoked);
    // Socket.IO drops the packet when the socket is disconnected here.
    socket.use((_packet, next) => {
      disconnectIfRevoked();
      next();
    });
    socket.on('disconnect', () => {
      clearInterval(timer);
      eventBus.off('tokenRevoked', disconnectIfRevoked);
    });
  });
}
