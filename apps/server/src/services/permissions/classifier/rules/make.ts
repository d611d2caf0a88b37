import { formatName } from '../format-name';
import { checkPaths, enterDirectory } from '../paths/check-path';
import { isUnknown } from '../placeholders';
import { consumeWork, enterProjectScript } from '../scope';
import { splitAssignment } from '../split-text';
import { reportUnsafeOption } from './define-rule';
import { expandMakeText, readMakefiles, type Makefile, type MakeRule } from './makefile';
import { parseArguments } from './parse-arguments';
import type { Invocation, RuleTable } from './rule';
import { isBuildTaskName, isDeploymentTaskName } from './task-names';

const VALUE_OPTIONS = '-C --directory -f --file --makefile';
const FLAGS = '-j --jobs -k --keep-going -s --silent -B --always-make -n --dry-run -w --no-print-directory';
const SAFE_VARIABLE = /^(V|VERBOSE|DEBUG|CI|ARGS|TESTS?|TEST_?ARGS|PKG|RUN|FILTER|BUILD_TYPE)=[\w ./,=-]*$/;

function matchesTarget(pattern: string, target: string): boolean {
  const [prefix = '', suffix] = pattern.split('%');
  if (suffix === undefined) return pattern === target;
  return isUnknown(target) || (target.startsWith(prefix) && target.endsWith(suffix));
}

/** Returns the rules that making `goals` can run, each with the target that it is run for. */
function findTriggeredRules(
  { scope }: Invocation,
  makefile: Makefile,
  goals: string[],
): Map<MakeRule, string> {
  const triggeredRules = new Map<MakeRule, string>();
  const targets = new Set(goals);
  for (const target of targets) {
    consumeWork(scope, 'steps');
    for (const rule of makefile.rules) {
      if (triggeredRules.has(rule) || !rule.targets.some((pattern) => matchesTarget(pattern, target))) {
        continue;
      }
      triggeredRules.set(rule, target);
      for (const prerequisite of rule.prerequisites) targets.add(prerequisite);
    }
  }
  return triggeredRules;
}

function getDefaultGoals({ rules, variables }: Makefile): string[] {
  const firstTarget = rules.flatMap(({ targets }) => targets).find((target) => !/^\.[^/]*$|%/.test(target));
  return variables.get('.DEFAULT_GOAL') ?? (firstTarget === undefined ? [] : [firstTarget]);
}

async function checkRecipes(invocation: Invocation, makefile: Makefile, goals: string[]): Promise<void> {
  const scope = enterProjectScript(invocation.scope, invocation.scope.workingDirectory);
  const commands = makefile.shellCommands.map((command) => ({ command, target: '' }));
  for (const [{ recipe }, target] of findTriggeredRules(invocation, makefile, goals)) {
    commands.push(...recipe.map((command) => ({ command, target })));
  }
  for (const { command, target } of commands) {
    // Each command is checked with the first and with the last value of its variables.
    for (const valueIndex of [0, -1]) {
      const getValue = (name: string) =>
        name === '@' ? target : makefile.variables.get(name)?.at(valueIndex);
      // A leading unknown variable is usually `$(Q)`, which is `@` or empty.
      const source = expandMakeText(scope, command, getValue).replace(/^([ \t@+-]|\0(?=\w))+/gm, '');
      const scriptKey = `${scope.workingDirectory}\n${source}`;
      if (scope.visitedScripts.has(scriptKey)) continue;
      scope.visitedScripts.add(scriptKey);
      await invocation.checkScript(source, scope);
    }
  }
}

async function checkMake(invocation: Invocation): Promise<void> {
  const parsed = parseArguments(invocation, { valueOptions: VALUE_OPTIONS, attachedValueOptions: '-j' });
  const scope = parsed.getValues('-C --directory').reduce(enterDirectory, invocation.scope);
  const assignments = parsed.operands.filter((operand) => operand.includes('='));
  const targets = parsed.operands.filter((operand) => !/=|^\d+$/.test(operand));
  const filePaths = parsed.getValues('-f --file --makefile');

  const isBuild = targets.every(
    (target) => isBuildTaskName(target) || (target === 'clean' && targets.length > 1),
  );
  scope.report(isBuild ? 'build' : 'other', `Run ${formatName(['make', ...targets].join(' '), 'make')}`);
  const hasSafeArguments =
    parsed.hasOnly(`${VALUE_OPTIONS} ${FLAGS}`) &&
    assignments.every((assignment) => SAFE_VARIABLE.test(assignment));
  if (!hasSafeArguments || filePaths.some((filePath) => /^(-$|\/dev\/)/.test(filePath))) {
    reportUnsafeOption(invocation);
  }
  checkPaths(scope, filePaths, 'read');

  const makefile = readMakefiles(
    scope,
    filePaths.length > 0 ? filePaths : ['GNUmakefile', 'makefile', 'Makefile'],
  );
  for (const assignment of assignments) {
    const { name, value = '' } = splitAssignment(assignment);
    makefile.variables.set(name, [value]);
  }
  const goals = targets.length > 0 ? targets : getDefaultGoals(makefile);
  if (goals.some(isDeploymentTaskName))
    scope.report('other', `Run ${formatName(`make ${goals[0]}`, 'make')}`);
  await checkRecipes({ ...invocation, scope }, makefile, goals);
}

export const MAKE_RULES: RuleTable = { 'make gmake': checkMake };
