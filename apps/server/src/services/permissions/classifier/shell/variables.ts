import { isUnknown, UNKNOWN } from '../placeholders';
import type { Scope } from '../scope';

const SECRET_NAME =
  /TOKEN|SECRET|PASSW|PASSPHRASE|CREDENTIAL|API_?KEY|PRIVATE|COOKIE|WEBHOOK|CONNECTION_STRING|(^|_)(KEYS?|PASS|PAT|AUTH|DSN|JWT)(_|$)|_PWD$|(DATABASE|DB|REDIS|MONGO(DB)?|POSTGRES|MYSQL|AMQP)_UR[LI]/i;

/** Variables that may be printed. Their values are still unknown. */
const PUBLIC_NAME =
  /^(PATH|SHELL|USER|LOGNAME|HOSTNAME|LANG|TERM|TMPDIR|OLDPWD|OSTYPE|EDITOR|CI|NODE_ENV|VIRTUAL_ENV|GOPATH|\w+_HOME|\w+_VERSION)$/;
const NUMERIC_NAME = /^([?$!#]|RANDOM|SECONDS|LINENO|UID|PIPESTATUS|pipestatus)$/;

/** The variables that a command may set in the environment, each with its permitted values. */
const SAFE_ASSIGNMENTS: [name: RegExp, value: RegExp][] = [
  [
    /^(CI|DEBUG|VERBOSE|LOG_LEVEL|TZ|LANG|LC_\w+|TERM|COLUMNS|NO_COLOR|FORCE_COLOR|CLICOLOR|PORT)$/,
    /^[\w*:,./+-]*$/,
  ],
  [/^(NODE|BABEL|RAILS|RACK|MIX|APP)_ENV$|^NODE_NO_WARNINGS$|^\w+_TELEMETRY_(DISABLED|OPTOUT)$/, /^\w*$/],
  [/^PYTHON(UNBUFFERED|DONTWRITEBYTECODE|HASHSEED|UTF8)$|^DJANGO_SETTINGS_MODULE$/, /^[\w.]*$/],
  [
    /^(RUST_(BACKTRACE|LOG|TEST_THREADS)|CARGO_(TERM_COLOR|INCREMENTAL)|CGO_ENABLED|GO(OS|ARCH|MAXPROCS))$/,
    /^[\w=,:-]*$/,
  ],
  [/^GOFLAGS$/, /^(-(mod|count|tags|buildvcs)=[\w,]+ ?)*$/],
  [/^RUST(DOC)?FLAGS$/, /^-[ADW] ?\w+$/],
  [/^PYTHONPATH$/, /^(\.|(\.\/)?\w+(\/\w+)*)(:(\.|\w+))*$/],
  [
    /^NODE_OPTIONS$/,
    /^(--(max[-_]old[-_]space[-_]size=\d+|experimental-vm-modules|no-warnings|enable-source-maps) ?)*$/,
  ],
  [/^(GIT_)?PAGER$/, /^(cat)?$/],
  [/^GIT_(SEQUENCE_)?EDITOR$/, /^(true|:)$/],
  [/^GIT_(TERMINAL_PROMPT|OPTIONAL_LOCKS|(AUTHOR|COMMITTER)_(NAME|EMAIL|DATE))$/, /^/],
];

/** Variables that the shell interprets, or that are likely exported already, so that no `export` is needed. */
const SPECIAL_NAME =
  /PATH$|_PROXY$|OPTS$|OPTIONS$|FLAGS$|EDITOR$|PAGER$|HOME$|CONFIG|^(IFS|ENV|SHELL|(OLD)?PWD|PS\d|TMPDIR|VISUAL|CC|CXX|GLOBIGNORE|POSIXLY_CORRECT|ZDOTDIR|(READ)?NULLCMD|RANDOM|SECONDS|OPTIND|LESS\w*|GO(ROOT|BIN|ENV|PROXY))$|^(LD|DYLD|GIT|SSH|NODE|NPM|CARGO|XDG|JAVA)_|^(BASH|PYTHON|PERL|RUBY|RUSTC|PROMPT)/;
const SPECIAL_LOWERCASE_NAME = /^(_|argv|path|cdpath|fpath|\w+_proxy|npm_config_\w+)$/;

export function isPublicVariable(name: string): boolean {
  return PUBLIC_NAME.test(name) || name === 'HOME' || name === 'PWD';
}

export function isSecretVariable(name: string): boolean {
  return SECRET_NAME.test(name);
}

function isSafeAssignment(name: string, value: string): boolean {
  if (isUnknown(value) || value.length > 200) return false;
  return SAFE_ASSIGNMENTS.some(
    ([namePattern, valuePattern]) => namePattern.test(name) && valuePattern.test(value),
  );
}

/** Checks a variable that programs inherit. */
export function checkEnvironmentAssignment(scope: Scope, name: string, value: string): void {
  if (isSafeAssignment(name, value)) return;
  scope.report('other', `Run a command with ${/^\w{1,40}$/.test(name) ? name : 'a variable'} set`);
}

/** Checks a variable of the shell itself, such as that of a loop. */
export function checkShellAssignment(scope: Scope, name: string, value: string): void {
  if (!/^\w+$/.test(name) || SPECIAL_NAME.test(name) || SPECIAL_LOWERCASE_NAME.test(name)) {
    checkEnvironmentAssignment(scope, name, value);
  }
}

/** Returns the value of `$name`, and reports one that comes from the environment and could be a secret. */
export function readVariable(scope: Scope, variables: ReadonlyMap<string, string>, name: string): string {
  const value = variables.get(name);
  if (value !== undefined) return value;
  if (name === 'HOME') return scope.homeDirectory;
  if (name === 'PWD') return scope.workingDirectory;
  if (name === 'PENNANT_DATA_DIRECTORY') return scope.dataDirectory;
  if (NUMERIC_NAME.test(name)) return '0';

  const displayName = name.length > 40 ? 'a variable' : `$${name}`;
  if (isSecretVariable(name)) scope.report('credential', `Use the secret in ${displayName}`);
  else if (!isPublicVariable(name)) scope.report('other', `Use ${displayName} from the environment`);
  return UNKNOWN;
}
