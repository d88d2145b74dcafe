export type MediaServices = Record<string, never>;
