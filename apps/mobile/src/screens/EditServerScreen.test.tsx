import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeBackend } from '../../test/support/fake-backend';
import { pressControl } from '../../test/support/press-control';
import { renderScreen } from '../../test/support/render-screen';
import { EditServerScreen } from './EditServerScreen';

async function saveField(backend, label, text) {
  const { services } = await renderScreen(EditServerScreen, {
    backend,
    name: 'EditServer',
    params: { serverId: 'studio' },
  });
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressControl('button', 'Save');
  return () => services.serverStore.getState().savedServers[0];
}

test('renames a server that is off', async () => {
  const backend = new FakeBackend();
  backend.addServer().availability = 'refused';

  const getSavedServer = await saveField(backend, 'Name', 'desk');

  await waitFor(() => expect(getSavedServer().name).toBe('desk'));
});

test('saves another address of the same machine', async () => {
  const backend = new FakeBackend();
  backend.addServer();
  backend.addServer({ baseUrl: 'http://100.84.12.7:7420', isSaved: false });

  const getSavedServer = await saveField(backend, 'Address', '100.84.12.7');

  await waitFor(() => expect(getSavedServer().baseUrl).toBe('http://100.84.12.7:7420'));
});

test('withholds the token from a different machine', async () => {
  const backend = new FakeBackend();
  backend.addServer();
  const rack = backend.addServer({ name: 'rack', isSaved: false });

  const getSavedServer = await saveField(backend, 'Address', rack.baseUrl);

  expect(await screen.findByText('A different machine answered')).toBeOnTheScreen();
  expect(rack.requests.filter(({ headers }) => headers.Authorization)).toEqual([]);
  expect(getSavedServer().baseUrl).toBe('http://studio.local:7420');
});
