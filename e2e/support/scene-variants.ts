import type { DeviceOptions } from "./device-pool";

export const SCENE_VARIANTS = {
  "390": {},
  dark: { colorScheme: "dark" },
  spanish: { locale: "es-ES" },
  "large-text": { fontScale: 2 },
  "320": { size: "smallPhone" },
  "820": { size: "tabletPortrait" },
  "1180": { size: "tablet" },
} satisfies Record<string, DeviceOptions>;

export type Variant = keyof typeof SCENE_VARIANTS;
