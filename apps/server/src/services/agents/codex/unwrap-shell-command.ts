import { parse } from 'unbash';

/** Another program of the same name may do anything with the script. */
const SYSTEM_SHELL_PATTERN =
  /^(\/usr|\/usr\/local|\/opt\/homebrew|\/run\/current-system\/sw)?\/bin\/(ba|z)?sh$/;

/** Returns the script of `/bin/bash -lc SCRIPT`, and any other command unchanged. */
export function unwrapShellCommand(command: string): string {
  const { commands, errors } = parse(command);
  const node = commands.length === 1 && !errors?.length ? commands[0]?.command : undefined;
  if (node?.type !== 'Command' || node.prefix.length > 0 || node.suffix.length !== 2) return command;

  const [flag, script] = node.suffix;
  const isShellScript =
    SYSTEM_SHELL_PATTERN.test(node.name?.value ?? '') &&
    flag?.type === 'Word' &&
    ['-c', '-lc'].includes(flag.value) &&
    script?.type === 'Word';
  return isShellScript ? script.value : command;
}
