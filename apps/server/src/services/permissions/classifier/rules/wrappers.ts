import { checkPossiblePaths } from '../paths/check-arguments';
import { enterDirectory } from '../paths/check-path';
import { isUnknown, UNKNOWN } from '../placeholders';
import { checkEnvironmentAssignment } from '../shell/variables';
import { splitAssignment, splitNames } from '../split-text';
import { checkUnknownCommand, reportUnsafeOption } from './define-rule';
import { parseArguments } from './parse-arguments';
import { quoteWords, readOutput, readStatements, type Invocation, type Rule, type RuleTable } from './rule';

interface WrapperSpec {
  /** The safe options. Any other makes the call `other`. */
  flags?: string;
  valueOptions?: string;
  /** The number of operands before the command, such as the duration of `timeout`. */
  leadingOperandCount?: number;
  /** When set, the wrapper itself requires approval, and this describes it. */
  description?: string;
  /** The wrapper joins its operands and passes them to a shell. */
  usesShell?: boolean;
}

/** Checks the assignments at the start of `words`, and returns the command that follows them. */
function stripAssignments({ scope }: Invocation, words: string[]): string[] {
  const commandIndex = words.findIndex((word) => !/^\w+=|^--?$/.test(word));
  for (const assignment of commandIndex === -1 ? words : words.slice(0, commandIndex)) {
    const { name, value = '' } = splitAssignment(assignment);
    if (name !== '--') checkEnvironmentAssignment(scope, name, value);
  }
  return commandIndex === -1 ? [] : words.slice(commandIndex);
}

/** A program that runs the command in its operands. */
export function defineWrapper(spec: WrapperSpec = {}): Rule {
  const { flags = '', valueOptions = '', leadingOperandCount = 0, description } = spec;
  return async (invocation) => {
    const { scope } = invocation;
    const parsed = parseArguments(invocation, { valueOptions, stopsAtOperand: true });
    if (description) scope.report('other', description);
    if (!parsed.hasOnly(`${flags} ${valueOptions}`)) reportUnsafeOption(invocation);
    checkPossiblePaths(
      scope,
      parsed.options.flatMap(({ value }) => value ?? []),
    );

    const words = stripAssignments(invocation, parsed.operands.slice(leadingOperandCount));
    if (!spec.usesShell) return invocation.checkProgram(words);
    await invocation.checkScript(words.length > 0 ? words.join(' ') : readStatements(invocation));
  };
}

async function checkEnv(invocation: Invocation): Promise<void> {
  const parsed = parseArguments(invocation, {
    valueOptions: '-u --unset -C --chdir -S --split-string -P',
    stopsAtOperand: true,
  });
  const scope = parsed.getValues('-C --chdir').reduce(enterDirectory, invocation.scope);
  if (!parsed.hasOnly('-u --unset -C --chdir')) reportUnsafeOption(invocation);
  const [splitString] = parsed.getValues('-S --split-string');
  if (splitString !== undefined) {
    return invocation.checkScript(`${splitString} ${quoteWords(parsed.operands)}`, scope);
  }

  const words = stripAssignments(invocation, parsed.operands);
  if (words.length === 0) scope.report('credential', 'Print the environment');
  await invocation.checkProgram(words, scope);
}

function checkCommandBuiltin(invocation: Invocation): ReturnType<Rule> {
  if (/^-[vV]$/.test(invocation.args[0] ?? '')) return invocation.scope.report('read', 'Locate a program');
  return defineWrapper({ flags: '-p' })(invocation);
}

async function checkXargs(invocation: Invocation): Promise<void> {
  const valueOptions = '-I -n -P -L -s -d --max-args --max-procs --delimiter';
  const parsed = parseArguments(invocation, {
    valueOptions: `${valueOptions} -a --arg-file -J -E -R -S --max-chars --process-slot-var`,
    attachedValueOptions: '-i',
    stopsAtOperand: true,
  });
  if (!parsed.hasOnly(`${valueOptions} -0 -r -t -i --null --no-run-if-empty`)) {
    checkUnknownCommand(invocation);
  }

  const words = parsed.operands.length > 0 ? parsed.operands : ['echo'];
  const text = await readOutput(invocation.input);
  // xargs interprets quotes and backslashes in its input.
  const splitsOnWhitespace =
    invocation.input?.kind === 'paths' ||
    !(/['"\\]/.test(text) || parsed.has('-d --delimiter -0 --null -n -L -s --max-args') || isUnknown(text));
  const items = splitsOnWhitespace ? splitNames(text) : [UNKNOWN, ...splitNames(text.replace(/['"\\]/g, ''))];
  if (!parsed.has('-I -i')) return invocation.checkProgram([...words, ...items]);

  const [marker = '{}'] = parsed.getValues('-I -i');
  for (const item of new Set([...items, ...text.split('\n').filter(Boolean)])) {
    await invocation.checkProgram(words.map((word) => word.replaceAll(marker, () => item)));
  }
}

/** For wrappers with too many options to list: the command may start at any of the first arguments. */
export async function checkEmbeddedCommand(invocation: Invocation): Promise<void> {
  const { args } = invocation;
  checkUnknownCommand(invocation);
  for (const [index, arg] of args.slice(0, 12).entries()) {
    if (arg.includes(' ')) await invocation.checkScript(arg);
    else if (/^[a-z/]/.test(arg) && arg !== invocation.program) {
      await invocation.checkProgram(args.slice(index));
    }
  }
}

export const WRAPPER_RULES: RuleTable = {
  'env cross-env': checkEnv,
  command: checkCommandBuiltin,
  xargs: checkXargs,
  'builtin nohup noglob': defineWrapper(),
  exec: defineWrapper({ valueOptions: '-a' }),
  // On macOS, `arch -arm64 COMMAND` runs COMMAND.
  arch: (invocation) => (invocation.args.length > 0 ? checkEmbeddedCommand(invocation) : undefined),
  time: defineWrapper({ flags: '-p -v -l', valueOptions: '-f' }),
  'timeout gtimeout': defineWrapper({
    flags: '--foreground --preserve-status',
    valueOptions: '-s -k --signal --kill-after',
    leadingOperandCount: 1,
  }),
  'nice ionice': defineWrapper({ valueOptions: '-n -c --adjustment' }),
  stdbuf: defineWrapper({ valueOptions: '-i -o -e' }),
  caffeinate: defineWrapper({ flags: '-d -i -m -s -u', valueOptions: '-t' }),
  'xvfb-run': defineWrapper({ flags: '-a --auto-servernum' }),
  'sudo doas pkexec': defineWrapper({
    valueOptions: '-u -g -h -p -C -D -R -T -U --user --group --chdir',
    description: 'Run a command as another user',
  }),
  'busybox shx setsid unbuffer chronic corepack': defineWrapper({
    description: 'Run a command through another program',
  }),
  watch: defineWrapper({
    valueOptions: '-n --interval',
    description: 'Run a command repeatedly',
    usesShell: true,
  }),
  ssh: defineWrapper({
    valueOptions: '-b -c -D -E -e -F -i -J -L -l -m -o -p -R -S -W',
    leadingOperandCount: 1,
    description: 'Run a command on another machine',
    usesShell: true,
  }),
  'parallel flock chroot taskset strace ltrace nsenter unshare runuser systemd-run watchexec entr nodemon hyperfine mise asdf direnv nvm fnm volta conda xcrun pipx pixi pyenv rbenv':
    checkEmbeddedCommand,
};
