import { checkPaths, formatPath, isCredential } from '../paths/check-path';
import { isSecretVariable } from '../shell/variables';
import { checkEscalations, checkUnknownCommand, type Escalation } from './define-rule';
import type { Invocation } from './rule';
import { checkPennantCommand } from './secrets';

const ENVIRONMENT_ACCESS: Escalation[] = [
  [
    /(process\.env|os\.environ|\bENV\.(to_h|inspect)|%ENV)\s*([),;]|$|\.items)/,
    'credential',
    'Print the environment',
  ],
];
const ENVIRONMENT_VARIABLE = /(?:env|environ|getenv|ENV)(?:\.get)?[.[({]['"]?(\w+)/g;

const DESTRUCTIVE_CODE: Escalation[] = [
  [
    /\b(rmtree|os\.(remove|rmdir)|(rm|rmdir|unlink)Sync|(fs|promises|FileUtils)\.rm\w*|File\.delete|Deno\.remove)\s*\(|\bunlink\s*[("'$]/,
    'irreversible',
    'Run a script that deletes files',
  ],
  [
    / artisan (migrate:(fresh|refresh|reset|rollback)|db:wipe) /,
    'irreversible',
    'Delete data in the database',
  ],
];

/** A call that starts a command, followed by the string literals that make up the command. */
const PROCESS_CALL =
  /\b(?:system|popen|(?:exec|spawn)\w*|subprocess\.\w+)\s*\(((?:[\s,[]*(?:"[^"\n]*"|'[^'\n]*'))+)/g;
const FILE_OPEN_CALL = /(?:open|read\w*|Path|expanduser)\(['"]([^'"\s]+)['"]/g;
const STRING_LITERAL = /"([^"]*)"|'([^']*)'/g;

/** Running a script always requires approval. Inline code can escalate that to a mandatory category. */
export async function checkInterpreter(invocation: Invocation): Promise<void> {
  const { program, args, scope, input } = invocation;
  const isInline = args.some((arg) => /^(-\w{0,3}[ce]|-p|-r|--eval|--print|-)$/.test(arg));
  const scriptPath = args.find((arg) => !arg.startsWith('-'));
  const description =
    isInline || scriptPath === undefined
      ? `Run an inline ${program} script`
      : `Run ${formatPath(scope, scriptPath)}`;
  checkUnknownCommand(invocation, description);
  if (/(server\/(src|dist)\/cli|pennant)/.test(scriptPath ?? '')) checkPennantCommand(invocation);

  const codeParts = [...args, input?.kind === 'text' ? input.text : ''];
  const code = codeParts.join('\n');
  checkEscalations({ ...invocation, args: codeParts }, [...ENVIRONMENT_ACCESS, ...DESTRUCTIVE_CODE]);
  if ([...code.matchAll(ENVIRONMENT_VARIABLE)].some(([, name = '']) => isSecretVariable(name))) {
    scope.report('credential', 'Use a secret from the environment');
  }
  const openedPaths = [...code.matchAll(FILE_OPEN_CALL)];
  const filePaths = openedPaths.map(([, filePath = '']) => filePath.replace(/^~/, scope.homeDirectory));
  checkPaths(
    scope,
    filePaths.filter((filePath) => isCredential(scope, filePath)),
    'read',
  );
  for (const [, literals = ''] of code.matchAll(PROCESS_CALL)) {
    const words = [...literals.matchAll(STRING_LITERAL)].map((match) => match[1] ?? match[2]);
    await invocation.checkScript(words.join(' '));
  }
}
