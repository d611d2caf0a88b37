import { expect } from 'vitest';

import { test } from './support/fixtures';

test('requests no image or video that an agent wrote into Markdown', async ({ openApp, startServers }) => {
  const [studio] = await startServers(1);
  const mediaUrl = `${studio.baseUrl}/media`;
  const body = [
    `![block](${mediaUrl}/1.png)`,
    `Text with an ![inline](${mediaUrl}/2.png) image and a ![reference][ref].`,
    `- ![in a list](${mediaUrl}/3.png)`,
    `| Table |\n| --- |\n| ![in a table](${mediaUrl}/4.png) |`,
    `<img src="${mediaUrl}/5.png">`,
    `<video src="${mediaUrl}/6.mp4"></video>`,
    `[ref]: ${mediaUrl}/7.png`,
  ].join('\n\n');
  studio.services.notes.writeNote({ project: 'storefront', title: 'Media', body });
  const page = await openApp({ servers: [studio] });
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.getByRole('tab', { name: 'Brain' }).click();
  await page.getByText('Media', { exact: true }).click();
  await page.getByRole('link', { name: `Image: ${mediaUrl}/1.png` }).waitFor();

  const loadingElementCount = await page.locator(`[src^="${mediaUrl}"]`).count();
  expect(loadingElementCount).toBe(0);
  expect(requestedUrls.filter((url) => url.startsWith(mediaUrl))).toEqual([]);
});
