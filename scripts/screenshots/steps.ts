import type { EndpointName, EndpointResponse } from '@pennant/shared';
import type { Page } from 'playwright-core';

import { DEVICES } from '../../apps/mobile/dev/preview/devices';
import { findControl, waitUntilSettled } from '../../e2e/support/page-actions';
import type { Failure, SampleServers } from './sample-servers';

export type Step = (context: { page: Page; servers: SampleServers }) => unknown;

/** Each scene is the steps that lead to it from a fresh installation. */
export type Scenes = Record<string, Step[]>;

export const enterDemo = press('Try the demo');

export const connectServers: Step = ({ page, servers }) =>
  page.evaluate((savedServers) => window.previewControls.connectServers(savedServers), servers.listServers());

/** A cold start: only what the phone stored remains. */
export const restartApp: Step = async ({ page }) => {
  // The offline cache is written when the app leaves the foreground.
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.reload();
};

/** For a scene that exists only on a tablet. Its phone variants are skipped. */
export const switchToTablet: Step = ({ page }) => page.setViewportSize(DEVICES.tablet);

export const scrollToEnd: Step = async ({ page }) => {
  await page.mouse.move(DEVICES.phone.width / 2, DEVICES.phone.height / 2);
  await page.mouse.wheel(0, 10_000);
};

export const scrollToStart: Step = async ({ page }) => {
  await page.mouse.move(DEVICES.phone.width / 2, DEVICES.phone.height / 3);
  await page.mouse.wheel(0, -10_000);
};

/** The preview asks for the app lock's biometrics in a browser dialog, which is otherwise dismissed. */
export const acceptNextDialog: Step = ({ page }) => page.once('dialog', (dialog) => void dialog.accept());

export const attachScreenshot: Step = async ({ page }) => {
  const buffer = await page.screenshot();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    findControl(page, 'Attach images').click(),
  ]);
  await fileChooser.setFiles({ name: 'screenshot.png', mimeType: 'image/png', buffer });
};

/** Presses each control in turn. A name matches the start of the control's accessible name. */
export function press(...names: string[]): Step {
  return async ({ page }) => {
    for (const name of names) {
      await findControl(page, name).click();
      await waitUntilSettled(page);
    }
  };
}

export function fill(label: string, text: string): Step {
  return ({ page }) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible')).fill(text);
}

export function pressKey(key: string): Step {
  return ({ page }) => page.keyboard.press(key);
}

export function waitForText(text: string): Step {
  return ({ page }) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function openLink(url: string): Step {
  return ({ page }) => page.evaluate((link) => window.previewControls.openDeepLink(link), url);
}

/** `target` is an endpoint, a sample server or all of them. */
export function failRequests(target: EndpointName | 'studio' | 'rack' | 'all', failure: Failure): Step {
  return ({ servers }) => servers.failures.set(target, failure);
}

export function changeResponse<Name extends EndpointName>(
  name: Name,
  transform: (response: EndpointResponse<Name>) => EndpointResponse<Name>,
): Step {
  return ({ servers }) => servers.setTransform(name, transform);
}

/** The loading and error scenes of a screen that `steps` opens and `endpoint` fills. */
export function createRequestScenes(name: string, endpoint: EndpointName, steps: Step[]): Scenes {
  return {
    [`${name}-loading`]: [failRequests(endpoint, 'unresponsive'), connectServers, ...steps],
    [`${name}-error`]: [failRequests(endpoint, 'internal_error'), connectServers, ...steps],
  };
}
