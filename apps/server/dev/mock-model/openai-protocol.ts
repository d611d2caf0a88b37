import type { TokenCounts } from '@pennant/shared';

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
} from './mock-script';

type Content = string | { type: string; text?: string }[];

interface ResponsesRequestBody {
  model: string;
  input: { type?: string; role?: string; content?: Content; output?: Content; id?: string }[];
}

function getText(content: Content = []): string {
  return typeof content === 'string' ? content : content.map((part) => part.text ?? '').join('\n');
}

function parseRequest(body: unknown): MockRequest {
  const { model, input } = body as ResponsesRequestBody;
  const request = createEmptyRequest('codex', model);
  for (const item of input) {
    if (item.output) request.toolOutputs.push(getText(item.output));
    if (item.role === 'user' && !getText(item.content).startsWith('<'))
      addPrompt(request, getText(item.content));
    if (item.type?.endsWith('_call')) request.responseIndex += 1;
  }
  return request;
}

function createEvents(_body: unknown, response: MockResponse, usage: TokenCounts): MockStreamEvent[] {
  const id = createId('resp');
  const m = {
    type: 'message',
    role: 'assistant',
    id: createId('msg'),
    content: [{ type: 'output_text', text: response.text }],
  };
  return [
    { type: 'response.created', response: { id } },
    ...(response.text
      ? [
          { type: 'response.output_item.added', item: { ...m, content: [] } },
          ...splitIntoChunks(response.text).map((delta) => ({ type: 'response.output_text.delta', delta })),
          { type: 'response.output_item.done', item: m },
        ]
      : []),
    ...(response.toolCalls ?? []).map((c: any) => ({
      type: 'response.output_item.done',
      item: { call_id: createId('call'), id: createId('fc'), ...c.input },
    })),
    {
      type: 'response.completed',
      response: {
        id,
        usage: {
          input_tokens: usage.inputTokens,
          output_tokens: usage.outputTokens,
          total_tokens: usage.inputTokens + usage.outputTokens,
        },
      },
    },
  ];
}
export const openaiProtocol: MockProtocol = {
  parseRequest,
  createEvents,
  createErrorBody: (s) => ({ error: { message: `Scripted HTTP ${s}` } }),
};
