export type ControlServices = Record<string, never>;
