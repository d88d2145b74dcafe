import { Appearance } from "react-native";

import { createPortableServices } from "@/device/create-portable-services";
import type { DeviceServices } from "@/device/device-services";
import { createNativeControlServices } from "@/device/native/create-native-control-services";
import { createNativeDocumentServices } from "@/device/native/create-native-document-services";
import { createNativeMediaServices } from "@/device/native/create-native-media-services";
import { createNativeSecureStorage } from "@/device/native/create-native-secure-storage";
import { createNativeSignInBrowser } from "@/device/native/create-native-sign-in-browser";
import { createNativeSystemServices } from "@/device/native/create-native-system-services";

export function createNativeDeviceServices(): DeviceServices {
  return {
    ...createPortableServices(),
    secureStorage: createNativeSecureStorage(),
    signInBrowser: createNativeSignInBrowser(),
    overrideColorScheme: Appearance.setColorScheme,
    controls: createNativeControlServices(),
    documents: createNativeDocumentServices(),
    media: createNativeMediaServices(),
    system: createNativeSystemServices(),
  };
}
