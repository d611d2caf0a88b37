import { expect, test } from 'vitest';

import { attachTerminal } from './support/terminal-client';
import { startTestServer } from './support/test-server';

test('less keeps its page across a reconnect, and quitting restores the shell screen', async () => {
  const server = await startTestServer();
  const first = await attachTerminal(server);
  first.sendInput('echo before-$((1+1)); seq -f line-%g 500 | less\r');
  await first.waitForText('line-23');
  first.sendInput('G');
  await first.waitForText('(END)');
  first.socket.close();

  const second = await attachTerminal(server);
  await second.waitForText('line-500\n(END)');
  second.sendInput('q');

  await second.waitForText('before-2');
  expect(second.getText()).not.toContain('line-500');
});
