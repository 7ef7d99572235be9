import { Dimensions, type TextProps } from "react-native";

// react-native-web sets `dir` on every outermost Text and on every TextInput.
const TEXT_SELECTOR = "[dir=auto], [dir=auto] span";

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** Returns the `maxFontSizeMultiplier` of `element`, which react-native-web keeps out of the DOM. */
function getMaxFontScale(element: HTMLElement): number {
  const [, hostFiber] = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"))!;
  for (let fiber: Fiber | null = hostFiber; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Emulates the phone's text size setting, which react-native-web fixes at 1. */
export function emulateFontScale(fontScale: number): void {
  const setWindowFontScale = () => Object.assign(Dimensions.get("window"), { fontScale });
  setWindowFontScale();
  Dimensions.addEventListener("change", setWindowFontScale);

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    // All sizes are read before any is written, because nested text inherits them.
    const measurements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
      .filter((element) => !scaledElements.has(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      scaledElements.add(element);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
