import type { TerminalAttach, TerminalData } from '@pennant/shared';
import xterm from '@xterm/headless';
import { expect } from 'vitest';

import type { TestServer } from './test-server';

/** Attaches as the app does: an emulator that each snapshot resets, and an acknowledgement per chunk. */
export async function attachTerminal(
  server: Pick<TestServer, 'connectSocket'>,
  request: Partial<TerminalAttach> = {},
) {
  const socket = await server.connectSocket();
  const chunks: TerminalData[] = [];
  const withheldAcknowledgements: (() => void)[] = [];
  let isAcknowledging = true;
  let screen = new xterm.Terminal({ allowProposedApi: true });

  socket.on('terminal:data', (chunk, acknowledge) => {
    chunks.push(chunk);
    if (chunk.snapshotSize) {
      screen = new xterm.Terminal({ ...chunk.snapshotSize, allowProposedApi: true });
    }
    screen.write(chunk.data, () =>
      isAcknowledging ? acknowledge() : withheldAcknowledgements.push(acknowledge),
    );
  });
  const response = await socket.emitWithAck('terminal:attach', { cols: 80, rows: 24, ...request });
  if ('error' in response) {
    throw new Error(response.error.code);
  }
  const { terminalId } = response;

  function getText(): string {
    const buffer = screen.buffer.active;
    return Array.from({ length: buffer.length }, (_, index) =>
      buffer.getLine(index)?.translateToString(true),
    ).join('\n');
  }

  return {
    socket,
    terminalId,
    chunks,
    getText,
    getColumnCount: () => screen.cols,
    sendInput: (data: string) => socket.emit('terminal:input', { terminalId, data }),
    waitForText: (expected: string | RegExp) => expect.poll(getText).toMatch(expected),
    setAcknowledging(isEnabled: boolean) {
      isAcknowledging = isEnabled;
      withheldAcknowledgements.splice(0).forEach((acknowledge) => acknowledge());
    },
  };
}
