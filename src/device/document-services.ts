export type DocumentServices = Record<string, never>;
