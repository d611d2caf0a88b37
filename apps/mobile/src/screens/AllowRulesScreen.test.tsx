import { fireEvent, screen } from '@testing-library/react-native';

import { FakeBackend } from '../../test/support/fake-backend';
import { renderScreen } from '../../test/support/render-screen';
import { AllowRulesScreen } from './AllowRulesScreen';

const RULE = {
  id: 'rule-1',
  repo: '/repos/storefront',
  kind: 'command',
  value: 'make seed',
  createdAt: '2027-01-04T09:00:00Z',
};

async function renderAllowRules(availability = 'online') {
  const backend = new FakeBackend();
  const studio = backend.addServer();
  studio.availability = availability;
  const rulesById = new Map([[RULE.id, RULE]]);
  studio.handle('listAllowRules', () => [...rulesById.values()]);
  studio.handle('deleteAllowRule', ({ params }) => rulesById.delete(params.id));
  await renderScreen(AllowRulesScreen, { backend, name: 'AllowRules', params: { serverId: studio.id } });
  return studio;
}

test('removes a rule', async () => {
  await renderAllowRules();

  fireEvent.press(await screen.findByRole('button', { name: 'Remove the rule for make seed' }));

  expect(await screen.findByText('No rules yet')).toBeOnTheScreen();
});

test('loads the rules on a retry after a failure', async () => {
  const studio = await renderAllowRules('refused');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  studio.availability = 'online';

  fireEvent.press(retryButton);

  expect(await screen.findByText('make seed')).toBeOnTheScreen();
});
