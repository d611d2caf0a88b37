import type { Browser, Page } from 'playwright-core';
import { test as baseTest, expect, inject } from 'vitest';

import { startDevServers } from '../../apps/server/dev/start-dev-servers';
import { launchBrowser } from './browser';
import { openApp, type OpenAppOptions } from './open-app';

type DevServers = Awaited<ReturnType<typeof startDevServers>>;

interface Fixtures {
  browser: Browser;
  /** Opens a fresh installation of the app. The test fails if the page logs an error. */
  openApp(options?: OpenAppOptions): Promise<Page>;
  /** Starts real servers on temporary data, which stop when the test ends. */
  startServers(serverCount: number): Promise<DevServers['servers']>;
}

/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from its destructuring pattern. */
export const test = baseTest.extend<Fixtures>({
  browser: [
    async ({}, use) => {
      const browser = await launchBrowser();
      await use(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],

  openApp: async ({ browser }, use) => {
    const pageErrors: string[] = [];
    const onError = (message: string) => void pageErrors.push(message);
    await use((options) => openApp(browser, inject('previewUrl'), { onError, ...options }));
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  startServers: async ({}, use) => {
    const startedGroups: DevServers[] = [];
    await use(async (serverCount) => {
      const devServers = await startDevServers({ serverCount });
      startedGroups.push(devServers);
      return devServers.servers;
    });
    await Promise.all(startedGroups.map((devServers) => devServers.close()));
  },
});
