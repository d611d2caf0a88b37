import { ApiError, MAX_TEXT_LENGTH } from '@pennant/shared';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addLaunchServer } from '../../test/support/add-launch-server';
import { FakeBackend } from '../../test/support/fake-backend';
import { createSchedule } from '../../test/support/fixtures';
import { pressControl } from '../../test/support/press-control';
import { renderApp } from '../../test/support/render-app';
import { renderScreen } from '../../test/support/render-screen';
import { LaunchScreen } from './LaunchScreen';

let backend;
let studio;
beforeEach(() => {
  backend = new FakeBackend();
  studio = addLaunchServer(backend);
});

async function renderLaunch(options = {}) {
  const rendered = await renderScreen(LaunchScreen, { backend, name: 'Launch', ...options });
  await screen.findByRole('button', { name: /^Model: (Sonnet|GPT)/ });
  return rendered;
}

const typeText = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const getLaunchButton = () => screen.getByRole('button', { name: 'Launch on studio' });

async function submitAndGetBody(buttonName = 'Launch on studio') {
  await pressControl('button', buttonName);
  await waitFor(() => expect(studio.getRequests('launchSession')).toHaveLength(1));
  return studio.getRequests('launchSession')[0].body;
}

test('disables submit for a blank prompt, and shows the launched session in Fleet as starting', async () => {
  await renderApp({ backend });
  await screen.findByText('No sessions, launch one');
  await pressControl('button', 'Launch a session');
  await screen.findByRole('button', { name: 'Model: Sonnet' });

  await typeText('Prompt', '  \n ');
  expect(getLaunchButton()).toBeDisabled();

  await typeText('Prompt', 'Fix the totals');
  await pressControl('button', 'Launch on studio');
  expect(await screen.findByRole('button', { name: /^Fix the totals, Starting/ })).toBeOnTheScreen();
});

