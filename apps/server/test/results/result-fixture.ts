import { sessions } from '../../src/db/schema/sessions';
import { transcriptEvents } from '../../src/db/schema/transcript-events';
import { createTestRepo } from '../support/test-repo';
import { startTestServer, type TestServerOptions } from '../support/test-server';

/** A stored session in a real repository, whose turns the test performs in place of an agent. */
export async function createResultFixture(repoOptions = {}, serverOptions: TestServerOptions = {}) {
  const server = await startTestServer(serverOptions);
  const repo = createTestRepo({ parentDirectory: server.homeDirectory, ...repoOptions });
  const { database, changeTracker } = server.services;
  const startedAt = new Date().toISOString();
  const session = database
    .insert(sessions)
    .values({
      id: 'session-1',
      repo: repo.path,
      worktree: repo.path,
      agentType: 'claude',
      model: 'sonnet',
      modelName: 'Sonnet',
      launchSource: 'app',
      title: 'Fix rounding',
      prompt: 'Fix rounding',
      status: 'idle',
      startedAt,
      updatedAt: startedAt,
    })
    .returning()
    .get();
  const params = { id: session.id };
  let lastSeq = 0;

  function insertEvent(event) {
    lastSeq += 1;
    const fields = {
      sessionId: session.id,
      seq: lastSeq,
      at: new Date().toISOString(),
      byteCount: 0,
      isTruncated: false,
    };
    database
      .insert(transcriptEvents)
      .values({ ...fields, ...event })
      .run();
  }

  return {
    server,
    repo,
    session,
    params,
    getResult: () => server.request('getResult', { params }),
    getFileDiff: (path) => server.request('getFileDiff', { params, query: { path } }),

    async runTurn(changeFiles) {
      await changeTracker.recordTurnStart(session);
      changeFiles();
      await changeTracker.recordTurnEnd(session);
    },

    recordToolCall(toolKind, text, outcome, resultFields = {}) {
      const toolCallId = `call-${lastSeq}`;
      insertEvent({ kind: 'tool_call', text, payload: { toolCallId, toolKind, target: text } });
      const payload = { toolCallId, isError: Boolean(outcome.exitCode), ...outcome };
      insertEvent({ kind: 'tool_result', text: '', payload, ...resultFields });
    },
  };
}
