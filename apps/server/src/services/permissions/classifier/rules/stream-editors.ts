import { checkPaths, formatPath } from '../paths/check-path';
import { isUnknown } from '../placeholders';
import { parseArguments } from './parse-arguments';
import type { Invocation, RuleTable } from './rule';

/** A delimiter inside a bracket expression, as in `[^/]`, does not end the pattern. */
const BRACKET_EXPRESSION = String.raw`\[(?:\^|(?!\^))(?:\]|(?!\]))(?:\[:\w+:\]|(?!\[[:.=])[^\]\n])*\]`;
const ADDRESS = String.raw`(?:\d+(?:~\d+)?|\$|[+~]\d+|/(?:\\.|${BRACKET_EXPRESSION}|[^\\/[\n])*/[IM]*)`;
const ADDRESS_RANGE = new RegExp(
  String.raw`[\s;]*(?:${ADDRESS}(?:\s*,\s*${ADDRESS})?)?[ \t]*(?:![ \t]*)?`,
  'y',
);
const SUBSTITUTION = new RegExp(
  String.raw`s([^\\\n\w[\]])(?:\\[^]|${BRACKET_EXPRESSION}|(?!\1)[^\\[\n])*\1(?:\\[^]|(?!\1)[^\\])*\1[gpiImM\d]*(?=[ \t]*(?:[;}\n]|$))`,
  'y',
);

/** The sed commands that touch no other file and run nothing. `e`, `r`, `w` and their variants are absent. */
const SAFE_COMMANDS = [
  SUBSTITUTION,
  /y([^\\\n\w])(?:\\.|(?!\1)[^\\\n])*\1(?:\\.|(?!\1)[^\\\n])*\1/y,
  /[aic](?:\\[^]|[^\\\n])*/y,
  /[:btT][ \t]*\w*(?=[;\n]|$)|[qQl][ \t]*\d*|[{}=dDgGhHnNpPxz]|#.*|$/y,
];
const SED_OPTIONS = `-n -E -r -s -u -z -e -i -I --quiet --silent --regexp-extended --separate --unbuffered --null-data
  --expression --in-place --posix`;
const FILE_COMMAND = /[rRwW][ \t]*(.+)/y;

function matchAt(pattern: RegExp, script: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(script);
}

async function checkSedScript(invocation: Invocation, script: string): Promise<void> {
  const { scope } = invocation;
  for (let index = 0; index < script.length;) {
    index += matchAt(ADDRESS_RANGE, script, index)?.[0].length ?? 0;
    const command = SAFE_COMMANDS.map((pattern) => matchAt(pattern, script, index)).find(Boolean);
    if (command && !isUnknown(command[0])) {
      index += command[0].length;
      continue;
    }
    scope.report('other', 'Run a sed script that can write files or run commands');
    const rest = script.slice(index);
    const filePath = matchAt(FILE_COMMAND, rest, 0)?.[1];
    if (filePath !== undefined) checkPaths(scope, [filePath], 'use');
    if (rest.startsWith('e ')) await invocation.checkScript(rest.slice(2));
    return;
  }
}

async function checkSed(invocation: Invocation): Promise<void> {
  const { scope, input } = invocation;
  // BSD sed takes the backup suffix as a separate argument: `-i ''`.
  const args = invocation.args.filter(
    (arg, index) => !(/^(\.\w+)?$/.test(arg) && /^-\w*i$/.test(invocation.args[index - 1] ?? '')),
  );
  const parsed = parseArguments(
    { args, scope },
    { valueOptions: '-e --expression -f --file -l --line-length', attachedValueOptions: '-i -I' },
  );
  const scripts = parsed.getValues('-e --expression');
  const files = [...parsed.operands];
  if (scripts.length === 0 && !parsed.has('-f --file')) scripts.push(files.shift() ?? '');

  const isInPlace = parsed.has('-i -I --in-place');
  if (!isInPlace && input === undefined) scope.report('read', `Read ${formatPath(scope, files[0] ?? '.')}`);
  // A suffix with a slash puts the backup in another directory.
  if (
    !parsed.hasOnly(SED_OPTIONS) ||
    parsed.getValues('-i -I --in-place').some((suffix) => !/^[\w.~-]*$/.test(suffix))
  ) {
    scope.report('other', 'Run a sed script that could not be checked');
  }
  checkPaths(scope, parsed.getValues('-f --file'), 'read');
  checkPaths(scope, files, isInPlace ? 'write' : 'read');
  await checkSedScript(invocation, scripts.join('\n'));
}

/** A string, or a regular expression where an operand is expected. */
const AWK_LITERAL = /"(?:\\.|[^\\"\n])*"|(?<=^|[{}(,;~!&|\n] ?)\/(?:\\.|[^\\/\n"])+\//g;
const AWK_SIDE_EFFECT =
  /\b(system|getline|ARGV|ARGC|SYMTAB)\b|[@#\0]|\\\n|(?<!\|)\|(?!\|)|\bprintf?\b(?:[^;}\n]|[,&|?:]\s*\n)*>/;

/** The patterns above take quadratic time. */
const MAX_AWK_PROGRAM_LENGTH = 4000;

async function checkAwk(invocation: Invocation): Promise<void> {
  const { scope, input } = invocation;
  const parsed = parseArguments(invocation, { valueOptions: '-F -v', stopsAtOperand: true });
  const [program = '', ...files] = parsed.operands;
  if (input === undefined) scope.report('read', `Read ${formatPath(scope, files[0] ?? '.')}`);

  checkPaths(scope, files, 'read');
  if (program.length > MAX_AWK_PROGRAM_LENGTH) return scope.reportUnchecked('Run a long awk script');

  const code = program.replace(AWK_LITERAL, '""');
  if (code.includes('ENVIRON')) scope.report('credential', 'Print the environment');
  // A slash next to a remaining quote means that literals may have been split differently from how awk does it.
  const hasAmbiguousLiteral =
    code.includes('/') && program.includes('"') && /system|getline|ENVIRON|\||print.*>/.test(program);
  if (!parsed.hasOnly('-F -v') || isUnknown(program) || hasAmbiguousLiteral || AWK_SIDE_EFFECT.test(code)) {
    scope.report('other', 'Run an awk script that can write files or run commands');
    for (const [, command = ''] of program.matchAll(/(?:system\s*\(|\|)\s*"([^"]*)"/g)) {
      await invocation.checkScript(command);
    }
    for (const [, filePath = ''] of program.matchAll(/[<>]\s*"([^"]*)"/g)) {
      checkPaths(scope, [filePath], 'use');
    }
  }
}

export const STREAM_EDITOR_RULES: RuleTable = {
  'sed gsed': checkSed,
  'awk gawk mawk nawk': checkAwk,
};
