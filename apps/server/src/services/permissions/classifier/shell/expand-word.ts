import {
  forEachChild,
  type ParameterExpansionPart,
  type ParsedScript,
  type SyntaxNode,
  type Word,
  type WordPart,
} from 'unbash';

import { expandGlob } from '../paths/expand-glob';
import { expandBraces, MAX_BRACE_EXPANSIONS } from '../paths/match-glob';
import { isUnknown, UNKNOWN } from '../placeholders';
import { consumeWork, WorkLimitError, type Scope } from '../scope';
import { getArgumentList } from './shell-state';
import { readVariable } from './variables';

export interface ExpansionContext {
  scope: Scope;
  variables: ReadonlyMap<string, string>;
  /** Checks a substituted script and returns its predicted output. */
  checkSubstitution(script: ParsedScript | undefined): Promise<string>;
}

/** A piece of a word. Field splitting applies to unquoted expansions, globbing to everything unquoted. */
interface Fragment {
  text: string;
  kind: 'quoted' | 'glob' | 'expansion';
}

const WILDCARD = /[*?[]/;

function listChildren(node: SyntaxNode): SyntaxNode[] {
  const children: SyntaxNode[] = [];
  forEachChild(node, (child) => children.push(child));
  return children;
}

/** Checks the expansions under a node whose own value is not needed. */
async function checkNestedExpansions(node: SyntaxNode, context: ExpansionContext): Promise<void> {
  for (const child of listChildren(node)) {
    if (child.type === 'Word') await expandToText(child, context);
    else await checkNestedExpansions(child, context);
  }
}

/** Bash evaluates a variable's text in arithmetic, and an array subscript in that text can run a command. */
export function checkArithmeticText(text: string, { scope, variables }: ExpansionContext): void {
  const values = (text.match(/\b[a-z_]\w*/gi) ?? []).map((name) => readVariable(scope, variables, name));
  if (/[[\0]|[^=!<>]=[^=]/.test(text) || values.some((value) => !/^-?\d*$/.test(value))) {
    scope.report('other', 'Evaluate an expression that is only known at run time');
  }
}

/** Checks `((...))`, `$((...))` or a part of either. */
export async function checkArithmetic(node: SyntaxNode, context: ExpansionContext): Promise<void> {
  if (node.type === 'ArithmeticCommandExpansion') {
    return checkArithmeticText(await context.checkSubstitution(node.script), context);
  }
  if (node.type === 'ArithmeticWord') {
    return checkArithmeticText(node.parts ? await joinParts(node.parts, context) : node.value, context);
  }
  for (const child of listChildren(node)) await checkArithmetic(child, context);
}

/** Applies `${name%pattern}` and its variants for a literal pattern, or one with `*` at its open end. */
function removeAffix(value: string, operator: string, pattern: string): string {
  const isSuffix = operator.startsWith('%');
  const literal = pattern.replace(isSuffix ? /\*$/ : /^\*/, '');
  if (WILDCARD.test(literal) || isUnknown(value + literal)) return UNKNOWN;
  if (literal === pattern) {
    if (isSuffix) return value.endsWith(literal) ? value.slice(0, value.length - literal.length) : value;
    return value.startsWith(literal) ? value.slice(literal.length) : value;
  }
  const index = operator === '%' || operator === '##' ? value.lastIndexOf(literal) : value.indexOf(literal);
  if (index === -1) return value;
  return isSuffix ? value.slice(0, index) : value.slice(index + literal.length);
}

async function expandParameter(part: ParameterExpansionPart, context: ExpansionContext): Promise<string> {
  const { operation, prefix, index } = part;
  const value = readVariable(context.scope, context.variables, part.parameter);
  if (prefix === undefined && (index === undefined || /^(\d+|@)$/.test(index.text))) {
    if (operation === undefined) return index === undefined || value === '0' ? value : UNKNOWN;
    if (operation.type === 'Remove') {
      return removeAffix(value, operation.operator, await expandToText(operation.operand, context));
    }
    if (operation.type === 'Default' && operation.operator === ':-') {
      const defaultValue = await expandToText(operation.operand, context);
      return value || defaultValue;
    }
  }
  await checkNestedExpansions(part, context);
  if (prefix === '#' && index === undefined) return '0';
  const onlyRewritesText = operation?.type === 'Replace' || operation?.type === 'CaseModification';
  if (!onlyRewritesText || prefix || index) {
    context.scope.report('other', 'Use a value that is only known at run time');
  }
  return UNKNOWN;
}

async function expandPart(part: WordPart, context: ExpansionContext): Promise<Fragment> {
  switch (part.type) {
    case 'Literal':
    case 'SingleQuoted':
    case 'AnsiCQuoted':
      return { kind: 'quoted', text: part.value };
    case 'DoubleQuoted':
    case 'LocaleString':
      return { kind: 'quoted', text: await joinParts(part.parts, context) };
    case 'SimpleExpansion':
      return { kind: 'expansion', text: readVariable(context.scope, context.variables, part.text.slice(1)) };
    case 'ParameterExpansion':
      return { kind: 'expansion', text: await expandParameter(part, context) };
    case 'CommandExpansion':
      return { kind: 'expansion', text: await context.checkSubstitution(part.script) };
    case 'ProcessSubstitution':
      await context.checkSubstitution(part.script);
      return { kind: 'quoted', text: '/dev/fd/63' };
    case 'ArithmeticExpansion':
      await checkArithmetic(part, context);
      return { kind: 'quoted', text: '0' };
    case 'Glob':
    case 'BraceExpansion':
    case 'ExtendedGlob':
      if (part.type !== 'ExtendedGlob' && !/['"\\$`~]|[<>]\(/.test(part.text)) {
        return { kind: 'glob', text: part.text };
      }
      // In zsh, a qualifier in parentheses can run a command.
      context.scope.report('other', 'Use a file pattern that could not be checked');
      await joinParts(part.parts ?? [], context);
      return { kind: 'expansion', text: UNKNOWN };
  }
}

export async function joinParts(parts: readonly WordPart[], context: ExpansionContext): Promise<string> {
  let text = '';
  for (const part of parts) text += (await expandPart(part, context)).text;
  consumeWork(context.scope, 'steps', Math.floor(text.length / 100));
  return text;
}

function expandTilde(word: Word, text: string, { scope }: ExpansionContext): string {
  if (!word.text.startsWith('~')) return text;
  return text.replace(/^~[^/]*/, (prefix) => (prefix === '~' ? scope.homeDirectory : UNKNOWN));
}

/** Expands a word that is neither split nor globbed, such as the value of an assignment. */
export async function expandToText(word: Word, context: ExpansionContext): Promise<string> {
  return expandTilde(word, word.parts ? await joinParts(word.parts, context) : word.value, context);
}

function splitFields(fragments: Fragment[]): Fragment[][] {
  const fields: Fragment[][] = [[]];
  for (const fragment of fragments) {
    if (fragment.kind !== 'expansion') {
      fields.at(-1)?.push(fragment);
      continue;
    }
    // An unknown value can hold spaces, and so add arguments.
    const texts = fragment.text.replaceAll(UNKNOWN, `${UNKNOWN} ${UNKNOWN}`).split(/[ \t\n]+/);
    for (const [index, text] of texts.entries()) {
      if (index > 0) fields.push([]);
      if (text !== '') fields.at(-1)?.push({ kind: 'glob', text });
    }
  }
  return fields.filter((field) => field.length > 0);
}

function expandField(field: Fragment[], scope: Scope): string[] {
  const text = field.map((fragment) => fragment.text).join('');
  const hasWildcard = field.some((fragment) => fragment.kind === 'glob' && WILDCARD.test(fragment.text));
  if (!hasWildcard || isUnknown(text)) return [text];
  // A bracket keeps a quoted character literal through the matcher's own brace expansion.
  const escapeText = (literal: string) => literal.replace(/[*?[{}()]/g, '[$&]').replaceAll('\\', '?');
  const matches = expandGlob(
    scope,
    field.map((fragment) => (fragment.kind === 'glob' ? fragment.text : escapeText(fragment.text))).join(''),
  );
  return matches.length > 0 ? matches : [text];
}

/** Returns the arguments that `word` becomes, after brace, tilde, variable, command and file-name expansion. */
export async function expandWord(word: Word, context: ExpansionContext): Promise<string[]> {
  if (!word.parts) return [await expandToText(word, context)];
  const argumentList = /^"\$(@|\{@\})"$/.test(word.text) ? getArgumentList(context.variables) : undefined;
  if (argumentList) return argumentList;

  let alternatives: Fragment[][] = [[]];
  for (const [index, part] of word.parts.entries()) {
    const fragment = await expandPart(part, context);
    if (index === 0) fragment.text = expandTilde(word, fragment.text, context);
    consumeWork(context.scope, 'steps', 1 + Math.floor(fragment.text.length / 100));
    if (part.type === 'BraceExpansion' && fragment.kind === 'glob') {
      const choices = expandBraces(`_${fragment.text}`).map((text): Fragment => ({
        kind: 'glob',
        text: text.slice(1),
      }));
      alternatives = alternatives.flatMap((fragments) => choices.map((choice) => [...fragments, choice]));
    } else {
      for (const fragments of alternatives) fragments.push(fragment);
    }
    if (alternatives.length > MAX_BRACE_EXPANSIONS) {
      throw new WorkLimitError(`word has more than ${MAX_BRACE_EXPANSIONS} brace expansions`);
    }
  }
  return alternatives.flatMap(splitFields).flatMap((field) => expandField(field, context.scope));
}
