import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';

import { type IPty, spawn } from '@lydell/node-pty';
import type { TerminalSize } from '@pennant/shared';
import serializeAddon from '@xterm/addon-serialize';
import xterm from '@xterm/headless';

import { type OutputChunk, OutputStream, type SendChunk } from './output-stream';

const SCROLLBACK_LINE_COUNT = 2000;
/** Past this much unparsed output the PTY is paused, which blocks the program and keeps Ctrl-C prompt. */
const MAX_UNPARSED_LENGTH = 16 * 1024;

interface TerminalOptions {
  shell: string;
  workingDirectory: string;
  environment: Record<string, string>;
  size: TerminalSize;
  onExit(): void;
}

export interface TerminalClient {
  sendChunk: SendChunk;
  sendExit(exitCode: number): void;
}

/** One client's handle on a terminal. */
export interface TerminalAttachment {
  write(data: string): void;
  resize(size: TerminalSize): void;
  detach(): void;
}

interface Viewer {
  client: TerminalClient;
  stream: OutputStream;
  size: TerminalSize;
}

/** A shell in a PTY, and an emulator that holds its screen for the clients that attach later. */
export class SharedTerminal {
  readonly id = randomUUID();
  private readonly pty: IPty;
  private readonly screen: xterm.Terminal;
  private readonly serializer = new serializeAddon.SerializeAddon();
  /** Ordered by last activity. The terminal has the size of the last one. */
  private viewers: Viewer[] = [];
  private unparsedLength = 0;
  private hasExited = false;

  constructor(private readonly options: TerminalOptions) {
    const { shell, workingDirectory, environment, size } = options;
    this.pty = spawn(shell, ['-l'], {
      ...size,
      name: 'xterm-256color',
      cwd: workingDirectory,
      env: environment,
    });
    this.screen = new xterm.Terminal({
      ...size,
      scrollback: SCROLLBACK_LINE_COUNT,
      allowProposedApi: true,
      logLevel: 'off',
    });
    this.screen.loadAddon(this.serializer);
    // Carries the clients' input, and the emulator's replies to queries such as the cursor position.
    this.screen.onData((data) => {
      if (!this.hasExited) {
        this.pty.write(data);
      }
    });
    this.pty.onData((data) => this.handleOutput(data));
    this.pty.onExit(({ exitCode, signal }) => this.handleExit(signal ? 128 + signal : exitCode));
  }

  /** True when nobody is attached and the shell itself is in the foreground. */
  get isUnused(): boolean {
    return this.viewers.length === 0 && basename(this.pty.process) === basename(this.options.shell);
  }

  attach(client: TerminalClient, size: TerminalSize): TerminalAttachment {
    const viewer = { client, size, stream: new OutputStream(client.sendChunk, () => this.createSnapshot()) };
    viewer.stream.scheduleSnapshot();
    this.activateViewer(viewer);
    return {
      write: (data) => {
        this.activateViewer(viewer);
        // After input(), the emulator parses the next output synchronously, so the echo waits for no timer.
        this.screen.input(data);
      },
      resize: (newSize) => {
        viewer.size = newSize;
        this.activateViewer(viewer);
      },
      detach: () => {
        viewer.stream.close();
        this.viewers = this.viewers.filter((other) => other !== viewer);
        this.applySize();
      },
    };
  }

  close(): void {
    this.pty.kill('SIGHUP');
  }

  private activateViewer(viewer: Viewer): void {
    this.viewers = [...this.viewers.filter((other) => other !== viewer), viewer];
    this.applySize();
  }

  private applySize(): void {
    const size = this.viewers.at(-1)?.size;
    if (!size || this.hasExited || (size.cols === this.screen.cols && size.rows === this.screen.rows)) {
      return;
    }
    this.pty.resize(size.cols, size.rows);
    this.screen.resize(size.cols, size.rows);
    for (const { stream } of this.viewers) {
      stream.scheduleSnapshot();
    }
  }

  private createSnapshot(): OutputChunk {
    return {
      data: this.serializer.serialize(),
      snapshotSize: { cols: this.screen.cols, rows: this.screen.rows },
    };
  }

  /** Output is forwarded after it is parsed, so a snapshot holds exactly the output that precedes it. */
  private handleOutput(data: string): void {
    this.unparsedLength += data.length;
    if (this.unparsedLength > MAX_UNPARSED_LENGTH) {
      this.pty.pause();
    }
    this.screen.write(data, () => {
      this.unparsedLength -= data.length;
      if (this.unparsedLength === 0) {
        this.pty.resume();
      }
      for (const { stream } of this.viewers) {
        stream.write(data);
      }
    });
  }

  private handleExit(exitCode: number): void {
    this.hasExited = true;
    this.options.onExit();
    // The callback runs after all earlier output is parsed.
    this.screen.write('', () => {
      for (const { client, stream } of this.viewers.splice(0)) {
        stream.end();
        client.sendExit(exitCode);
      }
    });
  }
}
