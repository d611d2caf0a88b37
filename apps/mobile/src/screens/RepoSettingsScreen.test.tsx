import { fireEvent, screen } from '@testing-library/react-native';

import { FakeBackend } from '../../test/support/fake-backend';
import { renderScreen } from '../../test/support/render-screen';
import { RepoSettingsScreen } from './RepoSettingsScreen';

const REPO = '/home/dev/storefront';

async function saveCopyPaths(text) {
  const backend = new FakeBackend();
  const studio = backend.addServer();
  studio.handle('getRepoSettings', () => ({ repo: REPO, copyPaths: [], setupCommand: 'npm ci' }));
  studio.handle('saveRepoSettings', ({ body }) => body);
  await renderScreen(RepoSettingsScreen, {
    backend,
    name: 'RepoSettings',
    params: { serverId: 'studio', repo: REPO },
  });
  fireEvent.changeText(await screen.findByLabelText('Files to copy'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return studio;
}

test('saves typed paths without blank lines, spaces or duplicates', async () => {
  const studio = await saveCopyPaths(' .env \r\n\n./config/local.json\n.env\n');

  await screen.findByText('Set-up saved.');

  expect(studio.getRequests('saveRepoSettings')[0].body).toEqual({
    repo: REPO,
    copyPaths: ['.env', 'config/local.json'],
    setupCommand: 'npm ci',
  });
});

test('names a path that is outside the repo', async () => {
  const studio = await saveCopyPaths('../secrets.env');

  expect(await screen.findByText(/“..\/secrets.env” is not inside the repo/)).toBeOnTheScreen();
  expect(studio.getRequests('saveRepoSettings')).toEqual([]);
});
