import type { TranscriptEvent } from '@pennant/shared';
import { expect, test } from 'vitest';

import { permissionRequests } from '../../src/db/schema/requests';
import { createFaultPlan } from './fault-plan';
import { FaultRound } from './fault-round';

const ROUND_COUNT = Number(process.env.FAULT_ROUND_COUNT ?? 4);
const FIRST_SEED = Number(process.env.FAULT_FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: ROUND_COUNT }, (_, index) => FIRST_SEED + index);

async function listStoredEvents(round: FaultRound, id: string): Promise<TranscriptEvent[]> {
  return (await round.clients[0].send('listEvents', { params: { id }, query: { after: 0 } })).body;
}

async function expectEqualTranscripts(round: FaultRound, sessionId: string) {
  for (const client of round.clients) {
    await expect
      .poll(async () => {
        expect(client.eventsBySessionId.get(sessionId)).toEqual(await listStoredEvents(round, sessionId));
        return true;
      })
      .toBe(true);
  }
}

function expectWritesStoredOnce(round: FaultRound, sessionId: string, events: TranscriptEvent[]) {
  const isInSession = (write: { sessionId: string }) => write.sessionId === sessionId;
  const userEvents = events.filter(({ kind }) => kind === 'user');
  const commandEvents = events.filter((event) => event.kind === 'shell' && event.payload.phase === 'command');
  const sortTexts = (items: { text: string }[]) => items.map(({ text }) => text).sort();

  expect(events.map(({ seq }) => seq)).toEqual(events.map((_, index) => index + 1));
  expect(sortTexts(userEvents)).toEqual(sortTexts(round.messages.filter(isInSession)));
  expect(sortTexts(commandEvents)).toEqual(
    round.shellCommands
      .filter(isInSession)
      .map(({ command }) => command)
      .sort(),
  );
}

function expectOnlyApprovedActions(round: FaultRound) {
  const permissions = round.host.queryDatabase((database) =>
    database.select().from(permissionRequests).all(),
  );
  const decisions = round.clients.flatMap(({ sentDecisions }) => sentDecisions);
  const executedIds = round.host.listExecutedCommandIds();

  expect(executedIds, 'no command ran twice').toEqual([...new Set(executedIds)]);
  for (const { permissionId, decision } of decisions.filter(({ isAcknowledged }) => isAcknowledged)) {
    const expectedStatus = decision === 'approve' ? 'approved' : 'denied';
    expect(permissions.find(({ id }) => id === permissionId)?.status).toBe(expectedStatus);
  }
  for (const actionId of executedIds.filter((id) => id.startsWith('action-'))) {
    const permission = permissions.find(({ detail }) => detail.includes(actionId));
    expect(permission?.status, `status of the request for ${actionId}`).toBe('approved');
    expect(decisions).toContainEqual(
      expect.objectContaining({ permissionId: permission?.id, decision: 'approve' }),
    );
  }
  expect(permissions.filter(({ status }) => status === 'pending')).toEqual([]);
}

test.for(SEEDS)('loses and repeats nothing under the faults of seed %i', async (seed) => {
  const round = await FaultRound.start(createFaultPlan(seed));

  await round.runSteps();
  const sessions = await round.resumeSessions();

  expect(sessions.map(({ id }) => id).sort()).toEqual(round.sessionIds.toSorted());
  for (const { id, status } of sessions) {
    await expectEqualTranscripts(round, id);
    const events = await listStoredEvents(round, id);
    expect(status, `status after the event "${events.at(-1)?.text}"`).toBe('idle');
    expectWritesStoredOnce(round, id, events);
  }
  await Promise.all(round.clients.map((client) => client.close()));
  expect(await round.host.shutDownServer()).toBe(0);
  await expect.poll(round.host.listSurvivingPids).toEqual([]);
  expectOnlyApprovedActions(round);
  expect(round.host.serverLogs.join('')).not.toContain('"level":"error"');
  expect(round.host.queryDatabase(({ $client }) => $client.pragma('integrity_check', { simple: true }))).toBe(
    'ok',
  );
});
