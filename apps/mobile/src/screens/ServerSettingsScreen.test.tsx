import { DEFAULT_AUTONOMY_POLICY } from '@pennant/shared';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeBackend } from '../../test/support/fake-backend';
import { createRepo } from '../../test/support/fixtures';
import { pressControl } from '../../test/support/press-control';
import { renderScreen } from '../../test/support/render-screen';
import { ServerSettingsScreen } from './ServerSettingsScreen';

async function renderServerSettings(initialPolicy = {}) {
  const backend = new FakeBackend();
  const studio = backend.addServer();
  const policy = { ...DEFAULT_AUTONOMY_POLICY, ...initialPolicy };
  studio.handle('getAutonomy', () => policy);
  studio.handle('saveAutonomy', ({ body }) => Object.assign(policy, body));
  await renderScreen(ServerSettingsScreen, {
    backend,
    name: 'ServerSettings',
    params: { serverId: studio.id },
  });
  await screen.findByRole('radio', { name: 'Safe' });
  return { studio, policy };
}

async function saveSpendCap(text) {
  fireEvent.changeText(screen.getByLabelText('Spend cap per run'), text);
  await pressControl('button', 'Save spend cap');
}

test('saves the medium tier and states its risk', async () => {
  const { policy } = await renderServerSettings();

  await pressControl('radio', 'Medium');

  expect(await screen.findByText(/not a sandbox/)).toBeOnTheScreen();
  expect(policy.tier).toBe('medium');
});

test('keeps the confirmed tier selected when saving fails', async () => {
  const { studio } = await renderServerSettings();
  studio.availability = 'refused';

  await pressControl('radio', 'Off');

  expect(await screen.findByText(/Couldn’t confirm the change/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Safe' })).toBeChecked();
});

test('keeps a change that another device made after the screen loaded', async () => {
  const { policy } = await renderServerSettings();
  policy.pushAllowlist = ['tablet'];

  await saveSpendCap('2,50');

  await screen.findByText('Spend cap set to $2.50');
  expect(policy).toEqual({ tier: 'safe', spendCapUsd: 2.5, pushAllowlist: ['tablet'] });
});

test('removes the spend cap when the field is cleared', async () => {
  const { policy } = await renderServerSettings({ spendCapUsd: 2 });

  await saveSpendCap('');

  await waitFor(() => expect(policy.spendCapUsd).toBeNull());
});

test('does not send an ambiguous spend cap', async () => {
  const { studio } = await renderServerSettings();

  await saveSpendCap('1,000');

  expect(await screen.findByText(/thousands separators/)).toBeOnTheScreen();
  expect(studio.getRequests('saveAutonomy')).toEqual([]);
});

test('shows the outcome of a checked command', async () => {
  const { studio } = await renderServerSettings();
  studio.handle('listRepos', () => [createRepo()]);
  studio.handle('checkCommand', ({ body }) => ({
    category: 'force_push',
    requiresApproval: true,
    approvalReason: 'mandatory_approval',
    description: `Checked ${body.command}`,
  }));

  await pressControl('button', /Try a command/);
  fireEvent.changeText(await screen.findByLabelText('Command'), 'git push --force');
  await pressControl('button', 'Check');

  expect(await screen.findByText('Checked git push --force')).toBeOnTheScreen();
});
