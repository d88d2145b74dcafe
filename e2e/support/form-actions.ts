import type { Locator, Page } from "@playwright/test";

export function getSaveButton(page: Page): Locator {
  return page.getByRole("button", { name: /^Save/ });
}
