import { ApiError } from '@pennant/shared';

import type { TerminalAttachment, TerminalClient } from '../services/terminal/shared-terminal';
import type { TerminalService } from '../services/terminal/terminal-service';
import type { HandlerRegistrar } from './socket-handler';
import type { ClientSocket } from './socket-types';

export function registerTerminalHandlers(
  socket: ClientSocket,
  registerHandler: HandlerRegistrar,
  terminals: TerminalService,
): void {
  const attachments = new Map<string, TerminalAttachment>();

  function getAttachment(terminalId: string): TerminalAttachment {
    const attachment = attachments.get(terminalId);
    if (!attachment) {
      throw new ApiError(
        'not_found',
        `This socket is not attached to terminalId ${JSON.stringify(terminalId)}`,
      );
    }
    return attachment;
  }

  function detachTerminal(terminalId: string): void {
    attachments.get(terminalId)?.detach();
    attachments.delete(terminalId);
  }

  function createClient(terminalId: string): TerminalClient {
    return {
      sendChunk: (chunk, acknowledge) => socket.emit('terminal:data', { terminalId, ...chunk }, acknowledge),
      sendExit(exitCode) {
        attachments.delete(terminalId);
        socket.emit('terminal:exit', { terminalId, exitCode });
      },
    };
  }

  registerHandler('terminal:attach', async (request) => {
    const terminal = await terminals.openTerminal(request);
    if (socket.connected) {
      detachTerminal(terminal.id);
      attachments.set(terminal.id, terminal.attach(createClient(terminal.id), request));
    }
    return { terminalId: terminal.id };
  });
  registerHandler('terminal:detach', ({ terminalId }) => detachTerminal(terminalId));
  registerHandler('terminal:input', ({ terminalId, data }) => getAttachment(terminalId).write(data));
  registerHandler('terminal:resize', ({ terminalId, ...size }) => getAttachment(terminalId).resize(size));
  socket.on('disconnect', () => [...attachments.keys()].forEach(detachTerminal));
}
