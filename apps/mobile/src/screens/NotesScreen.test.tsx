import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeBackend } from '../../test/support/fake-backend';
import { pressControl } from '../../test/support/press-control';
import { renderApp } from '../../test/support/render-app';

function createNote(title, overrides = {}) {
  const body = `About ${title.toLowerCase()}.`;
  const links = { links: [], linkedNotes: [], backlinks: [] };
  return {
    id: title,
    title,
    project: 'storefront',
    body,
    snippet: body,
    highlights: [],
    updatedAt: new Date().toISOString(),
    ...links,
    ...overrides,
  };
}

function addServer(backend, name, initialNotes) {
  const server = backend.addServer({ name });
  let notes = initialNotes;
  server.handle('searchNotes', ({ query }) => notes.filter(({ body }) => body.includes(query.q)));
  server.handle('getNote', ({ params }) => notes.find(({ id }) => id === params.id));
  server.handle('deleteNote', ({ params }) => void (notes = notes.filter(({ id }) => id !== params.id)));
  return server;
}

async function openNotesTab(options) {
  const app = await renderApp(options);
  await pressControl('tab', /Brain/);
  return app;
}

// One clock for the whole file: rendering the tabs never settles after a switch from fake to real timers.
beforeEach(() => jest.useFakeTimers());

test('shows the results of one server and names another that refuses', async () => {
  const backend = new FakeBackend();
  addServer(backend, 'studio', [createNote('Money rounding'), createNote('Tax by region')]);
  addServer(backend, 'rack', []).availability = 'refused';
  await openNotesTab({ backend });
  await screen.findByText('Tax by region');

  fireEvent.changeText(screen.getByLabelText('Search notes'), 'rounding');

  await waitFor(() => expect(screen.queryByText('Tax by region')).not.toBeOnTheScreen());
  expect(screen.getByText('Money rounding')).toBeOnTheScreen();
  expect(await screen.findByText(/rack.*unreachable/)).toBeOnTheScreen();
});

test('shows the results of one server at once, and names an unresponsive one at the timeout', async () => {
  const backend = new FakeBackend();
  addServer(backend, 'studio', [createNote('Money rounding')]);
  addServer(backend, 'rack', []).availability = 'unresponsive';
  await openNotesTab({ backend });
  await screen.findByText('Money rounding');
  expect(screen.queryByText(/rack.*unreachable/)).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByText(/rack.*unreachable/)).toBeOnTheScreen();
});

test('opens a backlink of a note', async () => {
  const backend = new FakeBackend();
  const source = createNote('Refund flow', { body: 'Goes back through the gateway.', snippet: '' });
  addServer(backend, 'studio', [createNote('Money rounding', { backlinks: [source] }), source]);
  await openNotesTab({ backend });
  await pressControl('button', /Money rounding/);
  await screen.findByText('Linked from');

  await pressControl('button', /Refund flow/);

  expect(await screen.findByText('Goes back through the gateway.')).toBeOnTheScreen();
});

test('removes a deleted note from the list', async () => {
  const backend = new FakeBackend();
  addServer(backend, 'studio', [createNote('Money rounding')]);
  await openNotesTab({ backend });
  await pressControl('button', /Money rounding/);

  await pressControl('button', 'Delete note');
  await pressControl('button', 'Delete');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

test('shows an opened note with its age after a cold start with the server off', async () => {
  const backend = new FakeBackend();
  const studio = addServer(backend, 'studio', [
    createNote('Money rounding', { body: 'Round once.', snippet: '' }),
  ]);
  const { platformAdapters, services } = await openNotesTab({ backend });
  await pressControl('button', /Money rounding/);
  await screen.findByText('Round once.');
  services.offlineCache.flushWrites();
  screen.unmount();
  studio.availability = 'refused';

  await openNotesTab({ backend, platformAdapters });
  await pressControl('button', /Money rounding/);

  expect(await screen.findByText(/Last updated just now/)).toBeOnTheScreen();
});
