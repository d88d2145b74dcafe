import type { Locator, Page } from "@playwright/test";
import { getSaveButton } from "./form-actions";

export function getEnclosureRow(page: Page, enclosureName: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^${enclosureName},`) });
}

/** In a grid, `label` is "enclosure, item". */
export function getChoice(page: Page, label: string, choice: string): Locator {
  return page
    .getByRole("radiogroup", { name: label, exact: true })
    .getByRole("radio", { name: choice, exact: true });
}

export function getSyncBadge(page: Page): Locator {
  return page.getByRole("button", { name: /^\d+ pending$/ });
}

/** From Home, and back to Home. */
export async function saveTemperature(
  page: Page,
  enclosureName: string,
  text: string,
): Promise<void> {
  await getEnclosureRow(page, enclosureName).click();
  await page.getByRole("textbox", { name: "Temperature" }).fill(text);
  await getSaveButton(page).click();
  await getSyncBadge(page).waitFor();
}
