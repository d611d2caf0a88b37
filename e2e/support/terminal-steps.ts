import type { Page } from 'playwright-core';

import { pressButton } from './page-actions';

export async function openTerminal(page: Page, machineName: string) {
  await pressButton(page, new RegExp(`terminal.*${machineName}`, 'i'));
  await page.getByText(`${machineName} · home folder`).waitFor();
  const input = page.getByRole('textbox', { name: 'Terminal input' });
  const output = page.getByRole('log', { name: 'Terminal output' });
  return {
    input,
    waitForOutput: (text: string | RegExp) => output.getByText(text).first().waitFor(),
    async runCommand(command: string) {
      await input.fill(command);
      await input.press('Enter');
    },
  };
}
