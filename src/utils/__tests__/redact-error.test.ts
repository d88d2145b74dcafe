import { inspect } from "node:util";

import { ApiError } from "@/api/api-error";
import { redactError } from "@/utils/redact-error";

test("keeps the names and codes of an error and its causes", () => {
  const error = new ApiError("network", { cause: new TypeError("pH 8.7") });

  expect(redactError(error).message).toBe("ApiError network, caused by TypeError");
});

test("keeps the stack frames of a Hermes release build", () => {
  const frame = "    at saveEntries (address at index.android.bundle:1:482910)";
  const error = Object.assign(new Error("pH 8.7"), { stack: `Error: pH 8.7\n${frame}` });

  expect(redactError(error).stack).toBe(`Error: Error\n${frame}`);
});

test.each([
  ["a message line that looks like a frame", new Error("note:\n    at octopus (tank.js:1:2)")],
  [
    "a message that was changed later",
    Object.assign(new Error("\n    at octopus 10:30:15"), { message: "changed" }),
  ],
  ["a thrown string", "octopus escaped"],
  ["a thrown object", { note: "octopus", stack: "octopus" }],
  ["a code that is free text", Object.assign(new Error(), { code: "octopus escaped" })],
  ["a cause", new Error("outer", { cause: new Error("octopus") })],
  ["an extra property", Object.assign(new Error(), { params: ["octopus"] })],
])("drops %s", (_description, error) => {
  expect(inspect(redactError(error), { showHidden: true })).not.toContain("octopus");
});

test("accepts an error that is its own cause", () => {
  const error = new Error();
  error.cause = error;

  expect(redactError(error).message).toMatch(/^Error(, caused by Error){4}$/);
});
