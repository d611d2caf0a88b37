import { EventEmitter } from 'node:events';

import type { Config } from '../config';
import { openDatabase } from '../db/database';
import { DeviceService } from '../services/auth/device-service';
import { getOrCreateMachineId } from '../services/machines/machine-id';

/** Opens the database directly, so that a command works whether or not the server is running. */
export function withDeviceStore<Result>(
  config: Config,
  callback: (devices: DeviceService, machineId: string) => Result,
): Result {
  const database = openDatabase(config.dataDirectory);
  try {
    return callback(
      new DeviceService({ database, eventBus: new EventEmitter() }),
      getOrCreateMachineId(database),
    );
  } finally {
    database.$client.close();
  }
}
