import { mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApp, type App, type AppOptions } from '../src/app';
import { loadConfig } from '../src/config';
import { createAgentAdapters } from '../src/services/agents/create-agent-adapters';
import { createAgentEnvironment } from './agent-environment';
import { allowPreviewOrigin } from './allow-preview-origin';
import { createSampleRepos, type SampleRepo } from './create-sample-repos';
import { runDefaultScript } from './default-script';
import { MockModelServer } from './mock-model/mock-model-server';

const HOST = '127.0.0.1';
const SERVER_NAMES = ['studio', 'rack'];
const DISCARD_PORT = 9;

export interface DevServer {
  name: string;
  baseUrl: string;
  token: string;
  machineId: string;
  homeDirectory: string;
  repos: SampleRepo[];
  mockModel: MockModelServer;
  services: App['services'];
  /** Stops this server alone, as if its machine were off. */
  close(): Promise<void>;
}

interface DevServerOptions {
  serverCount?: number;
  /** The mock model's delay after each streamed event. */
  eventDelayMs?: number;
  /** Added to each server's variables. */
  environment?: Record<string, string>;
  appOptions?: Partial<AppOptions>;
}

/** Starts real servers on loopback and temporary data, with real agents that talk to a scripted model. */
export async function startDevServers(options: DevServerOptions = {}) {
  const { serverCount = 2, eventDelayMs } = options;
  const rootDirectory = await realpath(await mkdtemp(path.join(tmpdir(), 'pennant-dev-')));
  const mockModel = await MockModelServer.start({ defaultScript: runDefaultScript, eventDelayMs });
  const servers: DevServer[] = [];

  async function close(): Promise<void> {
    await Promise.all(servers.map((server) => server.close()));
    await mockModel.close();
    await rm(rootDirectory, { recursive: true, force: true, maxRetries: 5 });
  }

  try {
    for (let index = 0; index < serverCount; index += 1) {
      const name = SERVER_NAMES[index] ?? `node-${index + 1}`;
      servers.push(await startDevServer(name, path.join(rootDirectory, name), mockModel, options));
    }
  } catch (error) {
    await close();
    throw error;
  }
  return { servers, mockModel, close };
}

async function startDevServer(
  name: string,
  homeDirectory: string,
  mockModel: MockModelServer,
  options: DevServerOptions,
): Promise<DevServer> {
  const environment = createAgentEnvironment({ homeDirectory, modelUrl: mockModel.url });
  const repos = createSampleRepos(homeDirectory, environment);
  const app = createApp({
    config: loadConfig({
      ...environment,
      PENNANT_HOST: HOST,
      PENNANT_PORT: '0',
      PENNANT_MACHINE_NAME: name,
      PENNANT_LOG_LEVEL: 'warn',
      ...options.environment,
    }),
    agentAdapters: createAgentAdapters(),
    middleware: allowPreviewOrigin,
    wakeDestination: { address: HOST, port: DISCARD_PORT },
    ...options.appOptions,
  });
  const port = await app.listen();
  const { services, close } = app;
  const token = services.devices.createToken('Dev preview');
  const baseUrl = `http://${HOST}:${port}`;
  return {
    name,
    baseUrl,
    token,
    machineId: services.machineId,
    homeDirectory,
    repos,
    mockModel,
    services,
    close,
  };
}
