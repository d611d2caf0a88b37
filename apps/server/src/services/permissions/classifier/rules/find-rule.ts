import { splitNames } from '../split-text';
import { DATABASE_RULES } from './databases';
import { indexRules } from './define-rule';
import { FILE_RULES } from './files';
import { FIND_RULES } from './find';
import { GIT_RULES } from './git/git';
import { INFRASTRUCTURE_RULES } from './infrastructure';
import { MAKE_RULES } from './make';
import { NODE_TOOL_RULES } from './node/node-tools';
import { PACKAGE_MANAGER_RULES } from './node/package-managers';
import { PATCH_RULES } from './patches';
import { PYTHON_RULES } from './python';
import type { Invocation, Rule } from './rule';
import { SEARCH_RULES } from './search';
import { SECRET_RULES } from './secrets';
import { SHELL_RULES } from './shells';
import { STREAM_EDITOR_RULES } from './stream-editors';
import { SYSTEM_RULES } from './system';
import { TEXT_RULES } from './text';
import { TOOLCHAIN_RULES } from './toolchains';
import { WRAPPER_RULES } from './wrappers';

const PROGRAM_RULES = indexRules(
  DATABASE_RULES,
  FILE_RULES,
  FIND_RULES,
  GIT_RULES,
  INFRASTRUCTURE_RULES,
  MAKE_RULES,
  NODE_TOOL_RULES,
  PACKAGE_MANAGER_RULES,
  PATCH_RULES,
  PYTHON_RULES,
  SEARCH_RULES,
  SECRET_RULES,
  SHELL_RULES,
  STREAM_EDITOR_RULES,
  SYSTEM_RULES,
  TEXT_RULES,
  TOOLCHAIN_RULES,
  WRAPPER_RULES,
);

/** Programs without a rule whose version may be queried. */
const COMPILERS = splitNames('java kotlinc scala elixir ghc protoc just');

/** The programs for which each argument, given alone, only prints a version. `--version` does so for all. */
const PROGRAMS_BY_VERSION_ARGUMENT = new Map([
  [
    '-v',
    splitNames('node npm npx pnpm yarn bun ruby perl php tsc docker git make mvn gradle bundle gem gcc psql'),
  ],
  ['-V', splitNames('python pip cargo rustc uv poetry psql mysql tmux ssh')],
  ['-version', splitNames('java javac kotlinc xcodebuild swift mvn')],
  ['version', splitNames('terraform helm gh openssl docker')],
  ['--info', ['dotnet']],
]);

/** `python3.12` is `python`, and `mkfs.ext4` is `mkfs`. */
function getCanonicalName(program: string): string {
  return program.replace(/^(python|pypy|pip)[\d.]+$/, '$1').replace(/^(mkfs|newfs)[._].*/, '$1');
}

export function findRule(program: string): Rule | undefined {
  return PROGRAM_RULES.get(getCanonicalName(program));
}

export function isVersionQuery({ program, args }: Invocation): boolean {
  const [argument = ''] = args;
  if (args.length !== 1 || /^(shutdown|reboot|halt|poweroff|eval|source|\.)$/.test(program)) return false;
  if (argument === '--version' || argument === '--help') {
    return findRule(program) !== undefined || COMPILERS.includes(program);
  }
  return PROGRAMS_BY_VERSION_ARGUMENT.get(argument)?.includes(getCanonicalName(program)) ?? false;
}
