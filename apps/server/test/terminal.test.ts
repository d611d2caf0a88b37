import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { attachTerminal } from './support/terminal-client';
import { startTestServer } from './support/test-server';

test('runs a shell in the home directory, without PENNANT_* variables', async () => {
  const server = await startTestServer();
  const terminal = await attachTerminal(server);

  terminal.sendInput('echo "[$PWD|$PENNANT_PORT|$TERM]"\r');

  await terminal.waitForText(`[${server.homeDirectory}||xterm-256color]`);
});

test('restores the screen and the scrollback after a disconnect', async () => {
  const server = await startTestServer();
  const first = await attachTerminal(server);
  first.sendInput('seq -f line-%g 100; echo 日本$((1+1))\r');
  await first.waitForText('日本2');
  first.socket.close();

  const second = await attachTerminal(server);

  await second.waitForText(/line-1\n[^]*line-100\n日本2/);
});

test('reports the exit code after the last output, and the next attach starts a new shell', async () => {
  const server = await startTestServer();
  const terminal = await attachTerminal(server);
  const exit = once(terminal.socket, 'terminal:exit');

  terminal.sendInput('echo last-$((1+1)); exit 3\r');

  expect(await exit).toEqual([{ terminalId: terminal.terminalId, exitCode: 3 }]);
  await terminal.waitForText('last-2');
  expect((await attachTerminal(server)).terminalId).not.toBe(terminal.terminalId);
});

describe('size', () => {
  test('the program sees a resize', async () => {
    const terminal = await attachTerminal(await startTestServer());

    terminal.socket.emit('terminal:resize', { terminalId: terminal.terminalId, cols: 50, rows: 20 });
    terminal.sendInput('stty size\r');

    await terminal.waitForText('20 50');
  });

  test('the first device gets its own size back when a second one detaches', async () => {
    const server = await startTestServer();
    const first = await attachTerminal(server, { cols: 100 });
    const second = await attachTerminal(server, { cols: 40 });
    await expect.poll(first.getColumnCount).toBe(40);

    second.socket.emit('terminal:detach', { terminalId: second.terminalId });

    await expect.poll(first.getColumnCount).toBe(100);
  });
});

describe('flow control', () => {
  test('Ctrl-C interrupts yes', async () => {
    const terminal = await attachTerminal(await startTestServer());
    terminal.sendInput('yes\r');
    await terminal.waitForText('y\ny\ny\n');

    terminal.sendInput('\x03');
    terminal.sendInput('echo done-$((1+1))\r');

    await terminal.waitForText('done-2');
  });

  test('a client that falls behind gets bounded output, and then a snapshot', async () => {
    const server = await startTestServer();
    const terminal = await attachTerminal(server);
    terminal.setAcknowledging(false);

    terminal.sendInput('seq 100000; touch finished\r');
    await expect.poll(() => existsSync(join(server.homeDirectory, 'finished'))).toBe(true);
    terminal.setAcknowledging(true);

    await terminal.waitForText('99999\n100000');
    expect(terminal.chunks.map((chunk) => chunk.data).join('').length).toBeLessThan(200_000);
  });

  test('a large paste into a program that does not read leaves the server responsive', async () => {
    const server = await startTestServer();
    const terminal = await attachTerminal(server);
    terminal.sendInput('echo started-$((1+1)); sleep 600\r');
    await terminal.waitForText('started-2');

    for (let index = 0; index < 10; index++) {
      await terminal.socket.emitWithAck('terminal:input', {
        terminalId: terminal.terminalId,
        data: '# comment\n'.repeat(2000),
      });
    }

    expect((await server.send('getHealth')).status).toBe(200);
  });
});

test.each([
  ['terminal:attach', { cols: 0, rows: 24 }, 'invalid_request'],
  ['terminal:attach', { cols: 80, rows: 24, sessionId: '../unknown' }, 'not_found'],
  ['terminal:input', { terminalId: 'unknown', data: 'ls' }, 'not_found'],
  ['terminal:input', null, 'invalid_request'],
  ['terminal:resize', 'text', 'invalid_request'],
  ['terminal:detach', {}, 'invalid_request'],
  ['session:subscribe', { sessionId: 'unknown' }, 'not_found'],
  ['session:unsubscribe', 7, 'invalid_request'],
])('%s with %j is answered with %s', async (eventName, request, code) => {
  const socket = await (await startTestServer()).connectSocket();

  expect(await socket.emitWithAck(eventName, request)).toMatchObject({ error: { code } });
});
