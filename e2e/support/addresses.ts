// The bundle embeds the API's URL. Chromium maps these fixed names to each worker's own ports, so
// one export serves every worker and every run. A `.localhost` origin is a secure context.
export const API_URL = "http://api.localhost";
export const PREVIEW_URL = "http://preview.localhost";

export function createHostResolverRules(apiPort: number, previewPort: number): string {
  return [
    `MAP ${new URL(API_URL).host} 127.0.0.1:${apiPort}`,
    `MAP ${new URL(PREVIEW_URL).host} 127.0.0.1:${previewPort}`,
    "MAP * ~NOTFOUND",
  ].join(", ");
}
