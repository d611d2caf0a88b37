import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { ACTIVE_SESSION_STATUSES, type Session } from '@pennant/shared';
import Sqlite from 'better-sqlite3';

import type { Services } from '../src/create-services';
import { SERVER_PACKAGE_DIRECTORY, SERVER_VERSION } from '../src/package-info';
import { startDevServers } from './start-dev-servers';

const OUTPUT_PATH = path.join(SERVER_PACKAGE_DIRECTORY, `test/fixtures/databases/${SERVER_VERSION}.db`);
const FIXTURE_HOME_DIRECTORY = '/home/user';
const MODEL = 'claude-sonnet-5-6';
const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo=';

function waitForSession({ eventBus }: Services, isExpected: (session: Session) => boolean): Promise<void> {
  return new Promise((resolve) =>
    eventBus.on('sessionChanged', (session) => isExpected(session) && resolve()),
  );
}

/** Plays the default script, which asks a question, edits a file, runs the tests and writes notes. */
async function createFinishedSession(services: Services, repo: string): Promise<void> {
  const { attachments, eventBus, launcher, permissions, questions } = services;
  eventBus.on('questionChanged', ({ id, status, options }) => {
    if (status === 'pending') setImmediate(() => questions.answerQuestion(id, options[0] ?? ''));
  });
  eventBus.on('permissionChanged', ({ id, status, sessionId }) => {
    if (status === 'pending' && sessionId === 'finished-session') {
      setImmediate(() => permissions.decidePermission(id, { decision: 'approve' }));
    }
  });
  const attachment = await attachments.saveAttachment(PNG_SIGNATURE_BASE64);
  await launcher.launchSession(
    { repo, model: MODEL, prompt: 'Fix the cart total', autonomous: true, attachmentIds: [attachment.id] },
    { launchSource: 'app', sessionId: 'finished-session' },
  );
  await waitForSession(services, ({ status }) => !ACTIVE_SESSION_STATUSES.includes(status));
}

/** Leaves an expired request, a shell command and a queued follow-up. */
async function createStoppedSession(services: Services, repo: string): Promise<void> {
  const sessionId = 'stopped-session';
  await services.launcher.launchSession(
    { repo, model: MODEL, prompt: 'Publish' },
    { launchSource: 'app', sessionId },
  );
  await waitForSession(services, ({ status }) => status === 'waiting_permission');
  services.messages.sendMessage(sessionId, { text: 'Then tag the release' }, 'queued-message');
  services.messages.runShellCommand(sessionId, 'true', 'shell-run');
  await services.controls.stopSession(sessionId);
}

async function createSettings(services: Services, repo: string): Promise<void> {
  const runAt = '2100-01-01T09:00:00.000Z';
  await services.schedules.createSchedule(
    { repo, model: MODEL, prompt: 'Update the dependencies', runAt, recurrence: 'weekly', timeZone: 'UTC' },
    'weekly-schedule',
  );
  services.devices.createToken('Phone', 'phone');
  services.autonomy.savePolicy({ tier: 'medium', spendCapUsd: 2.5, pushAllowlist: ['phone'] });
  services.allowRules.createRule({ repo, kind: 'command', value: 'make deploy-preview' });
  services.repoSettings.saveSettings({ repo, copyPaths: ['.env'], setupCommand: 'npm ci' });
  services.priceTable.saveOverride({
    model: 'local-model',
    inputUsd: 1,
    outputUsd: 2,
    cacheReadUsd: 0,
    cacheWriteUsd: 0,
  });
}

function replaceInAllColumns(connection: Sqlite.Database, searchText: string, replacement: string): void {
  const columns = connection
    .prepare<[], { tableName: string; columnName: string }>(
      `SELECT tables.name AS tableName, columns.name AS columnName
       FROM pragma_table_list AS tables, pragma_table_info(tables.name) AS columns
       WHERE tables.type = 'table' AND tables.name NOT LIKE 'sqlite_%' AND lower(columns.type) = 'text'`,
    )
    .all();
  for (const { tableName, columnName } of columns) {
    connection
      .prepare(`UPDATE "${tableName}" SET "${columnName}" = replace("${columnName}", ?, ?)`)
      .run(searchText, replacement);
  }
}

/** Removes this machine's paths and the agent's own texts. The tokens were discarded, so their hashes stay. */
function writeFixture(databasePath: string, homeDirectory: string): void {
  const connection = new Sqlite(databasePath);
  replaceInAllColumns(connection, homeDirectory, FIXTURE_HOME_DIRECTORY);
  connection.exec(`
    UPDATE slash_commands SET commands = '[{"name":"review","description":"Review","argumentHint":null}]';
    DELETE FROM server_instances;
    INSERT INTO vapid_keys VALUES (1, 'public-key', 'not-a-key');
    INSERT INTO push_devices (device_id, registration) VALUES ('phone', '{"platform":"ios","pushToken":"00"}');
    PRAGMA journal_mode = DELETE;
    PRAGMA page_size = 512;
  `);
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  rmSync(OUTPUT_PATH, { force: true });
  connection.prepare('VACUUM INTO ?').run(OUTPUT_PATH);
  connection.close();
}

const { servers, mockModel, close } = await startDevServers({ serverCount: 1 });
try {
  const [server] = servers;
  const repo = server?.repos[0]?.path;
  if (!server || !repo) {
    throw new Error('startDevServers returned no server with a repository');
  }
  mockModel.setScript('Publish', [{ toolCalls: [{ type: 'shell', command: 'git push --force' }] }]);
  await createFinishedSession(server.services, repo);
  await createStoppedSession(server.services, repo);
  await createSettings(server.services, repo);
  await server.close();
  writeFixture(path.join(server.services.config.dataDirectory, 'pennant.db'), server.homeDirectory);
  console.log(`Wrote ${OUTPUT_PATH}`);
} finally {
  await close();
}
