import { renderHook } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { useAnnouncement, useChangeAnnouncement } from "@/hooks/use-announcement";

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announce.mockClear());

test("useAnnouncement queues its first message behind the current speech", async () => {
  await renderHook(() => useAnnouncement("Add a note"));

  expect(announce.mock.calls).toEqual([["Add a note", { queue: true }]]);
});

test("useChangeAnnouncement speaks only the messages after the first", async () => {
  const { rerender } = await renderHook(useChangeAnnouncement, { initialProps: "2 left" });

  await rerender("1 left");

  expect(announce.mock.calls.map(([message]) => message)).toEqual(["1 left"]);
});
