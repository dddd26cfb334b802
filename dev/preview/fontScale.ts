import { Dimensions, type TextProps } from 'react-native';

/** The part of React's record of a DOM element that leads to the props of its `Text`. */
interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  stateNode: unknown;
}

const originalStyles = new Map<HTMLElement, { fontSize: string; lineHeight: string }>();
let currentScale = 1;

// react-native-web always reports 1. This listener is the first, so the app's see the new value.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = currentScale;
});

/** react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier` before the DOM. */
function getMaxScale(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  let fiber = (entry?.[1] as Fiber | undefined)?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Number.POSITIVE_INFINITY;
}

/** Imitates the phone's text size setting. It scales only the text that is mounted at the call. */
export function setFontScale(scale: number): void {
  for (const [element, style] of originalStyles) Object.assign(element.style, style);
  originalStyles.clear();
  if (scale !== currentScale) {
    currentScale = scale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }
  if (scale === 1) return;

  const elements = document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea');
  const measurements = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const { style } = element;
    const multiplier = Math.min(scale, getMaxScale(element));
    // Restoring the style of `FittedText` would overwrite the size that it has set since.
    if (multiplier === 1) continue;
    originalStyles.set(element, { fontSize: style.fontSize, lineHeight: style.lineHeight });
    style.fontSize = `calc(${fontSize} * ${multiplier})`;
    if (lineHeight !== 'normal') style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
  }
}
