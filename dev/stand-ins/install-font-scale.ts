import { Dimensions, type TextProps } from "react-native";

import { FONT_SCALE_STORAGE_KEY } from "./font-scale-key";

type ScalingProps = Pick<TextProps, "allowFontScaling" | "maxFontSizeMultiplier">;

interface Fiber {
  memoizedProps: ScalingProps | null;
  stateNode: unknown;
  return: Fiber | null;
}

/** react-native-web gives every Text and TextInput a `dir`, except a nested Text. */
const TEXT_SELECTOR = "[dir=auto], [dir=auto] span, input, textarea";

/** react-native-web passes neither scaling prop to the DOM, so they are read from React's tree. */
function getMaxScale(element: Element): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$")) ?? "";
  let fiber = Reflect.get(element, fiberKey) as Fiber | null | undefined;
  for (; fiber && fiber.stateNode !== element.parentElement; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return 1;
}

/** Stands in for the system's font size, which react-native-web ignores. */
export function installFontScale(): void {
  const fontScale = Number(localStorage.getItem(FONT_SCALE_STORAGE_KEY) ?? 1);
  if (fontScale === 1) return;

  const reportFontScale = (): void => void Object.assign(Dimensions.get("window"), { fontScale });
  reportFontScale();
  Dimensions.addEventListener("change", reportFontScale);

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, getMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== "normal") element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
