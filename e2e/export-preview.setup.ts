import { test } from "@playwright/test";

import { exportPreview } from "./support/preview";

const COLD_EXPORT_TIMEOUT_MS = 10 * 60_000;

test("exports the browser preview", async () => {
  test.setTimeout(COLD_EXPORT_TIMEOUT_MS);
  await exportPreview();
});
