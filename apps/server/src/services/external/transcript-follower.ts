import { JsonlReader } from '../agents/jsonl-reader';
import { getSubagentTranscriptPath, listSubagentIds, readParentToolCallId } from './claude-files';
import { type TranscriptRow, transcriptRowSchema } from './transcript-row';

export interface TranscriptEntry {
  row: TranscriptRow;
  /** Present for a subagent's row. */
  parentToolCallId?: string;
}

/** Reads a conversation's transcript file and those of its subagents, from their start. */
export class TranscriptFollower {
  private readonly mainReader: JsonlReader<unknown>;
  private readonly readersByAgentId = new Map<string, JsonlReader<unknown>>();
  private readonly activeAgentIds = new Set<string>();
  private readonly newEntries: TranscriptEntry[] = [];

  constructor(private readonly transcriptPath: string) {
    this.mainReader = new JsonlReader(transcriptPath, (row) => this.addEntry(row));
  }

  /** Each read includes the subagent, until one with `scope` 'all'. */
  followSubagent(agentId: string): void {
    this.activeAgentIds.add(agentId);
  }

  /** Returns the rows that were written since the last call, oldest first. */
  async readEntries(scope: 'active' | 'all'): Promise<TranscriptEntry[]> {
    const agentIds = scope === 'all' ? await listSubagentIds(this.transcriptPath) : [...this.activeAgentIds];
    if (scope === 'all') {
      this.activeAgentIds.clear();
    }
    await this.mainReader.readNewRows();
    for (const agentId of agentIds) {
      await this.getSubagentReader(agentId).readNewRows();
    }
    return this.newEntries
      .splice(0)
      .sort((left, right) => left.row.timestamp.localeCompare(right.row.timestamp));
  }

  private getSubagentReader(agentId: string): JsonlReader<unknown> {
    let parentToolCallId: string | undefined;
    const reader =
      this.readersByAgentId.get(agentId) ??
      new JsonlReader(getSubagentTranscriptPath(this.transcriptPath, agentId), (row) => {
        parentToolCallId ??= readParentToolCallId(this.transcriptPath, agentId);
        this.addEntry(row, parentToolCallId ?? agentId);
      });
    this.readersByAgentId.set(agentId, reader);
    return reader;
  }

  private addEntry(value: unknown, parentToolCallId?: string): void {
    const { data: row } = transcriptRowSchema.safeParse(value);
    if (row) {
      this.newEntries.push({ row, parentToolCallId });
    }
  }
}
