import type { Browser } from 'playwright-core';

import { openScene } from './capture-scene';
import { createImageElement, renderHtml } from './contact-sheet';
import { enterDemo, press } from './steps';

const OVERVIEW_SCREENS = [
  { colorScheme: 'light', steps: [enterDemo] },
  { colorScheme: 'dark', steps: [enterDemo, press('Rebase the payments branch')] },
  { colorScheme: 'light', steps: [enterDemo, press('Add partial refunds', 'View result')] },
  { colorScheme: 'dark', steps: [enterDemo, press('Usage')] },
] as const;

const DEVICE_SCALE_FACTOR = 1.25;

const OVERVIEW_STYLE = `
  body { display: flex; align-items: start; gap: 32px; width: max-content; margin: 0; padding: 40px; background: #D9D2BE; }
  img { border: 3px solid #1B1814; border-radius: 56px; }`;

/** The README's picture: four screens of the demo, side by side. */
export async function renderOverview(browser: Browser, previewUrl: string): Promise<Buffer> {
  const imageElements: string[] = [];
  for (const { colorScheme, steps } of OVERVIEW_SCREENS) {
    const options = { colorScheme, deviceScaleFactor: DEVICE_SCALE_FACTOR };
    const page = await openScene(browser, previewUrl, [...steps], options);
    imageElements.push(createImageElement(await page.screenshot()));
    await page.close();
  }
  return renderHtml(browser, `<style>${OVERVIEW_STYLE}</style>${imageElements.join('')}`);
}
