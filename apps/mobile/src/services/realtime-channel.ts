import {
  type ClientToServerEvents,
  permissionRequestSchema,
  questionSchema,
  type ServerToClientEvents,
  sessionSchema,
  terminalDataSchema,
  terminalExitSchema,
  transcriptDeltaSchema,
  transcriptEventSchema,
} from '@pennant/shared';
import type * as z from 'zod';

import type { RealtimeEvents, RealtimeSocket } from './demo-backend';

const PAYLOAD_SCHEMAS: Record<keyof ServerToClientEvents, z.ZodType> = {
  session: sessionSchema,
  permission: permissionRequestSchema,
  question: questionSchema,
  transcript: transcriptEventSchema,
  'transcript:delta': transcriptDeltaSchema,
  'terminal:data': terminalDataSchema,
  'terminal:exit': terminalExitSchema,
};

type UntypedListener = (...args: unknown[]) => void;

/** One server's socket events. Subscriptions outlive the sockets, which are replaced on each reconnect. */
export class RealtimeChannel {
  private socket: RealtimeSocket | null = null;
  private readonly listenersByName = new Map<keyof RealtimeEvents, Set<UntypedListener>>();

  get isConnected(): boolean {
    return this.socket?.connected ?? false;
  }

  /** Returns the function that unsubscribes. */
  subscribe<Name extends keyof RealtimeEvents>(name: Name, listener: RealtimeEvents[Name]): () => void {
    const listeners = this.listenersByName.get(name) ?? new Set();
    this.listenersByName.set(name, listeners.add(listener as UntypedListener));
    return () => void listeners.delete(listener as UntypedListener);
  }

  /** Drops the event while disconnected, so that stale terminal input is never sent later. */
  emit<Name extends keyof ClientToServerEvents>(name: Name, ...args: Parameters<ClientToServerEvents[Name]>) {
    if (this.socket?.connected) this.socket.emit(name, ...args);
  }

  openSocket(socket: RealtimeSocket): void {
    this.closeSocket();
    this.socket = socket;
    socket.on('connect', () => this.notifyListeners('connect'));
    socket.on('disconnect', () => this.notifyListeners('disconnect'));
    for (const name of Object.keys(PAYLOAD_SCHEMAS) as (keyof ServerToClientEvents)[]) {
      socket.on(name, (payload: unknown, acknowledge?: () => void) => {
        // An invalid payload is dropped. The next poll, or the gap in `seq`, recovers its data.
        const parsed = PAYLOAD_SCHEMAS[name].safeParse(payload);
        if (parsed.success) this.notifyListeners(name, parsed.data, acknowledge);
      });
    }
    socket.connect();
  }

  closeSocket(): void {
    this.socket?.disconnect();
    this.socket = null;
  }

  private notifyListeners(name: keyof RealtimeEvents, ...args: unknown[]): void {
    for (const listener of [...(this.listenersByName.get(name) ?? [])]) listener(...args);
  }
}
