import { readdirSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryDirectory } from '../../../test/support/temporary-directory';
import { createTestEnvironment } from '../../../test/support/test-environment';
import { loadConfig } from '../../config';
import { MAX_TERMINAL_COUNT, TerminalService } from './terminal-service';

const SIZE = { cols: 80, rows: 24 };
const CLIENT = { sendChunk: (_chunk, acknowledge) => acknowledge(), sendExit: () => undefined };

function createService(worktree = createTemporaryDirectory()) {
  const service = new TerminalService(
    loadConfig(createTestEnvironment(createTemporaryDirectory())),
    () => worktree,
  );
  onTestFinished(() => service.stop());
  return (sessionId: string) => service.openTerminal({ ...SIZE, sessionId });
}

async function openAllTerminals(openTerminal) {
  const terminals = [];
  for (let index = 0; index < MAX_TERMINAL_COUNT; index++) {
    terminals.push(await openTerminal(`session-${index}`));
  }
  await expect.poll(() => terminals.every((terminal) => terminal.isUnused)).toBe(true);
  return terminals;
}

test('at the limit, the oldest terminal that runs no program is closed', async () => {
  const openTerminal = createService();
  const [busyTerminal, unusedTerminal] = await openAllTerminals(openTerminal);
  const attachment = busyTerminal.attach(CLIENT, SIZE);
  attachment.write('sleep 600\r');
  attachment.detach();
  await expect.poll(() => busyTerminal.isUnused).toBe(false);

  await openTerminal('new-session');

  expect((await openTerminal('session-0')).id).toBe(busyTerminal.id);
  expect((await openTerminal('session-1')).id).not.toBe(unusedTerminal.id);
});

test('at the limit, a new terminal is refused while all are attached', async () => {
  const openTerminal = createService();
  for (const terminal of await openAllTerminals(openTerminal)) {
    terminal.attach(CLIENT, SIZE);
  }

  await expect(openTerminal('new-session')).rejects.toMatchObject({ code: 'terminal_limit_reached' });
});

test("a session's terminal starts in its worktree", async () => {
  const worktree = createTemporaryDirectory();
  const terminal = await createService(worktree)('session');

  terminal.attach(CLIENT, SIZE).write('touch marker\r');

  await expect.poll(() => readdirSync(worktree)).toEqual(['marker']);
});

test('a deleted worktree is named', async () => {
  await expect(createService('/nonexistent')('session')).rejects.toMatchObject({ code: 'worktree_missing' });
});
