export type SystemServices = Record<string, never>;
