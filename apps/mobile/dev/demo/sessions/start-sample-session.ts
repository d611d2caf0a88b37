import type { LaunchOptions, SystemPayload } from '@pennant/shared';

import { MINUTE_MS } from '../demo-clock';
import type { DemoState } from '../demo-state';
import { createSession } from './create-session';
import { DemoAgent } from './demo-agent';
import type { SessionFields } from './demo-session';
import { recordImmediateStep, recordModelRequest, recordToolCall, recordToolResult } from './record-step';
import type { QuestionStep, ScriptStep } from './script';

const STEP_INTERVAL_MS = 9000;
const CAPACITY_WAIT_MS = 45_000;

export interface SampleSession extends Pick<LaunchOptions, 'prompt' | 'model' | 'autonomous' | 'planMode'> {
  repoName: string;
  ageMinutes: number;
  /** Starting values. `status` is where a session without `liveSteps` ends. */
  fields: Partial<SessionFields> & Pick<SessionFields, 'title'>;
  pastSteps: Exclude<ScriptStep, QuestionStep>[];
  finalEvent?: SystemPayload;
  liveSteps?: ScriptStep[];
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

  for (const step of sample.pastSteps) {
    session.timeOffsetMs += STEP_INTERVAL_MS;
    if (step.type === 'tool') {
      recordModelRequest(session);
      const toolCallId = recordToolCall(session, step);
      session.timeOffsetMs += step.durationMs;
      recordToolResult(session, step, { toolCallId, allowedBy: step.category === 'other' ? 'user' : 'tier' });
    } else {
      recordImmediateStep(session, step);
    }
  }
  if (sample.finalEvent) {
    session.appendSystemEvent(sample.finalEvent.message ?? sample.finalEvent.code, sample.finalEvent);
  }
  if (!session.isActive) {
    session.update({
      currentTask: null,
      endedAt: session.fields.status === 'idle' ? null : session.getTimestamp(),
    });
  }
  session.timeOffsetMs = 0;

  const agent = new DemoAgent(session);
  if (sample.liveSteps) {
    void (session.fields.isWaitingForCapacity
      ? agent.startTurn(sample.liveSteps, CAPACITY_WAIT_MS)
      : agent.playSteps(sample.liveSteps));
  }
  return agent;
}
