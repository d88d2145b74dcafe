import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { MIN_TOUCH_TARGET } from "@/constants/layout";

const CONTROL_SELECTOR =
  "[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], input, textarea";
const REPORTED_IMPACTS = ["serious", "critical"];
// A phone's screen reader scrolls any scroll view; only a desktop keyboard needs a focus target.
const DESKTOP_ONLY_RULES = ["scrollable-region-focusable"];

/** Returns one line per serious or critical axe finding. A test expects an empty array. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .disableRules(DESKTOP_ONLY_RULES)
    // The app has no frames, and this mode saves opening a second page.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => REPORTED_IMPACTS.includes(impact ?? ""))
    .flatMap(({ id, help, nodes }) =>
      nodes.map((node) => {
        const reason = node.failureSummary?.split("\n")[1]?.trim() ?? help;
        return `${id}: ${reason} in ${node.html.replace(/ (class|style)="[^"]*"/g, "")}`;
      }),
    );
}

/** Returns the name and size of each displayed control that is narrower or lower than 48. */
export function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `${ariaLabel ?? textContent}: ${offsetWidth}x${offsetHeight}`,
        ),
    MIN_TOUCH_TARGET,
  );
}
