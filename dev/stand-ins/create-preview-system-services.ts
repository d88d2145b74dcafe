import { createAppUrl } from "@/constants/links";
import type { SystemServices } from "@/device/system-services";

/** A browser has no widgets, shortcuts or background tasks. The page's address is its deep link. */
export function createPreviewSystemServices(): SystemServices {
  const initialUrl = createAppUrl(location.pathname.slice(1) + location.search);
  return {
    recordError: console.error,
    registerBackgroundTask: async () => {},
    widgets: { publish: async () => {}, setSnapshotSource: () => {} },
    shortcuts: { setItems: async () => {}, subscribe: () => () => {} },
    links: { getInitialUrl: async () => initialUrl, subscribe: () => () => {} },
  };
}
