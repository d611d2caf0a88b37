import type { Assignment, Command } from 'unbash';

import { UNKNOWN } from '../placeholders';
import type { Output } from '../rules/rule';
import { STATEFUL_BUILTINS } from './check-builtin';
import { checkProgram, type ScriptChecker } from './check-program';
import { checkRedirects, checkTruncation } from './check-redirects';
import { expandToText, expandWord, type ExpansionContext } from './expand-word';
import { addFailure, createOutcome, setVariable, type Outcome, type ShellState } from './shell-state';
import { checkEnvironmentAssignment, checkShellAssignment } from './variables';

async function expandAssignment(assignment: Assignment, context: ExpansionContext): Promise<string> {
  const { value, index, append } = assignment;
  if (index) {
    context.scope.report('other', 'Set an array element');
    await expandToText(index, context);
  }
  if (value.type === 'ArrayValue') {
    if (assignment.text.includes('[')) context.scope.report('other', 'Set an array element');
    for (const element of value.elements) await expandToText(element, context);
    return UNKNOWN;
  }
  const text = await expandToText(value, context);
  return append ? UNKNOWN : text;
}

async function expandCommandWords(command: Command, context: ExpansionContext): Promise<string[]> {
  const words: string[] = [];
  for (const word of command.name ? [command.name, ...command.args] : []) {
    if (word.type === 'Word') words.push(...(await expandWord(word, context)));
    else words.push(`${word.name}=${await expandAssignment(word, context)}`);
  }
  return words;
}

/** Checks the assignments, words and redirections of one command, and then the program that it runs. */
export async function checkSimpleCommand(
  command: Command,
  state: ShellState,
  context: ExpansionContext,
  pipedInput: Output | undefined,
  checkScript: ScriptChecker,
): Promise<Outcome> {
  const { scope } = context;
  const words = await expandCommandWords(command, context);
  const [name, ...args] = words;

  let assignedState = state;
  for (const assignment of command.prefix) {
    if (assignment.type !== 'Assignment') continue;
    const value = await expandAssignment(assignment, { ...context, variables: assignedState.variables });
    assignedState = setVariable(assignedState, assignment.name, value);
    if (name === undefined) checkShellAssignment(scope, assignment.name, value);
    else if (name !== 'read' || assignment.name !== 'IFS') {
      checkEnvironmentAssignment(scope, assignment.name, value);
    }
  }

  const {
    input = pipedInput,
    truncatedPaths,
    divertsOutput,
    canFail,
  } = await checkRedirects(command.redirects, context);
  const checkBuiltin = STATEFUL_BUILTINS.get(name ?? '');
  const outcome = checkBuiltin
    ? await checkBuiltin({ args, scope, state, input })
    : createOutcome(
        [name === undefined ? assignedState : state],
        await checkProgram(words, scope, input, checkScript),
      );
  await checkTruncation(scope, truncatedPaths, outcome.output, words);
  return {
    ...(canFail ? addFailure(outcome, state) : outcome),
    output: divertsOutput ? undefined : outcome.output,
  };
}
