import * as SecureStore from "expo-secure-store";

import type { SecureStorage } from "@/device/core-services";

export function createNativeSecureStorage(): SecureStorage {
  // Readable during background sync on a locked phone, and never restored onto another device.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    deleteItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
