import { splitNames } from '../split-text';
import { checkEscalations, checkUnknownCommand, type Escalation } from './define-rule';
import type { Invocation } from './rule';

/** Subcommands whose meaning is the same in every program. They are looked for in the first three arguments. */
const DESTRUCTIVE_SUBCOMMANDS: Escalation[] = [
  [/^( \S+){0,2} (un)?publish /, 'irreversible', 'Publish or withdraw a package'],
  [/^( \S+){0,2} (--)?(del|delete|destroy|drop|purge|wipe) /, 'irreversible', 'Delete data or resources'],
];

/** Where one of these is followed by more arguments, the unknown program is probably a wrapper around it. */
const WRAPPED_PROGRAMS = splitNames(
  'rm shred find git sh bash zsh sudo npm npx cargo docker kubectl terraform psql',
);

/** A program without a rule always requires approval. Its arguments can make that approval mandatory. */
export async function checkUnknownProgram(invocation: Invocation): Promise<void> {
  const { args, scope } = invocation;
  checkUnknownCommand(invocation);
  // Build tools use these words for their own output.
  if (!scope.isProjectScript) checkEscalations(invocation, DESTRUCTIVE_SUBCOMMANDS);
  const commandIndex = args.slice(0, -1).findIndex((arg) => WRAPPED_PROGRAMS.includes(arg));
  if (commandIndex !== -1) await invocation.checkProgram(args.slice(commandIndex));
}
