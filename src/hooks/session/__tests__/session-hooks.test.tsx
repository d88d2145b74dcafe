import { act, waitFor } from "@testing-library/react-native";

import { entries } from "@/db/schema";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { usePermission } from "@/hooks/session/use-reference";
import { useSyncStatus } from "@/hooks/session/use-sync-status";

import { findUser } from "../../../../dev/demo/facility-definitions";
import { openScreenSession, renderHookSignedIn } from "../../../../test/fixtures/render-signed-in";
import { saveAndSync } from "../../../../test/fixtures/sync-queries";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

function useEntryCountOnReadings() {
  return useDatabaseQuery({
    key: ["entryCount"],
    topics: ["reading"],
    query: (connection) => connection.$count(entries),
  });
}

describe("session hooks", () => {
  it("read a query again after a commit that marks its topic", async () => {
    const signedIn = await openScreenSession(createTestFacility(), { isOnline: false });
    const { session, buildReading } = signedIn;
    const { result } = await renderHookSignedIn(signedIn, () => useEntryCountOnReadings().data);
    await waitFor(() => expect(result.current).toBe(0));

    await act(() => saveAndSync(session, buildReading()));

    await waitFor(() => expect(result.current).toBe(1));
  });

  it("show the pending count after a save", async () => {
    const signedIn = await openScreenSession(createTestFacility(), { isOnline: false });
    const { session, buildNote } = signedIn;
    const { result } = await renderHookSignedIn(signedIn, useSyncStatus);

    await act(() => saveAndSync(session, buildNote(), buildNote()));

    expect(result.current.pendingCount).toBe(2);
  });

  it("show a revoked permission after the reference data is refreshed", async () => {
    const facility = createTestFacility();
    const signedIn = await openScreenSession(facility);
    const { result } = await renderHookSignedIn(signedIn, () => usePermission("water.write"));
    const wasPermitted = result.current;
    findUser(facility.server.state, "aquarist").permissions = ["field.access"];

    await act(() => signedIn.session.refreshReference());

    expect([wasPermitted, result.current]).toEqual([true, false]);
  });
});
