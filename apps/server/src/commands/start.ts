import { createApp } from '../app';
import type { Config } from '../config';
import { SERVER_VERSION } from '../package-info';
import { createAgentAdapters } from '../services/agents/create-agent-adapters';
import { getSleepInhibitorCommand } from '../services/machines/sleep-inhibitor';
import { printPairingInstructions } from './pair';
import { getRemoteUrl } from './server-url';

/** Registered with `on`, because npm and the terminal can both deliver one Ctrl-C. */
const SHUTDOWN_SIGNALS = ['SIGTERM', 'SIGINT', 'SIGHUP'];
const SHUTDOWN_TIMEOUT_MS = 15_000;

export async function startServer(config: Config): Promise<void> {
  const app = createApp({
    config,
    agentAdapters: createAgentAdapters(),
    wakeDestination: 'broadcast',
    sleepInhibitorCommand: config.preventsSleep ? getSleepInhibitorCommand() : undefined,
  });
  const { devices, logger } = app.services;

  async function shutDown(): Promise<void> {
    setTimeout(() => {
      logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await app.close();
    process.exit(0);
  }
  for (const signal of SHUTDOWN_SIGNALS) {
    process.on(signal, shutDown);
  }
  // A failed background task, such as a write to a full disk, must not end every other session.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Background task failed'));

  const boundConfig = { ...config, port: await app.listen() };
  console.log(`Pennant ${SERVER_VERSION} is listening on ${getRemoteUrl(boundConfig)}`);
  if (devices.listDevices().length > 0) {
    return;
  }
  // Output that is not a terminal is a log, and a log must not hold a pairing code.
  if (process.stdout.isTTY) {
    await printPairingInstructions(boundConfig);
  } else {
    console.log('No device is paired yet. Run: npm run server -- pair');
  }
}
