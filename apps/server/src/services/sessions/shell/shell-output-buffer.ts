import { stripVTControlCharacters } from 'node:util';

const FLUSH_DELAY_MS = 100;
/** Small enough that a chunk of three-byte characters fits in one inline event. */
const MAX_CHUNK_LENGTH = 4096;
export const MAX_STREAMED_OUTPUT_LENGTH = 256 * 1024;

/** Batches a command's output into chunks. Past the limit it keeps only the end, where errors usually are. */
export class ShellOutputBuffer {
  private pendingText = '';
  private tailText = '';
  private receivedLength = 0;
  private flushTimer: NodeJS.Timeout | undefined;

  constructor(private readonly writeChunk: (text: string) => void) {}

  appendText(text: string): void {
    const streamedText = text.slice(0, Math.max(MAX_STREAMED_OUTPUT_LENGTH - this.receivedLength, 0));
    this.receivedLength += text.length;
    this.tailText = (this.tailText + text.slice(streamedText.length)).slice(-MAX_CHUNK_LENGTH);
    if (streamedText) {
      this.pendingText += streamedText;
      this.flushTimer ??= setTimeout(() => this.flushText(), FLUSH_DELAY_MS);
    }
  }

  close(): void {
    const omittedLength = this.receivedLength - MAX_STREAMED_OUTPUT_LENGTH - this.tailText.length;
    if (omittedLength > 0) {
      this.pendingText += `\n[${omittedLength} characters omitted]\n`;
    }
    this.pendingText += this.tailText;
    this.flushText();
  }

  private flushText(): void {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    const text = stripVTControlCharacters(this.pendingText);
    this.pendingText = '';
    // The `u` flag keeps surrogate pairs whole.
    text.match(new RegExp(`[^]{1,${MAX_CHUNK_LENGTH}}`, 'gu'))?.forEach((chunk) => this.writeChunk(chunk));
  }
}
