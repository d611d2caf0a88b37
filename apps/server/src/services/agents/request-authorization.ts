import type { AgentAction } from './agent-action';
import type { ActionAuthorization, AgentQuestion, AgentSink } from './agent-adapter';

export const PLAN_MODE_DENIAL: ActionAuthorization = {
  isAllowed: false,
  message: 'Files cannot be changed in plan mode. Present the plan for approval first.',
};

export const UNANSWERED_QUESTION_MESSAGE =
  'The user did not answer. Continue with your best judgment, and state what you assumed.';

/** Asks `sink` about `action`. A failure of the sink is a denial. */
export async function requestAuthorization(
  sink: AgentSink,
  action: AgentAction,
  signal: AbortSignal,
): Promise<ActionAuthorization> {
  try {
    signal.throwIfAborted();
    return await sink.authorizeAction(action, signal);
  } catch (error) {
    return { isAllowed: false, message: `The approval check failed, so the action did not run: ${error}` };
  }
}

/** Asks `sink` for answers. A failure of the sink leaves the questions unanswered. */
export async function requestAnswers(
  sink: AgentSink,
  questions: AgentQuestion[],
  signal: AbortSignal,
): Promise<string[] | null> {
  try {
    signal.throwIfAborted();
    return await sink.askQuestions(questions, signal);
  } catch {
    return null;
  }
}
