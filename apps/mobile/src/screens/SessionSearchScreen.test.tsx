import { fireEvent, screen } from '@testing-library/react-native';

import { FakeBackend } from '../../test/support/fake-backend';
import { createSession } from '../../test/support/fixtures';
import { renderScreen } from '../../test/support/render-screen';
import { SessionSearchScreen } from './SessionSearchScreen';

async function searchSessions(text) {
  const backend = new FakeBackend();
  const archivedSession = createSession({ archivedAt: '2027-01-10T10:00:00.000Z' });
  backend
    .addServer()
    .handle('searchSessions', ({ query }) => (query.q === 'rounding' ? [archivedSession] : []));
  await renderScreen(SessionSearchScreen, { backend, name: 'SessionSearch' });
  fireEvent.changeText(screen.getByLabelText('Title, prompt, repo or branch'), text);
}

test('finds an archived session, ignoring surrounding spaces', async () => {
  await searchSessions(' rounding ');

  expect(
    await screen.findByRole('button', { name: /^Fix checkout rounding, Archived, studio/ }),
  ).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await searchSessions('invoices');

  expect(await screen.findByText('No sessions found')).toBeOnTheScreen();
});
