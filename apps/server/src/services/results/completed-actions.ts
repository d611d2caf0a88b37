import { shellPayloadSchema, toolCallPayloadSchema, toolResultPayloadSchema } from '@pennant/shared';
import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { transcriptEvents } from '../../db/schema/transcript-events';

const PAGE_SIZE = 500;

/** A command that ran, or a file edit that succeeded. */
export type CompletedAction =
  { kind: 'edit' } | { kind: 'command'; command: string; exitCode: number | undefined; endedAt: string };

function* iterateEventsBackward(database: Database, sessionId: string) {
  const { seq, kind, at, payload, text, fullText } = transcriptEvents;
  const commandText = sql<string>`iif(${kind} = 'tool_result', '', coalesce(${fullText}, ${text}))`;
  let beforeSeq: number | undefined = Number.MAX_SAFE_INTEGER;
  while (beforeSeq !== undefined) {
    const page: { seq: number; kind: string; at: string; payload: unknown; text: string }[] = database
      .select({ seq, kind, at, payload, text: commandText })
      .from(transcriptEvents)
      .where(
        and(
          eq(transcriptEvents.sessionId, sessionId),
          lt(seq, beforeSeq),
          inArray(kind, ['tool_call', 'tool_result', 'shell']),
        ),
      )
      .orderBy(desc(seq))
      .limit(PAGE_SIZE)
      .all();
    yield* page;
    beforeSeq = page.at(-1)?.seq;
  }
}

/** Yields the agent's and the user's commands and the agent's edits, latest first. */
export function* iterateCompletedActions(database: Database, sessionId: string): Generator<CompletedAction> {
  const outcomeById = new Map<string, { exitCode: number | undefined; endedAt: string }>();

  for (const event of iterateEventsBackward(database, sessionId)) {
    if (event.kind === 'tool_result') {
      const { toolCallId, exitCode, isError } = toolResultPayloadSchema.parse(event.payload);
      // An error without an exit code is a call that was denied or never started.
      if (!isError || exitCode !== undefined) {
        outcomeById.set(toolCallId, { exitCode, endedAt: event.at });
      }
    } else if (event.kind === 'tool_call') {
      const { toolCallId, toolKind } = toolCallPayloadSchema.parse(event.payload);
      const outcome = outcomeById.get(toolCallId);
      if (outcome && toolKind === 'edit') {
        yield { kind: 'edit' };
      } else if (outcome && toolKind === 'shell') {
        yield { kind: 'command', command: event.text, ...outcome };
      }
    } else {
      const { shellRunId, phase, exitCode } = shellPayloadSchema.parse(event.payload);
      const outcome = outcomeById.get(shellRunId);
      if (phase === 'exit') {
        outcomeById.set(shellRunId, { exitCode, endedAt: event.at });
      } else if (phase === 'command' && outcome) {
        yield { kind: 'command', command: event.text, ...outcome };
      }
    }
  }
}
