import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../test/support/fake-backend';
import { createQuestion, createSession } from '../../../test/support/fixtures';
import { pressControl } from '../../../test/support/press-control';
import { renderScreen } from '../../../test/support/render-screen';
import { SessionListScreen } from '../../screens/SessionListScreen';

async function renderFleetQuestion(overrides = {}) {
  const backend = new FakeBackend();
  const question = createQuestion({ options: ['Unit', 'Browser'], ...overrides });
  const server = backend.addServer({
    sessions: [createSession({ status: 'waiting_answer', pendingQuestions: [question] })],
  });
  server.handle('answerQuestion', ({ body }) => ({ ...question, ...body, status: 'answered' }));
  return { server, ...(await renderScreen(SessionListScreen, { backend, name: 'SessionList' })) };
}

test('answers a short single-choice question in one tap', async () => {
  const { server } = await renderFleetQuestion();

  await pressControl('button', 'Browser');

  await screen.findByText('Answered');
  expect(server.getRequests('answerQuestion').map(({ body }) => body.answer)).toEqual(['Browser']);
});

test('opens the session for a multi-select question', async () => {
  const { navigationRef } = await renderFleetQuestion({ multiSelect: true });

  await pressControl('button', 'Answer');

  expect(navigationRef.getCurrentRoute().name).toBe('Session');
});
