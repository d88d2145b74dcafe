const MAX_CAUSE_DEPTH = 4;
const IDENTIFIER_PATTERN = /^[A-Za-z]\w{0,63}$/;
const STACK_FRAME_PATTERN = /^ {4}at .*\.(?:[jt]sx?|bundle|jsbundle|hbc)\b.*:\d+:\d+\)?$/;

interface ErrorFields {
  name?: unknown;
  code?: unknown;
  message?: unknown;
  stack?: unknown;
  cause?: unknown;
}

/** `instanceof Error` is false for errors from another realm, such as a native module's. */
function getErrorFields(error: unknown): ErrorFields {
  return typeof error === "object" && error !== null ? error : {};
}

function listErrorCodes(error: unknown, depth = 0): string[] {
  const { name, code, cause } = getErrorFields(error);
  const identifiers = [name, code].filter(
    (value) => typeof value === "string" && IDENTIFIER_PATTERN.test(value),
  );
  const causeCodes = cause && depth < MAX_CAUSE_DEPTH ? listErrorCodes(cause, depth + 1) : [];
  return [identifiers.join(" ") || "UnknownError", ...causeCodes];
}

function listStackFrames({ message, stack }: ErrorFields): string[] {
  // A stack starts with the message, in which a line of a note could look like a frame.
  const frameText = String(stack).replace(String(message), "");
  return frameText.split("\n").filter((line) => STACK_FRAME_PATTERN.test(line));
}

/**
 * A new error with only the names, codes and stack frames of `error`. Messages are dropped, because
 * those of SQL, validation and HTTP errors can quote entry values.
 */
export function redactError(error: unknown): Error {
  const message = listErrorCodes(error).join(", caused by ");
  const frames = listStackFrames(getErrorFields(error));
  return Object.assign(new Error(message), { stack: [`Error: ${message}`, ...frames].join("\n") });
}
