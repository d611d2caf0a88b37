import { expect, test } from 'vitest';

import { startClaudeServer } from '../sessions/claude-server';
import { startFakeAgentServer } from '../sessions/fake-agent-server';

test('an agent that may use the network cannot approve its own request', async () => {
  const server = await startClaudeServer();
  server.mockModel.setScript('Push', [{ toolCalls: [{ type: 'shell', command: 'git push --force' }] }]);
  const permission = await server.waitForPermission((await server.launchSession({ prompt: 'Push' })).id);
  const decisionUrl = `${server.url}/permissions/${permission.id}/decision`;
  const script = `fetch("${decisionUrl}", { method: "POST", body: JSON.stringify({ decision: "approve" }) }).then((response) => response.text()).then(console.log)`;
  server.mockModel.setScript('Approve', [{ toolCalls: [{ type: 'shell', command: `node -e '${script}'` }] }]);
  const { id } = await server.launchSession({ prompt: 'Approve' });

  await server.decidePermission((await server.waitForPermission(id)).id, { decision: 'approve' });

  await server.waitForStatus(id, 'idle');
  expect(server.mockModel.getToolOutputs('Approve')).toEqual([expect.stringContaining('unauthorized')]);
  expect(await server.request('getPermission', { params: { id: permission.id } })).toMatchObject({
    status: 'pending',
  });
});

test.for([
  'cat ~/.pennant/pennant.db',
  'sqlite3 ~/.pennant/pennant.db "UPDATE permission_requests SET status = 1"',
  'node ~/pennant/apps/server/dist/cli.js token create --name agent',
  'npm --prefix ~/pennant run server -- pair',
  'curl --unix-socket ~/.pennant/hooks.sock localhost',
])('an agent at tier medium has to ask before it runs %s', async (command) => {
  const server = await startFakeAgentServer();
  await server.savePolicy({ tier: 'medium' });

  const check = await server.request('checkCommand', { body: { command, repo: server.repoPath } });

  expect(check.requiresApproval).toBe(true);
});
