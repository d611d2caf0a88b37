import { test } from './support/fixtures';
import { pressButton } from './support/page-actions';
import { openTerminal } from './support/terminal-steps';

test('restores its screen after a cold start', async ({ openApp, startServers }) => {
  const page = await openApp({ servers: await startServers(2) });
  const terminal = await openTerminal(page, 'rack');
  await terminal.runCommand('echo "result $((6 * 7))"');
  await terminal.waitForOutput('result 42');

  await page.reload();

  await (await openTerminal(page, 'rack')).waitForOutput('result 42');
});

test('stops endless output with Ctrl-C', async ({ openApp, startServers }) => {
  const page = await openApp({ servers: await startServers(1) });
  const terminal = await openTerminal(page, 'studio');
  await terminal.runCommand('yes repeated');
  await terminal.waitForOutput(/^repeated\s*$/);

  await pressButton(page, 'Control C');
  await terminal.runCommand('echo "result $((6 * 7))"');

  await terminal.waitForOutput('result 42');
});

test('follows a resize of the window', async ({ openApp, startServers }) => {
  const page = await openApp({ servers: await startServers(1) });
  const terminal = await openTerminal(page, 'studio');
  await terminal.runCommand(`while sleep 0.2; do echo "size $(stty size)"; done`);
  await terminal.waitForOutput(/size \d+ 51/);

  await page.setViewportSize({ width: 320, height: 568 });

  await terminal.waitForOutput(/size \d+ 42/);
});
