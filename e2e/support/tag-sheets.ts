import type { BrowserContext, Page } from "@playwright/test";

import { createTagSheetHtml, type TagSheetOptions } from "@/utils/tag-sheet";

/** A4 at 96 pixels to the inch. */
const SHEET_VIEWPORT = { width: 794, height: 1123 };

export async function openSheetHtml(context: BrowserContext, html: string): Promise<Page> {
  const page = await context.newPage();
  await page.setViewportSize(SHEET_VIEWPORT);
  await page.setContent(html);
  return page;
}

export function openTagSheet(
  context: BrowserContext,
  options: Pick<TagSheetOptions, "facility" | "enclosures"> & Partial<TagSheetOptions>,
): Promise<Page> {
  const labels = { language: "en", instruction: "Scan with Tidefern", holding: "Holding" };
  return openSheetHtml(context, createTagSheetHtml({ paperName: "a4", labels, ...options }));
}
