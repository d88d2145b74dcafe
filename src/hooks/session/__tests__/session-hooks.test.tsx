import { act, renderHook, waitFor } from "@testing-library/react-native";

import { entries } from "@/db/schema";
import { SessionProvider } from "@/hooks/session/session-provider";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { usePermission } from "@/hooks/session/use-reference";
import { useSyncStatus } from "@/hooks/session/use-sync-status";
import type { Session } from "@/sync/open-session";

import { findUser } from "../../../../dev/demo/facility-definitions";
import { saveAndSettle } from "../../../../test/fixtures/sync-queries";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

function renderInSession<Result>(session: Session, useResult: () => Result) {
  return renderHook(useResult, {
    wrapper: ({ children }) => <SessionProvider session={session}>{children}</SessionProvider>,
  });
}

function useEntryCountOnReadings() {
  return useDatabaseQuery({
    key: ["entryCount"],
    topics: ["reading"],
    query: (connection) => connection.$count(entries),
  });
}

describe("session hooks", () => {
  it("read a query again after a commit that marks its topic", async () => {
    const { session, buildReading } = await createTestFacility().openSession({ isOnline: false });
    const { result } = await renderInSession(session, () => useEntryCountOnReadings().data);
    await waitFor(() => expect(result.current).toBe(0));

    await act(() => saveAndSettle(session, buildReading()));

    await waitFor(() => expect(result.current).toBe(1));
  });

  it("show the pending count after a save", async () => {
    const { session, buildNote } = await createTestFacility().openSession({ isOnline: false });
    const { result } = await renderInSession(session, useSyncStatus);

    await act(() => saveAndSettle(session, buildNote(), buildNote()));

    expect(result.current.pendingCount).toBe(2);
  });

  it("show a revoked permission after the reference data is refreshed", async () => {
    const facility = createTestFacility();
    const { session } = await facility.openSession();
    const { result } = await renderInSession(session, () => usePermission("water.write"));
    const wasPermitted = result.current;
    findUser(facility.server.state, "aquarist").permissions = ["field.access"];

    await act(() => session.refreshReference());

    expect([wasPermitted, result.current]).toEqual([true, false]);
  });
});
