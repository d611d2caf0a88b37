import { EventEmitter } from 'node:events';
import { createServer } from 'node:http';

import type { Logger } from 'pino';

import type { Config } from './config';
import { createServices, type ServiceAdapters, type Services } from './create-services';
import { lockDataDirectory, openDatabase } from './db/database';
import { rejectUnparsedRequest } from './http/client-error';
import { rejectPublicConnections } from './http/connection-filter';
import { listenOnPort } from './http/listen';
import { createRequestListener, type Middleware } from './http/request-listener';
import { RouteExecutor } from './http/route-executor';
import { createLogger } from './logger';
import { createSocketServer } from './realtime/socket-server';
import { createRoutes } from './routes/create-routes';
import type { EventBus } from './services/event-bus';
import { getOrCreateMachineId } from './services/machines/machine-id';
import { StorageReserve } from './services/storage-reserve';

/** Longer than the app's slowest poll, so that polls reuse their connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** How long requests in progress get to finish at shutdown. */
const SHUTDOWN_GRACE_MS = 2000;

export interface AppOptions extends ServiceAdapters {
  config: Config;
  logger?: Logger;
  /** Runs before every HTTP request, those of Socket.IO included. */
  middleware?: Middleware;
}

export interface App {
  services: Services;
  /** Binds the port and starts the services. Resolves with the bound port. */
  listen(): Promise<number>;
  close(): Promise<void>;
}

function createServers(services: Services, middleware: Middleware | undefined) {
  const { logger } = services;
  const listener = createRequestListener(createRoutes(services), new RouteExecutor(services), logger);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) =>
    middleware
      ? middleware(request, response, () => listener(request, response))
      : listener(request, response),
  );
  rejectPublicConnections(httpServer, logger);
  httpServer.on('clientError', rejectUnparsedRequest);
  const socketServer = createSocketServer(httpServer, services);
  if (middleware) {
    socketServer.engine.use(middleware);
  }
  return { httpServer, socketServer };
}

/** Locks the data directory and assembles the server. REST and Socket.IO share one port. */
export function createApp({
  config,
  logger = createLogger(config.logLevel),
  middleware,
  ...adapters
}: AppOptions): App {
  const lock = lockDataDirectory(config.dataDirectory);
  const database = new StorageReserve(config.dataDirectory).runCriticalWrite(() =>
    openDatabase(config.dataDirectory),
  );
  const eventBus: EventBus = new EventEmitter();
  // Every socket adds a listener.
  eventBus.setMaxListeners(0);
  const machineId = getOrCreateMachineId(database);
  const services = createServices({ config, logger, database, eventBus, machineId }, adapters);
  const { httpServer, socketServer } = createServers(services, middleware);

  async function shutDown(): Promise<void> {
    const graceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await socketServer.close();
    clearTimeout(graceTimer);
    await services.stop();
    database.$client.close();
    lock.release();
  }

  let shutdown: Promise<void> | undefined;
  return {
    services,
    async listen() {
      const port = await listenOnPort(httpServer, config);
      await services.start();
      return port;
    },
    close: () => (shutdown ??= shutDown()),
  };
}
