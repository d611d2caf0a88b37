import type { Services } from '../create-services';
import type { EventBus } from '../services/event-bus';
import type { HandlerRegistrar } from './socket-handler';
import type { ClientSocket, SocketServer } from './socket-types';

function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function forwardSessionEvents(socketServer: SocketServer, eventBus: EventBus): void {
  eventBus.on('sessionChanged', (session) => socketServer.emit('session', session));
  eventBus.on('permissionChanged', (permission) => socketServer.emit('permission', permission));
  eventBus.on('questionChanged', (question) => socketServer.emit('question', question));
  eventBus.on('transcriptEventStored', (event) =>
    socketServer.to(getSessionRoom(event.sessionId)).emit('transcript', event),
  );
  eventBus.on('transcriptDelta', (delta) =>
    socketServer.to(getSessionRoom(delta.sessionId)).emit('transcript:delta', delta),
  );
}

export function registerSessionHandlers(
  socket: ClientSocket,
  registerHandler: HandlerRegistrar,
  services: Services,
): void {
  registerHandler('session:subscribe', ({ sessionId }) => {
    const { lastSeq } = services.views.getSession(sessionId);
    void socket.join(getSessionRoom(sessionId));
    return { lastSeq };
  });
  registerHandler('session:unsubscribe', ({ sessionId }) => socket.leave(getSessionRoom(sessionId)));
}
