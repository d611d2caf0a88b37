import { statSync } from 'node:fs';

import type { AgentEvent } from '../agent-event';
import { JsonlReader } from '../jsonl-reader';
import type { CodexConnection } from './codex-connection';

/** Bounds the wait for a response that ends without usage. A later read still counts a late record. */
const RESPONSE_TIMEOUT_MS = 30_000;

type RolloutRow =
  | { type: 'response_item'; payload: { type: string } }
  | {
      type: 'token_usage_record';
      payload: {
        response_id: string;
        model: string;
        usage: {
          /** Includes both cache counts. */
          input_tokens: number;
          cached_input_tokens: number;
          cache_write_input_tokens: number;
          output_tokens: number;
        };
      };
    };

interface Rollout {
  reader: JsonlReader<RolloutRow>;
  /** True between a tool call and the usage record of the response that made it. */
  isResponseOpen: boolean;
}

/**
 * Reads usage from each thread's rollout file. The protocol reports a request's usage only after its tools
 * have run, which is too late for the spend cap.
 */
export class CodexUsageReader {
  private readonly rolloutsByThreadId = new Map<string, Promise<Rollout>>();

  constructor(
    private readonly connection: CodexConnection,
    private readonly emit: (event: AgentEvent) => void,
  ) {}

  /** Starts at the end of the file, because earlier runs reported what it holds. */
  addMainThread(threadId: string, filePath: string): void {
    const stats = statSync(filePath, { throwIfNoEntry: false });
    this.rolloutsByThreadId.set(threadId, Promise.resolve(this.openRollout(filePath, stats?.size)));
  }

  async readUsage(threadId: string): Promise<void> {
    await (await this.getRollout(threadId)).reader.readNewRows();
  }

  /** Codex starts a tool while the response is still streaming. This waits for that response's usage. */
  async readUsageOfOpenResponse(threadId: string, signal: AbortSignal): Promise<void> {
    const rollout = await this.getRollout(threadId);
    await rollout.reader.readUntil(() => !rollout.isResponseOpen || signal.aborted, RESPONSE_TIMEOUT_MS);
    await this.readAllUsage();
  }

  async readAllUsage(): Promise<void> {
    await Promise.all([...this.rolloutsByThreadId.keys()].map((threadId) => this.readUsage(threadId)));
  }

  private getRollout(threadId: string): Promise<Rollout> {
    let rollout = this.rolloutsByThreadId.get(threadId);
    if (!rollout) {
      rollout = this.connection
        .sendRequest('thread/read', { threadId })
        .then(({ thread }) => this.openRollout(thread.path ?? ''));
      this.rolloutsByThreadId.set(threadId, rollout);
    }
    return rollout;
  }

  private openRollout(filePath: string, byteOffset?: number): Rollout {
    const handleRow = (row: RolloutRow) => {
      if (row.type === 'response_item' && row.payload.type.endsWith('_call')) rollout.isResponseOpen = true;
      if (row.type !== 'token_usage_record') return;
      rollout.isResponseOpen = false;
      const { response_id, model, usage } = row.payload;
      this.emit({
        type: 'usage_reported',
        usageId: response_id,
        usage: {
          model,
          inputTokens: usage.input_tokens - usage.cached_input_tokens - usage.cache_write_input_tokens,
          outputTokens: usage.output_tokens,
          cacheReadTokens: usage.cached_input_tokens,
          cacheWriteTokens: usage.cache_write_input_tokens,
        },
      });
    };
    const rollout: Rollout = {
      reader: new JsonlReader(filePath, handleRow, byteOffset),
      isResponseOpen: false,
    };
    return rollout;
  }
}
