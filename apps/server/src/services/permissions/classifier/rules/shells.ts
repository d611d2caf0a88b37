import { checkPossiblePaths } from '../paths/check-arguments';
import { checkPath, formatPath, isWritten, resolvePath } from '../paths/check-path';
import { readInputFile } from '../paths/project-files';
import { enterProjectScript } from '../scope';
import { splitAssignment } from '../split-text';
import { checkUnknownCommand, reportUnsafeOption } from './define-rule';
import { parseArguments } from './parse-arguments';
import { quoteWords, readStatements, type Invocation, type RuleTable } from './rule';

const VIRTUAL_ENVIRONMENT_SCRIPT = /(^|\/)\.?v?env\/bin\/activate$/;
const SHELL_SHEBANG = /^#!.*\b(ba|z|da|k)?sh\b/;

/** Reports the mandatory-approval commands in a shell file, so that an allow rule cannot cover them. */
async function checkShellFile(invocation: Invocation, filePath: string, args: string[]): Promise<void> {
  const { scope } = invocation;
  const source = readInputFile(scope, filePath);
  const scriptKey = JSON.stringify([scope.workingDirectory, source, args]);
  if (scope.visitedScripts.has(scriptKey)) return;
  scope.visitedScripts.add(scriptKey);
  await invocation.checkScript(source, enterProjectScript(scope, scope.workingDirectory), [
    filePath,
    ...args,
  ]);
}

/** Checks a program that is run by its path. A project script's other programs, such as `configure`, are trusted. */
export async function checkExecutableFile(invocation: Invocation, filePath: string): Promise<void> {
  const { scope, args } = invocation;
  const isShellFile =
    filePath.endsWith('.sh') ||
    (!scope.isProjectScript && SHELL_SHEBANG.test(readInputFile(scope, filePath)));
  if (isShellFile) await checkShellFile(invocation, filePath, args);
}

/** A well-known script such as `gradlew` is trusted, unless an earlier part of the action writes it. */
export async function checkChangedScript(invocation: Invocation, filePath: string): Promise<void> {
  const resolvedPath = resolvePath(invocation.scope, filePath);
  if (resolvedPath !== null && isWritten(invocation.scope, resolvedPath)) {
    await checkShellFile(invocation, filePath, invocation.args);
  }
}

async function checkScriptFile(invocation: Invocation, [filePath = '', ...args]: string[]): Promise<void> {
  invocation.scope.report('other', `Run ${formatPath(invocation.scope, filePath)}`);
  checkPossiblePaths(invocation.scope, invocation.args, 'read');
  await checkShellFile(invocation, filePath, args);
}

async function checkShell(invocation: Invocation): Promise<void> {
  const { program, scope } = invocation;
  const parsed = parseArguments(invocation, {
    valueOptions: '-o -O --rcfile --init-file',
    stopsAtOperand: true,
  });
  const [firstOperand, ...positionalArgs] = parsed.operands;
  const hasPlainOptions =
    parsed.hasOnly('-c -l -e -u -x -n -o --login --noprofile --norc') &&
    parsed.getValues('-o').every((name) => name === 'pipefail');
  if (!hasPlainOptions || !['sh', 'bash', 'zsh', 'dash'].includes(program)) reportUnsafeOption(invocation);

  if (firstOperand === undefined || parsed.has('-s')) {
    scope.report('other', 'Run a script from standard input');
    await invocation.checkScript(readStatements(invocation));
  } else if (parsed.has('-c')) {
    await invocation.checkScript(firstOperand, scope, positionalArgs);
  } else if (invocation.args[0] === '-n' && !firstOperand.startsWith('+')) {
    scope.report('read', 'Check the syntax of a script');
    checkPath(scope, firstOperand, 'read');
  } else {
    await checkScriptFile(invocation, parsed.operands);
  }
}

async function checkSource(invocation: Invocation): Promise<void> {
  const [filePath = ''] = invocation.args;
  if (!VIRTUAL_ENVIRONMENT_SCRIPT.test(filePath)) return checkScriptFile(invocation, invocation.args);
  invocation.scope.report('build', 'Use the Python virtual environment');
  checkPath(invocation.scope, filePath, 'read');
  await checkChangedScript(invocation, filePath);
}

/** For programs that run their operands as shell source, in a way that always requires approval. */
async function checkEvaluation(invocation: Invocation): Promise<void> {
  checkUnknownCommand(invocation, 'Run a shell script');
  await invocation.checkScript(invocation.args.join(' '));
}

async function checkStoredCommands(invocation: Invocation): Promise<void> {
  checkUnknownCommand(invocation);
  for (const arg of invocation.args) await invocation.checkScript(arg.replace(/^(--command|[\w-]+)=/, ''));
}

function checkAlias(invocation: Invocation): Promise<void> {
  for (const definition of invocation.args) {
    const { name, value = '' } = splitAssignment(definition);
    invocation.scope.definedCommands.set(name, (args, scope) =>
      invocation.checkScript(`${value} ${quoteWords(args)}`, scope),
    );
  }
  return checkStoredCommands(invocation);
}

export const SHELL_RULES: RuleTable = {
  'sh bash zsh dash ksh ash fish csh tcsh': checkShell,
  'source .': checkSource,
  eval: checkEvaluation,
  alias: checkAlias,
  'trap su sg script tmux screen nix-shell cross-env-shell': checkStoredCommands,
};
