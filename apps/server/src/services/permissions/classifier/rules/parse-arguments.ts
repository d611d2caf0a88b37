import { isUnknown, UNKNOWN } from '../placeholders';
import { splitAssignment, splitNames } from '../split-text';
import type { Invocation } from './rule';

export interface ArgumentSyntax {
  /** Options that take the next argument as their value. */
  valueOptions?: string;
  /** Short options whose value, if any, is attached: `-i.bak`. */
  attachedValueOptions?: string;
  /** The first operand starts a subcommand or another program, and ends the options. */
  stopsAtOperand?: boolean;
}

interface Option {
  name: string;
  value?: string;
}

/** Every `names` parameter is a space-separated list of options. */
export interface ParsedArguments {
  options: Option[];
  operands: string[];
  /** The index in `operands` at which `--` appeared, or null. */
  separatorIndex: number | null;
  /** Accepts abbreviations, as git and getopt do. Use it for options that make a command stricter. */
  has(names: string): boolean;
  /** Use it for options that make a command less strict. */
  hasExact(names: string): boolean;
  hasOnly(names: string): boolean;
  getValues(names: string): string[];
  getExactValues(names: string): string[];
  /** True when an operand may instead be the value of an abbreviated option. */
  hasAmbiguousOperand: boolean;
}

function matchesName(givenName: string, names: string[]): boolean {
  return names.some((name) => name === givenName || (/^--./.test(givenName) && name.startsWith(givenName)));
}

/** Splits `-uf` into `-u` and `-f`. A value option takes the rest of the cluster as its value. */
function splitCluster(argument: string, valueNames: string[]): Option[] {
  const options: Option[] = [];
  for (let index = 1; index < argument.length; index++) {
    const name = `-${argument[index]}`;
    if (valueNames.includes(name)) {
      return [...options, { name, value: argument.slice(index + 1) || undefined }];
    }
    options.push({ name });
  }
  return options;
}

/** Parses getopt-style arguments. One that could turn out to be any option at run time is reported as `other`. */
export function parseArguments(
  { args, scope }: Pick<Invocation, 'args' | 'scope'>,
  syntax: ArgumentSyntax = {},
): ParsedArguments {
  const valueNames = splitNames(syntax.valueOptions);
  const clusterValueNames = [...valueNames, ...splitNames(syntax.attachedValueOptions)];
  const options: Option[] = [];
  const operands: string[] = [];
  let separatorIndex: number | null = null;
  let hasAmbiguousOperand = false;

  const remainingArgs = args.toReversed();
  for (let argument = remainingArgs.pop(); argument !== undefined; argument = remainingArgs.pop()) {
    if (separatorIndex !== null || (syntax.stopsAtOperand && operands.length > 0)) {
      operands.push(argument);
    } else if (argument === '--') {
      separatorIndex = operands.length;
    } else if (!argument.startsWith('-') || argument === '-') {
      if (argument.startsWith(UNKNOWN)) scope.report('other', 'Use a value that is only known at run time');
      operands.push(argument);
    } else {
      const isLong = argument.startsWith('--') || valueNames.includes(argument);
      options.push(...(isLong ? [splitAssignment(argument)] : splitCluster(argument, clusterValueNames)));
      const option = options.at(-1);
      if (option === undefined || option.value !== undefined) continue;
      if (valueNames.includes(option.name)) {
        option.value = remainingArgs.pop();
      } else if (matchesName(option.name, valueNames)) {
        // An abbreviation may be another option in full, so the next argument is read both ways.
        option.value = remainingArgs.at(-1);
        hasAmbiguousOperand = true;
      }
    }
  }
  if (options.some(({ name }) => isUnknown(name))) {
    scope.report('other', 'Use an option that is only known at run time');
  }

  const findOptions = (names: string) => {
    const nameList = splitNames(names);
    return options.filter(({ name }) => matchesName(name, nameList));
  };
  return {
    options,
    operands,
    separatorIndex,
    hasAmbiguousOperand,
    has: (names) => findOptions(names).length > 0,
    hasExact: (names) => splitNames(names).some((name) => options.some((option) => option.name === name)),
    hasOnly: (names) => options.every(({ name }) => splitNames(names).includes(name)),
    getValues: (names) => findOptions(names).flatMap(({ value }) => value ?? []),
    getExactValues: (names) =>
      options.flatMap(({ name, value }) => (splitNames(names).includes(name) ? (value ?? []) : [])),
  };
}
