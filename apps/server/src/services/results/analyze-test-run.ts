import path from 'node:path';

import { parse, type AndOr, type Command, type PipelineNode, type Statement } from 'unbash';

import { isTestCommand } from './is-test-command';

interface TestRunAnalysis {
  isTestRun: boolean;
  /** True when the command exits with 0 only if its tests ran and passed. */
  isExitStatusVisible: boolean;
}

const NO_TEST_RUN: TestRunAnalysis = { isTestRun: false, isExitStatusVisible: false };

/** Combines the parts of a compound command. `exposesStatus` says whether a part's failure fails the whole. */
function combineParts(parts: TestRunAnalysis[], exposesStatus: (index: number) => boolean): TestRunAnalysis {
  const isTestRun = parts.some((part) => part.isTestRun);
  const isEveryStatusVisible = parts.every(
    (part, index) => !part.isTestRun || (part.isExitStatusVisible && exposesStatus(index)),
  );
  return { isTestRun, isExitStatusVisible: isTestRun && isEveryStatusVisible };
}

interface ShellOptions {
  hasPipefail: boolean;
  hasErrexit: boolean;
}

function applyShellOptions(args: string[], options: ShellOptions): void {
  for (const [index, arg] of args.entries()) {
    if (arg === 'pipefail') options.hasPipefail = args[index - 1]?.startsWith('-') ?? false;
    if (/^[+-][a-z]*e/.test(arg)) options.hasErrexit = arg.startsWith('-');
  }
}

function analyzeCommand(command: Command, options: ShellOptions): TestRunAnalysis {
  const args = command.args.map((arg) => (arg.type === 'Word' ? arg.value : arg.text));
  const name = command.name?.value ?? '';
  if (name === 'set') applyShellOptions(args, options);

  const scriptIndex = /^(ba|z|da)?sh$/.test(path.basename(name))
    ? args.findIndex((arg) => /^-[a-z]*c$/.test(arg)) + 1
    : 0;
  if (scriptIndex > 0) {
    const innerOptions = { hasPipefail: false, hasErrexit: false };
    applyShellOptions(args.slice(0, scriptIndex), innerOptions);
    return analyzeStatements(parse(args[scriptIndex] ?? '').commands, innerOptions);
  }
  const isTestRun = isTestCommand([name, ...args]);
  return { isTestRun, isExitStatusVisible: isTestRun };
}

function analyzeNode(node: PipelineNode | AndOr, options: ShellOptions): TestRunAnalysis {
  switch (node.type) {
    case 'Command':
      return analyzeCommand(node, options);
    case 'AndOr': {
      const parts = node.commands.map((command) => analyzeNode(command, options));
      return combineParts(parts, (index) => !node.operators.slice(Math.max(0, index - 1)).includes('||'));
    }
    case 'Pipeline': {
      const parts = node.commands.map((command) => analyzeNode(command, options));
      const isNegated = node.prefixes.some(({ type }) => type === 'Negation');
      return combineParts(
        parts,
        (index) => !isNegated && (options.hasPipefail || index === parts.length - 1),
      );
    }
    case 'Redirected':
      return analyzeNode(node.command, options);
    case 'Subshell':
    case 'BraceGroup':
      return analyzeStatements(node.body.commands, { ...options, hasErrexit: false });
    case 'For':
    case 'While':
      return combineParts([analyzeStatements(node.body.commands, options)], () => false);
    case 'If':
      return combineParts(
        [node.clause, node.then].map((list) => analyzeStatements(list.commands, options)),
        () => false,
      );
    default:
      return NO_TEST_RUN;
  }
}

function analyzeStatements(statements: readonly Statement[], options: ShellOptions): TestRunAnalysis {
  const exposesStatus: boolean[] = [];
  const parts = statements.map(({ command, background }, index) => {
    // `set -e` ignores a failure inside an `&&` list.
    const exitsOnFailure = options.hasErrexit && command.type !== 'AndOr';
    exposesStatus.push(!background && (exitsOnFailure || index === statements.length - 1));
    return analyzeNode(command, options);
  });
  return combineParts(parts, (index) => exposesStatus[index] ?? false);
}

/** Says whether `command` runs a well-known test command, and whether its exit status is that of the tests. */
export function analyzeTestRun(command: string): TestRunAnalysis {
  return analyzeStatements(parse(command).commands, { hasPipefail: false, hasErrexit: false });
}
