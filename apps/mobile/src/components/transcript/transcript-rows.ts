import type { TranscriptEvent } from '@pennant/shared';

export type EventOfKind<Kind extends TranscriptEvent['kind']> = Extract<TranscriptEvent, { kind: Kind }>;

export interface ToolCall {
  call: EventOfKind<'tool_call'>;
  /** The event that resolved this call's permission request. */
  decision?: EventOfKind<'system'>;
  result?: EventOfKind<'tool_result'>;
}

export interface ToolRow {
  type: 'tool';
  key: string;
  /** More than one only for consecutive reads. */
  toolCalls: [ToolCall, ...ToolCall[]];
  /** The events of the subagent that this call started. */
  nestedEvents: TranscriptEvent[];
}

export interface ShellRow {
  type: 'shell';
  key: string;
  events: EventOfKind<'shell'>[];
}

export type TranscriptRow =
  | { type: 'user'; key: string; event: EventOfKind<'user'> }
  | { type: 'assistant'; key: string; event: EventOfKind<'assistant'> }
  | { type: 'system'; key: string; event: EventOfKind<'system'> }
  | ToolRow
  | ShellRow;

/** Folds events into rows. An event replaces only the row that it changes, so other rows keep their identity. */
class RowAccumulator {
  readonly rows: TranscriptRow[] = [];
  private readonly rowIndexByToolCallId = new Map<string, number>();
  private readonly rowIndexByShellRunId = new Map<string, number>();

  addEvent(event: TranscriptEvent): void {
    switch (event.kind) {
      case 'user':
        this.rows.push({ type: 'user', key: event.id, event });
        break;
      case 'assistant':
        if (!this.nestEvent(event.payload?.parentToolCallId, event)) {
          this.rows.push({ type: 'assistant', key: event.id, event });
        }
        break;
      case 'tool_call':
        this.addToolCall(event);
        break;
      case 'tool_result':
        this.updateToolCall(event.payload.toolCallId, event, { result: event });
        break;
      case 'shell':
        this.addShellEvent(event);
        break;
      case 'system':
        this.addSystemEvent(event);
        break;
    }
  }

  private findToolRow(toolCallId: string | undefined): { row: ToolRow; rowIndex: number } | undefined {
    const rowIndex = toolCallId === undefined ? undefined : this.rowIndexByToolCallId.get(toolCallId);
    if (rowIndex === undefined) {
      return undefined;
    }
    const row = this.rows[rowIndex];
    return row?.type === 'tool' ? { row, rowIndex } : undefined;
  }

  /** Returns false when the event has no parent, or its parent is on a page that is not loaded. */
  private nestEvent(parentToolCallId: string | undefined, event: TranscriptEvent): boolean {
    const parent = this.findToolRow(parentToolCallId);
    if (!parent) {
      return false;
    }
    this.rows[parent.rowIndex] = { ...parent.row, nestedEvents: [...parent.row.nestedEvents, event] };
    if (event.kind === 'tool_call') {
      this.rowIndexByToolCallId.set(event.payload.toolCallId, parent.rowIndex);
    }
    return true;
  }

  private addToolCall(call: EventOfKind<'tool_call'>): void {
    if (this.nestEvent(call.payload.parentToolCallId, call)) {
      return;
    }
    const lastRow = this.rows[this.rows.length - 1];
    if (lastRow?.type === 'tool' && isRead(lastRow.toolCalls[0].call) && isRead(call)) {
      this.rows[this.rows.length - 1] = { ...lastRow, toolCalls: [...lastRow.toolCalls, { call }] };
    } else {
      this.rows.push({ type: 'tool', key: call.id, toolCalls: [{ call }], nestedEvents: [] });
    }
    this.rowIndexByToolCallId.set(call.payload.toolCallId, this.rows.length - 1);
  }

  /** Does nothing when the call is on a page that is not loaded. */
  private updateToolCall(
    toolCallId: string | undefined,
    event: TranscriptEvent,
    update: Partial<ToolCall>,
  ): void {
    const match = this.findToolRow(toolCallId);
    if (!match) {
      return;
    }
    const callIndex = match.row.toolCalls.findIndex(({ call }) => call.payload.toolCallId === toolCallId);
    const toolCall = match.row.toolCalls[callIndex];
    if (!toolCall) {
      this.nestEvent(toolCallId, event);
      return;
    }
    const toolCalls: ToolRow['toolCalls'] = [...match.row.toolCalls];
    toolCalls[callIndex] = { ...toolCall, ...update };
    this.rows[match.rowIndex] = { ...match.row, toolCalls };
  }

  private addShellEvent(event: EventOfKind<'shell'>): void {
    const rowIndex = this.rowIndexByShellRunId.get(event.payload.shellRunId) ?? this.rows.length;
    const row = this.rows[rowIndex];
    const events = row?.type === 'shell' ? [...row.events, event] : [event];
    this.rows[rowIndex] = { type: 'shell', key: event.payload.shellRunId, events };
    this.rowIndexByShellRunId.set(event.payload.shellRunId, rowIndex);
  }

  private addSystemEvent(event: EventOfKind<'system'>): void {
    const { code, toolCallId } = event.payload ?? {};
    if (code?.startsWith('permission_')) {
      this.updateToolCall(toolCallId, event, { decision: event });
    }
    const isShownOnChip = code === 'permission_approved' && this.findToolRow(toolCallId) !== undefined;
    if (!isShownOnChip) {
      this.rows.push({ type: 'system', key: event.id, event });
    }
  }
}

function isRead(call: EventOfKind<'tool_call'>): boolean {
  return call.payload.toolKind === 'read';
}

/** Returns a function from events to rows that folds only the events appended since its previous call. */
export function createRowBuilder(): (events: readonly TranscriptEvent[]) => TranscriptRow[] {
  let accumulator = new RowAccumulator();
  let previousEvents: readonly TranscriptEvent[] = [];

  return (events) => {
    const isAppend = events[0] === previousEvents[0] && events.length >= previousEvents.length;
    if (!isAppend) {
      accumulator = new RowAccumulator();
    }
    events.slice(isAppend ? previousEvents.length : 0).forEach((event) => accumulator.addEvent(event));
    previousEvents = events;
    return accumulator.rows.slice();
  };
}
