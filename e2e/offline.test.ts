import { test } from './support/fixtures';

const PROMPT = 'Explain the rounding';
const REPLY = 'Totals are rounded once per order.';

test('shows the fleet and an opened transcript after a cold start with the server off', async ({
  openApp,
  startServers,
}) => {
  const servers = await startServers(1);
  const [studio] = servers;
  studio.mockModel.setScript(PROMPT, [{ text: REPLY }]);
  const page = await openApp({ servers });
  const getButton = (name) => page.getByRole('button', { name }).filter({ visible: true });

  await page.getByText('No sessions, launch one').waitFor();
  await getButton('Launch a session').click();
  await page.getByLabel('Prompt', { exact: true }).fill(PROMPT);
  await getButton('Launch on studio').click();
  await getButton(/^Explain the rounding, Idle/).click();
  await page.getByText(REPLY).filter({ visible: true }).waitFor();
  // The offline cache writes with a delay.
  await page.waitForFunction((reply) => Object.values(localStorage).join().includes(reply), REPLY);

  await studio.close();
  await page.reload();

  await getButton(/^(Wake|Retry) studio/).waitFor();
  await page.getByText(/^Last seen .* ago$/).waitFor();
  await getButton(/^Explain the rounding/).click();
  await page.getByText(REPLY).filter({ visible: true }).waitFor();
});
