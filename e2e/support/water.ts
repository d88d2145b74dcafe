import type { Locator, Page } from "@playwright/test";

/** `name` is a parameter on the form, or "Exhibit, Parameter" in the grid. */
export function getReadingInput(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

export async function fillReadings(page: Page, textsByName: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textsByName)) {
    await getReadingInput(page, name).fill(text);
  }
}

/** From Home, through the exhibit picker. */
export async function openWaterForm(page: Page, enclosureName: string): Promise<void> {
  await page.getByRole("button", { name: /^Water Quality/ }).click();
  await page.getByRole("button", { name: new RegExp(`^${enclosureName}, (?!\\d+ of)`) }).click();
}
