import { screen, waitFor } from '@testing-library/react-native';

import { FakeBackend } from '../../test/support/fake-backend';
import { createSchedule } from '../../test/support/fixtures';
import { pressControl } from '../../test/support/press-control';
import { renderScreen } from '../../test/support/render-screen';
import { SchedulesScreen } from './SchedulesScreen';

async function renderSchedules(schedules, backend = new FakeBackend()) {
  const studio = backend.addServer();
  studio.handle('listSchedules', () => schedules);
  return { studio, ...(await renderScreen(SchedulesScreen, { backend, name: 'Schedules' })) };
}

test('lists upcoming schedules soonest first, before past ones', async () => {
  await renderSchedules([
    createSchedule({ id: 'past', prompt: 'Job C', status: 'launched', runAt: '2026-01-01T09:00:00.000Z' }),
    createSchedule({ id: 'later', prompt: 'Job B', runAt: '2099-02-01T09:00:00.000Z' }),
    createSchedule({ id: 'sooner', prompt: 'Job A' }),
  ]);

  expect((await screen.findAllByText(/^Job/)).map(({ props }) => props.children)).toEqual([
    'Job A',
    'Job B',
    'Job C',
  ]);
});

test('says why a schedule failed', async () => {
  const lastRun = {
    scheduledAt: '2026-01-01T09:00:00.000Z',
    sessionId: null,
    failure: { code: 'missed', message: 'late' },
  };

  await renderSchedules([createSchedule({ status: 'failed', lastRun })]);

  expect(await screen.findByText(/asleep or off for over an hour/)).toBeOnTheScreen();
});

test('opens a schedule for editing', async () => {
  const { navigationRef } = await renderSchedules([createSchedule()]);

  await pressControl('button', /Update the dependencies/);
  await pressControl('button', 'Edit');

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Launch',
      params: { serverId: 'studio', scheduleId: 'schedule-1' },
    }),
  );
});

test('cancels a schedule after a confirmation', async () => {
  const schedule = createSchedule();
  const { studio } = await renderSchedules([schedule]);
  studio.handle('cancelSchedule', () => Object.assign(schedule, { status: 'cancelled' }));

  await pressControl('button', /Update the dependencies/);
  await pressControl('button', 'Cancel schedule');
  await screen.findByText('Cancel this schedule?');
  await pressControl('button', 'Cancel schedule');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('names an unreachable server beside the schedules of the others', async () => {
  const backend = new FakeBackend();
  backend.addServer({ name: 'rack' }).availability = 'refused';

  await renderSchedules([createSchedule()], backend);

  expect(await screen.findByText('rack is unreachable.')).toBeOnTheScreen();
  expect(await screen.findByText('Update the dependencies')).toBeOnTheScreen();
});

test('offers to schedule a launch when there is none', async () => {
  const { navigationRef } = await renderSchedules([]);

  await pressControl('button', 'Schedule a launch');

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Launch', params: { isScheduled: true } });
});
