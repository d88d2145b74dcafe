import type { Device } from "./device";

const FAULT_MESSAGE = "Injected fault";
const REPAIR_EVENT = "repair";

type Fault = "brokenWorker" | "brokenDates" | "brokenReads" | "stalledReads";

/** Runs in the page, and replaces one browser function until the repair event. */
function installFault([fault, message, repairEvent]: readonly [Fault, string, string]): void {
  const logError = console.error;
  // Drizzle wraps the error of a failed statement in one of its own.
  const expectedLog = fault === "brokenReads" ? "Failed query" : message;
  console.error = (...values) => {
    if (!values.some((value) => String(value).includes(expectedLog))) logError(...values);
  };

  function throwFault(): never {
    throw new Error(message);
  }

  function replaceFunction(owner: object, name: string, value: unknown): void {
    const descriptor = Object.getOwnPropertyDescriptor(owner, name)!;
    Object.defineProperty(owner, name, { configurable: true, value });
    addEventListener(repairEvent, () => Object.defineProperty(owner, name, descriptor));
  }

  if (fault === "brokenWorker") return replaceFunction(window, "Worker", throwFault);
  if (fault === "brokenDates") {
    return replaceFunction(Intl.DateTimeFormat.prototype, "format", throwFault);
  }

  // A session opens without these tables, so the fault affects only what screens read.
  const screenQuery = /^select .*(from|join) "?(entries|drafts)\b/s;
  const postMessage = Reflect.get(Worker.prototype, "postMessage") as (request: unknown) => void;
  function interceptRequest(this: Worker, request: { data?: { source?: string } }): void {
    const sendRequest = (): void => postMessage.call(this, request);
    if (!screenQuery.test(request.data?.source ?? "")) return sendRequest();
    if (fault === "brokenReads") throwFault();
    addEventListener(repairEvent, sendRequest, { once: true });
  }
  replaceFunction(Worker.prototype, "postMessage", interceptRequest);
}

/** The fault lasts until `repairFault`. The app's log of it is not counted as a console error. */
async function injectFault(device: Device, fault: Fault, path: string): Promise<void> {
  await device.page.addInitScript(installFault, [fault, FAULT_MESSAGE, REPAIR_EVENT] as const);
  await device.open(path);
}

/** Restarts the app so that SQLite, which runs in a worker, cannot start. */
export function breakDatabase(device: Device): Promise<void> {
  return injectFault(device, "brokenWorker", "/");
}

/** Restarts the app at `path` so that every screen that formats a date throws while rendering. */
export function breakRendering(device: Device, path = "/"): Promise<void> {
  return injectFault(device, "brokenDates", path);
}

/** Restarts the app at `path` so that every read of entries or drafts fails. */
export function breakReads(device: Device, path: string): Promise<void> {
  return injectFault(device, "brokenReads", path);
}

/** Restarts the app at `path` so that no read of entries or drafts completes. */
export function stallReads(device: Device, path: string): Promise<void> {
  return injectFault(device, "stalledReads", path);
}

export async function repairFault(device: Device): Promise<void> {
  await device.page.evaluate((eventName) => dispatchEvent(new Event(eventName)), REPAIR_EVENT);
}
