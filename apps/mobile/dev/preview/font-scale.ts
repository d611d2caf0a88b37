import { Dimensions, type TextProps } from 'react-native';

/** The part of a React fiber that leads from an element to the props of the components around it. */
interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  stateNode: unknown;
}

/** react-native-web renders Text and TextInput with a `dir` attribute, or as a `span` inside another Text. */
const TEXT_SELECTOR = '[dir], span';

let fontScale = 1;

/** react-native-web drops the props that limit scaling, so they are read from the component tree. */
function findMaxFontScale(element: HTMLElement): number | undefined {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  const elementFiber = fiberKey ? (Reflect.get(element, fiberKey) as Fiber) : null;
  for (
    let fiber = elementFiber?.return;
    fiber && !(fiber.stateNode instanceof Element);
    fiber = fiber.return
  ) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return undefined;
}

function applyFontScaleLimits(): void {
  for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
    const maxFontScale = findMaxFontScale(element);
    if (maxFontScale)
      element.style.setProperty('text-size-adjust', `${Math.min(fontScale, maxFontScale) * 100}%`);
  }
}

const elementObserver = new MutationObserver(applyFontScaleLimits);

// Registered before any component's listener, so that those receive the changed value.
Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

/** Stands in for the system's text size. Chromium scales the drawn text only under mobile emulation. */
export function setFontScale(scale: number): void {
  if (scale === fontScale) return;
  fontScale = scale;
  document.body.style.setProperty('text-size-adjust', `${scale * 100}%`);
  applyFontScaleLimits();
  elementObserver.observe(document.body, { childList: true, subtree: true });
  visualViewport?.dispatchEvent(new Event('resize'));
}
