import path from 'node:path';

import { checkPaths } from '../paths/check-path';
import { isUnknown, UNKNOWN } from '../placeholders';
import { isPublicVariable } from '../shell/variables';
import { defineCommand, defineExternal, predictText, reportUnsafeOption } from './define-rule';
import type { Invocation, Rule, RuleTable } from './rule';

export const FILE_TEST_OPERATOR = /^-[bcdefghkprsuwxGLNOS]$/;

const SHELL_OPTION = /^([+-][euxvEo]+|pipefail|errexit|nounset|xtrace)$/;

/** For programs that no argument can make read, write or run anything. */
const ignoreArguments: Rule = () => undefined;
const SHOW_SYSTEM_INFORMATION = defineCommand('read', 'Show system information', { operands: 'data' });

function predictEcho({ args }: Invocation): string {
  if (args.every((arg) => arg === '-n' || arg === '')) return '';
  const isPlain = !args[0]?.startsWith('-') && !args.some((arg) => arg.includes('\\'));
  return isPlain ? args.join(' ') : `${args.filter((arg) => !/^-[neE]+$/.test(arg)).join(' ')}\n${UNKNOWN}`;
}

function checkPrintf(invocation: Invocation): void {
  const args = invocation.args.slice(invocation.args[0] === '--' ? 1 : 0);
  const [format = '', ...values] = args;
  // `-v` and `%n` assign to a variable, and zsh evaluates the arguments of `%d` as arithmetic.
  if (
    format.startsWith('-v') ||
    isUnknown(format) ||
    /%n/.test(format) ||
    values.some((value) => /\[.*\$\(/.test(value))
  ) {
    reportUnsafeOption(invocation);
  }
  const text = args.join('\n').replaceAll('\\n', '\n');
  invocation.setOutput({ kind: 'text', text: /[%\\]/.test(format) ? `${text}\n${UNKNOWN}` : format });
}

function checkTest(invocation: Invocation): void {
  const { args, scope } = invocation;
  // `-v` evaluates an array subscript, which can run a command.
  const isUnknownOperator = (arg: string, index: number) =>
    isUnknown(arg) && /[[\0]/.test(args[index + 1] ?? '');
  if (args.includes('-v') || args.some(isUnknownOperator)) reportUnsafeOption(invocation);
  checkPaths(
    scope,
    args.filter((_, index) => FILE_TEST_OPERATOR.test(args[index - 1] ?? '')),
    'list',
  );
}

function checkSet({ args, scope }: Invocation): void {
  if (args.length === 0) scope.report('credential', 'Print the environment');
  if (!args.every((arg) => SHELL_OPTION.test(arg))) scope.report('other', 'Change shell options');
}

function checkPrintenv({ args, scope }: Invocation): void {
  if (args.length > 0 && args.every(isPublicVariable)) scope.report('read', `Print $${args[0]}`);
  else scope.report('credential', 'Print the environment');
}

function predictPathPart({ program, args }: Invocation): string | undefined {
  const [filePath, suffix] = args;
  if (filePath === undefined || filePath.startsWith('-') || args.some(isUnknown)) return undefined;
  if (program === 'dirname' && args.length > 1) return undefined;
  return program === 'dirname' ? path.dirname(filePath) : path.basename(filePath, suffix);
}

export const SYSTEM_RULES: RuleTable = {
  ': true false': predictText(ignoreArguments, () => ''),
  'sleep wait exit return break continue expr yes': ignoreArguments,
  echo: predictText(ignoreArguments, predictEcho),
  printf: checkPrintf,
  'test [': checkTest,
  set: checkSet,
  printenv: checkPrintenv,
  'basename dirname': predictText(ignoreArguments, predictPathPart),
  pwd: predictText(
    defineCommand('read', 'Show the current directory'),
    ({ scope }) => scope.workingDirectory,
  ),
  'seq nproc': predictText(ignoreArguments, ({ args }) =>
    args.every((arg) => /^\d+$/.test(arg)) ? '1' : undefined,
  ),
  'which whereis type': defineCommand('read', 'Locate a program', { operands: 'data' }),
  'uname whoami id uptime df free sw_vers getconf locale tty': SHOW_SYSTEM_INFORMATION,
  hostname: defineCommand('read', 'Show the host name', {
    escalations: [[/ [^\s-]| -[Fb]| --[fb]/, 'other', 'Set the host name']],
  }),
  date: predictText(
    defineCommand('read', 'Show the date', {
      valueOptions: '-d --date -r -v',
      attachedValueOptions: '-I',
      inputOptions: '-f --file',
      unsafeOptions: '-s --set',
      operands: 'data',
      escalations: [[/^ (-u )?\d/, 'other', 'Set the clock']],
    }),
    ({ args }) =>
      args
        .find((arg, index) => arg.startsWith('+') && !/^-(\w*[dv]|--d\w*)$/.test(args[index - 1] ?? ''))
        ?.slice(1)
        .replace(/%[YmdHMSsFTN]/g, '0')
        .replaceAll('%', UNKNOWN),
  ),
  ps: defineExternal('List processes', [
    /^ [a-z]*e[a-z]* | -[a-z]*E/,
    'credential',
    'Print the environment of processes',
  ]),
  'kill pkill killall': defineExternal('Stop a process'),
  crontab: defineExternal('Use the crontab', [/ -\w*r/, 'irreversible', 'Delete the crontab']),
  'shutdown reboot halt poweroff': defineExternal('Shut down or restart the machine'),
  'mkfs mke2fs mkswap newfs wipefs blkdiscard fdisk sfdisk sgdisk parted lvremove vgremove': defineCommand(
    'irreversible',
    'Erase or repartition a disk',
  ),
  'diskutil zfs zpool tmutil': defineExternal('Manage disks', [
    / (erase|destroy|delete|zero|partition|rollback|secureErase)/,
    'irreversible',
    'Erase a disk or snapshot',
  ]),
  'userdel deluser': defineCommand('irreversible', 'Delete a user account'),
  'apt apt-get brew dnf yum apk pacman snap': defineExternal('Manage system packages'),
};
