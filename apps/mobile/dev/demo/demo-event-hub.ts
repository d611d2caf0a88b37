import type { ServerToClientEvents } from '@pennant/shared';

export interface DemoEventReceiver {
  isSubscribed(sessionId: string): boolean;
  receive<Name extends keyof ServerToClientEvents>(
    name: Name,
    ...args: Parameters<ServerToClientEvents[Name]>
  ): void;
}

/** Delivers one demo server's events to its connected sockets. */
export class DemoEventHub {
  readonly receivers = new Set<DemoEventReceiver>();

  broadcast<Name extends 'session' | 'permission' | 'question'>(
    name: Name,
    ...args: Parameters<ServerToClientEvents[Name]>
  ): void {
    this.receivers.forEach((receiver) => receiver.receive(name, ...args));
  }

  sendToSubscribers<Name extends 'transcript' | 'transcript:delta'>(
    name: Name,
    ...args: Parameters<ServerToClientEvents[Name]>
  ): void {
    for (const receiver of this.receivers) {
      if (receiver.isSubscribed(args[0].sessionId)) {
        receiver.receive(name, ...args);
      }
    }
  }
}
