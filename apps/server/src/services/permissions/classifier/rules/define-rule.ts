import type { ActionCategory } from '@pennant/shared';

import { formatName } from '../format-name';
import { checkPossiblePaths } from '../paths/check-arguments';
import { checkPaths, enterDirectory, formatPath, type PathAccess } from '../paths/check-path';
import { checkClearedDirectories } from '../paths/project-files';
import { splitNames } from '../split-text';
import { parseArguments, type ArgumentSyntax } from './parse-arguments';
import type { Invocation, Rule, RuleTable } from './rule';

/** A stricter category that applies when `pattern` matches the arguments, joined and surrounded by spaces. */
export type Escalation = [pattern: RegExp, category: ActionCategory, description: string];

export interface CommandSpec extends ArgumentSyntax {
  /** What the operands are. By default, any argument that could be a path is checked as one. */
  operands?: PathAccess | 'data';
  /** Options whose value is a file that is read. */
  inputOptions?: string;
  /** Options whose value is a file that is written. */
  outputOptions?: string;
  /** Options whose value is a directory that the program empties. */
  clearedOptions?: string;
  /** Options that run another program or have effects that are not checked. */
  unsafeOptions?: string;
  escalations?: Escalation[];
}

export function indexRules(...tables: RuleTable[]): Map<string, Rule> {
  const entries = tables.flatMap((table) => Object.entries(table));
  return new Map(entries.flatMap(([names, rule]) => splitNames(names).map((name) => [name, rule] as const)));
}

export function checkEscalations({ args, scope }: Invocation, escalations: Escalation[] = []): void {
  const text = ` ${args.join(' ')} `;
  for (const [pattern, category, description] of escalations) {
    if (pattern.test(text)) scope.report(category, description);
  }
}

export function reportUnsafeOption({ program, scope }: Invocation): void {
  scope.report('other', `Run ${program} with an option that can run or change other things`);
}

/** The rule for a call that is not understood. Its arguments can still name a credential. */
export function checkUnknownCommand({ program, args, scope }: Invocation, description?: string): void {
  scope.report('other', description ?? `Run ${formatName(program, 'a program')}`);
  checkPossiblePaths(scope, args);
}

/** In `description`, `{path}` is replaced by the first operand. */
export function defineCommand(category: ActionCategory, description: string, spec: CommandSpec = {}): Rule {
  const { inputOptions = '', outputOptions = '', clearedOptions = '', unsafeOptions = '' } = spec;
  const valueOptions = `${spec.valueOptions ?? ''} ${inputOptions} ${outputOptions} ${clearedOptions}`;
  return async (invocation) => {
    const { args, scope, input } = invocation;
    const parsed = parseArguments(invocation, { ...spec, valueOptions });
    checkEscalations(invocation, spec.escalations);

    const [firstOperand] = parsed.operands;
    // A filter at the end of a pipeline says less about the command than the program that feeds it.
    if (category !== 'read' || input === undefined) {
      const name = firstOperand === undefined ? 'files' : formatPath(scope, firstOperand);
      scope.report(category, description.replace('{path}', name));
    }
    // Go and Xcode spell long options with one dash.
    const hasSingleDashOption = args.some(
      (arg) => /^-\w\w/.test(arg) && splitNames(unsafeOptions).includes(arg.replace(/=.*/s, '')),
    );
    if (hasSingleDashOption || parsed.has(unsafeOptions)) reportUnsafeOption(invocation);
    checkPaths(scope, parsed.getValues(inputOptions), 'read');
    checkPaths(scope, parsed.getValues(outputOptions), 'write');
    await checkClearedDirectories(scope, parsed.getExactValues(clearedOptions));

    if (spec.operands === undefined) {
      checkPossiblePaths(scope, args);
    } else if (spec.operands !== 'data') {
      checkPaths(scope, parsed.operands, spec.operands);
    }
  };
}

/** A program that always requires approval, and that `escalations` can put in a mandatory category. */
export function defineExternal(description: string, ...escalations: Escalation[]): Rule {
  return (invocation) => {
    checkEscalations(invocation, escalations);
    checkUnknownCommand(invocation, description);
  };
}

interface SubcommandSyntax {
  /** The options that may precede the subcommand. Any other could take it as a value, and is `other`. */
  flags?: string;
  valueOptions?: string;
  directoryOptions?: string;
  /** The rule for a call with no subcommand. */
  defaultRule?: Rule;
}

/** A subcommand that is not in `table` is `other`. */
export function defineSubcommands(table: RuleTable, syntax: SubcommandSyntax = {}): Rule {
  const rules = indexRules(table);
  const { flags = '', directoryOptions = '' } = syntax;
  const valueOptions = `${syntax.valueOptions ?? ''} ${directoryOptions}`;
  return async (invocation) => {
    const parsed = parseArguments(invocation, { valueOptions, stopsAtOperand: true });
    const [subcommand, ...args] = parsed.operands;
    if (subcommand === undefined) return (syntax.defaultRule ?? checkUnknownCommand)(invocation);

    const scope = parsed.getValues(directoryOptions).reduce(enterDirectory, invocation.scope);
    if (!parsed.hasOnly(`${flags} ${valueOptions}`)) checkUnknownCommand(invocation);
    const rule = rules.get(subcommand) ?? checkUnknownCommand;
    await rule({
      ...invocation,
      program: `${invocation.program} ${formatName(subcommand, '')}`.trim(),
      args,
      scope,
    });
  };
}

/** Adds a prediction of the output to `rule`. A number or a name is predicted by one of the same form. */
export function predictText(rule: Rule, getText: (invocation: Invocation) => string | undefined): Rule {
  return (invocation) => {
    const text = getText(invocation);
    if (text !== undefined) invocation.setOutput({ kind: 'text', text });
    return rule(invocation);
  };
}

export const RUN_BUILD = defineCommand('build', 'Build the project');
export const RUN_TESTS = defineCommand('build', 'Run the tests');
export const RUN_LINTER = defineCommand('build', 'Check the code');
export const RUN_FORMATTER = defineCommand('build', 'Format the code');
export const LIST_PACKAGES = defineCommand('read', 'List packages');
export const INSTALL_PACKAGE = defineExternal('Install a package');
export const REMOVE_PACKAGE = defineExternal('Remove a package');
export const PUBLISH_PACKAGE = defineCommand('irreversible', 'Publish a package');
export const WITHDRAW_PACKAGE = defineCommand('irreversible', 'Withdraw a published package');
export const USE_REGISTRY_LOGIN = defineCommand('credential', 'Use a registry login');
