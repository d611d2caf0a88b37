import { checkPaths, getPathStats } from '../paths/check-path';
import { checkRecursiveRead } from '../paths/sensitive-files';
import { isUnknown } from '../placeholders';
import { defineCommand, predictText, reportUnsafeOption, type CommandSpec } from './define-rule';
import { parseArguments } from './parse-arguments';
import { predictFileContent, type Invocation, type Rule, type RuleTable } from './rule';

const JQ_ENVIRONMENT_ACCESS = /(?<![\w."$-])(str)?env(subst)?\b(?!\s*:)|\$\s*ENV\b/;
const JQ_FILE_ACCESS = /(?<![\w."$])(import|include|load\w*|eval|system)\s*["(]/;

function defineReader(spec: CommandSpec = {}): Rule {
  return defineCommand('read', 'Read {path}', { operands: 'read', ...spec });
}

/** A program that prints some of its input lines, so a list of paths remains one. */
function defineLineFilter(rule: Rule): Rule {
  return (invocation) => {
    const { args, input } = invocation;
    if (input?.kind === 'paths' && args.every((arg) => /^(-[nruzV]*\d*|\+?\d+)$/.test(arg))) {
      invocation.setOutput(input);
    }
    return rule(invocation);
  };
}

/** For programs that write to their second operand, and whose options take only numbers. */
export function checkConversion(invocation: Invocation): void {
  const filePaths = parseArguments(invocation).operands.filter(
    (operand) => !/^\+?(0x[\da-f]+|\d+)$/i.test(operand),
  );
  checkPaths(invocation.scope, filePaths.slice(0, 1), 'read');
  checkPaths(invocation.scope, filePaths.slice(1), 'write');
}

function checkCat(invocation: Invocation): ReturnType<Rule> {
  const { args, scope, input } = invocation;
  invocation.setOutput(args.length === 0 && input ? input : predictFileContent(scope, args));
  if (args.join(' ') === '/dev/null') invocation.setOutput({ kind: 'text', text: '' });
  return defineReader()(invocation);
}

async function checkDiff(invocation: Invocation): Promise<void> {
  const { scope } = invocation;
  const parsed = parseArguments(invocation, {
    valueOptions: '-x --exclude -X --exclude-from --from-file --to-file -I',
  });
  scope.report('read', 'Compare files');
  for (const operand of [
    ...parsed.operands,
    ...parsed.getValues('-X --exclude-from --from-file --to-file'),
  ]) {
    await checkRecursiveRead(scope, operand, { followsSymlinks: true, excludeGlobs: parsed.getValues('-x') });
  }
}

function checkJsonQuery(invocation: Invocation): void {
  const { program, args, scope, input } = invocation;
  // `--arg` takes a name and a value, neither of which is a file.
  const isVariableArgument = (index: number) =>
    [0, 1, 2].some((offset) => /^--arg(json)?$/.test(args[index - offset] ?? ''));
  const parsed = parseArguments(
    { scope, args: args.filter((_, index) => !isVariableArgument(index)) },
    { valueOptions: '--indent -o -p' },
  );
  const [filter = '', ...files] = parsed.operands.filter(
    (operand, index) => index > 0 || !/^(e|eval)$/.test(operand),
  );
  if (input === undefined) scope.report('read', `Query data with ${program}`);

  const filterText = parsed.has('--rawfile --slurpfile') ? args.join(' ') : filter;
  if (JQ_ENVIRONMENT_ACCESS.test(filterText)) {
    scope.report('credential', 'Print the environment');
  }
  const loadsFiles = JQ_FILE_ACCESS.test(filter) || isUnknown(filter);
  if (
    loadsFiles ||
    parsed.has('-f --from-file -L --split-exp --expression') ||
    (program === 'yq' && parsed.has('-s'))
  ) {
    reportUnsafeOption(invocation);
  }
  // yq takes its first operand as a file when one of that name exists.
  const isFilterFile = program === 'yq' && getPathStats(scope, filter)?.isFile();
  checkPaths(
    scope,
    isFilterFile || parsed.has('-f --rawfile --slurpfile') ? parsed.operands : files,
    parsed.has('-i --inplace --in-place') ? 'write' : 'read',
  );
}

export const TEXT_RULES: RuleTable = {
  cat: checkCat,
  'head tail': defineLineFilter(defineReader({ valueOptions: '-n -c' })),
  'tac rev nl od hexdump strings fold fmt expand unexpand cmp comm cksum': defineReader(),
  'md5 md5sum shasum sha1sum sha256sum sha512sum zcat': defineReader(),
  'less more bat': defineReader({
    unsafeOptions:
      '-o -O --log-file --LOG-FILE --pager -k --lesskey-file --lesskey-src --lesskey-content --generate-config-file',
    escalations: [[/ \+\D| cache /, 'other', 'Run a pager command']],
  }),
  wc: predictText(defineReader({ unsafeOptions: '--files0-from' }), ({ args }) =>
    /^-[lwc]$/.test(args.join(' ')) ? '0' : undefined,
  ),
  'cut paste': defineReader({ valueOptions: '-d --delimiter' }),
  'column join': defineReader({ attachedValueOptions: '-s -t' }),
  tr: defineReader({ operands: 'data' }),
  base64: defineReader({
    inputOptions: '--input',
    attachedValueOptions: '-w',
    outputOptions: '-o --output',
    escalations: [[/ -\w*i\S/, 'other', 'Encode a file']],
  }),
  sort: defineLineFilter(
    defineReader({
      valueOptions: '-t -k -S --field-separator --key',
      inputOptions: '--random-source',
      outputOptions: '-o --output -T --temporary-directory',
      unsafeOptions: '--compress-program --files0-from',
    }),
  ),
  uniq: defineLineFilter(checkConversion),
  xxd: checkConversion,
  diff: checkDiff,
  'jq yq': checkJsonQuery,
};
