import { expect } from 'vitest';

import { listAccessibilityProblems } from './support/accessibility';
import { visitDemoScreens } from './support/demo-tour';
import { test } from './support/fixtures';

test('gives every control of the demo a role, a name, a state and a 44-point target', async ({ openApp }) => {
  const page = await openApp({ device: 'smallPhone', reducedMotion: 'reduce' });
  const problems = await listAccessibilityProblems(page);

  await visitDemoScreens(page, async (routeName) => {
    problems.push(...(await listAccessibilityProblems(page)).map((problem) => `${routeName}: ${problem}`));
  });

  expect(problems).toEqual([]);
});

test('reports a control that is unnamed, small or without a role or state', async ({ openApp }) => {
  const page = await openApp();
  await page.setContent(`
    <style>* { width: 44px; height: 44px }</style>
    <button></button>
    <button style="height: 43px">Small</button>
    <div tabindex="0">Plain</div>
    <div role="switch">Gate</div>`);

  expect(await listAccessibilityProblems(page)).toEqual([
    'button has no name',
    '"Small" is 44 by 43 points',
    '"Plain" has no role',
    '"Gate" has no aria-checked',
  ]);
});
