import type * as CrashlyticsModule from "@react-native-firebase/crashlytics";

import { redactError } from "@/utils/redact-error";

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

/** Returns the function that records a nonfatal error. Reports wait on disk while offline. */
export function startCrashlytics(): (error: Error) => void {
  // A build without Firebase files does not link the native module that this import needs.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const library = require("@react-native-firebase/crashlytics") as typeof CrashlyticsModule;
  const crashlytics = library.getCrashlytics();
  const recordError = (error: Error): void => library.recordError(crashlytics, error);

  // `getCrashlytics` has installed a handler that sends the message, and that treats every error as
  // a crash. This one runs before it.
  const libraryHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (isFatal) libraryHandler(redactError(error), true);
    else recordError(redactError(error));
  });

  // The library tracks rejections only of the `promise` polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => recordError(redactError(reason)),
  });

  return recordError;
}
