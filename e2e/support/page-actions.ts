import type { Page } from 'playwright-core';

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem'] as const;
const QUIET_PERIOD_MS = 120;
/** A streaming transcript or a spinner never stops changing. */
const SETTLE_TIMEOUT_MS = 900;

/** Sheets and covered screens stay in the DOM, so only a visible control counts. */
export function getControl(page: Page, role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function pressButton(page: Page, name: string | RegExp) {
  return getControl(page, 'button', name).click();
}

/** The topmost visible control of any role whose accessible name starts with `namePrefix`. */
export function findControl(page: Page, namePrefix: string) {
  const name = new RegExp(`^${namePrefix.replace(/[^\w ]/g, '\\$&')}`);
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name }))
    .reduce((controls, control) => controls.or(control))
    .filter({ visible: true })
    .last();
}

/** Resolves once transitions have ended and the DOM has stopped changing. */
export function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(
    async ([quietPeriodMs, timeoutMs]) => {
      const deadline = performance.now() + timeoutMs;
      let lastChangeTime = performance.now();
      const observer = new MutationObserver(() => (lastChangeTime = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      for (
        let frameCount = 0;
        frameCount < 3 || performance.now() < Math.min(lastChangeTime + quietPeriodMs, deadline);
        frameCount += 1
      ) {
        await new Promise(requestAnimationFrame);
        const hasTransition = document
          .getAnimations()
          .some(
            (animation) =>
              animation.playState === 'running' && animation.effect?.getTiming().iterations === 1,
          );
        if (hasTransition) lastChangeTime = performance.now();
      }
      observer.disconnect();
    },
    [QUIET_PERIOD_MS, SETTLE_TIMEOUT_MS] as const,
  );
}
