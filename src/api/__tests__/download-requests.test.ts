import { createApiClient } from "@/api/api-client";
import { fetchHistory } from "@/api/download-requests";

import { createTestCoreServices } from "../../../test/stand-ins/create-test-core-services";

const FIRST_PAGE = { changes: [{ id: "first" }], nextCursor: "after-first" };

function arrangeClient(secondPage: object) {
  const fetch = async (url: string) => {
    const isSecondPage = new URL(url).searchParams.get("cursor") === FIRST_PAGE.nextCursor;
    return Response.json(isSecondPage ? secondPage : FIRST_PAGE);
  };
  return createApiClient({ device: createTestCoreServices({ fetch }) });
}

describe("fetchHistory", () => {
  it("joins the pages in order", async () => {
    const api = arrangeClient({ changes: [{ id: "second" }], nextCursor: null });

    expect(await fetchHistory(api, ["reef"])).toEqual([{ id: "first" }, { id: "second" }]);
  });

  it("rejects when a captive portal answers for a later page", async () => {
    const api = arrangeClient({ accepted: false });

    await expect(fetchHistory(api, ["reef"])).rejects.toMatchObject({ code: "unexpectedResponse" });
  });
});
