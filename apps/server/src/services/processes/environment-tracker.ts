import { randomUUID } from 'node:crypto';

import { inArray } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { serverInstances } from '../../db/schema/child-processes';
import { findProcessesWithVariable, type ProcessEntry, readProcess } from './process-table';

const TRACKING_VARIABLE = 'AGENT_PROCESS_TRACKING_ID';

type ServerInstance = typeof serverInstances.$inferSelect;

/** Finds descendants by a variable that they inherit, which works after their parents have exited. */
export class EnvironmentTracker {
  private readonly earlierInstances: ServerInstance[];
  private instance: ServerInstance | undefined;

  constructor(private readonly database: Database) {
    this.earlierInstances = database.select().from(serverInstances).all();
  }

  /** Returns what to add to the environment of a child. From here on, the next start finds that child too. */
  createVariables(ownerId: string): Record<string, string> {
    this.instance ??= this.database
      .insert(serverInstances)
      .values({ id: randomUUID(), startTime: readProcess(process.pid)?.startTime ?? '' })
      .returning()
      .get();
    return { [TRACKING_VARIABLE]: `${this.instance.id}/${ownerId}/` };
  }

  /** Without `ownerId`, finds the processes of every owner. */
  async findProcesses(ownerId?: string): Promise<ProcessEntry[]> {
    return this.instance ? this.findInstanceProcesses(this.instance, ownerId) : [];
  }

  async findOrphans(): Promise<ProcessEntry[]> {
    return (
      await Promise.all(this.earlierInstances.map((instance) => this.findInstanceProcesses(instance)))
    ).flat();
  }

  deleteEarlierInstances(): void {
    const ids = this.earlierInstances.splice(0).map(({ id }) => id);
    if (ids.length > 0) {
      this.database.delete(serverInstances).where(inArray(serverInstances.id, ids)).run();
    }
  }

  private findInstanceProcesses(
    { id, startTime }: ServerInstance,
    ownerId?: string,
  ): Promise<ProcessEntry[]> {
    return findProcessesWithVariable(`${TRACKING_VARIABLE}=${id}/${ownerId ? `${ownerId}/` : ''}`, startTime);
  }
}
