import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { startClaudeServer } from '../sessions/claude-server';

describe.for(['claude-sonnet-5-6', 'gpt-6-sol'])('a follow-up to a lost conversation of %s', (model) => {
  async function resumeLostConversation(server: Awaited<ReturnType<typeof startClaudeServer>>) {
    const { id } = await server.launchSession({ prompt: 'First', model });
    await server.waitForStatus(id, 'idle');
    await server.stopSession(id);
    server.services.sessions.updateSession(id, { conversationId: randomUUID() });
    await server.sendMessage(id, 'Second');
    await server.waitForStatus(id, 'idle');
    return id;
  }

  test('carries the earlier messages when the agent had called no tool', async () => {
    const server = await startClaudeServer();

    await resumeLostConversation(server);

    expect(server.mockModel.requests.at(-1)?.prompts).toEqual(['First\n\nSecond']);
  });

  test('is sent alone, with a notice, when the agent had called a tool', async () => {
    const server = await startClaudeServer();
    server.mockModel.setScript('First', [{ toolCalls: [{ type: 'shell', command: 'ls' }] }]);

    const id = await resumeLostConversation(server);

    expect(server.mockModel.requests.at(-1)?.prompts).toEqual(['Second']);
    expect(await server.listSystemCodes(id)).toContain('conversation_restarted');
  });
});
