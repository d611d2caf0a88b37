import type { Logger } from 'pino';

import type { Config } from '../config';
import type { Database } from '../db/database';
import type { EventBus } from './event-bus';

/** The dependencies that are not services themselves. A service takes the ones that it uses. */
export interface ServiceContext {
  config: Config;
  logger: Logger;
  database: Database;
  eventBus: EventBus;
  machineId: string;
}
