import { AccessibilityInfo } from "react-native";

import { useSyncAnnouncements } from "@/hooks/shell/use-sync-announcements";

import { findUser } from "../../../../dev/demo/facility-definitions";
import { openScreenSession, renderHookSignedIn } from "../../../../test/fixtures/render-signed-in";
import { createTestFacility, type TestFacility } from "../../../../test/fixtures/test-facility";

async function listAnnouncementsOfSave(facility: TestFacility, { isOnline = true } = {}) {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  const signedIn = await openScreenSession(facility, { isOnline });
  await renderHookSignedIn(signedIn, useSyncAnnouncements);
  await signedIn.session.saveEntries({ entries: [signedIn.buildReading()] });
  await signedIn.session.waitUntilIdle();
  return announce.mock.calls.map(([message]) => message);
}

test("an emptied queue is announced once", async () => {
  const messages = await listAnnouncementsOfSave(createTestFacility());

  expect(messages).toEqual(["All entries synced"]);
});

test("a rejected entry is announced", async () => {
  const facility = createTestFacility();
  findUser(facility.server.state, "aquarist").permissions = ["field.access"];

  const messages = await listAnnouncementsOfSave(facility);

  expect(messages).toEqual(["1 entry needs attention in the Sync Queue"]);
});

test("an entry that waits offline is not announced", async () => {
  const messages = await listAnnouncementsOfSave(createTestFacility(), { isOnline: false });

  expect(messages).toEqual([]);
});
