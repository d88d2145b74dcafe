import { getRandomValues } from "expo-crypto";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";
import { createMMKV } from "react-native-mmkv";
import { v7 as createTimeOrderedUuid } from "uuid";

import type { CoreServices } from "@/device/core-services";
import { openSqliteDatabase } from "@/device/open-sqlite-database";

type PortableServices = Omit<CoreServices, "secureStorage" | "signInBrowser">;

/** The core services whose libraries run on every platform that Expo builds for. */
export function createPortableServices(): PortableServices {
  return {
    buildSettings: { apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "", isDevelopment: __DEV__ },
    openDatabase: openSqliteDatabase,
    keyValueStorage: createMMKV({ id: "tidefern" }),
    clock: { now: Date.now },
    network: {
      // `isInternetReachable` is ignored: the server may be on the facility's own network.
      isConnected: async () => (await getNetworkStateAsync()).isConnected !== false,
      subscribe(listener) {
        const subscription = addNetworkStateListener((state) =>
          listener(state.isConnected !== false),
        );
        return () => subscription.remove();
      },
    },
    lifecycle: {
      isInForeground: () => AppState.currentState !== "background",
      subscribe(listener) {
        const subscription = AppState.addEventListener("change", (state) => {
          // iOS reports "inactive" under system dialogs and during transitions.
          if (state !== "inactive") listener(state === "active");
        });
        return () => subscription.remove();
      },
    },
    fetch: (url, options) => fetch(url, options),
    random: {
      createUuid: () => createTimeOrderedUuid({ random: getRandomValues(new Uint8Array(16)) }),
      createBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    },
  };
}
