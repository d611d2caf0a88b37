import type { TokenCounts } from '@pennant/shared';

import { createCodexToolItems } from './codex-tool-items';
import {
  addPrompt,
  createEmptyRequest,
  createId,
  splitIntoChunks,
  type MockProtocol,
  type MockRequest,
  type MockResponse,
  type MockStreamEvent,
} from './mock-script';

type Content = string | { type: string; text?: string; encrypted_content?: string }[];

interface InputItem {
  type: string;
  role?: string;
  content?: Content;
  output?: Content;
}

interface ResponsesRequestBody {
  model: string;
  input: InputItem[];
  client_metadata?: Record<string, string>;
}

/** Text that Codex or the server adds to the conversation as the user. */
const INJECTED_TEXT_PATTERN = /^(<|# AGENTS\.md|Another language model)/;

function toParts(content: Content = []): Exclude<Content, string> {
  return typeof content === 'string' ? [{ type: 'input_text', text: content }] : content;
}

function getText(content: Content | undefined): string {
  return toParts(content)
    .map((part) => part.text ?? '')
    .join('\n');
}

function isModelOutput(item: InputItem | undefined): boolean {
  return item?.role === 'assistant' || item?.type.endsWith('_call') === true;
}

function parseRequest(body: unknown): MockRequest {
  const { model, input, client_metadata } = body as ResponsesRequestBody;
  const request = createEmptyRequest('codex', model);
  const turnMetadata = JSON.parse(client_metadata?.['x-codex-turn-metadata'] ?? '{}');
  request.isSideRequest = turnMetadata.request_kind !== 'turn';

  input.forEach((item, index) => {
    const text = getText(item.content);
    if (isModelOutput(item) && !isModelOutput(input[index - 1])) request.responseIndex += 1;
    if (item.output) request.toolOutputs.push(getText(item.output));
    if (item.role === 'assistant') request.hasProposedPlan ||= text.includes('<proposed_plan>');
    if (item.role === 'developer') request.instructions += text;
    if (text.includes('<collaboration_mode>')) request.isPlanMode = text.includes('# Plan Mode');
    request.workingDirectory = /<cwd>(.*)<\/cwd>/.exec(text)?.[1] ?? request.workingDirectory;

    for (const part of toParts(item.content)) {
      if (part.type === 'input_image') request.imageCount += 1;
      // A subagent's task arrives in this field.
      if (part.encrypted_content) addPrompt(request, part.encrypted_content);
      if (item.role !== 'user' || !part.text) continue;
      if (INJECTED_TEXT_PATTERN.test(part.text)) request.injectedTexts.push(part.text);
      else addPrompt(request, part.text.trim());
    }
  });
  return request;
}

function createMessageEvents(text: string): MockStreamEvent[] {
  const message = { type: 'message', role: 'assistant', id: createId('msg') };
  return [
    { type: 'response.output_item.added', item: { ...message, content: [] } },
    ...splitIntoChunks(text).map((delta) => ({ type: 'response.output_text.delta', delta })),
    { type: 'response.output_item.done', item: { ...message, content: [{ type: 'output_text', text }] } },
  ];
}

function createEvents(body: unknown, response: MockResponse, usage: TokenCounts): MockStreamEvent[] {
  const { toolCalls = [] } = response;
  const plans = toolCalls.flatMap((toolCall) =>
    toolCall.type === 'plan' ? [`<proposed_plan>\n${toolCall.plan}\n</proposed_plan>`] : [],
  );
  const text = [response.text, ...plans].filter(Boolean).join('\n');
  const isCodeMode = (body as ResponsesRequestBody).input.some(({ type }) => type === 'additional_tools');
  const toolItems = toolCalls.flatMap((toolCall) => createCodexToolItems(toolCall, isCodeMode));

  const id = createId('resp');
  const inputTokens = usage.inputTokens + usage.cacheReadTokens + usage.cacheWriteTokens;
  return [
    { type: 'response.created', response: { id } },
    ...(text ? createMessageEvents(text) : []),
    ...toolItems.map((item) => ({ type: 'response.output_item.done', item })),
    {
      type: 'response.completed',
      response: {
        id,
        usage: {
          input_tokens: inputTokens,
          input_tokens_details: {
            cached_tokens: usage.cacheReadTokens,
            cache_write_tokens: usage.cacheWriteTokens,
          },
          output_tokens: usage.outputTokens,
          total_tokens: inputTokens + usage.outputTokens,
        },
      },
    },
  ];
}

/** The OpenAI Responses API, as Codex uses it. */
export const openaiProtocol: MockProtocol = {
  parseRequest,
  createEvents,
  createErrorBody: (status) => ({ error: { message: `Scripted HTTP ${status}` } }),
};
