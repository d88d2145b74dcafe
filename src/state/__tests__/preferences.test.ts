import { loadPreferences } from "@/state/preferences";

import { createTestCoreServices } from "../../../test/stand-ins/create-test-core-services";

test("a new device follows the system theme and language", () => {
  const preferences$ = loadPreferences(createTestCoreServices().keyValueStorage);

  expect(preferences$.peek()).toMatchObject({ theme: "system", language: "system" });
});

test("a changed preference is loaded after a restart", () => {
  const { keyValueStorage } = createTestCoreServices();

  loadPreferences(keyValueStorage).theme.set("dark");

  expect(loadPreferences(keyValueStorage).theme.peek()).toBe("dark");
});
