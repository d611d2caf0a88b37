import { ApiError } from '@pennant/shared';
import { fireEvent, screen } from '@testing-library/react-native';

import { createQuestion } from '../../../test/support/fixtures';
import { pressControl } from '../../../test/support/press-control';
import { createSessionServer } from '../../../test/support/render-session';

async function renderQuestion(overrides = {}) {
  const question = createQuestion({ options: ['Unit', 'Browser', 'Load'], ...overrides });
  const { server, renderSession } = createSessionServer({
    status: 'waiting_answer',
    pendingQuestions: [question],
  });
  server.handle('answerQuestion', ({ body }) => ({ ...question, ...body, status: 'answered' }));
  await renderSession();
  return server;
}

async function submitAnswer(server) {
  await pressControl('button', 'Answer');
  await screen.findByText('Answered');
  return server.getRequests('answerQuestion')[0].body.answer;
}

test('disables Answer until an option is chosen', async () => {
  await renderQuestion();

  expect(screen.getByRole('button', { name: 'Answer' })).toBeDisabled();
});

test('sends the last chosen option of a single-select question', async () => {
  const server = await renderQuestion();

  fireEvent.press(screen.getByRole('radio', { name: 'Unit' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Load' }));

  expect(await submitAnswer(server)).toBe('Load');
});

test('joins the options of a multi-select question in their listed order', async () => {
  const server = await renderQuestion({ multiSelect: true });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Load' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Unit' }));

  expect(await submitAnswer(server)).toBe('Unit, Load');
});

test('sends free text instead of an option', async () => {
  const server = await renderQuestion();

  await pressControl('button', 'Write my own');
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'Only the flaky ones');

  expect(await submitAnswer(server)).toBe('Only the flaky ones');
});

test('shows already handled for a question that was answered elsewhere', async () => {
  const server = await renderQuestion();
  server.handle('answerQuestion', () => {
    throw new ApiError('already_answered', 'already answered', {
      question: createQuestion({ status: 'answered' }),
    });
  });

  fireEvent.press(screen.getByRole('radio', { name: 'Unit' }));
  await pressControl('button', 'Answer');

  expect(await screen.findByText('Answered · already handled')).toBeOnTheScreen();
});
