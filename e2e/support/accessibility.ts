import type { Page } from 'playwright-core';

const MIN_TARGET_SIZE = 44;
const NAMED_ROLES = 'button|link|tab|radio|checkbox|switch|menuitem|textbox|searchbox|slider';
const STATE_ATTRIBUTE_BY_ROLE: Record<string, string> = {
  radio: 'aria-checked',
  checkbox: 'aria-checked',
  switch: 'aria-checked',
  tab: 'aria-selected',
};

/** react-native-web gives `tabindex="0"` to everything that can be pressed. */
function listControls(page: Page) {
  return page
    .locator(
      'button, input, textarea, [tabindex="0"], [role=radio], [role=checkbox], [role=switch], [role=tab]',
    )
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            !element.closest('[aria-hidden=true]') && getComputedStyle(element).pointerEvents !== 'none',
        )
        .map((element) => ({
          description: element.ariaLabel ?? (element.textContent || element.outerHTML.slice(0, 200)),
          role: element.role ?? (element.matches('button, input, textarea') ? element.localName : null),
          attributeNames: element.getAttributeNames(),
          width: Math.round(element.getBoundingClientRect().width),
          height: Math.round(element.getBoundingClientRect().height),
        })),
    );
}

/** One sentence for each visible control that lacks a role, a name, a state or a full-size touch target. */
export async function listAccessibilityProblems(page: Page): Promise<string[]> {
  const snapshot = await page.locator('body').ariaSnapshot();
  const unnamedControls = snapshot.match(new RegExp(`(?<=^ *- )(${NAMED_ROLES})\\b(?! ["/]).*`, 'gm')) ?? [];
  const problems = unnamedControls.map((control) => `${control} has no name`);

  for (const { description, role, attributeNames, width, height } of await listControls(page)) {
    const stateAttribute = role && STATE_ATTRIBUTE_BY_ROLE[role];
    if (!role) problems.push(`"${description}" has no role`);
    if (stateAttribute && !attributeNames.includes(stateAttribute)) {
      problems.push(`"${description}" has no ${stateAttribute}`);
    }
    if (Math.min(width, height) < MIN_TARGET_SIZE)
      problems.push(`"${description}" is ${width} by ${height} points`);
  }
  return problems;
}
