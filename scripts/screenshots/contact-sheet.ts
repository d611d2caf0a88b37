import type { Browser } from 'playwright-core';

import type { Screenshot } from './capture-scene';

const CONTACT_SHEET_STYLE = `
  body { margin: 12px; width: max-content; background: #777; }
  div { display: flex; align-items: start; gap: 12px; margin-bottom: 12px; }
  .tablets img { width: 923px; }`;

export function createImageElement(image: Buffer): string {
  return `<img src="data:image/png;base64,${image.toString('base64')}">`;
}

/** Renders an HTML fragment into a PNG of its own size. */
export async function renderHtml(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ viewport: { width: 1, height: 1 } });
  await page.setContent(`<!doctype html>${html}`);
  const image = await page.screenshot({ fullPage: true });
  await page.close();
  return image;
}

/** One image with the phone variants above the tablet variants. */
export function renderContactSheet(browser: Browser, screenshots: Screenshot[]): Promise<Buffer> {
  const createRow = (isTablet: boolean) =>
    screenshots
      .filter(({ variant }) => (variant.device === 'tablet') === isTablet)
      .map(({ image }) => createImageElement(image))
      .join('');
  return renderHtml(
    browser,
    `<style>${CONTACT_SHEET_STYLE}</style><div>${createRow(false)}</div><div class="tablets">${createRow(true)}</div>`,
  );
}
