import { fireEvent, screen } from '@testing-library/react-native';

import { FakeBackend } from '../../test/support/fake-backend';
import { renderScreen } from '../../test/support/render-screen';
import { ModelPricesScreen } from './ModelPricesScreen';

const USAGE_RECORD = {
  machineId: 'studio-machine',
  repo: '/repos/storefront',
  model: 'local-coder',
  day: '2027-01-04',
  inputTokens: 100,
  outputTokens: 20,
  cacheReadTokens: 0,
  cacheWriteTokens: 0,
  costUsd: 0,
};

test('saves a price for a model that was used without one', async () => {
  const backend = new FakeBackend();
  const studio = backend.addServer();
  const prices = [];
  studio.handle('getUsage', () => ({ records: [USAGE_RECORD], prices }));
  studio.handle('savePriceOverride', ({ body }) => {
    prices.push({ ...body, source: 'user' });
    return prices[0];
  });
  await renderScreen(ModelPricesScreen, { backend, name: 'ModelPrices', params: { serverId: studio.id } });

  fireEvent.press(await screen.findByText('No price'));
  fireEvent.changeText(screen.getByLabelText('Input'), '$1');
  fireEvent.changeText(screen.getByLabelText('Output'), '4,50');
  fireEvent.changeText(screen.getByLabelText('Cache read'), '0.075');
  fireEvent.changeText(screen.getByLabelText('Cache write'), '0');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('$1.00 in · $4.50 out')).toBeOnTheScreen();
  expect(prices).toMatchObject([{ model: 'local-coder', cacheReadUsd: 0.075, cacheWriteUsd: 0 }]);
});
