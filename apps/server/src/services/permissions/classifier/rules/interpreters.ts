import { checkPaths, formatPath, isCredential } from '../paths/check-path';
import { checkEscalations, checkUnknownCommand, type Escalation } from './define-rule';
import type { Invocation } from './rule';
import { checkPennantCommand } from './secrets';

const ENVIRONMENT_ACCESS: Escalation[] = [
  [
    /(process\.env|os\.environ|\bENV\.(to_h|inspect)|%ENV)\s*([),;]|$|\.items)/,
    'credential',
    'Print the environment',
  ],
  [
    /(env|environ|getenv|ENV)(\.get)?[.[({]['"]?\w{0,40}(TOKEN|SECRET|PASSWORD|_KEY)/,
    'credential',
    'Use a secret from the environment',
  ],
];

/** Running a script always requires approval. The script can still visibly name a credential. */
export function checkInterpreter(invocation: Invocation): void {
  const { program, args, scope, input } = invocation;
  const isInline = args.some((arg) => /^(-\w{0,3}[ce]|-p|-r|--eval|--print|-)$/.test(arg));
  const scriptPath = args.find((arg) => !arg.startsWith('-'));
  const description =
    isInline || scriptPath === undefined
      ? `Run an inline ${program} script`
      : `Run ${formatPath(scope, scriptPath)}`;
  checkUnknownCommand(invocation, description);
  if (/(server\/(src|dist)\/cli|pennant)/.test(scriptPath ?? '')) checkPennantCommand(invocation);

  const code = [...args, input?.kind === 'text' ? input.text : ''];
  checkEscalations({ ...invocation, args: code }, ENVIRONMENT_ACCESS);
  const openedPaths = [...code.join('\n').matchAll(/(?:open|read\w*|Path|expanduser)\(['"]([^'"\s]+)['"]/g)];
  const filePaths = openedPaths.map(([, filePath = '']) => filePath.replace(/^~/, scope.homeDirectory));
  checkPaths(
    scope,
    filePaths.filter((filePath) => isCredential(scope, filePath)),
    'read',
  );
}
