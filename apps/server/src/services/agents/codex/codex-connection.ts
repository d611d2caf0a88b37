import { createInterface } from 'node:readline';

import { JSONRPCClient, JSONRPCServer, JSONRPCServerAndClient } from 'json-rpc-2.0';

import { AgentProcess } from '../agent-process';
import type { ClientResults, ServerParams } from './protocol';

/** Earlier versions may lack the blocking hooks and usage records that the policy and the spend cap need. */
const MINIMUM_VERSION = '0.183.0';

interface ConnectionOptions {
  executablePath: string;
  /** TOML assignments that outrank the user's and the repository's configuration. */
  configOverrides: string[];
  workingDirectory: string;
  environment: Record<string, string>;
  timeoutMs?: number;
}

/** A `codex app-server` process and the JSON-RPC connection over its standard streams. */
export class CodexConnection {
  readonly process: AgentProcess;
  /** The first error that a handler threw. It ends the process, because events would otherwise be lost. */
  handlerError: unknown;

  private readonly rpc: JSONRPCServerAndClient;

  constructor({
    executablePath,
    configOverrides,
    workingDirectory,
    environment,
    timeoutMs,
  }: ConnectionOptions) {
    this.process = new AgentProcess({
      command: executablePath,
      args: ['app-server', ...configOverrides.flatMap((override) => ['-c', override])],
      cwd: workingDirectory,
      env: environment,
      timeoutMs,
    });
    const { stdin, stdout } = this.process.child;
    const options = { errorListener: (_message: string, error: unknown) => this.abort(error) };
    this.rpc = new JSONRPCServerAndClient(
      new JSONRPCServer(options),
      new JSONRPCClient((message) => void stdin.write(`${JSON.stringify(message)}\n`)),
      options,
    );
    createInterface({ input: stdout }).on('line', (line) => {
      this.receiveLine(line).catch((error) => this.abort(error));
    });
    void this.process.exited.then((cause) => this.rpc.rejectAllPendingRequests(cause));
  }

  async initialize(): Promise<void> {
    const { userAgent } = await this.sendRequest('initialize', {
      clientInfo: { name: 'pennant', version: '1' },
      capabilities: { experimentalApi: true },
    });
    const version = /\/(\d+\.\d+\.\d+)/.exec(userAgent)?.[1] ?? '0';
    if (version.localeCompare(MINIMUM_VERSION, 'en', { numeric: true }) < 0) {
      throw new Error(`Codex ${MINIMUM_VERSION} or later is required, found ${version}. Update Codex.`);
    }
    this.rpc.notify('initialized', {});
  }

  async sendRequest<Method extends keyof ClientResults>(
    method: Method,
    params: object,
  ): Promise<ClientResults[Method]> {
    if (this.process.hasExited) throw new Error(await this.process.exited);
    return this.rpc.request(method, params);
  }

  setHandler<Method extends keyof ServerParams>(
    method: Method,
    handler: (params: ServerParams[Method]) => unknown,
  ): void {
    this.rpc.addMethod(method, handler);
  }

  abort(error: unknown): void {
    this.handlerError ??= error;
    void this.process.terminate();
  }

  private async receiveLine(line: string): Promise<void> {
    // A wrapper script can print other lines. Codex omits the `jsonrpc` member.
    if (line.startsWith('{')) await this.rpc.receiveAndSend({ jsonrpc: '2.0', ...JSON.parse(line) });
  }
}
