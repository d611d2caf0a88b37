import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { quoteShellWord } from '../../quote-shell-word';
import type { ActionAuthorization } from '../agent-adapter';
import type { HookInput } from './protocol';

const ALLOWED_STATUS = 204;
const DENIED_STATUS = 403;

/** A hook waits for the user, so its timeout is weeks. */
const HOOK_TIMEOUT_SECONDS = 2_000_000;

/** Codex blocks a call on exit code 2 with a reason on standard error, so that is the default here. */
const HOOK_SCRIPT = `
process.exitCode = 2;
const request = require('node:http').request({ socketPath: __dirname + '/socket', method: 'POST', agent: false });
request.on('response', (response) => {
  if (response.statusCode === ${ALLOWED_STATUS}) process.exitCode = 0;
  response.pipe(process.stderr);
});
request.on('error', (error) => console.error('The approval check failed: ' + error.message));
process.stdin.pipe(request);
`;

type HookHandler = (input: HookInput) => Promise<ActionAuthorization>;

/** Receives one run's PreToolUse hook calls on a Unix socket in a private directory. */
export class HookServer {
  /** The shell command of the hook. */
  readonly command: string;
  handler: HookHandler = () => Promise.reject(new Error('The run has not started'));

  private readonly httpServer: Server = createServer((request, response) => {
    void this.authorizeRequest(request).then((authorization) => {
      if (authorization.isAllowed) response.writeHead(ALLOWED_STATUS).end();
      else response.writeHead(DENIED_STATUS).end(authorization.message || 'Denied.');
    });
  });

  private constructor(private readonly directory: string) {
    this.command = [process.execPath, path.join(directory, 'hook.cjs')].map(quoteShellWord).join(' ');
  }

  static async start(): Promise<HookServer> {
    const directory = await mkdtemp(path.join(tmpdir(), 'pennant-hook-'));
    await writeFile(path.join(directory, 'hook.cjs'), HOOK_SCRIPT);
    const server = new HookServer(directory);
    await once(server.httpServer.listen(path.join(directory, 'socket')), 'listening');
    return server;
  }

  /** Without `onFailure`, a hook that cannot start or exits with code 1 allows the call. */
  get configOverride(): string {
    const hook = `type="command",command=${JSON.stringify(this.command)},timeout=${HOOK_TIMEOUT_SECONDS},onFailure="block"`;
    return `hooks.PreToolUse=[{hooks=[{${hook}}]}]`;
  }

  async close(): Promise<void> {
    this.httpServer.close().closeAllConnections();
    await rm(this.directory, { recursive: true, force: true });
  }

  private async authorizeRequest(request: IncomingMessage): Promise<ActionAuthorization> {
    try {
      return await this.handler((await json(request)) as HookInput);
    } catch (error) {
      return { isAllowed: false, message: `The approval check failed: ${error}` };
    }
  }
}
