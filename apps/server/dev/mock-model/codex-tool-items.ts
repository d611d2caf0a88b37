import { createId, type MockToolCall } from './mock-script';

/** Tools that a model calls directly even in code mode. */
const DIRECT_TOOL_PATTERN = /^request_user_input/;

/** A real model polls a script that yields while it awaits approval. A scripted one cannot, so none yields. */
const SCRIPT_PRAGMA = '// @exec: {"yield_time_ms": 86400000}';

function createFunctionCall(name: string, input: object, namespace?: string): object {
  return {
    type: 'function_call',
    call_id: createId('call'),
    name,
    namespace,
    arguments: JSON.stringify(input),
  };
}

function createCustomCall(name: string, input: string): object {
  return { type: 'custom_tool_call', call_id: createId('call'), name, input };
}

function createPatch(...lines: string[]): string {
  return ['*** Begin Patch', ...lines, '*** End Patch'].join('\n');
}

function prefixLines(prefix: string, text: string): string {
  return text.replace(/\n$/, '').replace(/^/gm, prefix);
}

/** Translates a tool call to output items. In code mode, a model calls most tools from a script. */
export function createCodexToolItems(toolCall: MockToolCall, isCodeMode: boolean): object[] {
  function callTool(name: string, input: object | string): object[] {
    if (isCodeMode && !DIRECT_TOOL_PATTERN.test(name)) {
      return [
        createCustomCall(
          'exec',
          `${SCRIPT_PRAGMA}\nconst result = await tools.${name}(${JSON.stringify(input)}); text(result.output ?? result);`,
        ),
      ];
    }
    return [typeof input === 'string' ? createCustomCall(name, input) : createFunctionCall(name, input)];
  }

  switch (toolCall.type) {
    case 'shell':
      return callTool('exec_command', { cmd: toolCall.command });
    case 'read':
      return callTool('exec_command', { cmd: `cat ${toolCall.path}` });
    case 'edit': {
      const changes = [prefixLines('-', toolCall.oldText), prefixLines('+', toolCall.newText)];
      return callTool('apply_patch', createPatch(`*** Update File: ${toolCall.path}`, '@@', ...changes));
    }
    case 'write':
      return callTool(
        'apply_patch',
        createPatch(`*** Add File: ${toolCall.path}`, prefixLines('+', toolCall.content)),
      );
    case 'question': {
      const questions = toolCall.questions.map(({ text, options }, index) => ({
        id: `question_${index}`,
        header: 'Question',
        question: text,
        options,
      }));
      return callTool('request_user_input', { questions });
    }
    case 'todo':
      return callTool('update_plan', {
        plan: toolCall.items.map(({ text, status }) => ({ step: text, status })),
      });
    case 'plan':
      // A plan is part of the message text.
      return [];
    case 'subagent': {
      const message = toolCall.task;
      if (!isCodeMode) return [createFunctionCall('spawn_agent', { message }, 'multi_agent_v1')];
      const input = { message, task_name: message.toLowerCase().replace(/\W+/g, '_'), fork_turns: 'none' };
      const spawnCall = createFunctionCall('spawn_agent', input, 'collaboration');
      return toolCall.isBackground
        ? [spawnCall]
        : [spawnCall, createFunctionCall('wait_agent', {}, 'collaboration')];
    }
    case 'server_tool':
    case 'native_tool':
      return callTool(toolCall.name, toolCall.input);
  }
}
