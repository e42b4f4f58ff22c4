import { Dimensions, type TextProps } from 'react-native';

/** The elements that react-native-web renders for Text and TextInput. */
const TEXT_SELECTOR = 'body [dir], body [dir] > span, input, textarea';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from the nearest component that has one. */
function getMaxFontScale(element: Element): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = fiberEntry?.[1] as Fiber | null | undefined; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const { fontSize, lineHeight } = getComputedStyle(element);
  const parentText = element.parentElement?.closest('[data-is-scaled]');
  element.dataset.isScaled = 'true';
  if (parentText && getComputedStyle(parentText).fontSize === fontSize) return;
  const scale = Math.min(fontScale, getMaxFontScale(element));
  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
}

/** Scales text in the browser as a phone's text size setting does: fonts and line heights, but no box. */
export function simulateFontScale(fontScale: number): void {
  const setWindowFontScale = (): void => {
    Object.assign(Dimensions.get('window'), { fontScale });
  };
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      `:is(${TEXT_SELECTOR}):not([data-is-scaled])`,
    )) {
      scaleText(element, fontScale);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
