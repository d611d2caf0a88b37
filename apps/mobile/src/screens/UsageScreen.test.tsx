import { fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment';

import { FakeBackend } from '../../test/support/fake-backend';
import { renderScreen } from '../../test/support/render-screen';
import { UsageScreen } from './UsageScreen';

function createRecord(model, costUsd, overrides = {}) {
  const tokens = { inputTokens: 100, outputTokens: 200, cacheReadTokens: 600, cacheWriteTokens: 100 };
  return {
    machineId: 'studio',
    repo: '/code/storefront',
    model,
    day: moment().format('YYYY-MM-DD'),
    costUsd,
    ...tokens,
    ...overrides,
  };
}

function addServer(backend, name, records, { hasPrices = true } = {}) {
  const server = backend.addServer({ name });
  const unitPrices = { inputUsd: 1, outputUsd: 1, cacheReadUsd: 1, cacheWriteUsd: 1, source: 'library' };
  server.handle('getUsage', () => ({
    records,
    prices: hasPrices ? records.map(({ model }) => ({ model, ...unitPrices })) : [],
  }));
  return server;
}

async function findRowLabels() {
  return (await screen.findAllByRole('listitem')).map((row) => row.props['aria-label']);
}

test('shows a 30-day total that equals the sum of the model bars across servers', async () => {
  const backend = new FakeBackend();
  addServer(backend, 'studio', [
    createRecord('claude-opus-4-5-20251101', 2.004),
    createRecord('gpt-5-codex', 1.004),
  ]);
  addServer(backend, 'rack', [createRecord('claude-opus-4-5', 1), createRecord('claude-haiku-4-5', 0.504)]);

  await renderScreen(UsageScreen, { backend, name: 'Usage' });

  await screen.findByText('Haiku 4.5');
  expect(await findRowLabels()).toEqual([
    'Opus 4.5: $3.00, 2.0K tokens',
    'gpt-5-codex: $1.01, 1.0K tokens',
    'Haiku 4.5: $0.50, 1.0K tokens',
    'Total: $4.51, 4.0K tokens',
  ]);
});

test('merges the clones of a repository on different machines', async () => {
  const backend = new FakeBackend();
  addServer(backend, 'studio', [createRecord('a', 1, { repo: '/Users/demo/storefront' })]);
  addServer(backend, 'rack', [createRecord('b', 2, { repo: '/home/demo/storefront' })]);
  await renderScreen(UsageScreen, { backend, name: 'Usage' });

  fireEvent.press(await screen.findByRole('radio', { name: 'Repo' }));

  expect(await screen.findByLabelText('storefront: $3.00, 2.0K tokens')).toBeOnTheScreen();
});

test('requests the chosen period', async () => {
  const backend = new FakeBackend();
  const studio = addServer(backend, 'studio', []);
  await renderScreen(UsageScreen, { backend, name: 'Usage' });

  fireEvent.press(screen.getByRole('radio', { name: '90 d' }));

  await screen.findByText('No usage in 90 days');
  expect(studio.getRequests('getUsage').at(-1).query).toEqual({ days: 90 });
});

test("shows a day's values when its bar is tapped", async () => {
  const backend = new FakeBackend();
  const yesterday = moment().subtract(1, 'day');
  addServer(backend, 'studio', [
    createRecord('a', 5),
    createRecord('a', 2, { day: yesterday.format('YYYY-MM-DD') }),
  ]);
  await renderScreen(UsageScreen, { backend, name: 'Usage' });
  const chart = await screen.findByLabelText('Estimated cost by day');

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 285 } });

  expect(screen.getByText(`${yesterday.format('ddd D MMM')} · $2.00 · 1.0K tokens`)).toBeOnTheScreen();
});

test('names an unreachable server beside the usage of the others', async () => {
  const backend = new FakeBackend();
  addServer(backend, 'studio', [createRecord('a', 1)]);
  addServer(backend, 'rack', []).availability = 'refused';

  await renderScreen(UsageScreen, { backend, name: 'Usage' });

  expect(await screen.findByText(/rack.*unreachable/)).toBeOnTheScreen();
  expect(await findRowLabels()).toContain('Total: $1.00, 1.0K tokens');
});

test('names a model that has no price', async () => {
  const backend = new FakeBackend();
  addServer(backend, 'studio', [createRecord('local-model', 0)], { hasPrices: false });

  await renderScreen(UsageScreen, { backend, name: 'Usage' });

  expect(await screen.findByText(/local-model has no price on studio/)).toBeOnTheScreen();
});
