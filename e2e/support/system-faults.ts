import type { Device } from "./device";

const FAULT_MESSAGE = "Injected fault";
const REPAIR_EVENT = "repair";

/** Until `repairFault`, calls of one browser function throw. The app's log of that is expected. */
async function injectFault(
  device: Device,
  target: "worker" | "dates",
  path: string,
): Promise<void> {
  await device.page.addInitScript(
    ([target, message, repairEvent]) => {
      const logError = console.error;
      console.error = (...values) => {
        if (!values.some((value) => String(value).includes(message))) logError(...values);
      };
      const [owner, name] =
        target === "worker" ? [window, "Worker"] : [Intl.DateTimeFormat.prototype, "format"];
      const descriptor = Object.getOwnPropertyDescriptor(owner, name)!;
      Object.defineProperty(owner, name, {
        configurable: true,
        value: function throwFault() {
          throw new Error(message);
        },
      });
      addEventListener(repairEvent, () => Object.defineProperty(owner, name, descriptor));
    },
    [target, FAULT_MESSAGE, REPAIR_EVENT] as const,
  );
  await device.open(path);
}

/** Restarts the app so that SQLite, which runs in a worker, cannot start. */
export function breakDatabase(device: Device): Promise<void> {
  return injectFault(device, "worker", "/");
}

/** Restarts the app at `path` so that every screen that formats a date throws while rendering. */
export function breakRendering(device: Device, path = "/"): Promise<void> {
  return injectFault(device, "dates", path);
}

export async function repairFault(device: Device): Promise<void> {
  await device.page.evaluate((eventName) => dispatchEvent(new Event(eventName)), REPAIR_EVENT);
}
