import { observable, type Observable } from "@legendapp/state";

import type { KeyValueStorage } from "@/device/core-services";
import type { GridDirection } from "@/utils/grid-navigation";

export type ThemePreference = "system" | "light" | "dark";
export type LanguagePreference = "system" | "en" | "es";

/** Settings of the device, shared by everyone who signs in on it. */
export interface Preferences {
  theme: ThemePreference;
  language: LanguagePreference;
  /** Where Next moves in the water grid. */
  gridDirection: GridDirection;
}

const STORAGE_KEY = "preferences";
const DEFAULT_PREFERENCES: Preferences = {
  theme: "system",
  language: "system",
  gridDirection: "across",
};

/** Reads synchronously, so that the first frame already has the stored theme and language. */
export function loadPreferences(storage: KeyValueStorage): Observable<Preferences> {
  const stored = JSON.parse(storage.getString(STORAGE_KEY) ?? "{}") as Partial<Preferences>;
  const preferences$ = observable<Preferences>({ ...DEFAULT_PREFERENCES, ...stored });
  preferences$.onChange(({ value }) => storage.set(STORAGE_KEY, JSON.stringify(value)));
  return preferences$;
}
