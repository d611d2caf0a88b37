// Starts the dev servers, the browser preview and the phone bundler on loopback, until interrupted.
import { spawn } from 'node:child_process';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { rspack } from '@rspack/core';
import { RspackDevServer } from '@rspack/dev-server';

import { createPreviewConfig } from '../apps/mobile/dev/preview/preview-config.mts';
import { type PreviewServer, toPreviewServer } from '../apps/mobile/dev/preview/preview-controls';
import { type MockRelay, startMockRelay } from '../apps/server/dev/mock-relay';
import { startDevServers } from '../apps/server/dev/start-dev-servers';
import { MOBILE_DIRECTORY, REACT_NATIVE_CLI } from './mobile-project';

const HOST = '127.0.0.1';
const PHONE_BUNDLER_PORT = 8081;
/** Slows the mock model to the pace of a real one, so that streaming is visible. */
const MODEL_EVENT_DELAY_MS = 40;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

async function startPreviewServer(servers: PreviewServer[], relay: MockRelay): Promise<RspackDevServer> {
  const compiler = rspack({
    ...createPreviewConfig('development'),
    infrastructureLogging: { level: 'warn' },
  });
  const previewServer = new RspackDevServer(
    {
      host: HOST,
      port: 'auto',
      hot: false,
      static: false,
      // Its handlers would exit before the dev servers have deleted their data.
      setupExitSignals: false,
      setupMiddlewares: (middlewares) => [
        ...middlewares,
        {
          path: '/dev-servers.json',
          middleware: (_request: IncomingMessage, response: ServerResponse) =>
            void response.end(JSON.stringify(servers)),
        },
        {
          path: '/dev-pushes.json',
          middleware: (_request: IncomingMessage, response: ServerResponse) => {
            response.end(JSON.stringify(relay.listPayloads()));
            // Each push is delivered once.
            relay.notifications.length = 0;
          },
        },
      ],
    },
    compiler,
  );
  await previewServer.start();
  return previewServer;
}

function startPhoneBundler() {
  const args = ['start', `--host=${HOST}`, `--port=${PHONE_BUNDLER_PORT}`, '--no-interactive'];
  return spawn(process.execPath, [REACT_NATIVE_CLI, ...args], {
    cwd: MOBILE_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function printAddresses(previewServer: RspackDevServer, servers: PreviewServer[]): void {
  const { port } = previewServer.server?.address() as AddressInfo;
  const rows = [
    ['Preview', `http://${HOST}:${port}`],
    ['Phone bundler', `http://${HOST}:${PHONE_BUNDLER_PORT}`],
    ...servers.map(({ name, baseUrl, token }) => [`Server ${name}`, `${baseUrl}  token ${token}`]),
  ] as [label: string, value: string][];

  console.log(`\n${rows.map(([label, value]) => `  ${label.padEnd(16)}${value}`).join('\n')}\n`);
  console.log('Open the preview and press "Connect dev servers". Stop with Ctrl-C.\n');
}

// The listeners stay installed because npm forwards a second copy of the terminal's signal.
const stopRequest = new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));

const relay = await startMockRelay();
const devServers = await startDevServers({
  eventDelayMs: MODEL_EVENT_DELAY_MS,
  environment: { PENNANT_PUSH_RELAY_URL: relay.url, PENNANT_PUSH_RELAY_IS_OWN: 'true' },
});
const phoneBundler = startPhoneBundler();
try {
  const servers = devServers.servers.map(toPreviewServer);
  const previewServer = await startPreviewServer(servers, relay);
  printAddresses(previewServer, servers);
  await stopRequest;
  await previewServer.stop();
} finally {
  phoneBundler.kill();
  await devServers.close();
  relay.close();
}
