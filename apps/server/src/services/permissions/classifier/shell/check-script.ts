import {
  type AndOr,
  type CommandNode,
  type CompoundList,
  type For,
  type If,
  type ParsedScript,
  type Pipeline,
  type Select,
  type Statement,
  type While,
} from 'unbash';

import { isUnknown, NON_SENSITIVE_FILES, UNKNOWN } from '../placeholders';
import { markUncertain, readOutput, UNKNOWN_OUTPUT, type Output } from '../rules/rule';
import { consumeWork, inspectSafely, yieldToEventLoop, type Scope } from '../scope';
import { checkConditional } from './check-conditional';
import { increaseDepth } from './check-program';
import { checkRedirects, checkTruncation } from './check-redirects';
import { checkSimpleCommand } from './check-simple-command';
import { checkArithmetic, expandToText, expandWord, type ExpansionContext } from './expand-word';
import { parseScript } from './parse-script';
import {
  addFailure,
  createOutcome,
  invalidateChangedVariables,
  listStates,
  mergeStates,
  setPositionalArgs,
  setVariable,
  type Outcome,
  type ShellState,
} from './shell-state';
import { checkShellAssignment } from './variables';

type ShellNode = CommandNode | Pipeline | AndOr | CompoundList;

interface Traversal {
  scope: Scope;
  input?: Output;
  /** Collects the states in which `break` or `continue` leaves the body of the enclosing loop. */
  loopExitStates?: ShellState[];
}

function createExpansionContext(state: ShellState, parentScope: Scope): ExpansionContext {
  const scope = { ...parentScope, workingDirectory: state.workingDirectory };
  return {
    scope,
    variables: state.variables,
    async checkSubstitution(script) {
      const { output } = await visitScript(script, state, scope);
      return (await readOutput(output)).replace(/\n$/, '');
    },
  };
}

async function visitStatements(
  statements: readonly Statement[],
  states: ShellState[],
  traversal: Traversal,
): Promise<Outcome> {
  let outcome = createOutcome(states);
  for (const { command, background } of statements) {
    const currentStates = listStates(outcome);
    const nextOutcome = await visitNode(command, currentStates, traversal);
    outcome = background ? createOutcome(currentStates) : nextOutcome;
  }
  return { ...outcome, output: statements.length === 1 ? outcome.output : undefined };
}

/** Visits a branch that runs in `states`. An unreachable one is still checked, and has no effect on the state. */
async function visitBranch(
  node: ShellNode,
  states: ShellState[],
  fallbackState: ShellState,
  traversal: Traversal,
): Promise<Outcome> {
  if (states.length > 0) return visitNode(node, states, traversal);
  await visitNode(node, [fallbackState], traversal);
  return createOutcome([]);
}

async function visitAndOr(
  { commands, operators }: AndOr,
  state: ShellState,
  traversal: Traversal,
): Promise<Outcome> {
  let outcome: Outcome = { onSuccess: [state], onFailure: [] };
  for (const [index, command] of commands.entries()) {
    const runsOnFailure = operators[index - 1] === '||';
    const next = await visitBranch(
      command,
      runsOnFailure ? outcome.onFailure : outcome.onSuccess,
      state,
      traversal,
    );
    outcome = {
      onSuccess: mergeStates(next.onSuccess, runsOnFailure ? outcome.onSuccess : []),
      onFailure: mergeStates(next.onFailure, runsOnFailure ? [] : outcome.onFailure),
    };
  }
  return outcome;
}

async function visitPipeline(
  { commands }: Pipeline,
  state: ShellState,
  traversal: Traversal,
): Promise<Outcome> {
  let outcome = createOutcome([state]);
  for (const [index, command] of commands.entries()) {
    const input = index === 0 ? traversal.input : (outcome.output ?? UNKNOWN_OUTPUT);
    outcome = await visitNode(command, [state], { ...traversal, input });
  }
  // The last command runs in a subshell in bash, and in the shell itself in zsh.
  return createOutcome(mergeStates([state], listStates(outcome)), outcome.output);
}

async function visitIf(node: If, state: ShellState, traversal: Traversal): Promise<Outcome> {
  const finalStates: ShellState[] = [];
  let remainingStates = [state];
  for (const branch of [node, ...node.elif]) {
    const condition = await visitBranch(branch.clause, remainingStates, state, traversal);
    finalStates.push(...listStates(await visitBranch(branch.then, condition.onSuccess, state, traversal)));
    remainingStates = condition.onFailure;
  }
  if (node.else) {
    remainingStates = listStates(await visitBranch(node.else, remainingStates, state, traversal));
  }
  return createOutcome(mergeStates(finalStates, remainingStates));
}

/** Repeats `visitIteration` until it leads to no new state. */
async function repeatUntilStable(
  state: ShellState,
  traversal: Traversal,
  visitIteration: (states: ShellState[], traversal: Traversal) => Promise<ShellState[]>,
): Promise<Outcome> {
  let states = [state];
  for (let visitedCount = 0; visitedCount < states.length;) {
    const newStates = states.slice(visitedCount);
    visitedCount = states.length;
    const loopExitStates: ShellState[] = [];
    const finalStates = await visitIteration(newStates, { ...traversal, loopExitStates });
    // `break 2` leaves the enclosing loop too.
    traversal.loopExitStates?.push(...loopExitStates);
    states = mergeStates(
      states,
      [...finalStates, ...loopExitStates].map((next) => invalidateChangedVariables(state, next)),
    );
  }
  return createOutcome(states);
}

