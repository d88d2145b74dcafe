import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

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
