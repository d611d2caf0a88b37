import { UNKNOWN } from '../placeholders';
import type { Output } from '../rules/rule';
import { WorkLimitError } from '../scope';

const MAX_STATE_COUNT = 24;

/** One state that the shell can be in. After a conditional `cd` or assignment there are several. */
export interface ShellState {
  workingDirectory: string;
  variables: ReadonlyMap<string, string>;
}

/** The states that can follow a command, by its exit status. */
export interface Outcome {
  onSuccess: ShellState[];
  onFailure: ShellState[];
  output?: Output;
}

export function createOutcome(states: ShellState[], output?: Output): Outcome {
  return { onSuccess: states, onFailure: states, output };
}

export function setVariable(state: ShellState, name: string, value: string): ShellState {
  return { ...state, variables: new Map(state.variables).set(name, value) };
}

/** Returns the distinct states of `stateLists`. */
export function mergeStates(...stateLists: ShellState[][]): ShellState[] {
  const states = [...new Set(stateLists.flat())];
  if (states.length === 1) return states;
  const statesByKey = new Map(
    states.map((state) => [JSON.stringify([state.workingDirectory, ...state.variables]), state]),
  );
  if (statesByKey.size > MAX_STATE_COUNT) {
    throw new WorkLimitError(
      `the shell has ${statesByKey.size} possible states, more than ${MAX_STATE_COUNT}`,
    );
  }
  return [...statesByKey.values()];
}

export function listStates({ onSuccess, onFailure }: Outcome): ShellState[] {
  return mergeStates(onSuccess, onFailure);
}

/** Adds the case in which a redirection fails, so that the command has no effect on `state`. */
export function addFailure(outcome: Outcome, state: ShellState): Outcome {
  return { ...outcome, onFailure: mergeStates(outcome.onFailure, [state]) };
}

/** Not a valid variable name, so that a script cannot set it. The value is a JSON array. */
const ARGUMENT_LIST = 'argument list';

/** Binds `$0`, `$1` and so on, and `"$@"`. */
export function setPositionalArgs(state: ShellState, args: string[]): ShellState {
  if (args.length === 0) return state;
  const variables = new Map([...state.variables].filter(([name]) => !/^\d+$/.test(name)));
  for (const [index, value] of args.entries()) variables.set(String(index), value);
  return { ...state, variables: variables.set(ARGUMENT_LIST, JSON.stringify(args.slice(1))) };
}

export function getArgumentList(variables: ShellState['variables']): string[] | undefined {
  const text = variables.get(ARGUMENT_LIST);
  return text === undefined || text === UNKNOWN ? undefined : JSON.parse(text);
}

/** A variable that a loop iteration changes is unknown to the next, which keeps the number of states small. */
export function invalidateChangedVariables(before: ShellState, after: ShellState): ShellState {
  const variables = [...after.variables].map(([name, value]): [string, string] => {
    if (value === before.variables.get(name)) return [name, value];
    // A counter stays a number, so that arithmetic on it remains checkable.
    return [name, /^\d+$/.test(value) && before.variables.get(name) !== UNKNOWN ? '0' : UNKNOWN];
  });
  return { ...after, variables: new Map(variables) };
}