test('keeps a prompt past the limit and names the limit', async () => {
  await renderLaunch();

  await typeText('Prompt', 'x'.repeat(MAX_TEXT_LENGTH + 1));

  expect(await screen.findByText('Shorten the prompt to 20,000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByText('20,001 / 20,000')).toBeOnTheScreen();
  expect(getLaunchButton()).toBeDisabled();
});

test('sends the chosen model, base branch and options', async () => {
  await renderLaunch();
  await typeText('Prompt', 'Fix the totals');
  await pressControl('button', 'Model: Sonnet');
  await pressControl('radio', /GPT/);
  await pressControl('button', /Base branch/);
  await pressControl('radio', 'release');
  for (const name of [/Run unattended/, /Plan first/, /Skip unanswered/]) await pressControl('switch', name);

  expect(await submitAndGetBody()).toEqual({
    repo: '/home/dev/storefront',
    prompt: 'Fix the totals',
    model: 'gpt',
    agentType: 'codex',
    worktree: null,
    baseBranch: 'release',
    autonomous: true,
    planMode: true,
    expireUnansweredRequests: true,
    attachmentIds: [],
  });
});

test('launches in an existing worktree', async () => {
  await renderLaunch();
  await typeText('Prompt', 'Fix the totals');

  await pressControl('radio', 'Existing');

  expect(await submitAndGetBody()).toMatchObject({ worktree: '/home/dev/storefront', baseBranch: null });
});

test('uploads an attached image with the prompt', async () => {
  studio.handle('uploadAttachment', () => ({ id: 'attachment-1', mediaType: 'image/png' }));
  const { platformAdapters } = await renderLaunch();
  platformAdapters.imagePicker.pickImages = async () => [{ base64Data: 'aW1hZ2U=', mediaType: 'image/png' }];
  await typeText('Prompt', 'Match this screenshot');

  await pressControl('button', 'Attach images');

  expect(await submitAndGetBody()).toMatchObject({ attachmentIds: ['attachment-1'] });
});

test('appends a recent prompt to the typed text', async () => {
  await renderLaunch();
  await typeText('Prompt', 'For version 2:');

  await pressControl('button', 'Recent prompts');
  await pressControl('radio', 'Update the changelog');

  expect(screen.getByLabelText('Prompt')).toHaveDisplayValue('For version 2:\n\nUpdate the changelog', {
    normalizer: (text) => text,
  });
});

test('restores the unsent prompt after a restart', async () => {
  const { platformAdapters, unmount } = await renderLaunch();
  await typeText('Prompt', 'Fix the totals');
  unmount();

  await renderLaunch({ platformAdapters });

  expect(screen.getByLabelText('Prompt')).toHaveDisplayValue('Fix the totals');
});

test('starts from the last repo with an empty prompt after a launch', async () => {
  const { platformAdapters, navigationRef, unmount } = await renderLaunch();
  await typeText('Prompt', 'Fix the totals');
  await pressControl('button', 'Repo: storefront');
  await pressControl('radio', /docs-site/);
  await pressControl('button', 'Launch on studio');
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Tabs'));
  unmount();

  await renderLaunch({ platformAdapters });

  expect(screen.getByRole('button', { name: 'Repo: docs-site' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Prompt')).toHaveDisplayValue('');
});

test('blocks a launch onto an offline machine with a message', async () => {
  addLaunchServer(backend, 'rack').availability = 'refused';
  await renderLaunch();
  await typeText('Prompt', 'Fix the totals');

  await pressControl('radio', /rack/);

  expect(await screen.findByText(/rack is offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Launch on rack' })).toBeDisabled();
});

test('shows why a launch was refused and keeps the prompt', async () => {
  studio.handle('launchSession', () => {
    throw new ApiError('repo_has_no_commits', 'repo has no commits');
  });
  await renderLaunch();
  await typeText('Prompt', 'Fix the totals');

  await pressControl('button', 'Launch on studio');

  expect(await screen.findByText(/This repo has no commits yet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Prompt')).toHaveDisplayValue('Fix the totals');
});

test('retries an unanswered launch with the same Idempotency-Key', async () => {
  await renderLaunch();
  await typeText('Prompt', 'Fix the totals');
  studio.availability = 'refused';
  await pressControl('button', 'Launch on studio');
  await screen.findByText(/The server can’t be reached/);

  studio.availability = 'online';
  await pressControl('button', 'Launch on studio');

  await waitFor(() => expect(studio.getRequests('launchSession')).toHaveLength(2));
  const [firstKey, secondKey] = studio
    .getRequests('launchSession')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect([typeof firstKey, secondKey]).toEqual(['string', firstKey]);
});

describe('a scheduled launch', () => {
  async function chooseStartTime(isoText) {
    await renderLaunch();
    await typeText('Prompt', 'Update the dependencies');
    await pressControl('button', /^Start/);
    await pressControl('radio', 'Later');
    await typeText('Date and time', isoText);
  }

  test('is sent with its time, recurrence and time zone', async () => {
    await chooseStartTime('2099-01-01T09:00:00.000Z');
    await pressControl('radio', 'Weekdays');
    await pressControl('button', 'Done');

    expect(await submitAndGetBody('Schedule on studio')).toMatchObject({
      runAt: '2099-01-01T09:00:00.000Z',
      recurrence: 'weekdays',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      autonomous: true,
    });
  });

  test('is refused for a time in the past', async () => {
    await chooseStartTime('2020-01-01T09:00:00.000Z');
    await pressControl('button', 'Done');

    await pressControl('button', 'Schedule on studio');

    expect(await screen.findAllByText(/That time has already passed/)).not.toHaveLength(0);
    expect(studio.getRequests('launchSession')).toEqual([]);
  });

  test('keeps its time and zone when only the prompt is edited', async () => {
    const schedule = createSchedule({ recurrence: 'daily', timeZone: 'Asia/Tokyo' });
    studio.handle('listSchedules', () => [schedule]);
    studio.handle('updateSchedule', ({ body }) => ({ ...schedule, ...body }));
    const { navigationRef } = await renderLaunch({ params: { serverId: 'studio', scheduleId: schedule.id } });

    await typeText('Prompt', 'Update only the patch versions');
    await pressControl('button', 'Save changes');

    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Schedules'));
    expect(studio.getRequests('updateSchedule')).toMatchObject([
      { body: { prompt: 'Update only the patch versions', runAt: schedule.runAt, timeZone: 'Asia/Tokyo' } },
    ]);
  });
});
