import type { Browser, Page } from 'playwright-core';

import { type DeviceName, DEVICES } from '../../apps/mobile/dev/preview/devices';
import { type PreviewServer, toPreviewServer } from '../../apps/mobile/dev/preview/preview-controls';

export interface OpenAppOptions {
  /** Saved in the app before the page is returned. */
  servers?: readonly PreviewServer[];
  isDemo?: boolean;
  device?: DeviceName;
  colorScheme?: 'light' | 'dark';
  /** 2 is the system's 200% text size. */
  textScale?: number;
  /** Pixels per point in a screenshot. */
  deviceScaleFactor?: number;
  reducedMotion?: 'reduce';
  /** The link that launches the app. */
  deepLink?: string;
  onError?: (message: string) => void;
}

/** Chromium logs these for every failed request, including those that the app handles. */
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to .* failed/;

function reportErrors(page: Page, onError: (message: string) => void): void {
  page.on('pageerror', (error) => onError(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) onError(message.text());
  });
}

/** Opens the app as a fresh installation, without the device frame. `page.reload()` is a cold start. */
export async function openApp(browser: Browser, previewUrl: string, options: OpenAppOptions = {}) {
  const { servers = [], device = 'phone', colorScheme = 'light', onError = console.error } = options;
  const page = await browser.newPage({
    viewport: { width: DEVICES[device].width, height: DEVICES[device].height },
    deviceScaleFactor: options.deviceScaleFactor,
    colorScheme,
    reducedMotion: options.reducedMotion,
    isMobile: true,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  reportErrors(page, onError);

  const query = options.deepLink ? `?${new URLSearchParams({ deepLink: options.deepLink })}` : '';
  await page.goto(`${previewUrl}/app.html${query}`);
  if (options.textScale) {
    await page.evaluate((scale) => window.previewControls.setFontScale(scale), options.textScale);
  }

  await page.evaluate(
    (previewServers) => window.previewControls.connectServers(previewServers),
    servers.map(toPreviewServer),
  );
  if (options.isDemo) await page.evaluate(() => window.previewControls.enterDemo());
  await page.locator('#root > *').first().waitFor();
  return page;
}
