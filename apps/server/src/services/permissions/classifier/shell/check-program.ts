import path from 'node:path';

import { checkPath, formatPath } from '../paths/check-path';
import { isInside } from '../paths/resolve-path';
import { isUnknown } from '../placeholders';
import { findRule, isVersionQuery } from '../rules/find-rule';
import type { Invocation, Output } from '../rules/rule';
import { checkChangedScript, checkExecutableFile } from '../rules/shells';
import { checkUnknownProgram } from '../rules/unknown-program';
import { consumeWork, WorkLimitError, yieldToEventLoop, type Scope } from '../scope';
import { splitNames } from '../split-text';

const MAX_DEPTH = 40;
const SYSTEM_DIRECTORIES = splitNames('/bin /sbin /usr/bin /usr/sbin /usr/local/bin /opt/homebrew/bin');
const PROJECT_TOOL_PATH =
  /\/(node_modules\/\.bin|\.?v?env\/bin|vendor\/bin)\/[^/]+$|\/(gradlew|mvnw|manage\.py|bin\/(rails|rake|rspec|rubocop|bundle))$/;

export type ScriptChecker = (source: string, scope: Scope, positionalArgs?: string[]) => Promise<void>;

export function increaseDepth(scope: Scope): Scope {
  consumeWork(scope, 'steps');
  if (scope.depth >= MAX_DEPTH) throw new WorkLimitError(`depth exceeds the limit of ${MAX_DEPTH}`);
  return { ...scope, depth: scope.depth + 1 };
}

function getProgramLocation(scope: Scope, commandName: string): 'system' | 'project' | 'unknown' {
  if (!commandName.includes('/') || SYSTEM_DIRECTORIES.includes(path.dirname(commandName))) return 'system';
  const programPath = path.resolve(scope.workingDirectory, commandName);
  return isInside(scope.worktree, programPath) && PROJECT_TOOL_PATH.test(programPath) ? 'project' : 'unknown';
}

/** The definition is hidden during its own call, so that recursion ends. */
async function checkDefinedCommand(scope: Scope, name: string, args: string[]): Promise<void> {
  const checkCall = scope.definedCommands.get(name);
  if (checkCall === undefined) return;
  scope.definedCommands.delete(name);
  await checkCall(args, scope);
  scope.definedCommands.set(name, checkCall);
}

/** Checks one program call against its rule, and returns its predicted output. */
export async function checkProgram(
  words: string[],
  parentScope: Scope,
  input: Output | undefined,
  checkScript: ScriptChecker,
): Promise<Output | undefined> {
  const scope = increaseDepth(parentScope);
  consumeWork(scope, 'steps', Math.floor(words.length / 20));
  await yieldToEventLoop(scope);
  const [commandName, ...args] = words;
  if (commandName === undefined) return undefined;
  if (isUnknown(commandName)) {
    scope.report('other', 'Run a program that is only known at run time');
    // It may be empty or a wrapper, as in `$SUDO rm file`.
    await checkProgram(args, scope, input, checkScript);
    return undefined;
  }

  await checkDefinedCommand(scope, commandName, args);

  let output: Output | undefined;
  const invocation: Invocation = {
    // macOS finds `RM` as `rm`.
    program: path.basename(commandName).toLowerCase(),
    args,
    scope,
    input,
    setOutput: (predictedOutput) => (output = predictedOutput),
    async checkProgram(innerWords, innerScope = scope) {
      await checkProgram(innerWords, innerScope, input, checkScript);
    },
    checkScript: (source, innerScope = scope, positionalArgs) =>
      checkScript(source, innerScope, positionalArgs),
  };

  const location = getProgramLocation(scope, commandName);
  if (location === 'unknown') {
    scope.report('other', `Run ${formatPath(scope, commandName)}`);
    checkPath(scope, commandName, 'read');
    await checkExecutableFile(invocation, commandName);
  }
  if (location === 'project') await checkChangedScript(invocation, commandName);
  if (isVersionQuery(invocation)) scope.report('read', `Show information about ${invocation.program}`);
  else await (findRule(invocation.program) ?? checkUnknownProgram)(invocation);
  // Whatever its name, a program in the worktree is the repository's code.
  if (location === 'project') scope.report('build', `Run ${formatPath(scope, commandName)}`);
  return output;
}
