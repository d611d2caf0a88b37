import { test } from './support/fixtures';
import { pressButton } from './support/page-actions';
import { openTerminal } from './support/terminal-steps';

test('keeps its position in less across a reconnect', async ({ openApp, startServers }) => {
  const page = await openApp({ servers: await startServers(2) });
  const terminal = await openTerminal(page, 'studio');
  await terminal.runCommand("seq -f 'line %g.' 500 | less");
  await terminal.waitForOutput('line 1.');
  await terminal.input.pressSequentially('G');
  await terminal.waitForOutput('line 500.');

  await page.reload();
  const reopenedTerminal = await openTerminal(page, 'studio');
  await reopenedTerminal.waitForOutput('line 500.');
  await reopenedTerminal.input.pressSequentially('g');

  await reopenedTerminal.waitForOutput('line 1.');
});

test('shows top again after a reconnect, and returns to the shell', async ({ openApp, startServers }) => {
  const page = await openApp({ servers: await startServers(2) });
  const terminal = await openTerminal(page, 'rack');
  await terminal.runCommand('top -p $$; echo "result $((6 * 7))"');
  await terminal.waitForOutput(/PID\s+USER/);

  await pressButton(page, 'Back');
  const reopenedTerminal = await openTerminal(page, 'rack');
  await reopenedTerminal.waitForOutput(/PID\s+USER/);
  await reopenedTerminal.runCommand('q');

  await reopenedTerminal.waitForOutput('result 42');
});
