import type { SystemEventCode } from '@pennant/shared';

import type { ToolActivity } from './transcript-context';
import type { ToolCall, TranscriptRow } from './transcript-rows';

export type ToolStatus = 'running' | 'waiting' | 'succeeded' | 'failed' | 'denied' | 'unfinished';

const INTERRUPTION_CODES: readonly (SystemEventCode | undefined)[] = [
  'turn_interrupted',
  'session_stopped',
  'session_released',
  'terminal_exited',
  'server_restarted',
  'agent_failed',
];

/** The `seq` of the last event after which no earlier call can get a result, or 0. */
export function findLastInterruptionSeq(rows: readonly TranscriptRow[]): number {
  for (let rowIndex = rows.length - 1; rowIndex >= 0; rowIndex--) {
    const row = rows[rowIndex];
    if (row?.type === 'system' && INTERRUPTION_CODES.includes(row.event.payload?.code)) {
      return row.event.seq;
    }
  }
  return 0;
}

function getCallStatus({ call, decision, result }: ToolCall, activity: ToolActivity): ToolStatus {
  if (decision && decision.payload?.code !== 'permission_approved') {
    return 'denied';
  }
  if (result) {
    return result.payload.isError ? 'failed' : 'succeeded';
  }
  if (call.seq <= activity.runningAfterSeq) {
    return 'unfinished';
  }
  const isWaiting =
    call.payload.toolKind === 'question' || activity.waitingToolCallIds.includes(call.payload.toolCallId);
  return isWaiting ? 'waiting' : 'running';
}

/** A merged chip has succeeded only when each of its calls has. */
export function getToolStatus(toolCalls: readonly ToolCall[], activity: ToolActivity): ToolStatus {
  return (
    toolCalls.map((toolCall) => getCallStatus(toolCall, activity)).find((status) => status !== 'succeeded') ??
    'succeeded'
  );
}

/** Excludes the wait for approval. Null when the call has no result. */
export function getToolDurationMs({ call, decision, result }: ToolCall): number | null {
  return result ? Date.parse(result.at) - Date.parse((decision ?? call).at) : null;
}
