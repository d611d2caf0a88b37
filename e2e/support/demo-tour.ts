import type { Page } from 'playwright-core';

import { findControl, waitUntilSettled } from './page-actions';

/**
 * Every route but EditServer, which the demo does not offer. In visiting order: the controls to press from the
 * previous screen, and the heading that then shows.
 */
const DEMO_TOUR: Record<string, { controls: string[]; heading: string }> = {
  SessionList: { controls: ['Try the demo'], heading: 'Fleet' },
  Session: { controls: ['Fix checkout rounding'], heading: 'Install a package?' },
  Terminal: { controls: ['Session menu', 'Attach terminal'], heading: 'Terminal' },
  SessionSearch: { controls: ['Back', 'Back', 'Search sessions'], heading: 'Search sessions' },
  Result: { controls: ['Add partial refunds', 'View result', 'src/refund.ts'], heading: 'Result' },
  Schedules: { controls: ['Back', 'Back', 'Back', 'Schedules'], heading: 'Schedules' },
  Launch: { controls: ['Back', 'Launch a session'], heading: 'Launch' },
  RepoSettings: { controls: ['Worktree set-up'], heading: 'Worktree set-up' },
  Notes: { controls: ['Back', 'Back', 'Brain', 'Graph'], heading: 'Brain' },
  Note: { controls: ['List', 'Money rounding'], heading: 'Money rounding' },
  Usage: { controls: ['Back', 'Usage'], heading: 'Usage' },
  Settings: { controls: ['Settings'], heading: 'Settings' },
  ServerSettings: { controls: ['studio'], heading: 'studio' },
  PairedDevices: { controls: ['Paired devices'], heading: 'Paired devices' },
  AllowRules: { controls: ['Back', 'Always-allow rules'], heading: 'Always-allow rules' },
  ModelPrices: { controls: ['Back', 'Model prices'], heading: 'Model prices' },
  ServerSetup: { controls: ['Back', 'Back', 'Set up a server'], heading: 'Set up a server' },
  AddServer: { controls: ['Add server'], heading: 'Add server' },
};

/** Starts on Welcome, enters the demo and calls `onScreen` on each of its screens. */
export async function visitDemoScreens(
  page: Page,
  onScreen?: (routeName: string) => Promise<void>,
): Promise<void> {
  for (const [routeName, { controls, heading }] of Object.entries(DEMO_TOUR)) {
    for (const controlName of controls) {
      await findControl(page, controlName).click();
      await waitUntilSettled(page);
    }
    await page.getByRole('heading', { name: heading, exact: true }).last().waitFor();
    await onScreen?.(routeName);
  }
}
