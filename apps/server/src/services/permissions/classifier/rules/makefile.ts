import { readProjectFile } from '../paths/project-files';
import { UNKNOWN } from '../placeholders';
import { consumeWork, type Scope } from '../scope';
import { splitNames } from '../split-text';

const MAX_EXPANSION_PASSES = 8;
const DEFAULT_VARIABLES = { MAKE: 'make', RM: 'rm -f', CC: 'cc', CXX: 'c++' };

export interface MakeRule {
  targets: string[];
  prerequisites: string[];
  recipe: string[];
}

export interface Makefile {
  filePaths: Set<string>;
  rules: MakeRule[];
  /** Every value that a variable is given. Conditionals are not evaluated, so any of them can apply. */
  variables: Map<string, string[]>;
  /** Commands that run when the file is read: `$(shell ...)` and `!=`. */
  shellCommands: string[];
}

/** Expands variable references with the value that `selectValue` picks. Most function calls become unknown. */
export function expandMakeText(
  scope: Scope,
  text: string,
  selectValue: (name: string) => string | undefined,
): string {
  const escapedDollar = '\u{1}';
  let expandedText = text;
  for (let pass = 0; pass < MAX_EXPANSION_PASSES && expandedText.includes('$'); pass++) {
    consumeWork(scope, 'steps', Math.floor(expandedText.length / 100));
    expandedText = expandedText.replace(
      /\$(?:\$|\(([^$()]*)\)|\{([^${}]*)\}|([^({]))/g,
      (reference, ...names: (string | undefined)[]) => {
        if (reference === '$$') return escapedDollar;
        const name = names[0] ?? names[1] ?? names[2] ?? '';
        const functionBody = /^(?:foreach [^,]*,|if )[^,]*,(.*)/.exec(name)?.[1];
        return functionBody ?? selectValue(name.replace(/^call ([\w-]+).*/, '$1')) ?? UNKNOWN;
      },
    );
  }
  return expandedText.replaceAll('$', UNKNOWN).replaceAll(escapedDollar, '$');
}

function addVariable({ variables }: Makefile, name: string, value: string, isAppended = false): void {
  const values = variables.get(name) ?? [];
  variables.set(
    name,
    isAppended && values.length > 0 ? values.map((previous) => `${previous} ${value}`) : [...values, value],
  );
}

function parseMakefile(scope: Scope, filePath: string, makefile: Makefile): void {
  // Files can include each other.
  if (makefile.filePaths.has(filePath)) return;
  makefile.filePaths.add(filePath);
  const source = (readProjectFile(scope, filePath) ?? '').replace(/\\\r?\n\s*/g, ' ');
  const expandNames = (text: string) =>
    splitNames(expandMakeText(scope, text, (name) => makefile.variables.get(name)?.join(' ')));
  for (const [, command = ''] of source.matchAll(/\$[({]shell ((?:[^()\n]|\([^()\n]*\))*)/g)) {
    makefile.shellCommands.push(command);
  }

  const sourceWithoutDefinitions = source.replace(
    /^define\s+([\w-]+).*\n([^]*?)^endef/gm,
    (_, name: string, body: string) => {
      addVariable(makefile, name, body);
      return '';
    },
  );
  let currentRule: MakeRule | undefined;
  for (const line of sourceWithoutDefinitions.split(/\r?\n/)) {
    if (line.startsWith('\t') && currentRule) {
      currentRule.recipe.push(line.trim());
      continue;
    }
    const text = line.replace(/#.*/, '').trim();
    const assignment = /^(?:(?:export|override)\s+)?([\w.-]+)\s*([:?+!]*)=\s*(.*)/.exec(text);
    const inclusion = /^[-s]?include\s+(.*)/.exec(text);
    const rule = /^([^:=]+)::?([^;]*)(?:;(.*))?/.exec(text);
    if (assignment) {
      const [, name = '', operator, value = ''] = assignment;
      if (operator === '!') makefile.shellCommands.push(value);
      addVariable(makefile, name, operator === '!' ? UNKNOWN : value, operator === '+');
    } else if (inclusion) {
      for (const includedPath of expandNames(inclusion[1] ?? '')) {
        parseMakefile(scope, includedPath, makefile);
      }
    } else if (rule) {
      currentRule = {
        targets: expandNames(rule[1] ?? ''),
        prerequisites: expandNames(rule[2] ?? ''),
        recipe: rule[3] ? [rule[3]] : [],
      };
      makefile.rules.push(currentRule);
    }
  }
}

export function readMakefiles(scope: Scope, filePaths: string[]): Makefile {
  const variables = new Map(Object.entries(DEFAULT_VARIABLES).map(([name, value]) => [name, [value]]));
  const makefile: Makefile = { filePaths: new Set(), rules: [], variables, shellCommands: [] };
  for (const filePath of filePaths) parseMakefile(scope, filePath, makefile);
  return makefile;
}
