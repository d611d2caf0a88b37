import './define-navigator-fields';

import type { TerminalAttach, TerminalData, TerminalSize } from '@pennant/shared';
import { Terminal } from '@xterm/headless';
import { createStore } from 'zustand/vanilla';

import type { RealtimeChannel } from '../realtime-channel';
import { RequestError } from '../request-error';

const SCROLLBACK_LINE_COUNT = 2000;
/** A full reset, written in sequence so that it follows the output that is still being parsed. */
const RESET_SEQUENCE = '\x1bc';

export type TerminalConnection =
  | { status: 'connecting' | 'attached' }
  | { status: 'exited'; exitCode: number }
  | { status: 'failed'; error: RequestError };

interface TerminalState {
  connection: TerminalConnection;
  /** Increases at most once per frame when the emulator's content changes. */
  revision: number;
}

/** Mirrors a server's terminal in a local emulator. The server answers the program's terminal queries. */
export class TerminalClient {
  readonly emulator = new Terminal({
    scrollback: SCROLLBACK_LINE_COUNT,
    allowProposedApi: true,
    logLevel: 'off',
  });
  readonly store = createStore<TerminalState>(() => ({ connection: { status: 'connecting' }, revision: 0 }));
  private terminalId: string | null = null;
  private isAttachmentRequested = false;
  private isFrameRequested = false;

  constructor(private readonly channel: RealtimeChannel) {}

  /** Returns the function that detaches. */
  attach(request: TerminalAttach, timeoutMs: number): () => void {
    const { channel } = this;
    const setConnection = (connection: TerminalConnection) => this.store.setState({ connection });
    let isCancelled = false;
    const timer = setTimeout(() => {
      setConnection({
        status: 'failed',
        error: new RequestError('timeout', `terminal:attach exceeded ${timeoutMs} ms`),
      });
    }, timeoutMs);

    const subscriptions = [
      channel.subscribe('terminal:data', (chunk, acknowledge) => {
        if (chunk.terminalId === this.terminalId) {
          this.writeChunk(chunk, acknowledge);
        }
      }),
      channel.subscribe('terminal:exit', ({ terminalId, exitCode }) => {
        if (terminalId === this.terminalId) {
          setConnection({ status: 'exited', exitCode });
        }
      }),
    ];
    this.isAttachmentRequested = true;
    setConnection({ status: 'connecting' });
    channel.emit('terminal:attach', request, (response) => {
      clearTimeout(timer);
      if ('error' in response) {
        const { code, message } = response.error;
        setConnection({ status: 'failed', error: new RequestError('api', message, { code }) });
      } else if (!isCancelled) {
        this.terminalId = response.terminalId;
        setConnection({ status: 'attached' });
      } else if (!this.isAttachmentRequested) {
        // A newer `attach` would share this terminal's id, and must not be detached with it.
        channel.emit('terminal:detach', response);
      }
    });

    return () => {
      isCancelled = true;
      this.isAttachmentRequested = false;
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      if (this.terminalId !== null) {
        channel.emit('terminal:detach', { terminalId: this.terminalId });
        this.terminalId = null;
      }
    };
  }

  sendInput(data: string): void {
    if (this.terminalId !== null && data !== '') {
      this.channel.emit('terminal:input', { terminalId: this.terminalId, data });
    }
  }

  /** The emulator takes the new size from the snapshot that the server sends back. */
  requestSize(size: TerminalSize): void {
    if (this.terminalId !== null) {
      this.channel.emit('terminal:resize', { terminalId: this.terminalId, ...size });
    }
  }

  private writeChunk({ data, snapshotSize }: TerminalData, acknowledge: () => void): void {
    if (snapshotSize) {
      this.emulator.write(RESET_SEQUENCE, () => this.emulator.resize(snapshotSize.cols, snapshotSize.rows));
    }
    this.emulator.write(data, () => {
      acknowledge();
      this.requestRender();
    });
  }

  private requestRender(): void {
    if (!this.isFrameRequested) {
      this.isFrameRequested = true;
      requestAnimationFrame(() => {
        this.isFrameRequested = false;
        this.store.setState(({ revision }) => ({ revision: revision + 1 }));
      });
    }
  }
}
