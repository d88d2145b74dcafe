import type { ApiClient } from "@/api/api-client";
import { ApiError, createResponseError } from "@/api/api-error";
import type { Acknowledgement, Entry } from "@/domain/entries";

/** Long enough for the largest batch on a weak connection. */
const BATCH_TIMEOUT_MS = 120_000;

export type PostResult = Acknowledgement | ApiError;

/** Only a parsed acknowledgement that names the uuid proves that the server has the entry. */
function checkAcknowledgement(entry: Entry, body: Acknowledgement | null | undefined): PostResult {
  const isValid =
    body?.id === entry.id && Number.isInteger(body.sequence) && Date.parse(body.receivedAt) > 0;
  return isValid ? body : new ApiError("unexpectedResponse");
}

function requestEntryRoute(api: ApiClient, body: Entry): Promise<Acknowledgement> {
  switch (body.kind) {
    case "checklist":
      return api.request((client) => client.POST("/checklist-entries", { body }));
    case "reading":
      return api.request((client) => client.POST("/water-readings", { body }));
    case "note":
      return api.request((client) => client.POST("/enclosure-notes", { body }));
    case "welfare":
      // An assessment of 500 animals is as large as a batch.
      return api.request(
        (client) =>
          client.POST("/welfare-assessments", { body, headers: { "Content-Encoding": "gzip" } }),
        { timeoutMs: BATCH_TIMEOUT_MS },
      );
  }
}

export async function postEntry(api: ApiClient, entry: Entry): Promise<PostResult> {
  try {
    return checkAcknowledgement(entry, await requestEntryRoute(api, entry));
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}

/**
 * Resolves with one result per entry, or with the error of the request as a whole. The server
 * refuses the request if `predecessorId` names an entry that it does not have.
 */
export async function postBatch(
  api: ApiClient,
  entries: Entry[],
  predecessorId?: string,
): Promise<PostResult[] | ApiError> {
  try {
    const response = await api.request(
      (client) =>
        client.POST("/entries/batch", {
          body: { entries, predecessorId },
          headers: { "Content-Encoding": "gzip" },
        }),
      { timeoutMs: BATCH_TIMEOUT_MS },
    );
    return entries.map((entry, index) => {
      const result = response?.results?.[index];
      return result?.problem
        ? createResponseError(result.status, result.problem)
        : checkAcknowledgement(entry, result?.acknowledgement);
    });
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}
