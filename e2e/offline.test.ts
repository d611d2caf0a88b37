import { test } from './support/fixtures';
import { getControl, pressButton } from './support/page-actions';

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

  await page.getByText('No sessions, launch one').waitFor();
  await pressButton(page, 'Launch a session');
  await page.getByLabel('Prompt', { exact: true }).fill(PROMPT);
  await pressButton(page, 'Launch on studio');
  await pressButton(page, /^Explain the rounding, Idle/);
  await page.getByText(REPLY).filter({ visible: true }).waitFor();
  // The offline cache writes with a delay.
  await page.waitForFunction((reply) => Object.values(localStorage).join().includes(reply), REPLY);

  await studio.close();
  await page.reload();

  await getControl(page, 'button', /^(Wake|Retry) studio/).waitFor();
  await page.getByText(/^Last seen (just now|.* ago)$/).waitFor();
  await pressButton(page, /^Explain the rounding/);
  await page.getByText(REPLY).filter({ visible: true }).waitFor();
});
