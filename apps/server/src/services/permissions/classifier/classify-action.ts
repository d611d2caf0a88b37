import type { AgentAction } from '../../agents/agent-action';
import type { Classification, ClassificationContext } from '../classification';
import { formatName } from './format-name';
import { checkPaths, enterDirectory, formatPath, isCredential } from './paths/check-path';
import { checkRecursiveRead } from './paths/sensitive-files';
import { collectStrictest, type Scope } from './scope';
import { checkScript } from './shell/check-script';

type ActionOfKind<Kind> = Extract<AgentAction, { kind: Kind }>;

const SERVER_TOOLS = new Map<string, Classification>([
  ['search_notes', { category: 'read', description: 'Search notes' }],
  ['read_note', { category: 'read', description: 'Read a note' }],
  ['write_note', { category: 'edit', description: 'Write a note' }],
]);

const AGENT_TOOL_DESCRIPTIONS = new Map([
  ['WebFetch', 'Fetch a web page'],
  ['WebSearch', 'Search the web'],
]);

async function checkFileRead(scope: Scope, { paths, search }: ActionOfKind<'file_read'>): Promise<void> {
  const [firstPath = scope.worktree, ...otherPaths] = paths;
  scope.report('read', `${search ? 'Search' : 'Read'} ${formatPath(scope, firstPath)}`);
  if (!search) return checkPaths(scope, paths, 'read');

  // The tool takes several globs in one string. One that starts with `!` excludes files.
  const includeGlobs = (search.glob?.match(/(?:\{[^{}]*\}|[^\s,])+/g) ?? []).filter(
    (glob) => !glob.startsWith('!'),
  );
  for (const root of [firstPath, ...otherPaths]) {
    await checkRecursiveRead(scope, root, { skipsIgnored: true, includeGlobs });
  }
}

function checkFileEdit(scope: Scope, { paths, deletedPaths }: ActionOfKind<'file_edit'>): void {
  if (paths.length + deletedPaths.length === 0) scope.report('other', 'Edit files that are not named');
  if (paths.length > 1) scope.report('edit', `Edit ${paths.length} files`);
  checkPaths(scope, deletedPaths, 'delete');
  checkPaths(scope, paths, 'write');
  scope.report('edit', 'Edit a file');
}

function checkTool(scope: Scope, { toolName, input, isServerTool }: ActionOfKind<'tool'>): void {
  const serverTool = isServerTool ? SERVER_TOOLS.get(toolName) : undefined;
  if (serverTool) return scope.report(serverTool.category, serverTool.description);

  const displayName = toolName.replace(/^mcp__(.+?)__(.+)$/, '$2 from $1');
  scope.report('other', AGENT_TOOL_DESCRIPTIONS.get(toolName) ?? `Use ${formatName(displayName, 'a tool')}`);
  // An allow rule covers a tool with any input, so it must not extend to a credential.
  for (const value of Object.values(input).flat()) {
    if (typeof value !== 'string' || /^https?:|\n/.test(value)) continue;
    const filePath = value.replace(/^file:\/\//, '').replace(/^~(?=\/)/, scope.homeDirectory);
    const looksLikePath = filePath.startsWith('/') || !filePath.includes(' ');
    if (looksLikePath && isCredential(scope, filePath)) checkPaths(scope, [filePath], 'use');
  }
}

/** Whatever is not fully understood is `other`, which requires approval at every tier. */
export function classifyAction(action: AgentAction, context: ClassificationContext): Promise<Classification> {
  return collectStrictest(context, async (scope) => {
    switch (action.kind) {
      case 'shell':
        return checkScript(action.command, enterDirectory(scope, action.workingDirectory));
      case 'file_read':
        return checkFileRead(scope, action);
      case 'file_edit':
        return checkFileEdit(scope, action);
      case 'plan':
        return scope.report('other', 'Start work on the plan');
      case 'tool':
        return checkTool(scope, action);
    }
  });
}
