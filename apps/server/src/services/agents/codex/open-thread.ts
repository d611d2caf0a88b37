import * as z from 'zod';

import type { AgentRunOptions } from '../agent-adapter';
import type { CodexConnection } from './codex-connection';
import type { ThreadResponse } from './protocol';

export const RUN_CONFIG_OVERRIDES = [
  'features.hooks=true',
  // Input to a running terminal, and the provider's own web search, reach no hook and no approval request.
  'features.unified_exec_tty=false',
  'web_search="disabled"',
  'features.default_mode_request_user_input=true',
  'tools.update_plan.enabled=true',
];

/** Starts or resumes the conversation with the hook of `hookCommand` in force. */
export async function openThread(
  connection: CodexConnection,
  options: AgentRunOptions,
  hookCommand: string,
): Promise<ThreadResponse> {
  const settings = {
    model: options.model,
    developerInstructions: options.instructions,
    approvalPolicy: 'untrusted',
    approvalsReviewer: 'user',
    // In a sandbox, an approved command that fails part-way would run a second time outside it.
    sandbox: 'danger-full-access',
    config: { 'hooks.state': await createHookStates(connection, options.workingDirectory, hookCommand) },
  };
  if (options.conversationId) {
    const threadId = options.conversationId;
    return connection.sendRequest('thread/resume', {
      ...settings,
      threadId,
      cwd: options.workingDirectory,
      excludeTurns: true,
    });
  }

  const dynamicTools = options.tools.map(({ name, description, inputSchema }) => ({
    type: 'function',
    name,
    description,
    inputSchema: z.toJSONSchema(inputSchema, { io: 'input' }),
  }));
  // The thread takes the process's directory. Given `cwd`, Codex would save the repository as trusted.
  return connection.sendRequest('thread/start', { ...settings, dynamicTools });
}

/** Trusts the server's hook, and disables the hooks that could answer an approval request in its place. */
async function createHookStates(connection: CodexConnection, workingDirectory: string, hookCommand: string) {
  const { data } = await connection.sendRequest('hooks/list', { cwds: [workingDirectory] });
  const hooks = data.flatMap((entry) => entry.hooks);
  const serverHook = hooks.find(({ command }) => command === hookCommand);
  if (!serverHook) {
    throw new Error("Codex did not load Pennant's approval hook. Allow hooks in its managed configuration.");
  }

  const permissionHooks = hooks.filter(({ eventName }) => eventName === 'permissionRequest');
  return {
    ...Object.fromEntries(permissionHooks.map(({ key }) => [key, { enabled: false }])),
    [serverHook.key]: { enabled: true, trusted_hash: serverHook.currentHash },
  };
}
