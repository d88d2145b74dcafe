import path from "node:path";

import { expect, test } from "vitest";

import { createRemoteKey } from "../media-storage.js";

test("files whose ids start with the same time go to different directories", () => {
  const ids = ["01a3f5c0-1111-7222-8333-444455556601", "01a3f5c0-1111-7222-8333-444455556602"];

  const directories = ids.map((id) => path.dirname(createRemoteKey("facility", id)));

  expect(directories).toEqual(["facility/01", "facility/02"]);
});
