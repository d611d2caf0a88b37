import { expect } from 'vitest';

import { test } from './support/fixtures';
import { getControl, getVisibleText, pressButton } from './support/page-actions';
import { createDevSessionClient, launchScriptedSession, openSession } from './support/session-steps';

const EVENT_COUNT = 2000;
/** A 568-point screen with its keyboard open. */
const KEYBOARD_VIEWPORT = { width: 320, height: 310 };

async function openLongTranscript(openApp, startServers) {
  const [studio] = await startServers(1);
  const client = createDevSessionClient(studio);
  const { id } = await launchScriptedSession(studio, 'Say hello', [{ text: 'Hello.' }]);
  await client.waitForStatus(id, 'idle');
  const appendText = (text) => studio.services.transcripts.appendEvent(id, { kind: 'assistant', text });
  studio.services.publisher.runTransaction(() => {
    for (let index = 1; index <= EVENT_COUNT; index++) appendText(`Message ${index}`);
  });

  const page = await openApp({ servers: [studio] });
  await openSession(page, 'Say hello');
  await waitUntilReachable(getVisibleText(page, `Message ${EVENT_COUNT}`));
  await page.mouse.move(200, 400);
  return { page, appendText };
}

/** True when the element's center is on screen and nothing covers it. It never scrolls. */
function isReachable(locator) {
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

function waitUntilReachable(locator) {
  return expect.poll(() => isReachable(locator)).toBe(true);
}

test('follows new output while at the bottom', async ({ openApp, startServers }) => {
  const { page, appendText } = await openLongTranscript(openApp, startServers);

  for (let index = 1; index <= 30; index++) appendText(`Live ${index}`);

  await waitUntilReachable(getVisibleText(page, 'Live 30'));
  expect(await page.getByText(/^(Message|Live) \d+$/).count()).toBeLessThan(80);
});

test('offers Jump to latest instead of following after scrolling up', async ({ openApp, startServers }) => {
  const { page, appendText } = await openLongTranscript(openApp, startServers);
  await page.mouse.wheel(0, -1500);
  await getControl(page, 'button', 'Jump to latest').waitFor();

  appendText('Live');
  await pressButton(page, 'Jump to latest');

  await waitUntilReachable(getVisibleText(page, 'Live'));
});

test('keeps the scroll position when an older page loads', async ({ openApp, startServers }) => {
  const { page } = await openLongTranscript(openApp, startServers);
  const olderPageResponse = page.waitForResponse(/events\?.*before=/);

  await page.mouse.wheel(0, -100_000);
  await olderPageResponse;

  await page.getByText(`Message ${EVENT_COUNT - 200}`, { exact: true }).waitFor();
  await waitUntilReachable(getVisibleText(page, `Message ${EVENT_COUNT - 195}`));
});

test('keeps the input, Send and Approve reachable in the space above a small keyboard', async ({
  openApp,
  startServers,
}) => {
  const [studio] = await startServers(1);
  await launchScriptedSession(studio, 'Install it', [
    { toolCalls: [{ type: 'shell', command: 'npm install decimal.js' }] },
  ]);
  const page = await openApp({ servers: [studio], device: 'smallPhone', textScale: 1.5 });
  await openSession(page, 'Install it');
  await getControl(page, 'button', 'Deny with a message').waitFor();

  await page.setViewportSize(KEYBOARD_VIEWPORT);
  await getControl(page, 'textbox', 'Follow-up').fill('A line\n'.repeat(20));
  await getControl(page, 'button', 'Approve').scrollIntoViewIfNeeded();

  await waitUntilReachable(getControl(page, 'textbox', 'Follow-up'));
  await waitUntilReachable(getControl(page, 'button', 'Send'));
  await waitUntilReachable(getControl(page, 'button', 'Approve'));
});
