import { checkPossiblePaths } from '../paths/check-arguments';
import { checkPath, formatPath } from '../paths/check-path';
import { readProjectFile } from '../paths/project-files';
import { checkUnknownCommand, reportUnsafeOption } from './define-rule';
import { parseArguments } from './parse-arguments';
import { readOutput, type Invocation, type RuleTable } from './rule';

const VIRTUAL_ENVIRONMENT_SCRIPT = /(^|\/)\.?v?env\/bin\/activate$/;

/** A shell file that a project script runs is part of that script. Anywhere else, running it requires approval. */
export async function checkShellFile(invocation: Invocation, filePath: string): Promise<void> {
  const { scope } = invocation;
  if (!scope.isProjectScript || scope.visitedScripts.has(filePath)) return;
  scope.visitedScripts.add(filePath);
  const source = await readProjectFile(scope, filePath);
  if (source !== null) await invocation.checkScript(source, scope, [filePath]);
}

async function checkScriptFile(invocation: Invocation, filePath: string): Promise<void> {
  invocation.scope.report('other', `Run ${formatPath(invocation.scope, filePath)}`);
  checkPossiblePaths(invocation.scope, invocation.args, 'read');
  await checkShellFile(invocation, filePath);
}

async function checkShell(invocation: Invocation): Promise<void> {
  const { program, scope, input } = invocation;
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
    await invocation.checkScript(await readOutput(input));
  } else if (parsed.has('-c')) {
    await invocation.checkScript(firstOperand, scope, positionalArgs);
  } else if (invocation.args[0] === '-n' && !firstOperand.startsWith('+')) {
    scope.report('read', 'Check the syntax of a script');
    checkPath(scope, firstOperand, 'read');
  } else {
    await checkScriptFile(invocation, firstOperand);
  }
}

async function checkSource(invocation: Invocation): Promise<void> {
  const [filePath = ''] = invocation.args;
  if (!VIRTUAL_ENVIRONMENT_SCRIPT.test(filePath)) return checkScriptFile(invocation, filePath);
  invocation.scope.report('build', 'Use the Python virtual environment');
  checkPath(invocation.scope, filePath, 'read');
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

export const SHELL_RULES: RuleTable = {
  'sh bash zsh dash ksh ash fish csh tcsh': checkShell,
  'source .': checkSource,
  eval: checkEvaluation,
  'trap alias su script tmux screen nix-shell': checkStoredCommands,
};
