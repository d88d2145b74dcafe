import type { ApiClient } from "@/api/api-client";
import { ApiError } from "@/api/api-error";
import type { components } from "@/api/schema";
import type { Change } from "@/domain/entries";
import type { ReferenceData } from "@/domain/reference";

// Each function checks one field of its response, because a captive portal can answer with JSON.

export type ChangePage = components["schemas"]["ChangePage"];

export interface PageQuery {
  cursor?: string;
  skip?: number;
  limit: number;
}

const PROBE_TIMEOUT_MS = 10_000;
const DOWNLOAD_OPTIONS = { timeoutMs: 60_000 };

export async function checkHealth(api: ApiClient): Promise<void> {
  const health = await api.request((client) => client.GET("/health"), {
    timeoutMs: PROBE_TIMEOUT_MS,
  });
  if (health?.status !== "ok") throw new ApiError("unexpectedResponse");
}

/** Resolves with null if `since` is the current revision. */
export async function fetchReference(
  api: ApiClient,
  since?: string,
): Promise<ReferenceData | null> {
  const data = await api.request<ReferenceData | undefined>(
    (client) => client.GET("/reference", { params: { query: { since } } }),
    DOWNLOAD_OPTIONS,
  );
  if (data === undefined && since !== undefined) return null;
  if (typeof data?.revision !== "string") throw new ApiError("unexpectedResponse");
  return data;
}

export async function fetchChanges(api: ApiClient, query: PageQuery): Promise<ChangePage> {
  const page = await api.request(
    (client) => client.GET("/changes", { params: { query } }),
    DOWNLOAD_OPTIONS,
  );
  if (!Array.isArray(page?.changes)) throw new ApiError("unexpectedResponse");
  return page;
}

async function fetchHistoryPage(
  api: ApiClient,
  query: { enclosureIds: string[]; cursor?: string },
): Promise<components["schemas"]["History"]> {
  const page = await api.request(
    (client) =>
      client.GET("/history", {
        params: { query },
        querySerializer: { array: { style: "form", explode: false } },
      }),
    DOWNLOAD_OPTIONS,
  );
  if (!Array.isArray(page?.changes)) throw new ApiError("unexpectedResponse");
  return page;
}

/** Resolves with the changes of every page. They are in commit order only within a page. */
export async function fetchHistory(api: ApiClient, enclosureIds: string[]): Promise<Change[]> {
  const pages: Change[][] = [];
  let cursor: string | undefined;
  do {
    const { changes, nextCursor } = await fetchHistoryPage(api, { enclosureIds, cursor });
    pages.push(changes);
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return pages.flat();
}
