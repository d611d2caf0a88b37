import { EventEmitter } from 'node:events';

import type { FakeServer } from './fake-server';

/** Implements `RealtimeSocket` against a `FakeServer`. */
export class FakeSocket {
  connected = false;
  private readonly emitter = new EventEmitter();

  constructor(private readonly server: FakeServer) {}

  connect() {
    if (this.server.availability !== 'online' || !this.server.acceptsSockets) return;
    this.connected = true;
    this.emitter.emit('connect');
  }

  disconnect() {
    if (!this.connected) return;
    this.connected = false;
    this.emitter.emit('disconnect');
  }

  on(name, listener) {
    this.emitter.on(name, listener);
  }

  off(name, listener) {
    this.emitter.off(name, listener);
  }

  emit(name, ...args) {
    this.server.receiveSocketEvent(name, args);
  }

  deliverEvent(name, args) {
    if (this.connected) this.emitter.emit(name, ...args);
  }
}
