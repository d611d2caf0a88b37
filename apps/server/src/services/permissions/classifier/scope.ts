import { setImmediate } from 'node:timers/promises';

import { MANDATORY_APPROVAL_CATEGORIES, type ActionCategory } from '@pennant/shared';

import type { Classification, ClassificationContext } from '../classification';
import { resolvePhysicalPath } from './paths/resolve-path';

const CATEGORIES_BY_PRECEDENCE: readonly ActionCategory[] = [
  'credential',
  'force_push',
  'irreversible',
  'other',
  'git',
  'build',
  'edit',
  'read',
];

/** The work that one classification may do. Past a limit, the action requires approval. */
const WORK_LIMITS = { steps: 15_000, directoryEntries: 200_000, gitQueries: 40 };
const MAX_BLOCKING_MS = 5;

/** Where one part of an action runs. Copies share the mutable members. */
export interface Scope extends ClassificationContext {
  workingDirectory: string;
  depth: number;
  /** True inside a package script, a make recipe or a shell file. */
  isProjectScript: boolean;
  remainingWork: typeof WORK_LIMITS;
  lastYield: { time: number };
  /** The predicted content of each file or directory that earlier parts of the action write. */
  writtenFiles: Map<string, string>;
  /** The symbolic links that earlier parts of the action create. */
  createdLinks: Set<string>;
  /** The git settings that earlier parts of the action save, as `key=value`. */
  savedGitSettings: string[];
  /** Checks a call of a function or alias that earlier parts of the action define. */
  definedCommands: Map<string, (args: string[], scope: Scope) => Promise<unknown>>;
  /** Package scripts and make targets that were already checked. */
  visitedScripts: Set<string>;
  resolvedPathCache: Map<string, string>;
  gitQueryCache: Map<string, Promise<string | null>>;
  /** Records the classification of one part. The strictest part decides. */
  report(category: ActionCategory, description: string): void;
  /** Records as `other` a part that could not be inspected, even where only mandatory categories are reported. */
  reportUnchecked(description: string): void;
}

export class WorkLimitError extends Error {}

export function consumeWork(scope: Scope, kind: keyof typeof WORK_LIMITS, amount = 1): void {
  scope.remainingWork[kind] -= amount;
  if (scope.remainingWork[kind] < 0) {
    throw new WorkLimitError(`${kind} exceeds the limit of ${WORK_LIMITS[kind]}`);
  }
}

/** Lets other requests run during a long classification. */
export async function yieldToEventLoop({ lastYield }: Scope): Promise<void> {
  if (performance.now() - lastYield.time < MAX_BLOCKING_MS) return;
  await setImmediate();
  lastYield.time = performance.now();
}

/** Returns the scope of a package script, make recipe or shell file, which reports only mandatory categories. */
export function enterProjectScript(scope: Scope, workingDirectory: string): Scope {
  return {
    ...scope,
    workingDirectory,
    isProjectScript: true,
    report(category, description) {
      if (MANDATORY_APPROVAL_CATEGORIES.includes(category)) scope.report(category, description);
    },
  };
}

/** Runs `inspect`. An error, such as an exceeded limit or an unreadable directory, is reported as `other`. */
export async function inspectSafely(scope: Scope, inspect: () => Promise<unknown>): Promise<void> {
  try {
    await inspect();
  } catch (error) {
    const isTooLarge = error instanceof WorkLimitError || error instanceof RangeError;
    scope.reportUnchecked(
      isTooLarge ? 'Do something too large to check' : 'Do something that could not be checked',
    );
  }
}

/** Returns the first of the strictest classifications that `inspect` reports. */
export async function collectStrictest(
  context: ClassificationContext,
  inspect: (scope: Scope) => Promise<unknown>,
): Promise<Classification> {
  const reports: Classification[] = [];
  const worktree = resolvePhysicalPath(context.worktree);
  const scope: Scope = {
    worktree,
    homeDirectory: resolvePhysicalPath(context.homeDirectory),
    dataDirectory: resolvePhysicalPath(context.dataDirectory),
    workingDirectory: worktree,
    depth: 0,
    isProjectScript: false,
    remainingWork: { ...WORK_LIMITS },
    lastYield: { time: performance.now() },
    writtenFiles: new Map(),
    createdLinks: new Set(),
    savedGitSettings: [],
    definedCommands: new Map(),
    resolvedPathCache: new Map(),
    visitedScripts: new Set(),
    gitQueryCache: new Map(),
    report: (category, description) => reports.push({ category, description }),
    reportUnchecked: (description) => reports.push({ category: 'other', description }),
  };
  await inspectSafely(scope, () => inspect(scope));

  const getRank = ({ category }: Classification) => CATEGORIES_BY_PRECEDENCE.indexOf(category);
  const [strictest] = reports.sort((first, second) => getRank(first) - getRank(second));
  return strictest ?? { category: 'read', description: 'Run a read-only command' };
}
