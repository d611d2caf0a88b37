import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import type { DevServer } from '../../apps/server/dev/start-dev-servers';
import { createSessionClient } from '../../apps/server/test/sessions/session-client';
import { createApiClient } from '../../apps/server/test/support/api-client';

/** Sheets and covered screens stay in the DOM, so only a visible control counts. */
export function getControl(page: Page, role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function createDevSessionClient({ baseUrl, token, repos: [repo] }: DevServer) {
  expect.assert(repo);
  return createSessionClient(createApiClient(baseUrl, token), {
    repo: repo.path,
    model: 'claude-sonnet-5-6',
  });
}

export function openSession(page: Page, title: string) {
  return getControl(page, 'button', new RegExp(`^(Open )?${title}`)).click();
}
