import { calculateCostUsd, type TokenCounts, type ToolResultPayload } from '@pennant/shared';

import { getModel, getModelPrice } from '../data/models';
import { formatDay } from '../data/usage';
import { createId } from '../demo-state';
import type { DemoSession } from './demo-session';
import type { ScriptStep, ToolStep } from './script';

const STEP_TOKENS: TokenCounts = {
  inputTokens: 1_400,
  outputTokens: 2_100,
  cacheReadTokens: 58_000,
  cacheWriteTokens: 4_200,
};
const CONTEXT_PCT_PER_STEP = 2;
const MAX_CONTEXT_PCT = 94;

function getRequestCostUsd({ state, fields }: DemoSession): number {
  return calculateCostUsd(STEP_TOKENS, getModelPrice(state, fields.model));
}

/** Adds the tokens that cost `costUsd` to the server's usage. */
export function recordUsage(session: DemoSession, costUsd: number): void {
  const { state, fields } = session;
  const requestCount = costUsd / getRequestCostUsd(session) || 1;
  state.usageRecords.push({
    inputTokens: Math.round(STEP_TOKENS.inputTokens * requestCount),
    outputTokens: Math.round(STEP_TOKENS.outputTokens * requestCount),
    cacheReadTokens: Math.round(STEP_TOKENS.cacheReadTokens * requestCount),
    cacheWriteTokens: Math.round(STEP_TOKENS.cacheWriteTokens * requestCount),
    machineId: state.machine.id,
    repo: fields.repo,
    model: getModel(fields.model).providerModelId,
    day: formatDay(session.getTimestamp()),
    costUsd,
  });
}

/** Adds one model request to the session's spend and context, and to the server's usage. */
export function recordModelRequest(session: DemoSession): void {
  const costUsd = getRequestCostUsd(session);
  recordUsage(session, costUsd);
  session.update({
    spendUsd: session.fields.spendUsd + costUsd,
    contextUsedPct: Math.min(session.fields.contextUsedPct + CONTEXT_PCT_PER_STEP, MAX_CONTEXT_PCT),
  });
}

/** Returns the call's `toolCallId`. */
export function recordToolCall(session: DemoSession, step: ToolStep, parentToolCallId?: string): string {
  const toolCallId = createId('call');
  session.appendEvent({
    kind: 'tool_call',
    toolName: step.toolName,
    text: step.target,
    payload: {
      toolCallId,
      parentToolCallId,
      toolKind: step.toolKind,
      target: step.target.split('\n', 1).join('').replace(/^#+ /, ''),
      diffs: step.diff && [step.diff],
    },
  });
  return toolCallId;
}

export function recordToolResult(
  session: DemoSession,
  step: ToolStep,
  { toolCallId, allowedBy }: Pick<ToolResultPayload, 'toolCallId' | 'allowedBy'>,
): void {
  for (const nestedStep of step.nestedSteps ?? []) {
    const nestedCallId = recordToolCall(session, nestedStep, toolCallId);
    recordToolResult(session, nestedStep, { toolCallId: nestedCallId, allowedBy });
  }
  const { exitCode, toolName } = step;
  const payload = { toolCallId, allowedBy, exitCode, isError: Boolean(exitCode) };
  session.appendEvent({ kind: 'tool_result', toolName, text: step.output, payload });
  if (step.diff) {
    session.diffs.push(step.diff);
    session.gitState.hasUncommittedChanges = true;
    session.testEvidence = null;
  }
  if (step.isTestRun) {
    const outcome = exitCode === 0 ? 'passed' : 'failed';
    session.testEvidence = { command: step.target, outcome, at: session.getTimestamp() };
  }
  if (step.toolKind === 'plan') {
    session.update({ planMode: false });
  }
}

/** Records a step that needs neither a decision nor an answer. */
export function recordImmediateStep(
  session: DemoSession,
  step: Exclude<ScriptStep, { type: 'tool' | 'question' }>,
): void {
  switch (step.type) {
    case 'text':
      return session.appendEvent({ kind: 'assistant', text: step.text });
    case 'task':
      session.update({ currentTask: step.task });
      return;
    case 'finding': {
      const { severity, text, file } = step;
      session.findings.push({ id: createId('finding'), sessionId: session.id, severity, text, file });
    }
  }
}
