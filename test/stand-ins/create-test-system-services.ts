import type { Shortcuts, SystemServices, Widgets } from "@/device/system-services";

function createUrlEmitter() {
  const listeners = new Set<(url: string) => void>();
  return {
    open: (url: string) => listeners.forEach((listener) => listener(url)),
    subscribe(listener: (url: string) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createTestSystemServices() {
  return {
    recordError: jest.fn((_error: Error) => {}),
    registerBackgroundTask: jest.fn(async (_task: () => Promise<boolean>) => {}),
    widgets: {
      publish: jest.fn<Promise<void>, Parameters<Widgets["publish"]>>(async () => {}),
      setSnapshotSource: jest.fn<void, Parameters<Widgets["setSnapshotSource"]>>(),
    },
    shortcuts: {
      ...createUrlEmitter(),
      setItems: jest.fn<Promise<void>, Parameters<Shortcuts["setItems"]>>(async () => {}),
    },
    links: {
      ...createUrlEmitter(),
      getInitialUrl: jest.fn(async (): Promise<string | null> => null),
    },
  } satisfies SystemServices;
}
