import {
  type ApiError,
  type ClientToServerEvents,
  type ServerToClientEvents,
  type TerminalData,
  type TerminalSize,
} from '@pennant/shared';

import type { RealtimeEvents, RealtimeSocket } from '../../src/services/demo-backend';
import type { DemoEventReceiver } from './demo-event-hub';
import type { DemoServer } from './demo-server';
import type { DemoTerminal } from './demo-terminal';

type Listener = (...args: never[]) => void;

/** Both ends of a socket to one demo server. */
export class DemoSocket implements RealtimeSocket, DemoEventReceiver {
  connected = false;
  private readonly listenersByName = new Map<keyof RealtimeEvents, Set<Listener>>();
  private readonly subscribedSessionIds = new Set<string>();
  private readonly attachments = new Map<
    string,
    { terminal: DemoTerminal; listener: (data: string) => void }
  >();

  private readonly handlers: ClientToServerEvents = {
    'session:subscribe': ({ sessionId }, acknowledge) => {
      this.subscribedSessionIds.add(sessionId);
      acknowledge?.({ lastSeq: this.server.getAgent(sessionId).session.events.length });
    },
    'session:unsubscribe': ({ sessionId }) => this.subscribedSessionIds.delete(sessionId),
    'terminal:attach': ({ sessionId, cols, rows }, acknowledge) => {
      const terminal = this.server.getTerminal(sessionId);
      const listener = (data: string) => this.sendTerminalData({ terminalId: terminal.id, data });
      this.detachTerminal(terminal.id);
      this.attachments.set(terminal.id, { terminal, listener });
      terminal.listeners.add(listener);
      acknowledge({ terminalId: terminal.id });
      this.sendSnapshot(terminal.id, { cols, rows });
    },
    'terminal:detach': ({ terminalId }) => this.detachTerminal(terminalId),
    'terminal:input': ({ terminalId, data }) => this.attachments.get(terminalId)?.terminal.handleInput(data),
    'terminal:resize': ({ terminalId, cols, rows }) => this.sendSnapshot(terminalId, { cols, rows }),
  };

  constructor(private readonly server: DemoServer) {}

  connect(): void {
    if (!this.connected && this.server.state.machine.online) {
      this.connected = true;
      this.server.state.eventHub.receivers.add(this);
      this.dispatch('connect', []);
    }
  }

  disconnect(): void {
    if (this.connected) {
      this.connected = false;
      this.server.state.eventHub.receivers.delete(this);
      this.subscribedSessionIds.clear();
      this.attachments.forEach((_attachment, terminalId) => this.detachTerminal(terminalId));
      this.dispatch('disconnect', []);
    }
  }

  on<Name extends keyof RealtimeEvents>(name: Name, listener: RealtimeEvents[Name]): void {
    this.listenersByName.set(name, new Set(this.listenersByName.get(name)).add(listener));
  }

  off<Name extends keyof RealtimeEvents>(name: Name, listener: RealtimeEvents[Name]): void {
    this.listenersByName.get(name)?.delete(listener);
  }

  emit<Name extends keyof ClientToServerEvents>(
    name: Name,
    ...args: Parameters<ClientToServerEvents[Name]>
  ): void {
    const [, acknowledge] = args;
    void this.server.state.clock
      .wait(0)
      .then(() => this.connected && Reflect.apply(this.handlers[name], undefined, args))
      .catch((error: ApiError) => acknowledge?.(error.toBody()));
  }

  isSubscribed(sessionId: string): boolean {
    return this.subscribedSessionIds.has(sessionId);
  }

  /** Copies the payload as a network would, because the demo server goes on to change its objects. */
  receive<Name extends keyof ServerToClientEvents>(
    name: Name,
    ...args: Parameters<ServerToClientEvents[Name]>
  ): void {
    const [payload, ...callbacks] = args;
    this.dispatch(name, [JSON.parse(JSON.stringify(payload)), ...callbacks]);
  }

  private dispatch(name: keyof RealtimeEvents, args: unknown[]): void {
    void this.server.state.clock
      .wait(0)
      .then(() =>
        this.listenersByName.get(name)?.forEach((listener) => Reflect.apply(listener, undefined, args)),
      );
  }

  private sendSnapshot(terminalId: string, snapshotSize: TerminalSize): void {
    const terminal = this.attachments.get(terminalId)?.terminal;
    if (terminal) {
      this.sendTerminalData({ terminalId, data: terminal.history, snapshotSize });
    }
  }

  /** The demo's output is small, so it ignores the acknowledgements that control the flow. */
  private sendTerminalData(chunk: TerminalData): void {
    this.receive('terminal:data', chunk, () => {});
  }

  private detachTerminal(terminalId: string): void {
    const attachment = this.attachments.get(terminalId);
    attachment?.terminal.listeners.delete(attachment.listener);
    this.attachments.delete(terminalId);
  }
}
