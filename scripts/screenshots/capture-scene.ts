import type { Browser, Page } from 'playwright-core';

import { type DeviceName, DEVICES } from '../../apps/mobile/dev/preview/devices';
import { listAccessibilityProblems } from '../../e2e/support/accessibility';
import { openApp, type OpenAppOptions } from '../../e2e/support/open-app';
import { waitUntilSettled } from '../../e2e/support/page-actions';
import { SampleServers } from './sample-servers';
import { type Step, switchToTablet } from './steps';

interface Variant {
  name: string;
  device: DeviceName;
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

export interface Screenshot {
  variant: Variant;
  image: Buffer;
}

const STEP_TIMEOUT_MS = 20_000;

/**
 * The size and the scheme never change together, because react-native-web misses a scheme change during a resize.
 * The tablet is last, because its layouts remount parts of a screen.
 */
const VARIANTS: Variant[] = [
  { name: '390-light', device: 'phone', colorScheme: 'light', fontScale: 1 },
  { name: '390-dark', device: 'phone', colorScheme: 'dark', fontScale: 1 },
  { name: '320-dark', device: 'smallPhone', colorScheme: 'dark', fontScale: 1 },
  { name: '320-light', device: 'smallPhone', colorScheme: 'light', fontScale: 1 },
  { name: '390-large-text', device: 'phone', colorScheme: 'light', fontScale: 2 },
  { name: 'tablet-light', device: 'tablet', colorScheme: 'light', fontScale: 1 },
  { name: 'tablet-dark', device: 'tablet', colorScheme: 'dark', fontScale: 1 },
];

/** Opens a fresh installation and runs `steps`. The caller closes the page. */
export async function openScene(
  browser: Browser,
  previewUrl: string,
  steps: Step[],
  options: OpenAppOptions,
) {
  const page = await openApp(browser, previewUrl, { reducedMotion: 'reduce', ...options });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const servers = new SampleServers();
  await servers.interceptRequests(page);
  try {
    for (const step of steps) {
      await step({ page, servers });
      await waitUntilSettled(page);
    }
    // A phone has no pointer that hovers over the last control pressed.
    await page.mouse.move(0, 0);
    await waitUntilSettled(page);
    return page;
  } catch (error) {
    await page.close();
    throw error;
  }
}

async function captureVariant(page: Page, variant: Variant): Promise<Screenshot> {
  await page.setViewportSize(DEVICES[variant.device]);
  await page.evaluate((scale) => window.previewControls.setFontScale(scale), variant.fontScale);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await waitUntilSettled(page);
  return { variant, image: await page.screenshot() };
}

/** Reaches the scene once, then captures every variant on the same page. */
export async function captureScene(browser: Browser, previewUrl: string, steps: Step[]) {
  const problems: string[] = [];
  const page = await openScene(browser, previewUrl, steps, { onError: (message) => problems.push(message) });
  const variants = VARIANTS.filter(({ device }) => device === 'tablet' || !steps.includes(switchToTablet));
  const screenshots: Screenshot[] = [];
  for (const variant of variants) {
    screenshots.push(await captureVariant(page, variant));
    if (variant === variants[0]) problems.push(...(await listAccessibilityProblems(page)));
  }
  await page.close();
  return { screenshots, problems };
}
