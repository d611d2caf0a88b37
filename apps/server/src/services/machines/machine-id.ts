import { randomUUID } from 'node:crypto';

import type { Database } from '../../db/database';
import { machineIdentity } from '../../db/schema/machine';

export function getOrCreateMachineId(database: Database): string {
  const row = database.transaction(
    (transaction) =>
      transaction.select().from(machineIdentity).get() ??
      transaction.insert(machineIdentity).values({ machineId: randomUUID() }).returning().get(),
    { behavior: 'immediate' },
  );
  return row.machineId;
}