async function visitFor(node: For | Select, state: ShellState, traversal: Traversal): Promise<Outcome> {
  const context = createExpansionContext(state, traversal.scope);
  const values = new Set(node.wordlist ? [] : [UNKNOWN]);
  for (const word of node.wordlist ?? []) {
    for (const value of await expandWord(word, context)) values.add(value);
  }
  checkShellAssignment(context.scope, node.name.value, UNKNOWN);

  const initialState = setVariable(state, node.name.value, UNKNOWN);
  return repeatUntilStable(initialState, traversal, async (states, loopTraversal) => {
    const finalStates: ShellState[] = [];
    for (const value of values.size > 0 ? values : [UNKNOWN]) {
      const boundStates = states.map((current) => setVariable(current, node.name.value, value));
      finalStates.push(...listStates(await visitNode(node.body, boundStates, loopTraversal)));
    }
    return finalStates;
  });
}

function visitWhile(node: While, state: ShellState, traversal: Traversal): Promise<Outcome> {
  return repeatUntilStable(state, traversal, async (states, loopTraversal) => {
    const { onSuccess, onFailure } = await visitNode(node.clause, states, loopTraversal);
    const [bodyStates, exitStates] = node.kind === 'while' ? [onSuccess, onFailure] : [onFailure, onSuccess];
    return [...exitStates, ...listStates(await visitBranch(node.body, bodyStates, state, loopTraversal))];
  });
}

async function visitInState(node: ShellNode, state: ShellState, traversal: Traversal): Promise<Outcome> {
  const context = createExpansionContext(state, traversal.scope);
  switch (node.type) {
    case 'Command':
      if (['break', 'continue'].includes(node.name?.value ?? '')) traversal.loopExitStates?.push(state);
      return checkSimpleCommand(node, state, context, traversal.input, checkScript);
    case 'CompoundList':
      return visitStatements(node.commands, [state], traversal);
    case 'AndOr':
      return visitAndOr(node, state, traversal);
    case 'Pipeline':
      return visitPipeline(node, state, traversal);
    case 'If':
      return visitIf(node, state, traversal);
    case 'For':
    case 'Select':
      return visitFor(node, state, traversal);
    case 'While':
      return visitWhile(node, state, traversal);
    case 'BraceGroup':
      return visitNode(node.body, [state], traversal);
    case 'Subshell':
      return createOutcome([state], (await visitNode(node.body, [state], traversal)).output);
    case 'Redirected': {
      const { input = traversal.input, truncatedPaths } = await checkRedirects(node.redirects, context);
      const outcome = await visitNode(node.command, [state], { ...traversal, input });
      await checkTruncation(context.scope, truncatedPaths, outcome.output);
      return { ...addFailure(outcome, state), output: undefined };
    }
    case 'Case': {
      let states = [state];
      await expandToText(node.word, context);
      for (const { pattern, body } of node.items) {
        for (const word of pattern) await expandToText(word, context);
        states = mergeStates(states, listStates(await visitNode(body, states, traversal)));
      }
      return createOutcome(states);
    }
    case 'TestCommand':
      await checkConditional(node.expression, context);
      return createOutcome([state]);
    case 'ArithmeticCommand':
      context.scope.report('other', 'Evaluate an arithmetic command');
      await checkArithmetic(node, context);
      return createOutcome([state]);
    case 'ArithmeticFor':
    case 'Function':
    case 'Coproc':
      context.scope.report('other', 'Run a shell script');
      await visitNode(node.body, [state], traversal);
      if (node.type === 'Function') {
        traversal.scope.definedCommands.set(node.name.value, (args, scope) => {
          const callState = { ...state, workingDirectory: scope.workingDirectory };
          return visitNode(node.body, [setPositionalArgs(callState, [UNKNOWN, ...args])], { scope });
        });
      }
      return createOutcome([state]);
  }
}

/** Checks `node` in each of `states`. A part that cannot be checked is reported, and the rest is still checked. */
async function visitNode(node: ShellNode, states: ShellState[], traversal: Traversal): Promise<Outcome> {
  let outcome = createOutcome(states);
  await yieldToEventLoop(traversal.scope);
  await inspectSafely(traversal.scope, async () => {
    // The commands of a compound share one input, so what is left of it for each is not known.
    const input = node.type === 'Command' ? traversal.input : markUncertain(traversal.input);
    const innerTraversal = { ...traversal, input, scope: increaseDepth(traversal.scope) };
    const outcomes: Outcome[] = [];
    for (const state of states) outcomes.push(await visitInState(node, state, innerTraversal));
    outcome = {
      onSuccess: mergeStates(...outcomes.map(({ onSuccess }) => onSuccess)),
      onFailure: mergeStates(...outcomes.map(({ onFailure }) => onFailure)),
      output: outcomes.length === 1 ? outcomes[0]?.output : undefined,
    };
  });
  return outcome;
}

function visitScript(script: ParsedScript | undefined, state: ShellState, scope: Scope): Promise<Outcome> {
  if (script === undefined || script.errors?.length) {
    scope.reportUnchecked('Run a command that could not be parsed');
  }
  // The parser reads a substitution's source again at each level of nesting.
  if (script) consumeWork(scope, 'steps', Math.floor(((script.end - script.pos) * (scope.depth + 1)) / 50));
  return visitStatements(script?.commands ?? [], [state], { scope });
}

/** Parses `source` and reports every command that it can run. `positionalArgs` starts at `$0`. */
export async function checkScript(
  source: string,
  scope: Scope,
  positionalArgs: string[] = [],
): Promise<void> {
  if (scope.depth > 0 && (isUnknown(source) || source.includes(`/${NON_SENSITIVE_FILES}`))) {
    scope.report('other', 'Run a script that is only known at run time');
  }
  const state = { workingDirectory: scope.workingDirectory, variables: new Map() };
  await visitScript(parseScript(source), setPositionalArgs(state, positionalArgs), scope);
}
