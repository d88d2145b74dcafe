import { inspect } from "node:util";

import { startCrashlytics } from "@/device/native/start-crashlytics";

const libraryHandler = jest.fn();
const mockRecordError = jest.fn();
const mockInstallLibraryHandler = () => ErrorUtils.setGlobalHandler(libraryHandler);

// Like the library, `getCrashlytics` installs a global handler that reports whatever it is given.
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => mockInstallLibraryHandler(),
  recordError: (_crashlytics: unknown, error: Error) => mockRecordError(error),
}));

function startRuntime() {
  const runtime = { handleError: jest.fn(), handleRejection: jest.fn() };
  jest.clearAllMocks();
  Object.assign(globalThis, {
    ErrorUtils: {
      getGlobalHandler: () => runtime.handleError,
      setGlobalHandler: (handler: jest.Mock) => (runtime.handleError = handler),
    },
    HermesInternal: {
      enablePromiseRejectionTracker: ({ onUnhandled }: { onUnhandled: jest.Mock }) =>
        (runtime.handleRejection = onUnhandled),
    },
  });
  startCrashlytics();
  return runtime;
}

function expectRedactedReport(reporter: jest.Mock) {
  expect(reporter.mock.lastCall[0].message).toBe("RangeError");
  expect(inspect(reporter.mock.calls)).not.toContain("octopus");
}

test("a crash reaches the library's handler without its message", () => {
  startRuntime().handleError(new RangeError("octopus"), true);

  expectRedactedReport(libraryHandler);
});

test("a nonfatal uncaught error is recorded instead of reaching the crash handler", () => {
  startRuntime().handleError(new RangeError("octopus"), false);

  expectRedactedReport(mockRecordError);
  expect(libraryHandler).not.toHaveBeenCalled();
});

test("an unhandled rejection is recorded without its message", () => {
  startRuntime().handleRejection(1, new RangeError("octopus"));

  expectRedactedReport(mockRecordError);
});
