import {
  addPrompt,
  createEmptyRequest,
  createId,
  splitIntoChunks,
  type MockProtocol,
  type MockRequest,
  type MockResponse,
  type MockStreamEvent,
  type MockToolCall,
  type MockUsage,
} from './mock-script';

type Content = string | { type: string; name?: string; text?: string; content?: Content }[];

interface MessagesRequestBody {
  model: string;
  system?: Content;
  tools?: { name: string }[];
  messages: { role: string; content: Content }[];
}

interface ToolUse {
  name: string;
  input: object;
}

const ERROR_TYPES: Record<number, string> = {
  400: 'invalid_request_error',
  401: 'authentication_error',
  429: 'rate_limit_error',
  529: 'overloaded_error',
};

/** Text that Claude Code itself adds to user messages. */
const INJECTED_TEXT_PATTERN = /^(<[a-z-]+[ >]|\[Request interrupted|\[Image|This session is being continued)/;
const PLAN_FILE_PATTERN = /\/[^\s"]*\/\.claude\/plans\/[\w-]+\.md/;
const WORKING_DIRECTORY_PATTERN = /Primary working directory: (.*?)\\n/;
const COMPACTION_PATTERN = /create a detailed summary/i;

function toBlocks(content: Content = []): Exclude<Content, string> {
  return typeof content === 'string' ? [{ type: 'text', text: content }] : content;
}

function getText(content: Content | undefined): string {
  return toBlocks(content)
    .map((block) => block.text ?? '')
    .join('\n');
}

function findPlanFilePath(body: unknown): string {
  return PLAN_FILE_PATTERN.exec(JSON.stringify(body))?.[0] ?? 'plan.md';
}

function parseRequest(body: unknown): MockRequest {
  const { model, system, tools = [], messages } = body as MessagesRequestBody;
  const request: MockRequest = {
    ...createEmptyRequest('claude', model),
    instructions: getText(system),
    workingDirectory: WORKING_DIRECTORY_PATTERN.exec(JSON.stringify(body))?.[1] ?? '',
    isSideRequest: tools.length === 0 || COMPACTION_PATTERN.test(getText(messages.at(-1)?.content)),
  };
  for (const { role, content } of messages) {
    if (role === 'assistant') {
      request.responseIndex += 1;
      request.hasProposedPlan ||= toBlocks(content).some((block) => block.name === 'ExitPlanMode');
      continue;
    }
    for (const block of toBlocks(content)) {
      const text = block.text?.trim() ?? '';
      if (block.type === 'image') request.imageCount += 1;
      if (block.type === 'tool_result') request.toolOutputs.push(getText(block.content));
      if (text.includes('Plan mode is active')) request.isPlanMode = true;
      if (text.includes('Exited Plan Mode')) request.isPlanMode = false;
      if (role !== 'user' || !text) continue;
      if (INJECTED_TEXT_PATTERN.test(text)) request.injectedTexts.push(text);
      else addPrompt(request, text);
    }
  }
  return request;
}

function translateToolCall(toolCall: MockToolCall, body: unknown): ToolUse | ToolUse[] {
  switch (toolCall.type) {
    case 'shell':
      return { name: 'Bash', input: { command: toolCall.command } };
    case 'read':
      return { name: 'Read', input: { file_path: toolCall.path } };
    case 'edit':
      return {
        name: 'Edit',
        input: { file_path: toolCall.path, old_string: toolCall.oldText, new_string: toolCall.newText },
      };
    case 'write':
      return { name: 'Write', input: { file_path: toolCall.path, content: toolCall.content } };
    case 'question': {
      const questions = toolCall.questions.map(({ text, options, multiSelect = false }) => ({
        question: text,
        header: 'Question',
        options,
        multiSelect,
      }));
      return { name: 'AskUserQuestion', input: { questions } };
    }
    case 'todo': {
      const todos = toolCall.items.map(({ text, status }) => ({ content: text, activeForm: text, status }));
      return { name: 'TodoWrite', input: { todos } };
    }
    case 'plan':
      return [
        { name: 'Write', input: { file_path: findPlanFilePath(body), content: toolCall.plan } },
        { name: 'ExitPlanMode', input: {} },
      ];
    case 'subagent':
      return {
        name: 'Agent',
        input: {
          description: toolCall.task,
          prompt: toolCall.task,
          subagent_type: 'general-purpose',
          run_in_background: toolCall.isBackground ?? false,
        },
      };
    case 'server_tool':
      return { name: `mcp__pennant__${toolCall.name}`, input: toolCall.input };
    case 'native_tool':
      return toolCall;
  }
}

function createEvents(body: unknown, response: MockResponse, usage: MockUsage): MockStreamEvent[] {
  const textBlocks = (response.text ? [response.text] : []).map((text) => ({
    start: { type: 'text', text: '' },
    deltas: splitIntoChunks(text).map((chunk) => ({ type: 'text_delta', text: chunk })),
  }));
  const toolUses = (response.toolCalls ?? []).flatMap((toolCall) => translateToolCall(toolCall, body));
  const toolBlocks = toolUses.map(({ name, input }) => ({
    start: { type: 'tool_use', id: createId('toolu'), name, input: {} },
    deltas: [{ type: 'input_json_delta', partial_json: JSON.stringify(input) }],
  }));

  return [
    {
      type: 'message_start',
      message: {
        id: createId('msg'),
        type: 'message',
        role: 'assistant',
        model: (body as MessagesRequestBody).model,
        content: [],
        stop_reason: null,
        stop_sequence: null,
        usage: {
          input_tokens: usage.inputTokens,
          cache_read_input_tokens: usage.cacheReadTokens,
          cache_creation_input_tokens: usage.cacheWriteTokens,
          cache_creation: {
            ephemeral_5m_input_tokens: usage.cacheWriteTokens - (usage.cacheWrite1hTokens ?? 0),
            ephemeral_1h_input_tokens: usage.cacheWrite1hTokens ?? 0,
          },
          // As in the real API, the output count is a placeholder until message_delta.
          output_tokens: 1,
        },
      },
    },
    ...[...textBlocks, ...toolBlocks].flatMap(({ start, deltas }, index) => [
      { type: 'content_block_start', index, content_block: start },
      ...deltas.map((delta) => ({ type: 'content_block_delta', index, delta })),
      { type: 'content_block_stop', index },
    ]),
    {
      type: 'message_delta',
      delta: { stop_reason: toolBlocks.length > 0 ? 'tool_use' : 'end_turn', stop_sequence: null },
      usage: { output_tokens: usage.outputTokens },
    },
    { type: 'message_stop' },
  ];
}

/** The Anthropic Messages API, as Claude Code uses it. */
export const anthropicProtocol: MockProtocol = {
  parseRequest,
  createEvents,
  createErrorBody: (status) => ({
    type: 'error',
    error: { type: ERROR_TYPES[status] ?? 'api_error', message: `Scripted HTTP ${status}` },
  }),
};
