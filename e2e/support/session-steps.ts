import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import type { DevServer } from '../../apps/server/dev/start-dev-servers';
import { createSessionClient } from '../../apps/server/test/sessions/session-client';
import { createApiClient } from '../../apps/server/test/support/api-client';
import { pressButton } from './page-actions';

export function createDevSessionClient({ baseUrl, token, repos: [repo] }: DevServer) {
  expect.assert(repo);
  return createSessionClient(createApiClient(baseUrl, token), {
    repo: repo.path,
    model: 'claude-sonnet-5-6',
  });
}

export function openSession(page: Page, title: string) {
  return pressButton(page, new RegExp(`^(Open )?${title}`));
}

/** Launches `prompt` through the API, with `script` as the model's replies. */
export function launchScriptedSession(
  server: DevServer,
  prompt: string,
  script: Parameters<DevServer['mockModel']['setScript']>[1],
) {
  server.mockModel.setScript(prompt, script);
  return createDevSessionClient(server).launchSession({ prompt });
}
