import { quoteShellWord } from '../../../quote-shell-word';
import { resolvePath } from '../paths/check-path';
import { readInputFile } from '../paths/project-files';
import { isUnknown, UNKNOWN } from '../placeholders';
import type { Scope } from '../scope';

/** What a command is predicted to print, for `$(...)`, `xargs` and programs that run their input. */
export type Output =
  /** `filePaths` are the absolute paths of the files that unknown text comes from. */
  { kind: 'text'; text: string; filePaths?: string[] } | { kind: 'paths'; listPaths(): Promise<string[]> };

/** One program call, after the shell has expanded its words. */
export interface Invocation {
  /** Lowercase, without a directory. */
  program: string;
  args: string[];
  scope: Scope;
  /** Undefined when nothing is piped or redirected to the program. */
  input: Output | undefined;
  setOutput(output: Output): void;
  /** Checks a command that this program starts. */
  checkProgram(words: string[], scope?: Scope): Promise<void>;
  /** Checks shell source that this program runs. */
  checkScript(source: string, scope?: Scope, positionalArgs?: string[]): Promise<void>;
}

/** Reports to `invocation.scope` everything that the call does. */
export type Rule = (invocation: Invocation) => void | Promise<void>;

/** Each key is a space-separated list of program or subcommand names. */
export type RuleTable = Record<string, Rule>;

export const UNKNOWN_OUTPUT: Output = { kind: 'text', text: UNKNOWN };

/** Keeps predicted text visible to the rules, but no longer as all that can arrive. */
export function markUncertain(output: Output | undefined): Output | undefined {
  if (output?.kind !== 'text' || isUnknown(output.text)) return output;
  return { kind: 'text', text: `${output.text}\n${UNKNOWN}` };
}

export async function readOutput(output: Output = UNKNOWN_OUTPUT): Promise<string> {
  return output.kind === 'text' ? output.text : (await output.listPaths()).join('\n');
}

export function predictFileContent(scope: Scope, filePaths: string[]): Output {
  return {
    kind: 'text',
    text: UNKNOWN,
    filePaths: filePaths.flatMap((filePath) => resolvePath(scope, filePath) ?? []),
  };
}

/** Returns the statements that a program executes from its input and from `filePaths`. */
export function readStatements({ scope, input }: Invocation, filePaths: string[] = []): string {
  const textInput = input?.kind === 'text' ? input : undefined;
  const fileTexts = [...(textInput?.filePaths ?? []), ...filePaths].map((filePath) =>
    readInputFile(scope, filePath),
  );
  return [textInput?.text ?? '', ...fileTexts].join('\n');
}

/** Joins `words` into shell source that expands to exactly those words. */
export function quoteWords(words: readonly string[]): string {
  return words.map(quoteShellWord).join(' ');
}
