import { applyNumberPadKey } from "@/utils/number-pad-keys";

test.each([
  ["", "-", "-"],
  ["1.5", "-", "-1.5"],
  ["-1.5", "-", "1.5"],
  ["<1.5", "-", "<-1.5"],
  ["0,02", "<", "<0,02"],
  ["<0.02", "<", "0.02"],
  ["< 0.02", ">", ">0.02"],
] as const)("%j with the %s key becomes %j", (text, key, expected) => {
  expect(applyNumberPadKey(text, key)).toBe(expected);
});
