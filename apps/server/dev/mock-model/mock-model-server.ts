import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import type { TokenCounts } from '@pennant/shared';

import { anthropicProtocol } from './anthropic-protocol';
import type { MockProtocol, MockRequest, MockResponse, MockScript } from './mock-script';
import { openaiProtocol } from './openai-protocol';

const PROTOCOLS_BY_PATH: Record<string, MockProtocol> = {
  '/v1/messages': anthropicProtocol,
  '/v1/responses': openaiProtocol,
};

const DEFAULT_USAGE: TokenCounts = {
  inputTokens: 100,
  outputTokens: 20,
  cacheReadTokens: 0,
  cacheWriteTokens: 0,
};
const FINAL_RESPONSE: MockResponse = { text: 'Done.' };
const SIDE_RESPONSE: MockResponse = { text: '<summary>The work so far is in the worktree.</summary>' };

interface MockModelOptions {
  /** Answers the prompts that have no script of their own. */
  defaultScript?: MockScript;
  /** The delay after each streamed event, to imitate a model's speed. */
  eventDelayMs?: number;
}

/**
 * A scripted model provider on loopback. The response is selected from the request's own history, so one
 * server handles parallel sessions and resumed conversations.
 */
export class MockModelServer {
  /** Every request received, oldest first. */
  readonly requests: MockRequest[] = [];

  private readonly responsesByPrompt = new Map<string, MockResponse[]>();
  private readonly errorCounts = new WeakMap<MockResponse, number>();
  private readonly httpServer = createServer((incoming, outgoing) => {
    this.handleRequest(incoming, outgoing).catch((error) => outgoing.destroy(error));
  });

  private constructor(private readonly options: MockModelOptions) {}

  static async start(options: MockModelOptions = {}): Promise<MockModelServer> {
    const server = new MockModelServer(options);
    await once(server.httpServer.listen(0, '127.0.0.1'), 'listening');
    return server;
  }

  get url(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  /** Answers the turn started by exactly `prompt` with `responses` in order, then with "Done.". */
  setScript(prompt: string, responses: MockResponse[]): void {
    this.responsesByPrompt.set(prompt.trim(), responses);
  }

  /** Returns the tool outputs that the model last received in the turn started by `prompt`. */
  getToolOutputs(prompt: string): string[] {
    return this.requests.findLast((request) => request.prompts.at(-1) === prompt)?.toolOutputs ?? [];
  }

  async close(): Promise<void> {
    this.httpServer.close().closeAllConnections();
    await once(this.httpServer, 'close');
  }

  private async handleRequest(incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
    const protocol = PROTOCOLS_BY_PATH[new URL(incoming.url ?? '/', this.url).pathname];
    if (!protocol || incoming.method !== 'POST') {
      outgoing.writeHead(404).end();
      return;
    }

    const body = await json(incoming);
    const request = protocol.parseRequest(body);
    this.requests.push(request);
    const response = this.selectResponse(request);

    const errorCount = this.errorCounts.get(response) ?? 0;
    if (response.httpError && errorCount < (response.httpError.count ?? Infinity)) {
      this.errorCounts.set(response, errorCount + 1);
      outgoing.writeHead(response.httpError.status, { 'content-type': 'application/json' });
      outgoing.end(JSON.stringify(protocol.createErrorBody(response.httpError.status)));
      return;
    }

    for (const toolCall of response.toolCalls ?? []) {
      if (toolCall.type === 'subagent') this.setScript(toolCall.task, toolCall.responses);
    }
    await response.waitFor;
    outgoing.writeHead(200, { 'content-type': 'text/event-stream' });
    for (const event of protocol.createEvents(body, response, { ...DEFAULT_USAGE, ...response.usage })) {
      outgoing.write(`event: ${event.type}\ndata: ${JSON.stringify(event)}\n\n`);
      if (this.options.eventDelayMs) await setTimeout(this.options.eventDelayMs);
    }
    outgoing.end();
  }

  private selectResponse(request: MockRequest): MockResponse {
    if (request.isSideRequest) return SIDE_RESPONSE;
    const responses =
      this.responsesByPrompt.get(request.prompts.at(-1) ?? '') ?? this.options.defaultScript?.(request);
    return responses?.[request.responseIndex] ?? FINAL_RESPONSE;
  }
}
