import { act } from "@testing-library/react-native";

import { useFormatters } from "@/hooks/use-formatters";

import { openScreenSession, renderHookSignedIn } from "../../../test/fixtures/render-signed-in";
import { createTestFacility } from "../../../test/fixtures/test-facility";

const DAY_MS = 86_400_000;

const openOfflineDevice = () => openScreenSession(createTestFacility(), { isOnline: false });

test("all callers in a session share one instance", async () => {
  const { result } = await renderHookSignedIn(await openOfflineDevice(), () => [
    useFormatters(),
    useFormatters(),
  ]);

  expect(result.current[0]).toBe(result.current[1]);
});

test("today becomes yesterday after the facility's midnight", async () => {
  const signedIn = await openOfflineDevice();
  const openedAt = signedIn.clock.now();
  const { result } = await renderHookSignedIn(signedIn, useFormatters);

  await act(async () => {
    signedIn.device.clock.advanceBy(DAY_MS);
    signedIn.device.lifecycle.setInForeground(true);
  });

  expect(result.current.formatDay(openedAt)).toBe("yesterday");
});
