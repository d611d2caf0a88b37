import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { like } from 'drizzle-orm';
import { onTestFinished } from 'vitest';

import { createAgentEnvironment } from '../../dev/agent-environment';
import { MockModelServer } from '../../dev/mock-model/mock-model-server';
import { type Database, openDatabase } from '../../src/db/database';
import { childProcesses } from '../../src/db/schema/child-processes';
import { DeviceService } from '../../src/services/auth/device-service';
import {
  findProcessTree,
  type ProcessEntry,
  readProcess,
  readProcessTable,
} from '../../src/services/processes/process-table';
import { spawnServer } from '../support/server-process';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { createTestRepo } from '../support/test-repo';

export const FINAL_PROMPT = 'Report the status';

export type FaultHost = Awaited<ReturnType<typeof startFaultHost>>;

/** One machine: the built server, its agents, the mock model, and logs of what really ran on it. */
export async function startFaultHost() {
  const homeDirectory = createTemporaryDirectory();
  const repo = createTestRepo({ parentDirectory: homeDirectory });
  const commandLogPath = join(homeDirectory, 'commands.log');
  const pidLogPath = join(homeDirectory, 'pids.log');
  writeFileSync(commandLogPath, '');
  writeFileSync(pidLogPath, '');
  const readLines = (path: string) => readFileSync(path, 'utf8').split('\n').filter(Boolean);

  /** The command logs `commandId` and leaves a background process, which expires if the server misses it. */
  function createCommand(commandId: string) {
    return `echo ${commandId} >> ${commandLogPath}; sleep 150 > /dev/null 2>&1 & echo $! >> ${pidLogPath}`;
  }
  const createToolCalls = () => [
    { type: 'shell' as const, command: createCommand(`action-${randomUUID()}`) },
  ];
  const mockModel = await MockModelServer.start({
    defaultScript: () => [
      { text: 'Running the first command.', toolCalls: createToolCalls() },
      { toolCalls: createToolCalls() },
    ],
  });
  mockModel.setScript(FINAL_PROMPT, []);
  onTestFinished(() => mockModel.close());
  const environment = createAgentEnvironment({ homeDirectory, modelUrl: mockModel.url });

  /** Holds no connection between calls, so that each restart has to recover the write-ahead log. */
  function queryDatabase<Result>(query: (database: Database) => Result): Result {
    const database = openDatabase(join(homeDirectory, '.pennant'));
    try {
      return query(database);
    } finally {
      database.$client.close();
    }
  }

  function listAgentPids() {
    return queryDatabase((database) =>
      database.select().from(childProcesses).where(like(childProcesses.ownerId, 'agent:%')).all(),
    ).map(({ pid }) => pid);
  }

  const seenProcesses: ProcessEntry[] = [];
  const serverLogs: string[] = [];
  const killedAgentPids: number[] = [];
  let pendingServer = spawnServer({ homeDirectory, environment });

  async function recordProcessTree(serverPid: number) {
    const processTree = findProcessTree(await readProcessTable(), [serverPid]);
    seenProcesses.push(...processTree);
    return processTree;
  }

  async function endServer(server: Awaited<typeof pendingServer>, signal: NodeJS.Signals) {
    const exitCode = await server.kill(signal);
    serverLogs.push(server.output.stderr);
    return exitCode;
  }

  return {
    repoPath: repo.path,
    mockModel,
    serverLogs,
    createCommand,
    queryDatabase,
    listExecutedCommandIds: () => readLines(commandLogPath),

    /** Waits through a restart, so that no request goes to a port that the server has given up. */
    getUrl: async () => (await pendingServer).url,

    createToken: (name: string) =>
      queryDatabase((database) =>
        new DeviceService({ database, eventBus: new EventEmitter() }).createToken(name),
      ),

    async killAndRestartServer() {
      const server = await pendingServer;
      await recordProcessTree(server.pid);
      pendingServer = endServer(server, 'SIGKILL').then(() => spawnServer({ homeDirectory, environment }));
      await pendingServer;
    },

    async killAgents() {
      const server = await pendingServer;
      const agentPids = listAgentPids();
      for (const { pid, parentPid } of await recordProcessTree(server.pid)) {
        if (parentPid === server.pid && agentPids.includes(pid) && readProcess(pid)) {
          process.kill(pid, 'SIGKILL');
          killedAgentPids.push(pid);
        }
      }
    },

    hasNoticedKilledAgents: () => !listAgentPids().some((pid) => killedAgentPids.includes(pid)),

    /** Resolves with the exit code. */
    async shutDownServer() {
      const server = await pendingServer;
      await recordProcessTree(server.pid);
      return endServer(server, 'SIGTERM');
    },

    listSurvivingPids: () => [
      ...seenProcesses
        .filter(({ pid, startTime }) => readProcess(pid)?.startTime === startTime)
        .map(({ pid }) => pid),
      ...readLines(pidLogPath).map(Number).filter(readProcess),
    ],
  };
}
