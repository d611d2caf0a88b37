import path from 'node:path';

import { enterDirectory, isCredential, isWritten, resolvePath } from '../paths/check-path';
import { getFileStats } from '../paths/resolve-path';
import { isUnknown, UNKNOWN } from '../placeholders';
import { parseArguments } from '../rules/parse-arguments';
import type { Output } from '../rules/rule';
import type { Scope } from '../scope';
import { splitAssignment } from '../split-text';
import { createOutcome, setVariable, type Outcome, type ShellState } from './shell-state';
import { checkEnvironmentAssignment, checkShellAssignment, isSecretVariable } from './variables';

interface BuiltinCall {
  args: string[];
  scope: Scope;
  state: ShellState;
  input: Output | undefined;
}

function changeDirectory({ args, scope, state }: BuiltinCall): Outcome {
  const { operands } = parseArguments({ args, scope });
  let target = operands.length > 1 ? UNKNOWN : (operands[0] ?? scope.homeDirectory);
  if (target === '-') target = state.variables.get('OLDPWD') ?? UNKNOWN;

  const { workingDirectory } = enterDirectory(scope, target);
  // `cd` applies `..` before it follows links, unlike the kernel.
  if (
    !isUnknown(workingDirectory) &&
    resolvePath(scope, path.resolve(scope.workingDirectory, target)) !== workingDirectory
  ) {
    scope.report('other', 'Change directory through a symbolic link');
  }
  const nextState = { ...setVariable(state, 'OLDPWD', state.workingDirectory), workingDirectory };
  const cannotFail = getFileStats(workingDirectory)?.isDirectory() && !isWritten(scope, workingDirectory);
  return { onSuccess: [nextState], onFailure: cannotFail ? [] : [state] };
}

/** Not a valid variable name, so that a script cannot set it. */
const DIRECTORY_STACK = 'directory stack';

function pushDirectory(call: BuiltinCall): Outcome {
  const { state, args } = call;
  const stack = `${state.variables.get(DIRECTORY_STACK) ?? ''}\n${state.workingDirectory}`;
  const outcome = changeDirectory({ ...call, args: /^([+-]|$)/.test(args[0] ?? '') ? [UNKNOWN] : args });
  return {
    ...outcome,
    onSuccess: outcome.onSuccess.map((next) => setVariable(next, DIRECTORY_STACK, stack)),
  };
}

function popDirectory(call: BuiltinCall): Outcome {
  const stack = (call.state.variables.get(DIRECTORY_STACK) ?? '').split('\n');
  const target = (call.args.length === 0 && stack.pop()) || UNKNOWN;
  return changeDirectory({
    ...call,
    args: [target],
    state: setVariable(call.state, DIRECTORY_STACK, stack.join('\n')),
  });
}

function declareVariables({ args, scope, state }: BuiltinCall): Outcome {
  const { options, operands, has } = parseArguments({ args, scope });
  if (operands.length === 0 || (has('-p') && operands.some(isSecretVariable))) {
    scope.report('credential', 'Print the environment');
  }
  if (options.length > 0) scope.report('other', 'Declare a shell variable');
  let nextState = state;
  for (const operand of operands) {
    const { name, value: assignedValue } = splitAssignment(operand);
    const value = assignedValue ?? state.variables.get(name) ?? UNKNOWN;
    checkEnvironmentAssignment(scope, name, value);
    nextState = setVariable(nextState, name, value);
  }
  return createOutcome([nextState]);
}

async function readLine({ args, scope, state, input }: BuiltinCall): Promise<Outcome> {
  const { operands, hasOnly } = parseArguments({ args, scope }, { valueOptions: '-d' });
  if (!hasOnly('-r -d')) scope.report('other', 'Read input into a variable');
  const names = operands.length > 0 ? operands : ['REPLY'];
  for (const name of names) checkShellAssignment(scope, name, UNKNOWN);
  const assignAll = (value: string) => names.reduce((next, name) => setVariable(next, name, value), state);
  const lines = input?.kind === 'paths' && names.length === 1 ? await input.listPaths() : [UNKNOWN];
  // Of known text, only the lines that name a credential can make the result stricter.
  const textLines = input?.kind === 'text' ? input.text.split('\n') : [];
  const credentialPaths = textLines.filter((line) => isCredential(scope, line));
  return { onSuccess: [...lines, ...credentialPaths].map(assignAll), onFailure: [assignAll('')] };
}

function unsetVariables({ args, scope, state }: BuiltinCall): Outcome {
  for (const name of args) checkShellAssignment(scope, name, '');
  return createOutcome([args.reduce((next, name) => setVariable(next, name, ''), state)]);
}

/** The builtins that change the shell's state. All others are rules, like programs. */
export const STATEFUL_BUILTINS = new Map<string, (call: BuiltinCall) => Outcome | Promise<Outcome>>([
  ['cd', changeDirectory],
  ['pushd', pushDirectory],
  ['popd', popDirectory],
  ['export', declareVariables],
  ['declare', declareVariables],
  ['typeset', declareVariables],
  ['local', declareVariables],
  ['readonly', declareVariables],
  ['read', readLine],
  ['unset', unsetVariables],
]);
