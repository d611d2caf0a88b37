import type { LaunchOptions, SystemPayload } from '@pennant/shared';

import { MINUTE_MS } from '../demo-clock';
import { createId, type DemoState } from '../demo-state';
import { createSession } from './create-session';
import { DemoAgent } from './demo-agent';
import type { SessionFields } from './demo-session';
import {
  recordImmediateStep,
  recordModelRequest,
  recordToolCall,
  recordToolResult,
  recordUsage,
} from './record-step';
import type { QuestionStep, ScriptStep, ToolStep } from './script';

const STEP_INTERVAL_MS = 9000;
const CAPACITY_WAIT_MS = 45_000;
const REQUEST_EXPIRY_MS = 10 * MINUTE_MS;

/** `skipped` is an action whose request expired unanswered. */
type PastStep = Exclude<ScriptStep, QuestionStep> | { type: 'skipped'; toolStep: ToolStep };

export interface SampleSession extends Pick<LaunchOptions, 'prompt' | 'model' | 'autonomous' | 'planMode'> {
  repoName: string;
  ageMinutes: number;
  /** Starting values. `status` is where a session without `liveSteps` ends. */
  fields: Partial<SessionFields> & Pick<SessionFields, 'title'>;
  pastSteps: PastStep[];
  finalEvent?: SystemPayload;
  liveSteps?: ScriptStep[];
  queuedFollowUp?: string;
}

function recordPastStep({ session, requests }: DemoAgent, step: PastStep): void {
  session.timeOffsetMs += STEP_INTERVAL_MS;
  if (step.type === 'tool') {
    recordModelRequest(session);
    const toolCallId = recordToolCall(session, step);
    session.timeOffsetMs += step.durationMs;
    recordToolResult(session, step, { toolCallId, allowedBy: step.category === 'other' ? 'user' : 'tier' });
  } else if (step.type === 'skipped') {
    const toolCallId = recordToolCall(session, step.toolStep);
    requests.addPermission(step.toolStep, { toolCallId, approvalReason: 'tier', canCreateAllowRule: false });
    session.timeOffsetMs += REQUEST_EXPIRY_MS;
    requests.expirePendingRequests();
  } else {
    recordImmediateStep(session, step);
  }
}

/** Writes the sample's history, then plays its remaining steps live. */
export function startSampleSession(state: DemoState, sample: SampleSession): DemoAgent {
  const repo = `${state.homeDirectory}/code/${sample.repoName}`;
  const worktree = sample.fields.launchSource === 'external' ? repo : null;
  const session = createSession(
    state,
    { ...sample, repo, worktree },
    sample.fields,
    -sample.ageMinutes * MINUTE_MS,
  );
  const agent = new DemoAgent(session);

  if (sample.fields.spendUsd) recordUsage(session, sample.fields.spendUsd);
  sample.pastSteps.forEach((step) => recordPastStep(agent, step));
  if (sample.finalEvent) {
    session.appendSystemEvent(sample.finalEvent.message ?? sample.finalEvent.code, sample.finalEvent);
  }
  if (!session.isActive) {
    session.update({
      currentTask: null,
      endedAt: session.fields.status === 'idle' ? null : session.getTimestamp(),
    });
  }
  if (sample.liveSteps) {
    void (session.fields.isWaitingForCapacity
      ? agent.startTurn(sample.liveSteps, CAPACITY_WAIT_MS)
      : agent.playSteps(sample.liveSteps));
  }
  // The first live step has started by now, so a request that it made is dated in the past too.
  session.timeOffsetMs = 0;

  if (sample.queuedFollowUp) {
    const createdAt = session.getTimestamp();
    agent.queueMessage({ id: createId('message'), text: sample.queuedFollowUp, attachments: [], createdAt });
  }
  return agent;
}
