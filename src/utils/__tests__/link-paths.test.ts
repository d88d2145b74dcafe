import { getLinkPath } from "@/utils/link-paths";

test.each([
  ["app.tidefern://water", "/water"],
  ["app.tidefern:///alerts", "/alerts"],
  ["app.tidefern://tag/facility/enclosure?from=qr", "/tag/facility/enclosure?from=qr"],
  ["app.tidefern:////example.com", "/example.com"],
])("%s opens %s", (url, expectedPath) => {
  expect(getLinkPath(url)).toBe(expectedPath);
});

test.each([
  "app.tidefern://",
  "app.tidefern://oauth/callback?code=secret&state=1",
  "app.tidefern://expo-development-client/?url=metro",
  "https://example.com/water",
])("%s opens no screen", (url) => {
  expect(getLinkPath(url)).toBeNull();
});
