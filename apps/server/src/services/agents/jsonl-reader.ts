import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { pollUntil } from '../poll-until';

/** Follows a JSONL file that an agent appends to, and passes each complete row to `handleRow` once. */
export class JsonlReader<Row> {
  private pendingRead = Promise.resolve();

  constructor(
    private readonly filePath: string,
    private readonly handleRow: (row: Row) => void,
    private byteOffset = 0,
  ) {}

  readNewRows(): Promise<void> {
    const readRows = () => this.readRows();
    this.pendingRead = this.pendingRead.then(readRows, readRows);
    return this.pendingRead;
  }

  /** Reads until `isComplete` returns true or `timeoutMs` has passed. */
  readUntil(isComplete: () => boolean, timeoutMs: number): Promise<void> {
    return pollUntil(() => this.readNewRows(), isComplete, timeoutMs);
  }

  private async readRows(): Promise<void> {
    // The file does not exist until the agent first flushes it.
    const stream = createReadStream(this.filePath, { start: this.byteOffset });
    const bytes = await buffer(stream).catch(() => Buffer.alloc(0));
    const completeLength = bytes.lastIndexOf('\n') + 1;
    this.byteOffset += completeLength;

    for (const line of bytes.toString('utf8', 0, completeLength).split('\n')) {
      const row = parseRow<Row>(line);
      if (row) this.handleRow(row);
    }
  }
}

/** Returns null for an empty line, or one that a crash cut short. */
function parseRow<Row>(line: string): Row | null {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}
