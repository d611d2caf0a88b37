import { ApiError } from '@pennant/shared';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { openTestDatabase } from '../../../test/support/test-database';
import { createLogger } from '../../logger';
import { ScheduleService } from './schedule-service';

const RUN_AT = '2027-01-11T09:00:00.000Z';

afterEach(() => void vi.useRealTimers());

async function createPendingSchedule(overrides = {}) {
  vi.setSystemTime('2027-01-11T08:00:00Z');
  const sessionIds: string[] = [];
  const launcher = {
    validateLaunch: async () => undefined,
    launchSession: vi.fn(async (_options, sessionId) => sessionIds.push(sessionId)),
    hasSession: (sessionId) => sessionIds.includes(sessionId),
  };
  const context = { database: openTestDatabase(), logger: createLogger('silent'), machineId: 'machine' };
  const service = new ScheduleService(context, launcher);
  const request = {
    repo: '/repo',
    prompt: 'Update the docs',
    model: 'model',
    runAt: RUN_AT,
    timeZone: 'UTC',
  };
  await service.createSchedule({ ...request, ...overrides }, 'schedule');

  /** Runs the due schedules in a new service, as after a restart, and returns the schedule. */
  async function runAtTime(time: string) {
    vi.setSystemTime(time);
    await new ScheduleService(context, launcher).runDueSchedules();
    return service.listSchedules()[0];
  }
  return { service, launcher, sessionIds, runAtTime };
}

describe('launching', () => {
  test('does not launch early', async () => {
    const { runAtTime } = await createPendingSchedule();

    expect(await runAtTime('2027-01-11T08:59:59Z')).toMatchObject({ status: 'pending', lastRun: null });
  });

  test('launches one autonomous session, also across a restart', async () => {
    const { launcher, sessionIds, runAtTime } = await createPendingSchedule();

    await runAtTime(RUN_AT);
    const schedule = await runAtTime(RUN_AT);

    expect(launcher.launchSession.mock.calls).toMatchObject([[{ autonomous: true }, sessionIds[0]]]);
    expect(schedule).toMatchObject({
      status: 'launched',
      lastRun: { sessionId: sessionIds[0], failure: null },
    });
  });

  test('does not launch again when the process died before it recorded the launch', async () => {
    const { service, launcher, sessionIds, runAtTime } = await createPendingSchedule();
    launcher.launchSession.mockImplementationOnce(
      (_options, sessionId) => new Promise(() => sessionIds.push(sessionId)),
    );
    vi.setSystemTime(RUN_AT);
    void service.runDueSchedules();
    await expect.poll(() => sessionIds).toHaveLength(1);

    expect((await runAtTime('2027-01-11T12:00:00Z')).status).toBe('launched');
    expect(sessionIds).toHaveLength(1);
  });

  test('launches when it is under an hour late', async () => {
    const { runAtTime } = await createPendingSchedule();

    expect((await runAtTime('2027-01-11T09:59:00Z')).status).toBe('launched');
  });

  test('fails as missed when it is an hour late', async () => {
    const { runAtTime } = await createPendingSchedule();

    expect(await runAtTime('2027-01-11T10:00:00Z')).toMatchObject({
      status: 'failed',
      lastRun: { failure: { code: 'missed' } },
    });
  });

  test('after days off, a daily schedule launches only the recent occurrence', async () => {
    const { sessionIds, runAtTime } = await createPendingSchedule({ recurrence: 'daily' });

    await runAtTime('2027-01-14T09:10:00Z');
    const schedule = await runAtTime('2027-01-14T09:10:01Z');

    expect(sessionIds).toHaveLength(1);
    expect(schedule).toMatchObject({
      runAt: '2027-01-15T09:00:00.000Z',
      lastRun: { scheduledAt: '2027-01-14T09:00:00.000Z' },
    });
  });

  test('a repeating schedule records a failed launch and stays pending', async () => {
    const { launcher, runAtTime } = await createPendingSchedule({ recurrence: 'weekly' });
    launcher.launchSession.mockRejectedValue(new ApiError('repo_not_found', 'No such repo'));

    expect(await runAtTime(RUN_AT)).toMatchObject({
      status: 'pending',
      lastRun: { failure: { code: 'repo_not_found' } },
    });
  });
});

describe('editing', () => {
  test('a cancelled schedule does not launch', async () => {
    const { service, sessionIds, runAtTime } = await createPendingSchedule();

    await service.cancelSchedule('schedule');

    expect([(await runAtTime(RUN_AT)).status, sessionIds]).toEqual(['cancelled', []]);
  });

  test('a launched schedule cannot be edited', async () => {
    const { service, runAtTime } = await createPendingSchedule();
    await runAtTime(RUN_AT);

    await expect(service.updateSchedule('schedule', { prompt: 'Other' })).rejects.toMatchObject({
      code: 'schedule_not_pending',
    });
  });

  test('changing the repository clears the worktree of the previous one', async () => {
    const { service } = await createPendingSchedule({ worktree: '/repo-feature' });

    expect(await service.updateSchedule('schedule', { repo: '/other' })).toMatchObject({
      repo: '/other',
      worktree: null,
    });
  });

  test.each([
    [{ runAt: '2027-01-11T07:00:00Z' }, 'run_at_in_past'],
    [{ timeZone: 'Mars/Olympus' }, 'invalid_request'],
  ])('%j is refused with %s', async (update, code) => {
    const { service } = await createPendingSchedule();

    await expect(service.updateSchedule('schedule', update)).rejects.toMatchObject({ code });
  });
});
