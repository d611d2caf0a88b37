import type { TerminalData } from '@pennant/shared';

export type OutputChunk = Omit<TerminalData, 'terminalId'>;
export type SendChunk = (chunk: OutputChunk, acknowledge: () => void) => void;

/** More than one, so that an echo does not wait for the previous echo's round trip. */
const MAX_UNACKNOWLEDGED_CHUNKS = 8;
const MAX_UNACKNOWLEDGED_LENGTH = 32 * 1024;
const MAX_BUFFERED_LENGTH = 64 * 1024;
/** Bounds the snapshot rate for a client that keeps falling behind. */
const CATCH_UP_DELAY_MS = 250;

/**
 * The output of one terminal to one client. A slow client never slows the program: when its buffer
 * overflows, the buffer is dropped and the client gets a snapshot instead.
 */
export class OutputStream {
  private buffer = '';
  private unacknowledgedChunkCount = 0;
  private unacknowledgedLength = 0;
  private snapshotState: 'none' | 'delayed' | 'due' = 'none';
  private snapshotTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly sendChunk: SendChunk,
    private readonly createSnapshot: () => OutputChunk,
  ) {}

  write(data: string): void {
    if (this.snapshotState !== 'none') {
      return;
    }
    this.buffer += data;
    this.flush();
    if (this.buffer.length > MAX_BUFFERED_LENGTH) {
      this.scheduleSnapshot(CATCH_UP_DELAY_MS);
    }
  }

  /** Drops output until the snapshot is sent, which is never in the current event loop turn. */
  scheduleSnapshot(delayMs = 0): void {
    this.buffer = '';
    this.snapshotState = 'delayed';
    clearTimeout(this.snapshotTimer);
    this.snapshotTimer = setTimeout(() => {
      this.snapshotState = 'due';
      this.flush();
    }, delayMs);
  }

  /** Sends the remaining output without waiting for acknowledgements, then closes. */
  end(): void {
    if (this.snapshotState !== 'none') {
      this.send(this.createSnapshot());
    } else if (this.buffer) {
      this.send({ data: this.buffer });
    }
    this.close();
  }

  close(): void {
    clearTimeout(this.snapshotTimer);
    this.buffer = '';
    this.snapshotState = 'none';
  }

  private flush(): void {
    if (
      this.unacknowledgedChunkCount >= MAX_UNACKNOWLEDGED_CHUNKS ||
      this.unacknowledgedLength >= MAX_UNACKNOWLEDGED_LENGTH
    ) {
      return;
    }
    if (this.snapshotState === 'due') {
      this.snapshotState = 'none';
      this.send(this.createSnapshot());
    } else if (this.buffer) {
      const data = this.buffer;
      this.buffer = '';
      this.send({ data });
    }
  }

  private send(chunk: OutputChunk): void {
    const { length } = chunk.data;
    this.unacknowledgedChunkCount += 1;
    this.unacknowledgedLength += length;
    this.sendChunk(chunk, () => {
      this.unacknowledgedChunkCount -= 1;
      this.unacknowledgedLength -= length;
      this.flush();
    });
  }
}
