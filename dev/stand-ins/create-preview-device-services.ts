import type { SecureStorage } from "@/device/core-services";
import { createPortableServices } from "@/device/create-portable-services";
import type { DeviceServices } from "@/device/device-services";

import { createPopupSignInBrowser } from "./create-popup-sign-in-browser";
import { createPreviewControlServices } from "./create-preview-control-services";
import { createPreviewDocumentServices } from "./create-preview-document-services";
import { createPreviewMediaServices } from "./create-preview-media-services";
import { createPreviewSystemServices } from "./create-preview-system-services";

const unencryptedStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
};

export function createPreviewDeviceServices(): DeviceServices {
  const portableServices = createPortableServices();
  return {
    ...portableServices,
    // The preview is a development tool even when it is exported in production mode.
    buildSettings: { ...portableServices.buildSettings, isDevelopment: true },
    secureStorage: unencryptedStorage,
    signInBrowser: createPopupSignInBrowser(),
    overrideColorScheme(colorScheme) {
      document.documentElement.style.colorScheme =
        colorScheme === "auto" ? "light dark" : colorScheme;
    },
    controls: createPreviewControlServices(),
    documents: createPreviewDocumentServices(),
    media: createPreviewMediaServices(),
    system: createPreviewSystemServices(),
  };
}
