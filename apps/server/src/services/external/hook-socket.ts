import { once } from 'node:events';
import { chmod, mkdtemp, rm, symlink } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import * as z from 'zod';

import { parseInput } from '../../validation';
import type { ServiceContext } from '../service-context';
import { type HookCall, hookInputSchema, type HookOutput } from './hook-input';

const SOCKET_NAME = 'hooks.sock';

const headersSchema = z.object({
  'agent-pid': z.coerce.number().int().positive(),
  tmux: z.string().optional(),
  'tmux-pane': z.string().optional(),
});

/** Receives the plugin's hook calls. It has no route that decides a request: a caller only reports and waits. */
export class HookSocket {
  private readonly httpServer = createServer((request, response) => void this.respond(request, response));
  private readonly socketPath: string;

  constructor(
    private readonly context: Pick<ServiceContext, 'config' | 'logger'>,
    private readonly handleCall: (call: HookCall) => Promise<HookOutput>,
  ) {
    this.socketPath = join(context.config.dataDirectory, SOCKET_NAME);
  }

  async listen(): Promise<void> {
    // A killed server leaves its socket behind.
    await rm(this.socketPath, { force: true });
    // A socket path is limited to about 100 bytes, so the socket is bound through a short symbolic link.
    const linkDirectory = await mkdtemp(join(tmpdir(), 'pennant-'));
    try {
      await symlink(this.context.config.dataDirectory, join(linkDirectory, 'data'));
      await once(this.httpServer.listen(join(linkDirectory, 'data', SOCKET_NAME)), 'listening');
    } finally {
      await rm(linkDirectory, { recursive: true });
    }
    await chmod(this.socketPath, 0o600);
  }

  async close(): Promise<void> {
    this.httpServer.close().closeAllConnections();
    await rm(this.socketPath, { force: true });
  }

  private async respond(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const abortController = new AbortController();
    response.once('close', () => {
      if (!response.writableEnded) {
        abortController.abort();
      }
    });
    try {
      const headers = parseInput(headersSchema, request.headers, 'headers');
      const output = await this.handleCall({
        input: parseInput(hookInputSchema, await json(request), 'body'),
        pid: headers['agent-pid'],
        tmuxVariables: { server: headers.tmux, paneId: headers['tmux-pane'] },
        signal: abortController.signal,
      });
      response.end(output ? JSON.stringify(output) : '');
    } catch (error) {
      this.context.logger.warn({ err: error }, 'Failed to handle a hook call');
      response.writeHead(500).end();
    }
  }
}
