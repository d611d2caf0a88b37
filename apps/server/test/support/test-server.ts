import { onTestFinished } from 'vitest';

import { type AppOptions, createApp } from '../../src/app';
import { loadConfig } from '../../src/config';
import { createApiClient } from './api-client';
import { createTemporaryDirectory, type RegisterCleanup } from './temporary-directory';
import { createTestEnvironment } from './test-environment';

export interface TestServerOptions extends Partial<Omit<AppOptions, 'config'>> {
  /** Pass the directory of a closed server to restart it. */
  homeDirectory?: string;
  /** Added to the test environment. */
  environment?: Record<string, string>;
  registerCleanup?: RegisterCleanup;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real app in this process. It closes when the test ends. */
export async function startTestServer({
  registerCleanup = onTestFinished,
  homeDirectory = createTemporaryDirectory(registerCleanup),
  environment,
  ...appOptions
}: TestServerOptions = {}) {
  const config = loadConfig({
    ...createTestEnvironment(homeDirectory),
    PENNANT_LOG_LEVEL: 'error',
    ...environment,
  });
  const app = createApp({
    config,
    agentAdapters: [],
    wakeDestination: { address: '127.0.0.1', port: 9 },
    ...appOptions,
  });
  registerCleanup(app.close);
  const port = await app.listen();
  const token = app.services.devices.createToken('Test device', 'test-device');

  return {
    ...createApiClient(`http://127.0.0.1:${port}`, token),
    port,
    homeDirectory,
    config,
    services: app.services,
    close: app.close,
  };
}
