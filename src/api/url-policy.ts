import type { BuildSettings } from "@/device/core-services";

/** Only a development build may use plain HTTP. */
export function isUrlAllowed(url: string, { isDevelopment }: BuildSettings): boolean {
  return (isDevelopment ? /^https?:\/\//i : /^https:\/\//i).test(url);
}
